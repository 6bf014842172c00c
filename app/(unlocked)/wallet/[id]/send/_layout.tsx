import { Stack } from 'expo-router'

import { SendFlowContext, useNewSendFlow } from '@src/hooks/use-send-flow'
import { useRouteWallet } from '@src/hooks/use-wallets'

export default function SendLayout() {
  const flow = useNewSendFlow(useRouteWallet())
  return (
    <SendFlowContext value={flow}>
      <Stack screenOptions={{ headerShown: false }} />
    </SendFlowContext>
  )
}
