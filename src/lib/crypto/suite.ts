export interface ScryptCost {
  N: number
  r: number
  p: number
}

export const KEY_BYTES = 32
export const NONCE_BYTES = 12
export const TAG_BYTES = 16

export type TextEncoding = 'utf8' | 'base64'

/** The slow or sensitive primitives. Phones run them in native code. */
export interface CryptoSuite {
  /** From `getRandomValues` alone; throws without it. */
  randomBytes(length: number): Uint8Array
  /** A 32-byte key. */
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    cost: ScryptCost,
  ): Promise<Uint8Array>
  /** A 64-byte key. */
  pbkdf2Sha512(
    password: Uint8Array,
    salt: Uint8Array,
    iterations: number,
  ): Promise<Uint8Array>
  /** AES-256-GCM under a fresh nonce: nonce, ciphertext, tag. */
  seal(
    key: Uint8Array,
    plain: Uint8Array,
    context: Uint8Array,
  ): Promise<Uint8Array>
  /** Null if the key or context is wrong, or a byte was changed. */
  open(
    key: Uint8Array,
    sealed: Uint8Array,
    context: Uint8Array,
  ): Promise<Uint8Array | null>
  /** In JavaScript on a phone, converting a large record costs more than encrypting it. */
  toBytes(text: string, encoding: TextEncoding): Uint8Array
  toText(bytes: Uint8Array, encoding: TextEncoding): string
}
