import { create } from 'zustand'

import type { LoggedConnection } from '@src/lib/chain/connection-log'
import { serverAddress } from '@src/lib/chain/server'

import { onLock, watchSession } from './session'

/** In memory only, and gone at each lock: another profile must not see it. */
export const useConnectionLog = create<Record<string, LoggedConnection>>(
  () => ({}),
)

onLock(() => useConnectionLog.setState({}, true))

/** The `onRequests` callback for a client. */
export function logTraffic(
  subject: Pick<LoggedConnection, 'server' | 'network' | 'purpose'>,
): (count: number) => void {
  const isOpen = watchSession()
  const { server, network, purpose } = subject
  const key = `${serverAddress(server)} ${network} ${purpose}`
  return count => {
    if (!isOpen()) return
    const requests = (useConnectionLog.getState()[key]?.requests ?? 0) + count
    const entry = { ...subject, requests, lastAt: Date.now() }
    useConnectionLog.setState({ [key]: entry })
  }
}
