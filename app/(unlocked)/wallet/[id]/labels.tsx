import { router } from 'expo-router'
import { useState } from 'react'

import { useAction } from '@src/hooks/use-action'
import { useGoBack } from '@src/hooks/use-go-back'
import { useLabels } from '@src/hooks/use-labels'
import { useScanned } from '@src/hooks/use-scanned'
import { useRouteWallet } from '@src/hooks/use-wallets'
import { MAX_LABEL_FILE_BYTES } from '@src/lib/labels/bip329'
import { canShare, pickFile, saveFile, shareFile } from '@src/platform/files'
import {
  type LabelsOutcome,
  LabelsScreen,
} from '@src/screens/labels/labels-screen'
import { exportLabels, importLabels } from '@src/state/label-files'

export default function LabelsRoute() {
  const wallet = useRouteWallet()
  const labels = useLabels(wallet.id)
  const goBack = useGoBack(`/wallet/${wallet.id}`)
  const [scanned, setScanned] = useState(useScanned('labels')?.bytes)
  const [outcome, setOutcome] = useState<LabelsOutcome>(null)
  const { run, busy, error } = useAction(
    async (task: () => Promise<LabelsOutcome>) => {
      setOutcome(null)
      setOutcome(await task())
    },
  )

  const importFile = () =>
    run(async () => {
      const { bytes } = await pickFile(MAX_LABEL_FILE_BYTES)
      return importLabels(wallet, bytes)
    })
  const importScanned = (bytes: Uint8Array) =>
    run(async () => {
      setScanned(undefined)
      return importLabels(wallet, bytes)
    })
  const send = (way: typeof saveFile) =>
    run(async () => {
      await way(await exportLabels(wallet))
      return way === saveFile ? 'saved' : null
    })

  return (
    <LabelsScreen
      count={Object.values(labels).filter(({ label }) => label).length}
      outcome={outcome}
      busy={busy}
      error={error}
      onImport={importFile}
      onImportScanned={scanned && (() => importScanned(scanned))}
      onSave={() => send(saveFile)}
      onShare={canShare ? () => send(shareFile) : undefined}
      onTaxExport={() => router.dismissTo('/export')}
      onBack={goBack}
    />
  )
}
