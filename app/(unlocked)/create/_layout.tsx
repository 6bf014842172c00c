import { Stack } from 'expo-router'
import { useEffect } from 'react'

import { forgetCreation } from '@src/state/creation'

export default function CreateLayout() {
  useEffect(() => forgetCreation, [])
  return <Stack screenOptions={{ headerShown: false }} />
}
