import { hexToBytes } from '@noble/hashes/utils.js'
import { z } from 'zod'

import { Envelope } from '../crypto/envelope'
import type { CryptoSuite } from '../crypto/suite'
import { AppError } from '../errors'
import { walletSchema } from '../wallet/wallet'
import type { OuterKey } from './archive-keys'
import {
  type CarriedKind,
  PROFILE_KINDS,
  WALLET_KINDS,
} from './carried-records'

const MAGIC = 'bitcoin-hardware-wallet-backup'
const FORMAT = 1
const PADDING_BYTES = 4096

const recordsSchema = (kinds: CarriedKind[]) =>
  z.object(
    Object.fromEntries(
      kinds.map(({ kind }) => [kind.name, kind.schema.optional()]),
    ),
  )

const contentsSchema = z.object({
  createdAt: z.iso.datetime(),
  wallets: z.array(
    z.object({
      wallet: walletSchema,
      /** Null for a watch-only wallet, and for a hot one whose keys were missing. */
      sealedSecret: z.string().nullable(),
      records: recordsSchema(WALLET_KINDS),
    }),
  ),
  records: recordsSchema(PROFILE_KINDS),
})

export type ArchiveContents = z.infer<typeof contentsSchema>
export type ArchivedWallet = ArchiveContents['wallets'][number]

const FAULTS = {
  'not-an-archive':
    'This file is not a backup archive. Choose a file that ends in .backup.',
  'newer-archive':
    'This archive is in a newer format. Update the app, then try again.',
  'cut-archive':
    'This archive is cut off. Let it finish downloading, or use another copy.',
  'damaged-archive':
    'This archive is damaged or was changed. Use another copy.',
  'wrong-passkey':
    'This passkey does not open this archive. Try again with the passkey that it was made with.',
}

export const archiveFault = (code: keyof typeof FAULTS) =>
  new AppError(code, FAULTS[code])

const contextOf = (keyId: string, createdAt: string) =>
  `${MAGIC} ${FORMAT} ${keyId} ${createdAt}`

export async function sealArchive(
  crypto: CryptoSuite,
  { id, key }: OuterKey,
  contents: ArchiveContents,
): Promise<string> {
  const context = contextOf(id, contents.createdAt)
  const envelope = new Envelope(crypto, hexToBytes(key))
  const body = await envelope.sealJson(contents, context, PADDING_BYTES)
  return `${context} ${body.length}\n${body}`
}

/** What can be told without a key. */
export function parseArchive(text: string) {
  const lineEnd = text.indexOf('\n')
  const header = text.slice(0, lineEnd < 0 ? undefined : lineEnd).trim()
  const [magic, format, keyId, createdAt, length] = header.split(' ', 5)
  if (magic !== MAGIC) throw archiveFault('not-an-archive')
  if (Number(format) > FORMAT) throw archiveFault('newer-archive')
  const body = text.slice(lineEnd + 1).trim()
  if (lineEnd < 0 || body.length < Number(length)) {
    throw archiveFault('cut-archive')
  }
  if (
    !keyId ||
    !createdAt ||
    header !== `${contextOf(keyId, createdAt)} ${body.length}`
  ) {
    throw archiveFault('damaged-archive')
  }
  return { keyId, createdAt, body }
}

export async function openArchive(
  crypto: CryptoSuite,
  { id, key }: OuterKey,
  text: string,
): Promise<ArchiveContents> {
  const { keyId, createdAt, body } = parseArchive(text)
  // Tried whatever the header says, so that damage to it is not blamed on the passkey.
  const contents = await new Envelope(crypto, hexToBytes(key)).openJson(
    body,
    contextOf(id, createdAt),
    contentsSchema,
  )
  if (contents && keyId === id) return contents
  throw archiveFault(
    contents || keyId === id ? 'damaged-archive' : 'wrong-passkey',
  )
}
