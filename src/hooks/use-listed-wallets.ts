import { useEffect, useReducer } from 'react'

import { walletSummaryRecord } from '@src/lib/wallet/wallet-records'
import { getRecord, subscribeToRecords } from '@src/state/records'

import { useWallets } from './use-wallets'

/** Each wallet with its last known balance, which needs no derivation and no network. */
export function useListedWallets() {
  const wallets = useWallets()
  const [, redraw] = useReducer(count => count + 1, 0)
  useEffect(() => subscribeToRecords(redraw), [])
  return wallets.map(wallet => {
    const { balance, updatedAt } = getRecord(walletSummaryRecord, wallet.id)
    return { wallet, updatedAt, sats: updatedAt || balance ? balance : null }
  })
}
