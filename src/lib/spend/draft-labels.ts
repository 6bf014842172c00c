import { labelKey, labelOf, type Labels, withLabel } from '../labels/labels'
import type { WalletView } from '../wallet/view'
import type { Draft } from './draft'

/**
 * The labels once a draft has gone out as `txid`. A replacement has a new txid,
 * so the outputs that it keeps take their labels and freezes along.
 */
export function withDraftLabels(
  labels: Labels,
  { label, replaces, spend }: Draft,
  txid: string,
  view: WalletView,
): Labels {
  const isNamed = !label || labelOf(labels, 'tx', txid)
  let next = isNamed ? labels : withLabel(labels, 'tx', txid, label)
  const replaced = replaces ? view.byTxid.get(replaces) : undefined
  for (const { vout, script } of replaced?.outputs ?? []) {
    const old = labels[labelKey('output', `${replaces}:${vout}`)]
    const at = spend.outputs.findIndex(output => output.script === script)
    if (!old || at < 0) continue
    const ref = `${txid}:${at}`
    const { type, label, spendable } = old
    next = {
      [labelKey(type, ref)]: {
        type,
        ref,
        ...(label && { label }),
        ...(spendable === false && { spendable }),
      },
      ...next,
    }
  }
  return next
}
