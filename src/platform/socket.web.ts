import type { OpenSocket } from '@src/lib/chain/electrum/socket'

/** A browser cannot open TCP. */
export const openSocket: OpenSocket | null = null
