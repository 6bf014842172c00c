import { RECEIVE } from '@src/lib/bitcoin/account'
import { nextUnusedIndex } from '@src/lib/wallet/unused-index'
import type { Wallet } from '@src/lib/wallet/wallet'

import { practice } from './practice'
import { syncWallet } from './wallet-sync'
import { addressAt, getWalletView } from './wallet-views'

export const hasFaucet = ({ account }: Wallet): boolean =>
  practice !== null && account.network === 'regtest'

/** Has the practice chain pay the wallet's next address. */
export async function drawFromFaucet(walletId: string): Promise<void> {
  const index = nextUnusedIndex(await getWalletView(walletId), RECEIVE)
  await practice?.faucet(await addressAt(walletId, { branch: RECEIVE, index }))
  await syncWallet(walletId)
}
