import { useState } from 'react'

import { FileButtons } from '@src/components/file-buttons'
import { Button } from '@src/components/kit/button'
import { CopyButton } from '@src/components/kit/copy-button'
import { Notice } from '@src/components/kit/notice'
import { Sheet } from '@src/components/kit/sheet'
import { Text } from '@src/components/kit/text'
import { SpendSummary } from '@src/components/spend-summary'
import { useAction } from '@src/hooks/use-action'
import type { Draft } from '@src/lib/spend/draft'

import { DraftPage, type DraftProps } from './draft-page'

interface BroadcastScreenProps extends DraftProps<
  Extract<Draft, { signed: unknown }>
> {
  isOnline: boolean
  fileName: string
  onBroadcast: () => unknown
}

/** A signed transaction: what will be sent, and the last question. */
export function BroadcastScreen({
  isOnline,
  fileName,
  onBroadcast,
  ...page
}: BroadcastScreenProps) {
  const { draft, network, isOutdated } = page
  const [isExporting, setExporting] = useState(false)
  const broadcast = useAction(onBroadcast)
  const hasFailed = draft.state === 'failed'
  const failure = broadcast.error ?? (hasFailed && draft.failure)

  return (
    <DraftPage
      {...page}
      title="Ready to send"
      footer={
        <>
          <Notice tone="danger">{!broadcast.busy && failure}</Notice>
          <Button
            label={hasFailed ? 'Broadcast again' : 'Broadcast'}
            busy={broadcast.busy}
            disabled={!isOnline || isOutdated}
            onPress={broadcast.run}
          />
          <Button
            label="Export signed transaction"
            variant="link"
            onPress={() => setExporting(true)}
          />
        </>
      }
    >
      <SpendSummary spend={draft.spend} network={network} label={draft.label}>
        {isOnline ? (
          <Notice tone="success">
            {!hasFailed &&
              !isOutdated &&
              'Signed, and every signature is valid. Nothing is sent until you broadcast it.'}
          </Notice>
        ) : (
          <Notice tone="warning" icon="wifi-off" title="You are offline">
            The signed payment is kept in this wallet. Broadcast it later, or
            export it.
          </Notice>
        )}
      </SpendSummary>
      <Sheet
        visible={isExporting}
        title="Signed transaction"
        onClose={() => setExporting(false)}
      >
        <Text tone="muted">
          Any wallet or node can broadcast this. Whoever has a copy can send the
          payment, but cannot change it.
        </Text>
        <FileButtons
          file={{
            name: fileName,
            mimeType: 'text/plain',
            content: draft.signed.raw,
          }}
        />
        <CopyButton label="Copy as hex" text={draft.signed.raw} />
      </Sheet>
    </DraftPage>
  )
}
