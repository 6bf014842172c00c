import { labelOf, type Labels } from '../labels/labels'
import type { Outpoint, WalletView } from '../wallet/view'
import { type Draft, reservingDrafts } from './draft'
import { returnedCoins } from './rescue-actions'
import { paymentsOf } from './spend'

/** A payment that is not on its way, but could still be made. */
export interface EarlierTry {
  /** Null for a transaction that the server has dropped. */
  draftId: string | null
  /** Of that transaction. */
  txid: string | null
  sats: number
  label: string
  outpoints: Outpoint[]
}

export function earlierTryTo(
  script: string,
  drafts: readonly Draft[],
  view: WalletView,
  labels: Labels,
): EarlierTry | null {
  for (const { id, spend, label, replaces } of reservingDrafts(drafts, view)) {
    const payment = paymentsOf(spend).find(output => output.script === script)
    // The coins of a pending transaction are not free to be spent another way.
    const isPending =
      view.byTxid.get(replaces ?? '')?.status.state === 'pending'
    if (!payment || isPending) continue
    const outpoints = spend.inputs.map(input => input.outpoint)
    return { draftId: id, txid: replaces, sats: payment.sats, label, outpoints }
  }
  for (const tx of view.history) {
    if (tx.status.state !== 'dropped' || tx.direction !== 'out') continue
    const payment = tx.outputs.find(output => output.script === script)
    const coins = payment ? returnedCoins(view, tx) : []
    if (!payment || coins.length === 0) continue
    return {
      draftId: null,
      txid: tx.txid,
      sats: payment.sats,
      label: labelOf(labels, 'tx', tx.txid),
      outpoints: coins.map(coin => coin.outpoint),
    }
  }
  return null
}
