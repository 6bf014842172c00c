import type { NetworkId } from '@src/lib/bitcoin/network'
import type { ChainServer } from '@src/lib/chain/server'
import { type TrialResult, tryServer } from '@src/lib/chain/server-trial'
import { Cancelled } from '@src/lib/errors'
import { openSocket } from '@src/platform/socket'

import { logTraffic } from './connection-log'
import { setCustomServer } from './server-settings'
import { onLock, watchSession } from './session'

/** Saves the server only if it works. */
export async function testAndUseServer(
  network: NetworkId,
  server: ChainServer,
): Promise<TrialResult> {
  const isOpen = watchSession()
  const locking = new AbortController()
  const stopWatching = onLock(() => locking.abort())
  const onRequests = logTraffic({ server, network, purpose: 'test' })
  const context = { network, openSocket, onRequests }
  const result = await tryServer(server, context, locking.signal).finally(
    stopWatching,
  )
  if (!isOpen()) throw new Cancelled()
  if (result.outcome === 'works') await setCustomServer(network, result.server)
  return result
}
