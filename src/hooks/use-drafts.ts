import { useMemo } from 'react'

import {
  type Draft,
  draftsRecord,
  listDrafts,
  type ListedDraft,
  outpointsOf,
  reservingDrafts,
} from '@src/lib/spend/draft'
import type { Outpoint } from '@src/lib/wallet/view'

import { useRecord } from './use-record'
import { useWalletView } from './use-wallet-view'

/** The payments that are not sent yet, newest first. */
export function useDrafts(walletId: string): ListedDraft[] {
  const drafts = useRecord(draftsRecord, walletId)
  const view = useWalletView(walletId)
  return useMemo(() => listDrafts(drafts, view), [drafts, view])
}

export const useDraft = (
  walletId: string,
  draftId: string,
): Draft | undefined =>
  useRecord(draftsRecord, walletId).find(({ id }) => id === draftId)

export function useReservedOutpoints(walletId: string): Set<Outpoint> {
  const drafts = useRecord(draftsRecord, walletId)
  const view = useWalletView(walletId)
  return useMemo(
    () => outpointsOf(reservingDrafts(drafts, view)),
    [drafts, view],
  )
}
