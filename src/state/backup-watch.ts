import { create } from 'zustand'

import { backupRecord, markOf } from '@src/lib/backup/backup-settings'
import { Cancelled, describeError } from '@src/lib/errors'

import { backUp, inTurn } from './backup'
import { dropDeletedWallets } from './backup-own-folder'
import { getRecord, subscribeToRecords } from './records'
import { currentProfile, onLock, watchSession } from './session'
import { getWallets } from './wallets'

interface Failure {
  title: string
  message: string
}

/** What went wrong in work that no screen asked for. */
export const useBackupFailure = create<{ failure: Failure | null }>(() => ({
  failure: null,
}))

export const dismissBackupFailure = (): void =>
  useBackupFailure.setState({ failure: null })

let stopWatching: (() => void) | null = null

onLock(() => {
  stopWatching?.()
  stopWatching = null
  dismissBackupFailure()
})

function report(work: Promise<unknown>, title: string): void {
  const isOpen = watchSession()
  work.catch(error => {
    if (error instanceof Cancelled || !isOpen()) return
    const failure = { title, message: describeError(error) }
    useBackupFailure.setState({ failure })
  })
}

const dropDeleted = () =>
  report(inTurn(dropDeletedWallets), 'A deleted wallet is still in an archive')

/** Until the next lock: backs up when a wallet is added, and clears up after one is deleted. */
export function watchBackups(): void {
  const profile = currentProfile()
  if (stopWatching || !profile) return
  let known = getWallets().map(markOf)
  stopWatching = subscribeToRecords(() => {
    if (currentProfile() !== profile) return
    const before = known
    known = getWallets().map(markOf)
    if (before.some(mark => !known.includes(mark))) dropDeleted()
    const hasNew = known.some(mark => !before.includes(mark))
    if (hasNew && getRecord(backupRecord).isOn) {
      report(backUp({ reason: 'Back up the new wallet' }), 'The backup failed')
    }
  })
  dropDeleted()
}
