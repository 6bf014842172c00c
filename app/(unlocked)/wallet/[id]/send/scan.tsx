import { Scanner } from '@src/components/scanner'
import { useGoBack } from '@src/hooks/use-go-back'
import { useScanDispatch } from '@src/hooks/use-scan-dispatch'
import { useSendFlow } from '@src/hooks/use-send-flow'
import { useRouteWallet } from '@src/hooks/use-wallets'

export default function ScanRecipientRoute() {
  const { id, account } = useRouteWallet()
  const { to } = useSendFlow()
  const dispatch = useScanDispatch(id)
  const goBack = useGoBack(`/wallet/${id}/send`)
  return (
    <Scanner
      title="Scan an address"
      network={account.network}
      onResult={result => {
        if (result.kind !== 'payment') return dispatch(result)
        to.takeRequest(result)
        goBack()
      }}
      onClose={goBack}
    />
  )
}
