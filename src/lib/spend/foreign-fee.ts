import { Transaction } from 'bitcoinjs-lib'

import type { ChainClient } from '../chain/client'
import { breathe } from '../pacing'
import type { WalletTx } from '../wallet/view'
import { sumSats, txidOfOutpoint, voutOfOutpoint } from './spend'

const MAX_LOOKUPS = 25

/** The fee of someone else's transaction, from the transactions that it spends. Null if they cannot be had. */
export async function foreignFeeOf(
  { inputs, outputs }: WalletTx,
  client: Pick<ChainClient, 'rawTransaction'>,
): Promise<number | null> {
  if (inputs.length > MAX_LOOKUPS) return null
  try {
    const spent = await Promise.all(
      inputs.map(async ({ outpoint, own }) => {
        if (own) return own
        const raw = await client.rawTransaction(txidOfOutpoint(outpoint))
        await breathe()
        const { outs } = Transaction.fromBuffer(raw)
        return { sats: Number(outs[voutOfOutpoint(outpoint)]!.value) }
      }),
    )
    return Math.max(0, sumSats(spent) - sumSats(outputs))
  } catch {
    return null
  }
}
