import { ElectrumClient } from '../../src/lib/chain/electrum/electrum-client'
import { EsploraClient } from '../../src/lib/chain/esplora/esplora-client'
import type { ElectrumServer } from '../../src/lib/chain/server'
import { MemoryClient } from './memory-client'
import { openNodeSocket } from './node-socket'
import type { Practice } from './server'

export const loopbackElectrum = (
  port: number,
  tls = false,
): ElectrumServer => ({
  kind: 'electrum',
  host: '127.0.0.1',
  port,
  tls,
  pinnedKey: null,
})

/** Each `ChainClient` on a practice chain, from Node. Close them when done. */
export const PRACTICE_CLIENTS = {
  memory: ({ ledger }: Practice) => new MemoryClient(ledger),
  esplora: ({ ledger, esploraUrl }: Practice) =>
    new EsploraClient({ url: esploraUrl, network: ledger.network }),
  electrum: ({ ledger, electrumPort }: Practice) =>
    new ElectrumClient({
      server: loopbackElectrum(electrumPort),
      network: ledger.network,
      openSocket: openNodeSocket,
    }),
}
