import { CHANGE, RECEIVE } from '../bitcoin/account'
import { breathe } from '../pacing'
import { each } from '../wallet/each'
import type { WalletView } from '../wallet/view'
import type { LabelFile } from './bip329'
import { type Label, labelKey } from './labels'

export interface ImportCounts {
  applied: number
  /** Stored, but about something that this wallet has not seen yet. */
  kept: number
  skipped: number
}

export async function countImport(
  { entries, skipped }: LabelFile,
  view: WalletView,
  xpub: string,
): Promise<ImportCounts> {
  const addresses = new Set<string>()
  for (const branch of [RECEIVE, CHANGE] as const) {
    for (const index of view.usedIndexes[branch]) {
      await breathe()
      addresses.add(view.addressOf({ branch, index }))
    }
  }
  const isKnown = ({ type, ref }: Label) =>
    ['tx', 'input', 'output'].includes(type)
      ? view.byTxid.has(ref.slice(0, 64))
      : addresses.has(ref) || ref === xpub
  const [applied, kept] = [new Set<string>(), new Set<string>()]
  await each(entries, entry => {
    // Sparrow writes a line for every address and transaction, labelled or not.
    if (!entry.label && entry.spendable === undefined) return
    ;(isKnown(entry) ? applied : kept).add(labelKey(entry.type, entry.ref))
  })
  return { applied: applied.size, kept: kept.size, skipped }
}

export const describeCounts = ({ applied, kept, skipped }: ImportCounts) =>
  `${applied} applied, ${kept} kept for later, ${skipped} skipped`
