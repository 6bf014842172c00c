import { Stack } from 'expo-router'

import { useSession } from '@src/state/session'

export default function UnlockedLayout() {
  const isUnlocked = useSession(state => state.status === 'unlocked')
  return isUnlocked ? <Stack screenOptions={{ headerShown: false }} /> : null
}
