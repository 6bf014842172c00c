import { hex } from '@scure/base'

import { AppError, Cancelled } from '@src/lib/errors'
import { labelsRecord } from '@src/lib/labels/labels'
import { breathe } from '@src/lib/pacing'
import {
  type Draft,
  draftsRecord,
  isOpen,
  type OpenDraft,
  standingsOf,
} from '@src/lib/spend/draft'
import { withDraftLabels } from '@src/lib/spend/draft-labels'
import { type ExportOptions, psbtForSigner } from '@src/lib/spend/psbt'
import { mergeReply, replyMatcher } from '@src/lib/spend/reply'
import type { WalletView } from '@src/lib/wallet/view'
import { cryptoSuite } from '@src/platform/crypto'

import { getRecord, updateRecords } from './records'
import { watchSession } from './session'
import { getWalletView } from './wallet-views'
import { getWallets, requireWallet } from './wallets'

/** Sent drafts are kept only so that their last screen can still be shown. */
const SENT_KEPT = 3

export const getDrafts = (walletId: string): Draft[] =>
  getRecord(draftsRecord, walletId)

export const findDraft = (walletId: string, draftId: string) =>
  getDrafts(walletId).find(({ id }) => id === draftId)

export function requireOpenDraft(walletId: string, draftId: string): OpenDraft {
  const draft = findDraft(walletId, draftId)
  if (!draft) throw new AppError('no-draft', 'This payment was discarded.')
  if (isOpen(draft)) return draft
  throw new AppError('already-sent', 'This payment has already been sent.')
}

export const outdatedDraft = (): AppError =>
  new AppError(
    'outdated',
    'This payment is out of date: another transaction has spent one of its coins. Check the wallet’s transactions before you pay again.',
  )

const psbtOf = (draft: OpenDraft) => cryptoSuite.toBytes(draft.psbt, 'base64')

/** Does nothing if the draft has been sent or discarded meanwhile. */
export const changeDraft = (
  walletId: string,
  draftId: string,
  change: (draft: OpenDraft) => Draft,
): Promise<void> =>
  updateRecords(edit => {
    const drafts = edit.get(draftsRecord, walletId)
    const draft = drafts.find(({ id }) => id === draftId)
    if (!draft || !isOpen(draft)) return
    const changed = change(draft)
    if (changed === draft) return
    const next = drafts.map(other => (other === draft ? changed : other))
    edit.set(draftsRecord, walletId, next)
  })

export const discardDraft = (walletId: string, draftId: string) =>
  updateRecords(edit => {
    const drafts = edit.get(draftsRecord, walletId)
    const others = drafts.filter(({ id }) => id !== draftId)
    if (others.length < drafts.length) edit.set(draftsRecord, walletId, others)
  })

/** The binary PSBT for a signer. The draft is stored as exported before it leaves. */
export async function exportDraft(
  walletId: string,
  draftId: string,
  options: ExportOptions,
): Promise<Uint8Array> {
  const { account } = requireWallet(walletId)
  const isUnlocked = watchSession()
  const draft = requireOpenDraft(walletId, draftId)
  const bytes = await psbtForSigner(
    account,
    draft.spend,
    psbtOf(draft),
    options,
  )
  if (!isUnlocked()) throw new Cancelled()
  await changeDraft(walletId, draftId, now =>
    now.state === 'draft' ? { ...now, state: 'awaiting_signature' } : now,
  )
  return bytes
}

/** Checks a signer's reply against this draft and no other, and stores the signed transaction. */
export async function acceptReply(
  walletId: string,
  draftId: string,
  reply: Uint8Array,
): Promise<void> {
  const draft = requireOpenDraft(walletId, draftId)
  const { txid, raw } = await mergeReply(psbtOf(draft), reply)
  const signed = { txid, raw: hex.encode(raw) }
  await changeDraft(walletId, draftId, now =>
    // Bytes that may have been broadcast are never swapped for others.
    'signed' in now ? now : { ...now, state: 'signed', signed },
  )
}

/** The unsent draft, in any wallet, that a reply answers. */
export async function findDraftForReply(
  reply: Uint8Array,
): Promise<{ walletId: string; draftId: string } | null> {
  const answers = replyMatcher(reply)
  for (const { id: walletId } of getWallets()) {
    for (const draft of getDrafts(walletId).filter(isOpen)) {
      await breathe()
      if (answers(psbtOf(draft))) return { walletId, draftId: draft.id }
    }
  }
  return null
}

/** Stores, in one edit, that a draft went out and the labels that go with it. */
export const markSent = (
  walletId: string,
  draftId: string,
  txid: string,
  view: WalletView,
): Promise<void> =>
  updateRecords(edit => {
    const drafts = edit.get(draftsRecord, walletId)
    const draft = drafts.find(({ id }) => id === draftId)
    if (!draft || !isOpen(draft)) return
    const { id, createdAt, purpose, label, replaces, spend } = draft
    const sent = { id, createdAt, purpose, label, replaces, spend, txid }
    edit.set(draftsRecord, walletId, [
      ...drafts.filter(other => !isOpen(other)).slice(1 - SENT_KEPT),
      { ...sent, state: 'broadcast' },
      ...drafts.filter(other => isOpen(other) && other !== draft),
    ])
    const labels = edit.get(labelsRecord, walletId)
    const next = withDraftLabels(labels, draft, txid, view)
    if (next !== labels) edit.set(labelsRecord, walletId, next)
  })

/** Closes the drafts that the chain has: sent by other software, or despite an error. */
export async function settleDrafts(walletId: string): Promise<void> {
  const drafts = getDrafts(walletId).filter(isOpen)
  if (drafts.length === 0) return
  const view = await getWalletView(walletId)
  for (const [at, standing] of standingsOf(drafts, view).entries()) {
    if (standing.kind !== 'sent') continue
    await markSent(walletId, drafts[at]!.id, standing.txid, view)
  }
}
