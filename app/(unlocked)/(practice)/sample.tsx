import { Redirect, router } from 'expo-router'

import { useGoBack } from '@src/hooks/use-go-back'
import { SampleScreen } from '@src/screens/onboarding/sample-screen'
import { practice } from '@src/state/practice'
import { addSampleWallet } from '@src/state/sample-wallet'

export default function SampleRoute() {
  const goBack = useGoBack('/')
  if (!practice) return <Redirect href="/" />
  return (
    <SampleScreen
      onBack={goBack}
      onOpen={async () => {
        const { id } = await addSampleWallet()
        router.dismissTo('/home')
        router.push(`/wallet/${id}`)
      }}
    />
  )
}
