import { useEffect, useMemo, useState } from 'react'

import { RECEIVE } from '@src/lib/bitcoin/account'
import { arrivalAt } from '@src/lib/wallet/receiving'
import { lastUsedIndex, nextUnusedIndex } from '@src/lib/wallet/unused-index'
import type { WalletView } from '@src/lib/wallet/view'
import { DEFAULT_GAP_LIMIT } from '@src/lib/wallet/wallet'
import { watchAddress } from '@src/state/wallet-sync'
import { addressAt } from '@src/state/wallet-views'

const shownNow = (index: number) => ({ index, since: Date.now() / 1000 })

/** The address on the Receive tab, which is watched for as long as it is shown. Null while it is derived. */
export function useReceiveAddress(walletId: string, view: WalletView) {
  const firstUnused = nextUnusedIndex(view, RECEIVE)
  const [{ index, since }, setShown] = useState(() => shownNow(firstUnused))
  const [derived, setDerived] = useState({ index: -1, address: '' })

  const isUsed = view.usedIndexes[RECEIVE].has(index)
  const arrival = useMemo(
    () => arrivalAt(view, index, since),
    [view, index, since],
  )
  // A scan may find old history on the address that is on screen.
  if (isUsed && !arrival) setShown({ index: firstUnused, since })

  useEffect(() => {
    const slot = { branch: RECEIVE, index } as const
    let isCurrent = true
    addressAt(walletId, slot).then(
      address => isCurrent && setDerived({ index, address }),
      // The wallet was deleted or locked, so the screen is going away.
      () => {},
    )
    const stopWatching = watchAddress(walletId, slot)
    return () => {
      isCurrent = false
      stopWatching()
    }
  }, [walletId, index])

  if (derived.index !== index) return null
  return {
    ...derived,
    arrival,
    isPastGap: index - lastUsedIndex(view, RECEIVE) > DEFAULT_GAP_LIMIT,
    onNext: () => setShown(shownNow(Math.max(index + 1, firstUnused))),
  }
}
