import { sha256 } from '@noble/hashes/sha2.js'
import { hex } from '@scure/base'
import { RawTx } from '@scure/btc-signer'

export interface TxOutput {
  /** Hex. */
  script: string
  sats: number
}

export interface LedgerTx {
  txid: string
  raw: Uint8Array
  /** Outpoints, as `txid:vout`. A coinbase has none. */
  inputs: string[]
  outputs: TxOutput[]
  vsize: number
  /** The lowest height or time at which it may be mined; 0 when it has no lock. */
  lockTime: number
}

type Fields = Parameters<typeof RawTx.encode>[0]

const NO_TXID = '00'.repeat(32)
const FINAL = 0xffffffff
const REPLACEABLE = 0xfffffffd

export const doubleSha256 = (bytes: Uint8Array) => sha256(sha256(bytes))

/** A hash as block explorers write it. */
export const displayHash = (bytes: Uint8Array) =>
  hex.encode(doubleSha256(bytes).reverse())

export const txidOfOutpoint = (outpoint: string) => outpoint.slice(0, 64)
export const voutOfOutpoint = (outpoint: string) => Number(outpoint.slice(65))

function describe(fields: Fields, raw: Uint8Array): LedgerTx {
  const base = fields.segwitFlag
    ? RawTx.encode({ ...fields, segwitFlag: false, witnesses: undefined })
    : raw
  const locked = fields.inputs.some(input => input.sequence !== FINAL)
  return {
    txid: displayHash(base),
    raw,
    inputs: fields.inputs
      .map(input => `${hex.encode(input.txid)}:${input.index}`)
      .filter(outpoint => !outpoint.startsWith(NO_TXID)),
    outputs: fields.outputs.map(output => ({
      script: hex.encode(output.script),
      sats: Number(output.amount),
    })),
    vsize: Math.ceil((base.length * 3 + raw.length) / 4),
    lockTime: locked ? fields.lockTime : 0,
  }
}

export const parseTx = (raw: Uint8Array): LedgerTx =>
  describe(RawTx.decode(raw), raw)

/** An unsigned transaction, made unique by `serial`. Without inputs it is a coinbase. */
export function makeTx(
  inputs: string[],
  outputs: TxOutput[],
  serial: number,
): LedgerTx {
  const spent = inputs.length ? inputs : [`${NO_TXID}:${FINAL}`]
  const fields: Fields = {
    version: 2,
    segwitFlag: false,
    witnesses: undefined,
    lockTime: 0,
    inputs: spent.map(outpoint => ({
      txid: hex.decode(txidOfOutpoint(outpoint)),
      index: voutOfOutpoint(outpoint),
      finalScriptSig: hex.decode(`04${serial.toString(16).padStart(8, '0')}`),
      sequence: REPLACEABLE,
    })),
    outputs: outputs.map(({ script, sats }) => ({
      script: hex.decode(script),
      amount: BigInt(sats),
    })),
  }
  return describe(fields, RawTx.encode(fields))
}
