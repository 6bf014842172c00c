import { concatBytes } from '@noble/hashes/utils.js'
import { hex } from '@scure/base'

import type { NetworkId } from '../../src/lib/bitcoin/network'
import { displayHash, doubleSha256 } from './transaction'

export interface Block {
  height: number
  hash: string
  header: Uint8Array
  /** Unix seconds. */
  time: number
  /** The coinbase first. */
  txids: string[]
}

const REGTEST_BITS = 0x207fffff
const FIRST_COINBASE =
  '4a5e1e4baab89f3a32518a88c31bc87f618f76673e2cc77ab2127b7afdeda33b'

const GENESIS: Record<
  NetworkId,
  [coinbase: string, time: number, bits: number, nonce: number]
> = {
  mainnet: [FIRST_COINBASE, 1231006505, 0x1d00ffff, 2083236893],
  testnet3: [FIRST_COINBASE, 1296688602, 0x1d00ffff, 414098458],
  testnet4: [
    '7aa0a7ae1e223414cb807e40cd57e667b718e42aaf9306db9102fe28912b7b4e',
    1714777860,
    0x1d00ffff,
    393743547,
  ],
  signet: [FIRST_COINBASE, 1598918400, 0x1e0377ae, 52613770],
  regtest: [FIRST_COINBASE, 1296688602, REGTEST_BITS, 2],
}

const wireOrder = (hash: string) => hex.decode(hash).reverse()

/** The merkle root, and the hashes that link the transaction at `position` to it. */
export function merklePath(txids: string[], position: number) {
  let level: Uint8Array[] = txids.map(wireOrder)
  const branch: string[] = []
  for (let at = position; level.length > 1; at >>= 1) {
    if (level.length % 2) level.push(level[level.length - 1]!)
    branch.push(hex.encode(level[at ^ 1]!.slice().reverse()))
    const below = level
    level = Array.from({ length: below.length / 2 }, (_, pair) =>
      doubleSha256(concatBytes(below[pair * 2]!, below[pair * 2 + 1]!)),
    )
  }
  return { root: level[0]!, branch }
}

/** Headers are linked and commit to their transactions, but carry no proof of work. */
export function makeBlock(
  parent: Block | null,
  txids: string[],
  time: number,
  bits = REGTEST_BITS,
  nonce = 0,
): Block {
  const header = new Uint8Array(80)
  const view = new DataView(header.buffer)
  view.setUint32(0, 1, true)
  if (parent) header.set(wireOrder(parent.hash), 4)
  header.set(merklePath(txids, 0).root, 36)
  view.setUint32(68, time, true)
  view.setUint32(72, bits, true)
  view.setUint32(76, nonce, true)
  const height = parent ? parent.height + 1 : 0
  return { height, hash: displayHash(header), header, time, txids }
}

export function genesisBlock(network: NetworkId): Block {
  const [coinbase, time, bits, nonce] = GENESIS[network]
  return makeBlock(null, [coinbase], time, bits, nonce)
}
