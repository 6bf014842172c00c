import { type SyncStatus, useSyncStatuses } from '@src/state/sync-status'

const IDLE: SyncStatus = { state: 'idle' }

/** Routine refreshes do not show as scanning. */
export const useSyncStatus = (walletId: string): SyncStatus =>
  useSyncStatuses(statuses => statuses[walletId] ?? IDLE)
