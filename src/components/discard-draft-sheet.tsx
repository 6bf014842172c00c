import { useAction } from '@src/hooks/use-action'
import type { Draft } from '@src/lib/spend/draft'

import { ConfirmSheet } from './kit/confirm-sheet'

const OUT_THERE =
  'To be sure that it is never paid twice, send to the same address again and choose to replace it.'

const CONSEQUENCES: Record<Draft['state'], string> = {
  draft: 'Its coins become free to spend again.',
  awaiting_signature: `Its coins become free to spend again. If a signer has already signed it, that copy could still be broadcast. ${OUT_THERE}`,
  signed: `Its coins become free to spend again. It is already signed, so any copy that you exported could still be broadcast. ${OUT_THERE}`,
  failed: `It may have reached the network despite the error, and discarding does not call it back. ${OUT_THERE}`,
  broadcast: 'It has been sent. Discarding does not call it back.',
}

interface DiscardDraftSheetProps {
  /** Null while the sheet is closed. */
  draft: Draft | null
  onDiscard: (draftId: string) => unknown
  onClose: () => void
}

export function DiscardDraftSheet({
  draft,
  onDiscard,
  onClose,
}: DiscardDraftSheetProps) {
  const discard = useAction(async () => {
    if (draft) await onDiscard(draft.id)
    onClose()
  })
  return (
    <ConfirmSheet
      danger
      visible={draft !== null}
      title="Discard this payment?"
      message={draft ? CONSEQUENCES[draft.state] : undefined}
      confirmLabel="Discard"
      cancelLabel="Keep it"
      busy={discard.busy}
      error={discard.error}
      onConfirm={discard.run}
      onClose={onClose}
    />
  )
}
