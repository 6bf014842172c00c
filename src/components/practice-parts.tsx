import type { ComponentType } from 'react'

import type { Wallet } from '@src/lib/wallet/wallet'

// Only the development variant shows any of these: see this file's twin.

export const networkMark: string | null = null

export const FaucetAction: ComponentType<{ wallet: Wallet }> = () => null

export const SampleWalletOffer: ComponentType = () => null

export const StandInOffer: ComponentType = () => null
