import { hex } from '@scure/base'

import { AppError, Cancelled } from '@src/lib/errors'
import { breathe } from '@src/lib/pacing'
import {
  type Draft,
  draftsRecord,
  isOpen,
  type OpenDraft,
  withDiscarded,
} from '@src/lib/spend/draft'
import { type ExportOptions, psbtForSigner } from '@src/lib/spend/psbt'
import { mergeReply, replyMatcher } from '@src/lib/spend/reply'
import { cryptoSuite } from '@src/platform/crypto'

import { getRecord, updateRecords } from './records'
import { watchSession } from './session'
import { getWallets, requireWallet } from './wallets'

export const getDrafts = (walletId: string): Draft[] =>
  getRecord(draftsRecord, walletId)

export const findDraft = (walletId: string, draftId: string) =>
  getDrafts(walletId).find(
    ({ id, state }) => id === draftId && state !== 'discarded',
  )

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
    if (!drafts.some(({ id }) => id === draftId)) return
    edit.set(draftsRecord, walletId, withDiscarded(drafts, [draftId]))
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
