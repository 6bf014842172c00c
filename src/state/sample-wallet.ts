import type { Wallet } from '@src/lib/wallet/wallet'

/** Only the development variant has a sample wallet: see this file's twin. */
export const addSampleWallet: (() => Promise<Wallet>) | null = null
