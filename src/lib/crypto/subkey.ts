import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

/** A key for one purpose alone. */
export const subkey = (key: Uint8Array, purpose: string): Uint8Array =>
  hmac(sha256, key, utf8ToBytes(purpose))

/** A stable name of 32 hex digits that says nothing to someone without the key. */
export const opaqueName = (key: Uint8Array, label: string): string =>
  bytesToHex(subkey(key, `name/${label}`).subarray(0, 16))
