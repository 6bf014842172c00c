import type { HDKey } from '@scure/bip32'

import { type Account, ADDRESS_TYPE_IDS } from '../bitcoin/account'
import { expectAddresses } from '../bitcoin/generator'
import { accountOf } from '../bitcoin/master-key'
import type { NetworkId } from '../bitcoin/network'
import { breathe } from '../pacing'
import { Facts } from './facts'
import { isLocalFailure, syncAccount, type SyncOptions } from './sync'
import { DEFAULT_GAP_LIMIT } from './wallet'

const ACCOUNT_INDEXES = [0, 1, 2]

/** Accounts 0 to 2 of each address type, the likeliest first. */
export async function candidateAccounts(
  master: HDKey,
  network: NetworkId,
): Promise<Account[]> {
  const accounts: Account[] = []
  for (const index of ACCOUNT_INDEXES) {
    for (const addressType of ADDRESS_TYPE_IDS) {
      await breathe()
      accounts.push(accountOf(master, network, addressType, index))
    }
  }
  return accounts
}

/** The first sync of an account that may become a wallet. */
export interface AccountScan {
  readonly account: Account
  readonly facts: Facts
  fraction: number
  isComplete: boolean
}

export const createScan = (account: Account): AccountScan => ({
  account,
  facts: new Facts(),
  fraction: 0,
  isComplete: false,
})

interface DiscoverOptions extends Pick<SyncOptions, 'client' | 'signal'> {
  onProgress?(): void
}

/** Runs the scans that are not complete, each from where it stopped. Rejects if any is left incomplete. */
export async function discover(
  scans: AccountScan[],
  { client, signal, onProgress }: DiscoverOptions,
): Promise<void> {
  const failures: unknown[] = []
  async function run(scan: AccountScan) {
    const start = scan.fraction
    try {
      await syncAccount({
        account: scan.account,
        facts: scan.facts,
        client,
        signal,
        gapLimit: DEFAULT_GAP_LIMIT,
        sweep: 0,
        onProgress(fraction) {
          scan.fraction = start + (1 - start) * fraction
          onProgress?.()
        },
      })
      scan.isComplete = true
      onProgress?.()
    } catch (error) {
      failures.push(error)
    }
  }

  const open = scans.filter(scan => !scan.isComplete)
  expectAddresses(open.length * 2 * DEFAULT_GAP_LIMIT)
  if (client.pushes) await Promise.all(open.map(run))
  else {
    // Requests are scarce here, so the likeliest account gets them first.
    for (const scan of open) if (failures.every(isLocalFailure)) await run(scan)
  }
  if (failures.length > 0) throw failures[0]
}
