import { Redirect, useLocalSearchParams } from 'expo-router'

import { useAccountImport } from '@src/hooks/use-account-import'
import { useAction } from '@src/hooks/use-action'
import { useGoBack } from '@src/hooks/use-go-back'
import { useScanned } from '@src/hooks/use-scanned'
import { signerIdOf } from '@src/lib/signers/signer-id'
import { SIGNERS } from '@src/lib/signers/signer-table'
import { AccountCheck } from '@src/screens/import/account-check'
import { BareKeyCheck } from '@src/screens/import/bare-key-check'

export default function ConfirmImportRoute() {
  const signer = signerIdOf(useLocalSearchParams<{ signer?: string }>().signer)
  const found = useScanned('accounts')
  const begin = useAction(useAccountImport(signer).begin)
  const goBack = useGoBack('/import')
  if (!found) return <Redirect href="/import" />
  const shared = {
    accounts: found.accounts,
    error: begin.error,
    busy: begin.busy,
    onBack: goBack,
  }
  return found.isTypeKnown ? (
    <AccountCheck
      {...shared}
      signer={signer && SIGNERS[signer]}
      onConfirm={account => begin.run([account])}
    />
  ) : (
    <BareKeyCheck {...shared} onConfirm={() => begin.run(found.accounts)} />
  )
}
