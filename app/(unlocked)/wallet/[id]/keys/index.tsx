import { router } from 'expo-router'

import { useExportSource } from '@src/hooks/use-export-source'
import { useGoBack } from '@src/hooks/use-go-back'
import { useRouteWallet } from '@src/hooks/use-wallets'
import { SIGNERS } from '@src/lib/signers/signer-table'
import { printPage } from '@src/platform/print'
import { KeyExportScreen } from '@src/screens/key-export/key-export-screen'
import { useKeysMissing } from '@src/state/secrets'
import { updateWallet } from '@src/state/wallets'

export default function KeyExportRoute() {
  const wallet = useRouteWallet()
  const { id } = wallet
  const signer = wallet.kind === 'watch_only' ? wallet.signer : null
  return (
    <KeyExportScreen
      source={useExportSource(wallet)}
      areKeysMissing={useKeysMissing(wallet)}
      isWatchOnly={wallet.kind === 'watch_only'}
      fingerprintMenu={signer && SIGNERS[signer].fingerprintMenu}
      onOrigin={origin => updateWallet(id, { origin })}
      onEnlarge={(form, isCoarse) =>
        router.push(`/wallet/${id}/keys/code?form=${form}&coarse=${isCoarse}`)
      }
      onPrint={printPage}
      onBack={useGoBack(`/wallet/${id}`)}
    />
  )
}
