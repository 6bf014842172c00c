import { useRouter } from 'expo-router'

import { useGoBack } from '@src/hooks/use-go-back'
import { useNfcAvailable } from '@src/hooks/use-nfc'
import { SIGNERS } from '@src/lib/signers/signer-table'
import { SignerList } from '@src/screens/import/signer-list'

export default function ChooseSignerRoute() {
  const router = useRouter()
  return (
    <SignerList
      hasNfc={useNfcAvailable()}
      onChoose={id =>
        router.push(
          SIGNERS[id].kind === 'card'
            ? '/import/tapsigner'
            : `/import/pair/${id}`,
        )
      }
      onBack={useGoBack('/import')}
    />
  )
}
