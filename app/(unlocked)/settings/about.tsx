import Constants from 'expo-constants'

import { useGoBack } from '@src/hooks/use-go-back'
import { usePriceCredits } from '@src/hooks/use-price-credits'
import { AboutScreen } from '@src/screens/settings/about-screen'

export default function AboutRoute() {
  return (
    <AboutScreen
      version={Constants.expoConfig?.version}
      priceCredits={usePriceCredits()}
      onBack={useGoBack('/settings')}
    />
  )
}
