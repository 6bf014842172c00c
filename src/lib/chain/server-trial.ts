import { type ChainClient, ChainError } from './client'
import { keyFingerprint } from './electrum/key-fingerprint'
import type { OpenSocket } from './electrum/socket'
import { chainError, isChainError, TIMEOUT_MS } from './failures'
import { type ClientContext, openClient } from './open-client'
import type { ChainServer, ElectrumServer } from './server'

// A little short, so that the error is on the screen within the ten seconds.
const DEADLINE_MS = TIMEOUT_MS - 500

export type TrialResult =
  | { outcome: 'works'; server: ChainServer; height: number }
  /** Nobody vouches for its certificate. `server` is pinned to the key that it showed. */
  | { outcome: 'unknown-key'; server: ElectrumServer }

type Closable = Pick<ChainClient, 'close'>

/** Shakes hands only to see the key, and sends nothing. */
const peekAtKey = (
  { host, port }: ElectrumServer,
  openSocket: OpenSocket,
  opened: Closable[],
) =>
  new Promise<string>((resolve, reject) => {
    const fail = () => reject(chainError('tls'))
    const socket = openSocket(
      { host, port, security: 'unverified' },
      {
        onOpen: key => (key ? resolve(keyFingerprint(key)) : fail()),
        onData: () => {},
        onClose: fail,
      },
    )
    opened.push(socket)
  })

async function attempt(
  server: ChainServer,
  context: ClientContext,
  opened: Closable[],
): Promise<TrialResult> {
  const client = openClient(server, context)
  opened.push(client)
  try {
    return { outcome: 'works', server, height: (await client.tip()).height }
  } catch (error) {
    const { openSocket } = context
    if (server.kind === 'electrum' && server.tls && !server.pinnedKey) {
      if (openSocket && isChainError(error, 'tls')) {
        const pinnedKey = await peekAtKey(server, openSocket, opened)
        return { outcome: 'unknown-key', server: { ...server, pinnedKey } }
      }
    }
    if (!isChainError(error, 'bad-reply', 'not-found')) throw error
    // People often give an explorer's front page for its API.
    if (server.kind === 'esplora' && !server.url.endsWith('/api')) {
      return attempt({ ...server, url: `${server.url}/api` }, context, opened)
    }
    throw new ChainError(
      'bad-reply',
      'Something answered at this address, but not as an Electrum or Esplora server does. Check the address and the port.',
    )
  }
}

/** Connects and checks the network, within ten seconds in all. No wallet address is sent. */
export function tryServer(
  server: ChainServer,
  context: ClientContext,
  signal: AbortSignal,
): Promise<TrialResult> {
  const opened: Closable[] = []
  let deadline: ReturnType<typeof setTimeout>
  return new Promise<TrialResult>((resolve, reject) => {
    deadline = setTimeout(() => reject(chainError('timeout')), DEADLINE_MS)
    signal.addEventListener('abort', () => reject(chainError('offline')))
    attempt(server, context, opened).then(resolve, reject)
  }).finally(() => {
    clearTimeout(deadline)
    for (const connection of opened) connection.close()
  })
}
