import { Redirect, router } from 'expo-router'

import { useGoBack } from '@src/hooks/use-go-back'
import { SampleScreen } from '@src/screens/onboarding/sample-screen'
import { addSampleWallet } from '@src/state/sample-wallet'

export default function SampleRoute() {
  const goBack = useGoBack('/')
  const add = addSampleWallet
  if (!add) return <Redirect href="/" />
  return (
    <SampleScreen
      onBack={goBack}
      onOpen={async () => {
        const { id } = await add()
        router.dismissTo('/home')
        router.push(`/wallet/${id}`)
      }}
    />
  )
}
