import { hex } from '@scure/base'

import { isChainError } from '@src/lib/chain/failures'
import { AppError, Cancelled, describeError } from '@src/lib/errors'
import { standingsOf } from '@src/lib/spend/draft'
import { notStuck } from '@src/lib/spend/rescue-actions'

import { chainClient } from './connection'
import {
  changeDraft,
  findDraft,
  outdatedDraft,
  requireOpenDraft,
} from './drafts'
import { markSent, settleDrafts } from './outcomes'
import { watchSession } from './session'
import { getWalletView, recordBroadcast } from './wallet-views'
import { requireWallet } from './wallets'

/**
 * Sends the stored, signed bytes and returns their txid. Calling it again sends
 * the same bytes, so no retry can pay twice. Offline, the draft stays signed.
 */
export async function broadcastDraft(
  walletId: string,
  draftId: string,
): Promise<string> {
  const { network } = requireWallet(walletId).account
  const isUnlocked = watchSession()
  await settleDrafts(walletId)
  const view = await getWalletView(walletId)
  if (!isUnlocked()) throw new Cancelled()
  const stored = findDraft(walletId, draftId)
  if (stored?.state === 'broadcast') return stored.txid
  const draft = requireOpenDraft(walletId, draftId)
  if (!('signed' in draft)) {
    throw new AppError('unsigned', 'This payment is not signed yet.')
  }
  if (standingsOf([draft], view)[0]!.kind === 'outdated') throw outdatedDraft()

  const raw = hex.decode(draft.signed.raw)
  try {
    await chainClient(network).broadcast(raw)
  } catch (error) {
    if (!isUnlocked()) throw new Cancelled()
    if (isChainError(error, 'offline')) throw error
    const failure = isChainError(error, 'rejected')
      ? error.message
      : `${describeError(error)} The payment may have gone through. Broadcasting it again is safe: it cannot be paid twice.`
    await changeDraft(walletId, draftId, () => ({
      ...draft,
      state: 'failed',
      failure,
    }))
    throw new AppError('broadcast-failed', failure)
  }

  if (!isUnlocked()) throw new Cancelled()
  try {
    // First, so that its coins are never free between the two writes.
    await recordBroadcast(walletId, raw)
    await markSent(walletId, draftId, draft.signed.txid, view)
  } catch (error) {
    if (error instanceof Cancelled) throw error
    throw new AppError(
      'not-recorded',
      'The payment was sent, but this device could not save that. Do not pay again: the next sync will show it.',
    )
  }
  return draft.signed.txid
}

/** Offers a dropped transaction to the server again, byte for byte. */
export async function rebroadcast(walletId: string, txid: string) {
  const { network } = requireWallet(walletId).account
  const isUnlocked = watchSession()
  const view = await getWalletView(walletId)
  if (view.byTxid.get(txid)?.status.state !== 'dropped') throw notStuck()
  const raw = view.rawTransaction(txid)
  if (!raw || !isUnlocked()) throw new Cancelled()
  await chainClient(network).broadcast(raw)
  if (isUnlocked()) await recordBroadcast(walletId, raw)
}
