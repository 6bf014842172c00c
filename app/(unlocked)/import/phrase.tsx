import { router } from 'expo-router'

import { useGoBack } from '@src/hooks/use-go-back'
import { usePreferences } from '@src/hooks/use-preferences'
import { useScanned } from '@src/hooks/use-scanned'
import { useSecretScreen } from '@src/hooks/use-secret-screen'
import { readClipboard } from '@src/platform/clipboard'
import { KeysRefusedScreen } from '@src/screens/phrase-import/keys-refused-screen'
import { PhraseImportScreen } from '@src/screens/phrase-import/phrase-import-screen'
import { beginImport } from '@src/state/import'
import { hotWalletRefusal } from '@src/state/wallets'

export default function PhraseImportRoute() {
  useSecretScreen()
  const scanned = useScanned('phrase')?.phrase
  const refusal = hotWalletRefusal(usePreferences().network)
  const goBack = useGoBack('/import')
  if (refusal) return <KeysRefusedScreen reason={refusal} onBack={goBack} />
  return (
    <PhraseImportScreen
      scanned={scanned}
      readClipboard={readClipboard}
      onScan={() => router.replace('/import/scan?phrase=1')}
      onContinue={async secret => {
        await beginImport({ secret })
        router.push('/import/progress')
      }}
      onBack={goBack}
    />
  )
}
