import { UR, URDecoder, UREncoder } from '@ngraveio/bc-ur'
import { base32nopad, base64, hex } from '@scure/base'
import { inflateSync } from 'fflate'

import type { Manner, Wire } from './manners'

// None of this shares code with the app, so that one's mistake fails against the other.

export type Spelling = 'binary' | 'hex' | 'base64'

/** A PSBT as a file or a single code holds it. */
export function unspell(content: Uint8Array): {
  psbt: Uint8Array
  spelling: Spelling
} {
  const text = Buffer.from(content).toString('latin1').trim()
  if (text.startsWith('psbt\xff')) return { psbt: content, spelling: 'binary' }
  if (/^70736274ff/i.test(text)) {
    return { psbt: hex.decode(text), spelling: 'hex' }
  }
  if (text.startsWith('cHNidP')) {
    return { psbt: base64.decode(text), spelling: 'base64' }
  }
  throw new Error('This is not a PSBT.')
}

export const spell = (psbt: Uint8Array, spelling: Spelling): Uint8Array =>
  spelling === 'binary'
    ? psbt
    : Buffer.from(Buffer.from(psbt).toString(spelling))

const pieces = (text: string, length: number) =>
  text.match(new RegExp(`.{1,${length}}`, 'gs')) ?? []

export const cborBytes = (bytes: Uint8Array): Uint8Array =>
  UR.fromBuffer(Buffer.from(bytes)).cbor

/** Every part, then half as many fountain frames again. */
export function urFrames(
  type: string,
  cbor: Uint8Array,
  frameBytes: number,
): string[] {
  const encoder = new UREncoder(new UR(Buffer.from(cbor), type), frameBytes)
  const length = Math.floor(encoder.fragmentsLength * 1.5)
  return Array.from({ length }, () => encoder.nextPart().toUpperCase())
}

export function bbqrFrames(
  fileType: string,
  data: Uint8Array,
  frameBytes: number,
): string[] {
  const parts = pieces(base32nopad.encode(data), Math.floor(frameBytes / 5) * 8)
  const digits = (n: number) => n.toString(36).toUpperCase().padStart(2, '0')
  return parts.map(
    (part, at) => `B$2${fileType}${digits(parts.length)}${digits(at)}${part}`,
  )
}

export const pmofnFrames = (text: string, length: number): string[] =>
  pieces(text, length).map(
    (part, at, all) => `p${at + 1}of${all.length} ${part}`,
  )

const WIRE_NAMES: Record<Wire, string> = {
  ur: 'UR',
  bbqr: 'BBQr',
  pmofn: 'pMofN',
  plain: 'single plain',
}

function wireOf(frame: string): Wire {
  if (/^ur:/i.test(frame)) return 'ur'
  if (frame.startsWith('B$')) return 'bbqr'
  return /^p\d+of\d+ /.test(frame) ? 'pmofn' : 'plain'
}

export interface ScannedPsbt {
  psbt: Uint8Array
  wire: Wire
}

/** A signer's camera: it collects frames, and throws at what that signer would not read. */
export class FrameReader {
  progress = 0
  private readonly fountain = new URDecoder()
  private readonly parts: string[] = []
  private readonly name: string
  private readonly rules: NonNullable<Manner['qr']>

  constructor({ name, qr }: Manner) {
    if (!qr) throw new Error(`${name} has no camera.`)
    this.name = name
    this.rules = qr
  }

  add(frame: string): ScannedPsbt | null {
    const { reads, maxFrameLength = Infinity, maxBytes = Infinity } = this.rules
    const wire = wireOf(frame)
    if (!reads.includes(wire)) this.refuse(`${WIRE_NAMES[wire]} codes`)
    if (frame.length > maxFrameLength) this.refuse('frames this dense')
    const psbt = this[wire](frame)
    if (psbt && psbt.length > maxBytes) this.refuse('a PSBT this large')
    return psbt && { psbt, wire }
  }

  private refuse(what: string): never {
    throw new Error(`${this.name} does not read ${what}.`)
  }

  private collect(index: number, total: number, part: string) {
    this.parts[index] = part
    this.progress = this.parts.filter(Boolean).length / total
    return this.progress === 1 ? this.parts.join('') : null
  }

  private plain(frame: string) {
    return unspell(Buffer.from(frame)).psbt
  }

  private pmofn(frame: string) {
    const [, at, total, part] = /^p(\d+)of(\d+) (.*)$/s.exec(frame)!
    const text = this.collect(Number(at) - 1, Number(total), part!)
    return text === null ? null : this.plain(text)
  }

  private bbqr(frame: string) {
    if (frame[3] !== 'P') this.refuse(`BBQr type ${frame[3]} as a PSBT`)
    const total = parseInt(frame.slice(4, 6), 36)
    const index = parseInt(frame.slice(6, 8), 36)
    const text = this.collect(index, total, frame.slice(8))
    if (text === null) return null
    if (frame[2] === 'H') return hex.decode(text)
    const bytes = base32nopad.decode(text)
    return frame[2] === 'Z' ? inflateSync(bytes) : bytes
  }

  private ur(frame: string) {
    const { urTypes = [], maxParts = Infinity } = this.rules
    const [type] = URDecoder.parse(frame)
    if (!urTypes.includes(type)) this.refuse(`ur:${type}`)
    this.fountain.receivePart(frame)
    if (this.fountain.expectedPartCount() > maxParts)
      this.refuse('this many parts')
    this.progress = this.fountain.estimatedPercentComplete()
    return this.fountain.isSuccess()
      ? Uint8Array.from(this.fountain.resultUR().decodeCBOR())
      : null
  }
}
