import { concatBytes } from '@noble/hashes/utils.js'
import {
  ab2str,
  binaryLikeToArrayBuffer,
  Buffer,
  createCipheriv,
  createDecipheriv,
  getRandomValues,
  pbkdf2,
  scrypt,
} from 'react-native-quick-crypto'

import {
  type CryptoSuite,
  KEY_BYTES,
  NONCE_BYTES,
  TAG_BYTES,
} from '@src/lib/crypto/suite'

const CIPHER = 'aes-256-gcm'

type KeyCallback = (error: Error | null, key?: Uint8Array) => void

const derive = (start: (done: KeyCallback) => void) =>
  new Promise<Uint8Array>((resolve, reject) => {
    start((error, key) => (key ? resolve(new Uint8Array(key)) : reject(error)))
  })

function randomBytes(length: number): Uint8Array {
  const bytes = new Uint8Array(length)
  getRandomValues(bytes)
  return bytes
}

/** The suite on OpenSSL. The two key derivations run off the JavaScript thread. */
export const cryptoSuite: CryptoSuite = {
  randomBytes,
  scrypt(password, salt, cost) {
    // OpenSSL needs a little more than 128·N·r bytes; the default cap is 32 MB.
    const options = { ...cost, maxmem: 256 * cost.N * cost.r }
    return derive(done => scrypt(password, salt, KEY_BYTES, options, done))
  },
  pbkdf2Sha512: (password, salt, iterations) =>
    derive(done => pbkdf2(password, salt, iterations, 64, 'sha512', done)),
  async seal(key, plain, context) {
    const nonce = randomBytes(NONCE_BYTES)
    const cipher = createCipheriv(CIPHER, key, nonce)
    cipher.setAAD(Buffer.from(context))
    const body = cipher.update(plain)
    return concatBytes(nonce, body, cipher.final(), cipher.getAuthTag())
  },
  async open(key, sealed, context) {
    if (sealed.length < NONCE_BYTES + TAG_BYTES) return null
    const nonce = sealed.subarray(0, NONCE_BYTES)
    const decipher = createDecipheriv(CIPHER, key, nonce)
    decipher.setAAD(Buffer.from(context))
    decipher.setAuthTag(Buffer.from(sealed.subarray(-TAG_BYTES)))
    const body = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES))
    try {
      return concatBytes(body, decipher.final())
    } catch {
      return null
    }
  },
  toBytes: (text, encoding) =>
    new Uint8Array(binaryLikeToArrayBuffer(text, encoding)),
  toText: (bytes, encoding) => ab2str(binaryLikeToArrayBuffer(bytes), encoding),
}
