import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { z } from 'zod'

import type { Secret } from '../bitcoin/master-key'
import { Envelope } from '../crypto/envelope'
import { subkey } from '../crypto/subkey'
import type { CryptoSuite } from '../crypto/suite'

/** What the passkey's PRF is asked. Changing it would orphan every archive. */
export const PRF_INPUT = 'bitcoin-hardware-wallet/backup/1'

export const outerKeySchema = z.object({
  /** Public: tells one passkey's archives from another's. */
  id: z.string(),
  /** Hex. */
  key: z.string(),
})

/** Opens all of an archive but its phrases, so it may lie with the records. */
export type OuterKey = z.infer<typeof outerKeySchema>

export interface ArchiveKeys {
  outer: OuterKey
  /** Opens the phrases. Never stored. */
  inner: string
}

export function archiveKeysOf(prfOutput: Uint8Array): ArchiveKeys {
  const derive = (purpose: string) => bytesToHex(subkey(prfOutput, purpose))
  return {
    outer: { id: derive('id').slice(0, 16), key: derive('outer') },
    inner: derive('inner'),
  }
}

const secretSchema = z.object({ phrase: z.string(), passphrase: z.string() })

const innerEnvelope = (crypto: CryptoSuite, keys: ArchiveKeys) =>
  new Envelope(crypto, hexToBytes(keys.inner))

export const sealSecret = (
  crypto: CryptoSuite,
  keys: ArchiveKeys,
  secret: Secret,
): Promise<string> => innerEnvelope(crypto, keys).sealJson(secret, 'secret')

export const openSecret = (
  crypto: CryptoSuite,
  keys: ArchiveKeys,
  sealed: string,
): Promise<Secret | null> =>
  innerEnvelope(crypto, keys).openJson(sealed, 'secret', secretSchema)
