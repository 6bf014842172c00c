import { useRouter } from 'expo-router'

import { useAccountImport } from '@src/hooks/use-account-import'
import { useGoBack } from '@src/hooks/use-go-back'
import { useScanner } from '@src/hooks/use-scanner'
import { KeyEntry } from '@src/screens/import/key-entry'

export default function ImportKeyRoute() {
  const router = useRouter()
  const reader = useScanner({ onResult: useAccountImport(null).review })
  return (
    <KeyEntry
      failure={reader.failure}
      busy={reader.busy}
      onEdit={reader.clearFailure}
      onSubmit={reader.submit}
      onPaste={reader.paste}
      onFile={reader.openFile}
      onScan={() => router.push('/import/scan')}
      onBack={useGoBack('/import')}
    />
  )
}
