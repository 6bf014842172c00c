import { Redirect } from 'expo-router'

import { TapSheet } from '@src/components/tap-sheet'
import { useGoBack } from '@src/hooks/use-go-back'
import { useNfcAvailable } from '@src/hooks/use-nfc'
import { useRouteWallet } from '@src/hooks/use-wallets'
import { ManageCardScreen } from '@src/screens/tapsigner/manage-card-screen'
import { backUpCard, changeCardCvc, inspectCard } from '@src/state/tapsigner'

export default function TapsignerRoute() {
  const { id, account } = useRouteWallet()
  const hasNfc = useNfcAvailable()
  const goBack = useGoBack(`/wallet/${id}`)
  const { origin } = account
  if (!origin) return <Redirect href={`/wallet/${id}`} />
  return (
    <>
      <ManageCardScreen
        hasNfc={hasNfc}
        onCheck={inspectCard}
        onBackUp={cvc => backUpCard(origin, cvc)}
        onChangeCvc={(cvc, newCvc) => changeCardCvc(origin, cvc, newCvc)}
        onBack={goBack}
      />
      <TapSheet />
    </>
  )
}
