import { useAction } from '@src/hooks/use-action'
import { useBeginSetup } from '@src/hooks/use-begin-setup'
import type { Wallet } from '@src/lib/wallet/wallet'
import { drawFromFaucet, hasFaucet } from '@src/state/faucet'
import { practice } from '@src/state/practice'

import { Notice } from './kit/notice'
import { RoundAction } from './kit/round-action'
import { Sheet } from './kit/sheet'

export const networkMark: string | null =
  practice && 'Practice network: these coins have no value'

export function FaucetAction({ wallet }: { wallet: Wallet }) {
  const { run, error, clearError } = useAction(() => drawFromFaucet(wallet.id))
  if (!hasFaucet(wallet)) return null
  return (
    <>
      <RoundAction icon="droplet" label="Faucet" onPress={run} />
      <Sheet visible={Boolean(error)} title="Faucet" onClose={clearError}>
        <Notice tone="danger">{error}</Notice>
      </Sheet>
    </>
  )
}

export function SampleWalletOffer() {
  const begin = useBeginSetup()
  if (!practice) return null
  const onPress = () => begin('/sample')
  return (
    <Notice action={{ label: 'Open the sample wallet', onPress }}>
      Just looking? Start with a few years of history.
    </Notice>
  )
}
