import { z } from 'zod'

import type { RecordKind } from '../storage/record-kind'

const summarySchema = z.object({
  /** The total, in sats. */
  balance: z.int(),
  /** When a sync was last complete; null until one is. */
  updatedAt: z.iso.datetime().nullable(),
})

export type WalletSummary = z.infer<typeof summarySchema>

/** What Home shows at unlock, before any cache is opened. */
export const walletSummaryRecord: RecordKind<WalletSummary> = {
  name: 'wallet-summary',
  version: 1,
  tier: 'summary',
  schema: summarySchema,
  empty: { balance: 0, updatedAt: null },
}

/** For each branch, the highest index that was shown or reserved. The chain cannot tell. */
export const lastRevealedRecord: RecordKind<[number, number]> = {
  name: 'last-revealed',
  version: 1,
  tier: 'user',
  schema: z.tuple([z.int(), z.int()]),
  empty: [-1, -1],
}

const broadcastSchema = z.object({
  txid: z.string(),
  /** Hex. */
  raw: z.string(),
  /** Unix seconds. */
  time: z.int(),
})

export type Broadcast = z.infer<typeof broadcastSchema>

/** Our payments that are not final. No server remembers one that was dropped or replaced. */
export const broadcastsRecord: RecordKind<Broadcast[]> = {
  name: 'broadcasts',
  version: 1,
  tier: 'user',
  schema: z.array(broadcastSchema),
  empty: [],
}
