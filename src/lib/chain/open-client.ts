import type { NetworkId } from '../bitcoin/network'
import { type ChainClient, ChainError } from './client'
import { ElectrumClient } from './electrum/electrum-client'
import type { OpenSocket } from './electrum/socket'
import { EsploraClient } from './esplora/esplora-client'
import { failingClient } from './failing-client'
import type { ChainServer } from './server'

export interface ClientContext {
  network: NetworkId
  /** Null in a browser. */
  openSocket: OpenSocket | null
  onRequests?: (count: number) => void
}

/** The client connects when it is first called. */
export function openClient(
  server: ChainServer,
  { openSocket, ...context }: ClientContext,
): ChainClient {
  if (server.kind === 'esplora') {
    return new EsploraClient({ ...context, url: server.url })
  }
  if (!openSocket) {
    return failingClient(
      new ChainError(
        'refused',
        'A browser cannot reach an Electrum server. Use an Esplora address, which starts with https://, or the phone app.',
      ),
    )
  }
  return new ElectrumClient({ ...context, server, openSocket })
}
