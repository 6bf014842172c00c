import { router } from 'expo-router'

import { useGoBack } from '@src/hooks/use-go-back'
import { usePreferences } from '@src/hooks/use-preferences'
import { useWallets } from '@src/hooks/use-wallets'
import { unusedName } from '@src/lib/wallet/wallet-list'
import { CreateScreen } from '@src/screens/create/create-screen'
import { beginCreation } from '@src/state/creation'
import { hotWalletRefusal } from '@src/state/wallets'

export default function CreateRoute() {
  return (
    <CreateScreen
      name={unusedName(useWallets(), 'My wallet')}
      network={usePreferences().network}
      refusalOf={hotWalletRefusal}
      onBack={useGoBack('/')}
      onContinue={choices => {
        beginCreation(choices)
        router.navigate('/create/phrase')
      }}
    />
  )
}
