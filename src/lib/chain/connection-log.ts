import type { NetworkId } from '../bitcoin/network'
import type { ChainServer } from './server'

/** The traffic with one server for one purpose. */
export interface LoggedConnection {
  server: ChainServer
  network: NetworkId
  purpose: 'wallets' | 'test'
  /** Zero when the server was only dialled. */
  requests: number
  lastAt: number
}
