import { labelOf, labelsRecord, withLabel } from '@src/lib/labels/labels'
import {
  type Draft,
  draftsRecord,
  isSent,
  standingsOf,
} from '@src/lib/spend/draft'
import {
  type Heir,
  inheritLabels,
  inheritTaxNotes,
  newlyReplaced,
} from '@src/lib/spend/inheritance'
import type { RecordEdit } from '@src/lib/storage/record-edit'
import { taxNotesRecord } from '@src/lib/tax/notes'
import type { WalletTx, WalletView } from '@src/lib/wallet/view'

import { useWalletViews } from './open-wallets'
import { getRecord, updateRecords } from './records'
import { watchSession } from './session'
import { getWalletView } from './wallet-views'

/** Sent drafts are kept only so that their last screen can still be shown. */
const SENT_KEPT = 3

function handOn(edit: RecordEdit, walletId: string, old: WalletTx, heir: Heir) {
  const labels = edit.get(labelsRecord, walletId)
  const nextLabels = inheritLabels(labels, old, heir)
  if (nextLabels !== labels) edit.set(labelsRecord, walletId, nextLabels)
  const notes = edit.get(taxNotesRecord, walletId)
  const nextNotes = inheritTaxNotes(notes, old, heir)
  if (nextNotes !== notes) edit.set(taxNotesRecord, walletId, nextNotes)
}

/** Stores, in one edit, that a draft went out and the notes that go with it. */
export const markSent = (
  walletId: string,
  draftId: string,
  txid: string,
  view: WalletView,
): Promise<void> =>
  updateRecords(edit => {
    const drafts = edit.get(draftsRecord, walletId)
    const draft = drafts.find(({ id }) => id === draftId)
    if (!draft || isSent(draft)) return
    const { id, createdAt, purpose, label, replaces, spend } = draft
    const sent = { id, createdAt, purpose, label, replaces, spend, txid }
    edit.set(draftsRecord, walletId, [
      ...drafts.filter(isSent).slice(1 - SENT_KEPT),
      { ...sent, state: 'broadcast' },
      ...drafts.filter(other => !isSent(other) && other !== draft),
    ])
    const labels = edit.get(labelsRecord, walletId)
    if (label && !labelOf(labels, 'tx', txid)) {
      edit.set(labelsRecord, walletId, withLabel(labels, 'tx', txid, label))
    }
    const old = view.byTxid.get(replaces ?? '')
    if (old) handOn(edit, walletId, old, { txid, outputs: spend.outputs })
  })

const forget = (walletId: string, { id }: Draft) =>
  updateRecords(edit => {
    const drafts = edit.get(draftsRecord, walletId)
    const others = drafts.filter(other => other.id !== id)
    if (others.length < drafts.length) edit.set(draftsRecord, walletId, others)
  })

/**
 * Closes the drafts that the chain has: sent by other software, or despite an
 * error. Forgets the discarded ones that can no longer be paid.
 */
export async function settleDrafts(walletId: string): Promise<void> {
  const drafts = getRecord(draftsRecord, walletId).filter(d => !isSent(d))
  if (drafts.length === 0) return
  const view = await getWalletView(walletId)
  for (const [at, standing] of standingsOf(drafts, view).entries()) {
    const draft = drafts[at]!
    if (standing.kind === 'sent') {
      await markSent(walletId, draft.id, standing.txid, view)
    } else if (standing.kind === 'outdated' && draft.state === 'discarded') {
      await forget(walletId, draft)
    }
  }
}

async function follow(walletId: string, view: WalletView, before = view) {
  const isUnlocked = watchSession()
  // First, so that a replacement's own note goes before an inherited one.
  await settleDrafts(walletId)
  const replaced = newlyReplaced(view, before)
  if (replaced.length === 0 || !isUnlocked()) return
  await updateRecords(edit => {
    for (const [old, heir] of replaced) handOn(edit, walletId, old, heir)
  })
}

/** Keeps drafts and notes in step with the chain, whichever screen is open, until the function returned is called. */
export function followOutcomes(): () => void {
  const compare: Parameters<typeof useWalletViews.subscribe>[0] = (
    now,
    was,
  ) => {
    for (const [id, view] of Object.entries(now)) {
      // If a write fails, the next view settles the drafts.
      if (view && view !== was[id]) follow(id, view, was[id]).catch(() => {})
    }
  }
  compare(useWalletViews.getState(), {})
  return useWalletViews.subscribe(compare)
}
