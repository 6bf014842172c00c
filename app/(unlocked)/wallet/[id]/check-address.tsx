import { router } from 'expo-router'

import { useGoBack } from '@src/hooks/use-go-back'
import { useScanDispatch } from '@src/hooks/use-scan-dispatch'
import { useRouteWallet } from '@src/hooks/use-wallets'
import { CheckAddressScreen } from '@src/screens/addresses/check-address-screen'
import { checkAddress } from '@src/state/address-check'

export default function CheckAddressRoute() {
  const { id, account } = useRouteWallet()
  const dispatch = useScanDispatch(id)
  const goBack = useGoBack(`/wallet/${id}/addresses`)
  return (
    <CheckAddressScreen
      account={account}
      onCheck={(text, isDeep) => checkAddress(id, text, isDeep)}
      onOpen={({ branch, index }) =>
        router.push(`/wallet/${id}/addresses?branch=${branch}&index=${index}`)
      }
      onOther={dispatch}
      onBack={goBack}
    />
  )
}
