import type { JoinStep, QrMessage } from './message'

interface Part {
  /** The same for all parts of one message. */
  header: string
  index: number
  total: number
  body: string
}

/**
 * The parts of a BBQr or pMofN message. Neither has a checksum, so the only
 * signs of another message are a new header, or a known part with a new body.
 */
export class NumberedParts {
  private header = ''
  private bodies = new Map<number, string>()

  add(
    { header, index, total, body }: Part,
    finish: (bodies: string[]) => QrMessage,
  ): JoinStep {
    if (header !== this.header || (this.bodies.get(index) ?? body) !== body) {
      this.header = header
      this.bodies = new Map()
    }
    const { bodies } = this
    const received = bodies.set(index, body).size
    if (received < total) {
      return { status: 'partial', received, total, fraction: received / total }
    }
    this.bodies = new Map()
    const ordered = Array.from({ length: total }, (_, at) => bodies.get(at)!)
    return { status: 'complete', message: finish(ordered) }
  }
}
