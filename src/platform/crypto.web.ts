import { concatBytes } from '@noble/hashes/utils.js'

import { portableSuite } from '@src/lib/crypto/portable-suite'
import { type CryptoSuite, NONCE_BYTES } from '@src/lib/crypto/suite'

// WebCrypto's types rule out shared memory, which the app never uses.
const source = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>

const importKey = (bytes: Uint8Array, algorithm: string, use: KeyUsage) =>
  crypto.subtle.importKey('raw', source(bytes), algorithm, false, [use])

const gcm = (nonce: Uint8Array, context: Uint8Array): AesGcmParams => ({
  name: 'AES-GCM',
  iv: source(nonce),
  additionalData: source(context),
})

/** WebCrypto, for all that it has: it lacks scrypt. */
export const cryptoSuite: CryptoSuite = {
  ...portableSuite,
  async pbkdf2Sha512(password, salt, iterations) {
    const bits = await crypto.subtle.deriveBits(
      { name: 'PBKDF2', hash: 'SHA-512', salt: source(salt), iterations },
      await importKey(password, 'PBKDF2', 'deriveBits'),
      512,
    )
    return new Uint8Array(bits)
  },
  async seal(key, plain, context) {
    const nonce = portableSuite.randomBytes(NONCE_BYTES)
    const sealed = await crypto.subtle.encrypt(
      gcm(nonce, context),
      await importKey(key, 'AES-GCM', 'encrypt'),
      source(plain),
    )
    return concatBytes(nonce, new Uint8Array(sealed))
  },
  async open(key, sealed, context) {
    return crypto.subtle
      .decrypt(
        gcm(sealed.subarray(0, NONCE_BYTES), context),
        await importKey(key, 'AES-GCM', 'decrypt'),
        source(sealed.subarray(NONCE_BYTES)),
      )
      .then(
        plain => new Uint8Array(plain),
        () => null,
      )
  },
}
