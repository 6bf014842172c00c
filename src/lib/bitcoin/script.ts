import { ripemd160 } from '@noble/hashes/legacy.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { hex } from '@scure/base'

import type { AddressType } from './account'

const hash160 = (bytes: Uint8Array) => hex.encode(ripemd160(sha256(bytes)))

/** The output script (hex) that pays a public key. */
export function scriptOfKey(type: AddressType, publicKey: Uint8Array): string {
  switch (type) {
    case 'p2pkh':
      return `76a914${hash160(publicKey)}88ac`
    case 'p2wpkh':
      return `0014${hash160(publicKey)}`
    case 'p2sh_p2wpkh':
      return `a914${hash160(hex.decode(scriptOfKey('p2wpkh', publicKey)))}87`
  }
}
