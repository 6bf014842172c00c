import { useGoBack } from '@src/hooks/use-go-back'
import { useRevealedSecret } from '@src/hooks/use-revealed-secret'
import { useRouteWallet } from '@src/hooks/use-wallets'
import { RevealScreen } from '@src/screens/phrase/reveal-screen'
import { SeedQrScreen } from '@src/screens/phrase/seed-qr-screen'

export default function SeedQrRoute() {
  const wallet = useRouteWallet()
  const goBack = useGoBack(`/wallet/${wallet.id}/settings`)
  const { secret, reveal } = useRevealedSecret(wallet, 'Show the SeedQR')
  return secret ? (
    <SeedQrScreen secret={secret} onDone={goBack} />
  ) : (
    <RevealScreen title="SeedQR" reveal={reveal} onBack={goBack} />
  )
}
