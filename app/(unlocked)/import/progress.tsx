import { router } from 'expo-router'
import { useEffect } from 'react'

import { useAction } from '@src/hooks/use-action'
import { useGoBack } from '@src/hooks/use-go-back'
import { useImport } from '@src/hooks/use-import'
import type { Account } from '@src/lib/bitcoin/account'
import { keepAwake } from '@src/platform/keep-awake'
import { NoImportScreen } from '@src/screens/scan-progress/no-import-screen'
import { ScanProgressScreen } from '@src/screens/scan-progress/scan-progress-screen'
import { noteActivity } from '@src/state/auto-lock'
import {
  discardImport,
  finishImport,
  scanImport,
  stopImport,
} from '@src/state/import'
import { findWallet } from '@src/state/wallets'

async function add(accounts: Account[]) {
  const [first] = await finishImport(accounts)
  router.dismissTo('/home')
  router.push(`/wallet/${first!.id}`)
}

function cancel() {
  router.dismissTo('/import')
  discardImport()
}

export default function ScanProgressRoute() {
  const progress = useImport()
  const adding = useAction(add)
  const goBack = useGoBack('/import')
  const isScanning = progress?.phase === 'scanning'
  // A lock would end the import, so a scan that is getting on is not idleness.
  useEffect(noteActivity, [progress])
  useEffect(() => (isScanning ? keepAwake('import') : undefined), [isScanning])

  if (!progress)
    return <NoImportScreen isOpening={adding.busy} onImport={cancel} />
  return (
    <ScanProgressScreen
      progress={progress}
      walletNameOf={account => findWallet(account)?.name}
      adding={adding}
      onScan={scanImport}
      onStop={stopImport}
      onAdd={adding.run}
      onCancel={cancel}
      onBack={goBack}
    />
  )
}
