import { sha256 } from '@noble/hashes/sha2.js'
import { hex, utf8 } from '@scure/base'

import type { HistoryEntry } from './client'

/** An address's marker, built as Electrum's status hash is. */
export function markerOfHistory(history: HistoryEntry[]): string | null {
  if (!history.length) return null
  const text = history.map(({ txid, height }) => `${txid}:${height ?? 0}:`)
  return hex.encode(sha256(utf8.decode(text.join(''))))
}
