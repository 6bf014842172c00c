import { base58 } from '@scure/base'

import type { Account } from '../bitcoin/account'
import type { Labels } from '../labels/labels'
import type { WalletTx } from '../wallet/view'
import type { TaxNotes } from './notes'

/** All that an export reads about one wallet. */
export interface TaxWallet {
  id: string
  name: string
  account: Account
  history: readonly WalletTx[]
  labels: Labels
  notes: TaxNotes
}

/** Chain code and public key. The bytes before them differ between exporters. */
const keyOf = ({ network, addressType, xpub }: Account) =>
  `${network} ${addressType} ${base58.decode(xpub).subarray(13, 78).join()}`

function merged(kept: TaxWallet, twin: TaxWallet): TaxWallet {
  return {
    ...kept,
    history:
      twin.history.length > kept.history.length ? twin.history : kept.history,
    labels: { ...twin.labels, ...kept.labels },
    notes: {
      isForeign: kept.notes.isForeign && twin.notes.isForeign,
      ownAccount: { ...twin.notes.ownAccount, ...kept.notes.ownAccount },
      realCosts: { ...twin.notes.realCosts, ...kept.notes.realCosts },
    },
  }
}

/**
 * The wallets of one owner on one network, each descriptor once. A chosen
 * wallet that is someone else's stands alone.
 */
export function walletsOfOwner(
  wallets: readonly TaxWallet[],
  network: Account['network'],
  chosenId: string | null,
): TaxWallet[] {
  const onNetwork = wallets.filter(({ account }) => account.network === network)
  const byKey = new Map<string, TaxWallet>()
  for (const wallet of onNetwork) {
    const key = keyOf(wallet.account)
    const twin = byKey.get(key)
    if (!twin) byKey.set(key, wallet)
    else if (wallet.id === chosenId) byKey.set(key, merged(wallet, twin))
    else byKey.set(key, merged(twin, wallet))
  }
  const distinct = [...byKey.values()]
  const chosen = distinct.find(({ id }) => id === chosenId)
  if (chosen?.notes.isForeign) return [chosen]
  return distinct.filter(({ notes }) => !notes.isForeign)
}
