import { gcm } from '@noble/ciphers/aes.js'
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js'
import { scryptAsync } from '@noble/hashes/scrypt.js'
import { sha512 } from '@noble/hashes/sha2.js'
import { concatBytes, randomBytes } from '@noble/hashes/utils.js'
import { base64 } from '@scure/base'

import { type CryptoSuite, KEY_BYTES, NONCE_BYTES } from './suite'

/** The suite in plain JavaScript. */
export const portableSuite: CryptoSuite = {
  randomBytes,
  scrypt: (password, salt, cost) =>
    scryptAsync(password, salt, { ...cost, dkLen: KEY_BYTES, asyncTick: 30 }),
  pbkdf2Sha512: (password, salt, iterations) =>
    pbkdf2Async(sha512, password, salt, { c: iterations, dkLen: 64 }),
  async seal(key, plain, context) {
    const nonce = randomBytes(NONCE_BYTES)
    return concatBytes(nonce, gcm(key, nonce, context).encrypt(plain))
  },
  async open(key, sealed, context) {
    try {
      const cipher = gcm(key, sealed.subarray(0, NONCE_BYTES), context)
      return cipher.decrypt(sealed.subarray(NONCE_BYTES))
    } catch {
      return null
    }
  },
  toBytes: (text, encoding) =>
    encoding === 'utf8' ? new TextEncoder().encode(text) : base64.decode(text),
  toText: (bytes, encoding) =>
    encoding === 'utf8'
      ? new TextDecoder().decode(bytes)
      : base64.encode(bytes),
}
