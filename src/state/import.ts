import { create } from 'zustand'

import type { Account } from '@src/lib/bitcoin/account'
import {
  fingerprintHex,
  masterKeyOf,
  type Secret,
} from '@src/lib/bitcoin/master-key'
import { AppError, Cancelled, describeError } from '@src/lib/errors'
import type { SignerId } from '@src/lib/signers/signer-id'
import {
  type AccountScan,
  candidateAccounts,
  createScan,
  discover,
} from '@src/lib/wallet/discovery'
import {
  type ImportProgress,
  reportOf,
  type ScanReport,
} from '@src/lib/wallet/scan-report'
import { createThrottle } from '@src/lib/wallet/throttle'
import type { Wallet } from '@src/lib/wallet/wallet'
import { cryptoSuite } from '@src/platform/crypto'

import { chainClient, onConnectionChange } from './connection'
import { handOverFacts, openWallet } from './open-wallets'
import { getPreferences } from './preferences'
import { onLock } from './session'
import { addHotWallets, addWatchOnlyWallet } from './wallets'

const REPORT_EVERY_MS = 200

/** Several accounts are the address types of one bare key. */
export type ImportSource =
  { secret: Secret } | { accounts: Account[]; signer: SignerId | null }

interface Import {
  source: ImportSource
  scans: AccountScan[]
  run: { aborted: boolean } | null
}

/** The import under way. It goes on when its screen is left, and ends at a lock. */
export const useImportStore = create<{ progress: ImportProgress | null }>(
  () => ({ progress: null }),
)

// Outside the store, so that the secret reaches no screen.
let current: Import | null = null
let generation = 0

function update(change: Partial<ImportProgress>): void {
  useImportStore.setState(({ progress }) => ({
    progress: progress && { ...progress, ...change },
  }))
}

async function reportsOf(scans: AccountScan[]): Promise<ScanReport[]> {
  const reports: ScanReport[] = []
  for (const scan of scans) reports.push(await reportOf(scan))
  return reports
}

async function accountsOf(source: ImportSource): Promise<Account[]> {
  if ('accounts' in source) return source.accounts
  const { network } = getPreferences()
  const master = await masterKeyOf(source.secret, network, cryptoSuite)
  const accounts = await candidateAccounts(master, network)
  master.wipePrivateData()
  return accounts
}

/** The same on every network. */
export async function fingerprintOf(secret: Secret): Promise<string> {
  const master = await masterKeyOf(secret, 'mainnet', cryptoSuite)
  return fingerprintHex(master.wipePrivateData().fingerprint)
}

export function discardImport(): void {
  if (current?.run) current.run.aborted = true
  current = null
  generation++
  useImportStore.setState({ progress: null })
}

/** Await it, then go to /import/progress. It replaces any import under way. */
export async function beginImport(source: ImportSource): Promise<void> {
  discardImport()
  const begun = generation
  const scans = (await accountsOf(source)).map(createScan)
  const reports = await reportsOf(scans)
  if (begun !== generation) throw new Cancelled()
  current = { source, scans, run: null }
  const isPhrase = 'secret' in source
  useImportStore.setState({
    progress: { phase: 'ready', isPhrase, reports, error: null },
  })
}

/** Starts the scan, or goes on from where it stopped. It never rejects. */
export async function scanImport(): Promise<void> {
  if (!current) return
  const { scans } = current
  const client = chainClient(scans[0]!.account.network)
  if (current.run) current.run.aborted = true
  const run = { aborted: false }
  current.run = run
  update({ phase: 'scanning', error: null })

  const reporting = createThrottle(REPORT_EVERY_MS, async () => {
    const reports = await reportsOf(scans)
    if (!run.aborted) update({ reports })
  })
  const error = await discover(scans, {
    client,
    signal: run,
    onProgress: reporting.poke,
  }).then(() => null, describeError)
  reporting.stop()
  const reports = await reportsOf(scans)
  if (run.aborted) return
  run.aborted = true
  update({ phase: error ? 'stopped' : 'done', reports, error })
}

export async function stopImport(): Promise<void> {
  const stopped = current
  if (!stopped?.run || stopped.run.aborted) return
  stopped.run.aborted = true
  update({ phase: 'stopped' })
  const reports = await reportsOf(stopped.scans)
  if (current === stopped) update({ reports })
}

/** Adds a wallet for each account, starting from what its scan has fetched. */
export async function finishImport(accounts: Account[]): Promise<Wallet[]> {
  if (!current) {
    throw new AppError('no-import', 'This import has ended. Start it again.')
  }
  const { source, scans } = current
  await stopImport()
  handOverFacts(scans)
  try {
    const wallets: Wallet[] = []
    if ('secret' in source) {
      // Whoever can enter a phrase has it written down.
      const { secret } = source
      wallets.push(
        ...(await addHotWallets({ secret, accounts, verified: true })),
      )
    } else {
      const { signer } = source
      for (const account of accounts) {
        wallets.push(await addWatchOnlyWallet({ account, signer }))
      }
    }
    for (const { id } of wallets) {
      const wallet = await openWallet(id)
      const scan = scans.find(({ facts }) => facts === wallet.facts)
      if (scan) await wallet.save({ isSynced: scan.isComplete })
    }
    discardImport()
    return wallets
  } finally {
    handOverFacts([])
  }
}

onLock(discardImport)

// A scan that has begun follows the user to another server, and back online.
onConnectionChange(() => {
  const { progress } = useImportStore.getState()
  if (progress?.phase === 'scanning' || progress?.error) void scanImport()
})
