import { Redirect, router } from 'expo-router'

import { VerifyScreen } from '@src/screens/phrase/verify-screen'
import { finishCreation, useCreation } from '@src/state/creation'

async function finish(verified: boolean) {
  await finishCreation(verified)
  router.dismissTo('/home')
}

export default function VerifyNewPhraseRoute() {
  const { creation } = useCreation()
  if (!creation) return <Redirect href="/create" />
  return (
    <VerifyScreen
      phrase={creation.secret.phrase}
      progress={{ step: 3, of: 3 }}
      onBack={router.back}
      onVerified={() => finish(true)}
      onSkip={() => finish(false)}
    />
  )
}
