import { useGoBack } from '@src/hooks/use-go-back'
import { useRevealedSecret } from '@src/hooks/use-revealed-secret'
import { useRouteWallet } from '@src/hooks/use-wallets'
import { PhraseScreen } from '@src/screens/phrase/phrase-screen'
import { RevealScreen } from '@src/screens/phrase/reveal-screen'

export default function PhraseRoute() {
  const wallet = useRouteWallet()
  const goBack = useGoBack(`/wallet/${wallet.id}/settings`)
  const { secret, reveal } = useRevealedSecret(
    wallet,
    'Show the recovery phrase',
  )
  return secret ? (
    <PhraseScreen
      secret={secret}
      continueLabel="Done"
      onBack={goBack}
      onContinue={goBack}
    />
  ) : (
    <RevealScreen title="Recovery phrase" reveal={reveal} onBack={goBack} />
  )
}
