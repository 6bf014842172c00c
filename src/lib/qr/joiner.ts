import { collectBbqr } from './bbqr'
import {
  type Collector,
  type JoinStep,
  type QrEncoding,
  tooLarge,
} from './message'
import { collectPmofn } from './pmofn'
import { collectUr } from './ur'

/** No QR code holds this much, but a pasted single-part message may. */
const MAX_FRAME_LENGTH = 200_000

/** The animated encoding that a text is a frame of, if any. */
export function encodingOfFrame(text: string): QrEncoding | null {
  if (/^ur:/i.test(text)) return 'ur'
  if (text.startsWith('B$')) return 'bbqr'
  return /^p\d+of\d+ /i.test(text) ? 'pmofn' : null
}

/**
 * Takes frames of any encoding in any order, with repeats. A bad frame is
 * skipped and progress is kept. What cannot ever be read throws an AppError.
 */
export function createJoiner(): Collector {
  const collectors: Record<QrEncoding, Collector> = {
    ur: collectUr(),
    bbqr: collectBbqr(),
    pmofn: collectPmofn(),
  }
  return {
    add(frame): JoinStep {
      const encoding = encodingOfFrame(frame)
      if (!encoding) return { status: 'skipped' }
      if (frame.length > MAX_FRAME_LENGTH) throw tooLarge()
      // A space at the end of a pMofN frame belongs to its text.
      return collectors[encoding].add(
        encoding === 'pmofn' ? frame : frame.trim(),
      )
    },
  }
}
