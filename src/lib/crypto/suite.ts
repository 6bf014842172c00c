export interface ScryptCost {
  N: number
  r: number
  p: number
}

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
}
