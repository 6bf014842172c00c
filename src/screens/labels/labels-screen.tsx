import { View } from 'react-native'

import { Notice } from '@src/components/kit/notice'
import { Page } from '@src/components/kit/page'
import { Row } from '@src/components/kit/row'
import {
  describeCounts,
  type ImportCounts,
} from '@src/lib/labels/import-counts'

export type LabelsOutcome = ImportCounts | 'saved' | null

interface LabelsScreenProps {
  count: number
  outcome: LabelsOutcome
  busy: boolean
  error: string | null
  onImport: () => void
  /** While a file that was scanned elsewhere waits. */
  onImportScanned?: () => void
  onSave: () => void
  /** Where the system can share. */
  onShare?: () => void
  onTaxExport: () => void
  onBack: () => void
}

export function LabelsScreen({
  count,
  outcome,
  busy,
  error,
  onImport,
  onImportScanned,
  onSave,
  onShare,
  onTaxExport,
  onBack,
}: LabelsScreenProps) {
  return (
    <Page
      title="Labels"
      onBack={onBack}
      intro={`This wallet has ${count || 'no'} label${count === 1 ? '' : 's'}. A BIP329 file carries labels and frozen coins to and from Sparrow, Cove and other wallets.`}
    >
      <Notice tone="danger">{error}</Notice>
      {onImportScanned && (
        <Notice action={{ label: 'Import it', onPress: onImportScanned }}>
          A label file is ready to be imported into this wallet.
        </Notice>
      )}
      {outcome === 'saved' && (
        <Notice tone="success">The file is saved.</Notice>
      )}
      {outcome && outcome !== 'saved' && (
        <Notice tone="success" title={describeCounts(outcome)}>
          {[
            outcome.kept > 0 &&
              'Kept labels appear once this wallet sees what they name.',
            outcome.skipped > 0 && 'Skipped lines were not valid BIP329.',
          ]
            .filter(Boolean)
            .join(' ')}
        </Notice>
      )}
      <View>
        <Row
          icon="file-plus"
          label="Import a label file"
          detail="An imported label replaces yours, unless it is empty."
          disabled={busy}
          onPress={onImport}
        />
        <Row
          icon="download"
          label="Save a label file"
          detail="The file is not encrypted, and names your transactions."
          disabled={busy}
          chevron={false}
          onPress={onSave}
        />
        {onShare && (
          <Row
            icon="share"
            label="Share a label file"
            disabled={busy}
            chevron={false}
            onPress={onShare}
          />
        )}
        <Row
          icon="file-text"
          label="Export transactions as CSV"
          last
          onPress={onTaxExport}
        />
      </View>
    </Page>
  )
}
