// What a phone has and the command-line Hermes lacks. Nothing else is added, so
// code that leans on another built-in fails here as it might there.
import { Buffer } from 'buffer'

import { TextDecoder } from '../../node_modules/expo/src/winter/TextDecoder'

declare const print: (...parts: unknown[]) => void
/** What Node's `Intl` makes of 1234567.8, by locale. */
declare const numberSamples: Record<string, string>

class TextEncoder {
  encode(text: string): Uint8Array {
    const binary = unescape(encodeURIComponent(text))
    const bytes = new Uint8Array(binary.length)
    for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at)
    return bytes
  }
}

class NumberFormat {
  constructor(private readonly locale: string) {}

  format = () => numberSamples[this.locale]
}

function at(this: ArrayLike<unknown>, index: number) {
  return this[index < 0 ? this.length + index : index]
}

const typedArrays = Object.getPrototypeOf(Uint8Array.prototype)
for (const prototype of [Array.prototype, String.prototype, typedArrays]) {
  Object.defineProperty(prototype, 'at', { value: at })
}

// This Hermes runs every timer at once, which would trip each timeout.
const runSoon = setTimeout

Object.assign(globalThis, {
  console: { log: print, warn: print, error: print },
  process: { env: {} },
  setTimeout: (action: () => void, ms = 0) => (ms ? {} : runSoon(action, 0)),
  clearTimeout() {},
  atob: (text: string) => Buffer.from(text, 'base64').toString('latin1'),
  btoa: (text: string) => Buffer.from(text, 'latin1').toString('base64'),
  TextDecoder,
  TextEncoder,
  Intl: { NumberFormat },
})
