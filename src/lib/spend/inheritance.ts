import { labelKey, labelOf, type Labels, withLabel } from '../labels/labels'
import type { TaxNotes } from '../tax/notes'
import type { WalletTx, WalletView } from '../wallet/view'

/** A transaction that has taken the place of another, under a new txid. */
export interface Heir {
  txid: string
  outputs: readonly { script: string }[]
}

/** A speed-up does; a cancel does not. */
function makesSamePayment({ direction, outputs }: WalletTx, heir: Heir) {
  const scripts = new Set(heir.outputs.map(output => output.script))
  return outputs.some(
    ({ slot, script }) =>
      (direction === 'out' ? !slot : slot) && scripts.has(script),
  )
}

/** The outputs that the heir keeps take their labels and freezes along. What it has already stays. */
export function inheritLabels(
  labels: Labels,
  old: WalletTx,
  heir: Heir,
): Labels {
  let next = labels
  const note = labelOf(labels, 'tx', old.txid)
  if (
    note &&
    !labelOf(labels, 'tx', heir.txid) &&
    makesSamePayment(old, heir)
  ) {
    next = withLabel(labels, 'tx', heir.txid, note)
  }
  for (const { vout, script } of old.outputs) {
    const entry = labels[labelKey('output', `${old.txid}:${vout}`)]
    if (!entry) continue
    const at = heir.outputs.findIndex(output => output.script === script)
    const ref = `${heir.txid}:${at}`
    const { type, label, spendable } = entry
    if (at < 0 || labels[labelKey(type, ref)]) continue
    next = {
      ...next,
      [labelKey(type, ref)]: {
        type,
        ref,
        ...(label && { label }),
        ...(spendable === false && { spendable }),
      },
    }
  }
  return next
}

export function inheritTaxNotes(
  notes: TaxNotes,
  old: WalletTx,
  heir: Heir,
): TaxNotes {
  const { ownAccount, realCosts } = notes
  const isNoted = old.txid in ownAccount || old.txid in realCosts
  if (!isNoted || !makesSamePayment(old, heir)) return notes
  const passOn = <Value>(byTxid: Record<string, Value>) =>
    old.txid in byTxid ? { [heir.txid]: byTxid[old.txid]!, ...byTxid } : byTxid
  return {
    ...notes,
    ownAccount: passOn(ownAccount),
    realCosts: passOn(realCosts),
  }
}

/** Only those that are news, so that a note which the user removes from an heir stays removed. */
export function newlyReplaced(
  view: WalletView,
  before: WalletView,
): [old: WalletTx, heir: Heir][] {
  const pairs: [WalletTx, Heir][] = []
  for (const tx of view.history) {
    if (tx.status.state !== 'replaced') continue
    const heir = view.byTxid.get(tx.status.by)
    const was = before.byTxid.get(tx.txid)?.status.state
    if (heir && was !== 'replaced') pairs.push([tx, heir])
  }
  return pairs
}
