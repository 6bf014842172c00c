import { useLocalSearchParams } from 'expo-router'

import { Scanner } from '@src/components/scanner'
import { useGoBack } from '@src/hooks/use-go-back'
import { useScanDispatch } from '@src/hooks/use-scan-dispatch'

export default function ScanRoute() {
  const { wallet } = useLocalSearchParams<{ wallet?: string }>()
  const dispatch = useScanDispatch(wallet, ['payment', 'psbt', 'transaction'])
  return (
    <Scanner
      title="Scan"
      hint="Scan an address, a signer’s reply or a key."
      mayShowSecret
      onResult={dispatch}
      onClose={useGoBack('/')}
    />
  )
}
