import {
  type LedgerTx,
  type TxOutput,
  txidOfOutpoint,
  voutOfOutpoint,
} from './transaction'

export interface PlacedTx extends LedgerTx {
  fee: number
  /** Null in the mempool. */
  height: number | null
  /** Its place in its block. */
  position: number
}

const sumOf = (outputs: TxOutput[]) =>
  outputs.reduce((sum, { sats }) => sum + sats, 0)

/** The transactions of the best chain and the mempool, indexed by coin and by script. */
export class TxGraph {
  /** Txids, parents before their children. */
  readonly mempool = new Set<string>()
  /** Scripts whose history changed since the reader last emptied this set. */
  readonly touched = new Set<string>()
  /** Every script ever paid, in the order of first use. */
  readonly scripts: string[] = []
  private readonly txs = new Map<string, PlacedTx>()
  private readonly spenders = new Map<string, string>()
  private readonly txidsByScript = new Map<string, Set<string>>()

  get = (txid: string) => this.txs.get(txid)

  spenderOf = (outpoint: string) => this.spenders.get(outpoint)

  outputAt = (outpoint: string) =>
    this.get(txidOfOutpoint(outpoint))?.outputs[voutOfOutpoint(outpoint)]

  feeOf = ({ inputs, outputs }: LedgerTx) =>
    inputs.length
      ? sumOf(inputs.map(input => this.outputAt(input)!)) - sumOf(outputs)
      : 0

  /** Whether its inputs exist and no block has spent them. */
  canSpend = (tx: LedgerTx) =>
    tx.inputs.every(input => this.outputAt(input)) &&
    this.conflictsOf(tx).every(({ height }) => height === null)

  conflictsOf = (tx: LedgerTx): PlacedTx[] =>
    tx.inputs.flatMap(input => this.get(this.spenderOf(input) ?? '') ?? [])

  /** Oldest first, the mempool last. */
  historyOf(script: string): PlacedTx[] {
    const rank = ({ height }: PlacedTx) => height ?? Number.MAX_SAFE_INTEGER
    return [...(this.txidsByScript.get(script) ?? [])]
      .map(txid => this.get(txid)!)
      .sort((a, b) => rank(a) - rank(b) || a.position - b.position)
  }

  withDescendants(txids: string[]): Set<string> {
    const family = new Set(txids)
    for (const txid of family) {
      this.get(txid)!.outputs.forEach((_, vout) => {
        const child = this.spenderOf(`${txid}:${vout}`)
        if (child) family.add(child)
      })
    }
    return family
  }

  unconfirmedAncestors(tx: LedgerTx): Set<string> {
    const pendingParents = ({ inputs }: LedgerTx) =>
      inputs.map(txidOfOutpoint).filter(txid => this.mempool.has(txid))
    const ancestors = new Set(pendingParents(tx))
    for (const txid of ancestors) {
      pendingParents(this.get(txid)!).forEach(parent => ancestors.add(parent))
    }
    return ancestors
  }

  /** Puts it in the mempool, in place of whatever spent its inputs there. */
  add(tx: LedgerTx) {
    this.remove(this.conflictsOf(tx).map(({ txid }) => txid))
    const fee = this.feeOf(tx)
    this.txs.set(tx.txid, { ...tx, fee, height: null, position: 0 })
    for (const input of tx.inputs) this.spenders.set(input, tx.txid)
    for (const script of this.scriptsOf(tx)) {
      if (!this.txidsByScript.has(script)) this.scripts.push(script)
      const txids = this.txidsByScript.get(script) ?? new Set()
      this.txidsByScript.set(script, txids.add(tx.txid))
    }
    this.place(tx.txid, null)
  }

  place(txid: string, height: number | null, position = 0) {
    const tx = Object.assign(this.get(txid)!, { height, position })
    this.mempool.delete(txid)
    if (height === null) this.mempool.add(txid)
    for (const script of this.scriptsOf(tx)) this.touched.add(script)
  }

  /** Removes them with all that descends from them. */
  remove(txids: string[]) {
    const gone = [...this.withDescendants(txids)].map(txid => this.get(txid)!)
    for (const tx of gone) {
      for (const input of tx.inputs) this.spenders.delete(input)
      for (const script of this.scriptsOf(tx)) {
        this.txidsByScript.get(script)!.delete(tx.txid)
        this.touched.add(script)
      }
    }
    for (const { txid } of gone) {
      this.txs.delete(txid)
      this.mempool.delete(txid)
    }
  }

  private scriptsOf = ({ inputs, outputs }: LedgerTx) =>
    [...inputs.map(input => this.outputAt(input)!), ...outputs].map(
      ({ script }) => script,
    )
}
