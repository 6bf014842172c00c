import { router, useIsFocused } from 'expo-router'

import { useExportForm } from '@src/hooks/use-export-form'
import { useHistoryWarning } from '@src/hooks/use-history-warning'
import { useTaxExport } from '@src/hooks/use-tax-export'
import { useWallets } from '@src/hooks/use-wallets'
import { ExportScreen } from '@src/screens/export/export-screen'

export default function ExportRoute() {
  const form = useExportForm()
  return (
    <ExportScreen
      form={form}
      taxExport={useTaxExport(form.request, useIsFocused())}
      historyWarning={useHistoryWarning(form.request?.network)}
      wallets={useWallets()}
      onOpenLabels={id => router.push(`/wallet/${id}/labels`)}
      onOpenPrices={() => router.push('/settings/prices')}
      onAddWallet={() => router.push('/add-wallet')}
    />
  )
}
