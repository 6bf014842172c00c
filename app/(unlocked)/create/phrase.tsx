import { Redirect, router } from 'expo-router'

import { PhraseScreen } from '@src/screens/phrase/phrase-screen'
import { useCreation } from '@src/state/creation'

export default function NewPhraseRoute() {
  const { creation } = useCreation()
  if (!creation) return <Redirect href="/create" />
  return (
    <PhraseScreen
      secret={creation.secret}
      progress={{ step: 2, of: 3 }}
      onBack={router.back}
      onContinue={() => router.navigate('/create/verify')}
    />
  )
}
