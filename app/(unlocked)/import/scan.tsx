import { useLocalSearchParams } from 'expo-router'

import { Scanner } from '@src/components/scanner'
import { useAccountImport } from '@src/hooks/use-account-import'
import { useGoBack } from '@src/hooks/use-go-back'
import { useScanDispatch } from '@src/hooks/use-scan-dispatch'
import { signerIdOf } from '@src/lib/signers/signer-id'

export default function ImportScanRoute() {
  const params = useLocalSearchParams<{ signer?: string; phrase?: string }>()
  const { review } = useAccountImport(signerIdOf(params.signer))
  const dispatch = useScanDispatch(undefined, ['phrase'])
  const goBack = useGoBack('/import')
  return params.phrase ? (
    <Scanner
      title="Scan a SeedQR"
      hint="Make sure that no one else can see the code."
      mayShowSecret
      onResult={dispatch}
      onClose={goBack}
    />
  ) : (
    <Scanner
      title="Scan the export"
      onResult={result => review(result, 'replace')}
      onClose={goBack}
    />
  )
}
