import {
  type Collector,
  type Frames,
  loopOf,
  splitEvenly,
  tooLarge,
} from './message'
import { NumberedParts } from './numbered-parts'

const FRAME = /^p(\d+)of(\d+) ([^]+)$/i
const MAX_PARTS = 999
const HEADER_LENGTH = 'p999of999 '.length

/** Specter's frames. A text that fits in one goes without a header. */
export function pmofnFrames(text: string, maxChars: number): Frames {
  if (text.length <= maxChars) return loopOf([text])
  const parts = splitEvenly(text, maxChars - HEADER_LENGTH)
  if (parts.length > MAX_PARTS) throw tooLarge()
  return loopOf(parts.map((part, at) => `p${at + 1}of${parts.length} ${part}`))
}

export function collectPmofn(): Collector {
  const parts = new NumberedParts()
  return {
    add(frame) {
      const [, position, header = '', body = ''] = FRAME.exec(frame) ?? []
      const index = Number(position) - 1
      const total = Number(header)
      if (total > MAX_PARTS) throw tooLarge()
      if (!(index >= 0 && index < total)) return { status: 'skipped' }
      return parts.add({ header, index, total, body }, bodies => ({
        encoding: 'pmofn',
        text: bodies.join(''),
      }))
    },
  }
}
