import { bytesToHex } from '@noble/hashes/utils.js'

import type { Account } from '../bitcoin/account'
import type { CryptoSuite } from '../crypto/suite'
import { AppError } from '../errors'
import { refuseLargeFile } from '../files'
import { breathe } from '../pacing'
import { isSameAccount } from '../wallet/wallet-list'
import {
  type ArchiveContents,
  openArchive,
  parseArchive,
  sealArchive,
} from './archive'
import type { OuterKey } from './archive-keys'
import {
  ARCHIVE_EXTENSION,
  type ArchiveFile,
  type BackupStore,
  MAX_ARCHIVE_BYTES,
} from './backup-store'
import { type Findings, NOTHING_FOUND, withEarlier } from './findings'

/** The id of the key that a file's name tells, if it tells one. */
export const keyIdInName = (id: string): string | undefined =>
  /-([0-9a-f]{16})-[0-9a-f]{8}\.backup/.exec(id)?.[1]

const DAMAGE = ['not-an-archive', 'cut-archive', 'damaged-archive']

/** One passkey's archives in a store. A file named for another passkey is never read. */
export class ArchiveFolder {
  constructor(
    private readonly store: BackupStore,
    private readonly crypto: CryptoSuite,
    private readonly key: OuterKey,
  ) {}

  /** Resolves once the archive has been read back and decrypted. */
  async add(contents: ArchiveContents): Promise<ArchiveFile> {
    const { store, crypto, key } = this
    const content = await sealArchive(crypto, key, contents)
    refuseLargeFile(content.length, MAX_ARCHIVE_BYTES)
    const day = contents.createdAt.slice(0, 10)
    const unique = bytesToHex(crypto.randomBytes(4))
    const name = `${day}-${key.id}-${unique}${ARCHIVE_EXTENSION}`
    const id = await store.put({ name, content })
    try {
      await breathe()
      await this.open(id)
    } catch {
      await store.remove(id).catch(() => undefined)
      throw new AppError(
        'read-back-failed',
        'The new archive could not be read back, so it does not count. Try again, or choose another folder.',
      )
    }
    return { name, content }
  }

  /** Every wallet in any of the archives. One that cannot be read is counted. */
  async search(): Promise<Findings> {
    let found = { ...NOTHING_FOUND }
    const dated: { id: string; createdAt: string }[] = []
    for (const id of await this.store.list()) {
      const named = keyIdInName(id)
      if (named && named !== this.key.id) continue
      try {
        const { keyId, createdAt } = parseArchive(await this.store.get(id))
        if (named || keyId === this.key.id) dated.push({ id, createdAt })
      } catch (error) {
        if (named || (error as AppError).code !== 'not-an-archive') {
          found.unreadable += 1
        }
      }
      await breathe()
    }
    // Read again one at a time, since all of them together may not fit in memory.
    dated.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
    for (const { id } of dated) {
      const contents = await this.open(id).catch(() => null)
      if (contents) found = withEarlier(found, contents)
      else found.unreadable += 1
      await breathe()
    }
    return found
  }

  /** Replaces each archive that has one of the accounts by a copy without. Safe to repeat. */
  async drop(accounts: Account[]): Promise<void> {
    for (const id of await this.store.list()) {
      if (keyIdInName(id) !== this.key.id) continue
      await breathe()
      // A damaged archive restores nothing, but may still hold the phrase.
      const contents = await this.open(id).catch(error => {
        if (DAMAGE.includes(error.code)) return null
        throw error
      })
      if (contents) {
        const wallets = contents.wallets.filter(
          ({ wallet }) => !accounts.some(a => isSameAccount(a, wallet.account)),
        )
        if (wallets.length === contents.wallets.length) continue
        if (wallets.length > 0) await this.add({ ...contents, wallets })
      }
      await this.store.remove(id)
    }
  }

  private async open(id: string): Promise<ArchiveContents> {
    return openArchive(this.crypto, this.key, await this.store.get(id))
  }
}
