import type { NetworkId } from '../../src/lib/bitcoin/network'

/** What real servers do to their clients. Each takes effect as soon as it is set. */
export interface Habits {
  /** Added to every answer. */
  delayMs: number
  /** Takes connections and answers nothing. */
  silent: boolean
  /** Hangs up on every connection. */
  down: boolean
  /** Shows this network's genesis block. */
  poseAs: NetworkId | null
  /** Every nth request gets a 429 without Retry-After, or Electrum's limit error. */
  rateLimitEvery: number | null
  /** Electrum requests that may be in flight on a connection. */
  requestLimit: number | null
  overRequestLimit: 'error' | 'disconnect'
  /** Transactions that one address may have. */
  historyLimit: number | null
  /** `empty` is Fulcrum's way, on Electrum alone. */
  overHistoryLimit: 'error' | 'empty'
  /** Electrum errors as texts, not objects, as Blockstream's electrs sends them. */
  stringErrors: boolean
  noFeeEstimates: boolean
  /** Confirmed transactions on an Esplora page. */
  pageSize: number
  /** `mempool`: the first page has 50 in all, with a repeat. */
  firstPage: 'blockstream' | 'mempool'
  /** Alters an amount in every transaction, or leaves the oldest entry out of every history. */
  lie: 'transaction' | 'history' | null
  /** Cuts every answer about an address or a transaction in half. */
  truncate: boolean
  /** Hangs up once, after this many more requests. */
  dropAfter: number | null
  /** Takes a broadcast, then hangs up without answering. */
  loseBroadcastReply: boolean
}

export const goodHabits = (): Habits => ({
  delayMs: 0,
  silent: false,
  down: false,
  poseAs: null,
  rateLimitEvery: null,
  requestLimit: null,
  overRequestLimit: 'error',
  historyLimit: null,
  overHistoryLimit: 'error',
  stringErrors: false,
  noFeeEstimates: false,
  pageSize: 25,
  firstPage: 'blockstream',
  lie: null,
  truncate: false,
  dropAfter: null,
  loseBroadcastReply: false,
})
