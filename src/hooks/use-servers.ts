import { useSyncExternalStore } from 'react'

import type { NetworkId } from '@src/lib/bitcoin/network'
import { serverHost } from '@src/lib/chain/server'
import { chosenServer } from '@src/state/connection'
import { subscribeToRecords } from '@src/state/records'
import { getServerSettings } from '@src/state/server-settings'

export const useServerSettings = () =>
  useSyncExternalStore(subscribeToRecords, getServerSettings)

/** The host of the network's chosen server, or null if it has none. */
export function useServerName(network: NetworkId): string | null {
  const server = chosenServer(useServerSettings(), network)
  return server && serverHost(server)
}
