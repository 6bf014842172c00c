import { hex } from '@scure/base'

import { FEE_TARGETS } from '../../src/lib/chain/replies'
import { genesisBlock } from './blocks'
import { goodHabits } from './habits'
import type { Ledger } from './ledger'

/** Counts over both protocols. */
export class Traffic {
  requests = 0
  /** The longest run of requests that each came after the answer to the one before. Set a delay to measure it. */
  roundTrips = 0
  /** By Electrum method, or by Esplora path with `:id` for each value. */
  byKind: Record<string, number> = {}

  reset() {
    Object.assign(this, new Traffic())
  }

  /** Returns the function to call when the answer leaves. */
  count(kind: string): () => void {
    const { byKind } = this
    this.requests++
    byKind[kind] = (byKind[kind] ?? 0) + 1
    const depth = this.roundTrips + 1
    return () => {
      const wasReset = byKind !== this.byKind
      if (!wasReset) this.roundTrips = Math.max(this.roundTrips, depth)
    }
  }
}

/** The ledger as a server with these habits tells it, in either protocol. */
export class Backend {
  readonly habits = goodHabits()
  readonly traffic = new Traffic()
  private served = 0

  constructor(readonly ledger: Ledger) {}

  /** What becomes of the next request. */
  admit(): 'answer' | 'ignore' | 'hang-up' | 'limit' {
    const { habits } = this
    if (habits.down) return 'hang-up'
    if (habits.silent) return 'ignore'
    if (habits.dropAfter !== null && habits.dropAfter-- <= 0) {
      habits.dropAfter = null
      return 'hang-up'
    }
    const every = habits.rateLimitEvery
    return every && ++this.served % every === 0 ? 'limit' : 'answer'
  }

  afterDelay(action: () => void) {
    const { delayMs } = this.habits
    if (delayMs) setTimeout(action, delayMs).unref()
    else setImmediate(action)
  }

  blockAt(height: number) {
    const { poseAs } = this.habits
    return height === 0 && poseAs
      ? genesisBlock(poseAs)
      : this.ledger.blocks[height]
  }

  exceedsHistoryLimit = (script: string) =>
    this.habits.historyLimit !== null &&
    this.ledger.graph.historyOf(script).length > this.habits.historyLimit

  toldHistory = (script: string) =>
    this.ledger.graph
      .historyOf(script)
      .slice(this.habits.lie === 'history' ? 1 : 0)

  toldTransaction(txid: string): string | undefined {
    const tx = this.ledger.transaction(txid)
    if (!tx) return undefined
    const raw = Buffer.from(tx.raw)
    if (this.habits.lie === 'transaction') {
      // The amount is the eight bytes before the script and its length.
      raw[raw.lastIndexOf(tx.outputs[0]!.script, undefined, 'hex') - 9]! ^= 1
    }
    return hex.encode(raw)
  }

  /** sat/vB to confirm within so many blocks. */
  feeRate(blocks: number): number | null {
    if (this.habits.noFeeEstimates) return null
    const { fast, normal, slow } = this.ledger.feeEstimates
    if (blocks < FEE_TARGETS.normal) return fast
    return blocks < FEE_TARGETS.slow ? normal : slow
  }
}
