import { useGoBack } from '@src/hooks/use-go-back'
import { useSetupChoices } from '@src/hooks/use-setup-choices'
import { WelcomeScreen } from '@src/screens/onboarding/welcome-screen'

export default function AddWalletRoute() {
  return <WelcomeScreen {...useSetupChoices()} onBack={useGoBack('/home')} />
}
