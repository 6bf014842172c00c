import { useSetupChoices } from '@src/hooks/use-setup-choices'
import { WelcomeScreen } from '@src/screens/onboarding/welcome-screen'

export default function WelcomeRoute() {
  return <WelcomeScreen {...useSetupChoices()} />
}
