import { router } from 'expo-router'

import type { Wallet } from '@src/lib/wallet/wallet'
import { useKeysMissing } from '@src/state/secrets'
import { commitSpend, type Proposal } from '@src/state/spending'

import { useAction } from './use-action'
import { useOnline } from './use-online'

/** The last button of Review. The draft's own screen then takes the place of the flow. */
export function useCommit(wallet: Wallet) {
  const isOnline = useOnline()
  const keysMissing = useKeysMissing(wallet)
  const action = useAction(async (proposal: Proposal) => {
    const draftId = await commitSpend(wallet.id, proposal)
    router.replace(`/wallet/${wallet.id}/sign/${draftId}`)
  })
  return { ...action, isOnline, keysMissing, isHot: wallet.kind === 'hot' }
}

export type Commit = ReturnType<typeof useCommit>
