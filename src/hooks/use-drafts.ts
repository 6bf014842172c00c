import { useEffect, useMemo } from 'react'

import {
  type Draft,
  draftsRecord,
  listDrafts,
  type ListedDraft,
  outpointsOf,
  reservingDrafts,
} from '@src/lib/spend/draft'
import type { Outpoint } from '@src/lib/wallet/view'
import { settleDrafts } from '@src/state/drafts'

import { useRecord } from './use-record'
import { useWalletView } from './use-wallet-view'

function useSettledDrafts(walletId: string) {
  const drafts = useRecord(draftsRecord, walletId)
  const view = useWalletView(walletId)
  useEffect(() => {
    // If the write fails, the next view tries again.
    settleDrafts(walletId).catch(() => {})
  }, [walletId, view])
  return { drafts, view }
}

/** The payments that are not sent yet, newest first. */
export function useDrafts(walletId: string): ListedDraft[] {
  const { drafts, view } = useSettledDrafts(walletId)
  return useMemo(() => listDrafts(drafts, view), [drafts, view])
}

export const useDraft = (
  walletId: string,
  draftId: string,
): Draft | undefined =>
  useSettledDrafts(walletId).drafts.find(({ id }) => id === draftId)

export function useReservedOutpoints(walletId: string): Set<Outpoint> {
  const { drafts, view } = useSettledDrafts(walletId)
  return useMemo(
    () => outpointsOf(reservingDrafts(drafts, view)),
    [drafts, view],
  )
}
