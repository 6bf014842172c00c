import { createFrames, psbtMessage } from '../qr/frames'
import type { Frames, QrEncoding } from '../qr/message'
import { QR_DENSITIES, QR_ENCODINGS, type QrDensity } from '../qr/presets'
import type { SignerQr } from './signer-table'

/** At the normal speed, half a minute for one pass. */
const MANY_FRAMES = 120

export interface QrPlan {
  encoding: QrEncoding
  density: QrDensity
  frames: Frames
  /** Why the signer may not read it. */
  warning: string | null
}

/**
 * The frames of a PSBT for one signer. What the user has not chosen suits that
 * signer, with the density raised as far as its limit on frames demands.
 */
export function planQr(
  psbt: Uint8Array,
  { encodings, maxFrames = Infinity, ...suited }: SignerQr,
  chosen: { encoding?: QrEncoding; density?: QrDensity } = {},
): QrPlan {
  const { encoding = encodings[0]! } = chosen
  const message = psbtMessage(psbt, encoding)
  const levels = Object.keys(QR_DENSITIES) as QrDensity[]
  let density = chosen.density ?? suited.density
  let frames = createFrames(message, density)
  for (const denser of levels.slice(levels.indexOf(density) + 1)) {
    if (chosen.density || frames.count <= maxFrames) break
    density = denser
    frames = createFrames(message, density)
  }

  let warning = null
  if (!encodings.includes(encoding)) {
    warning = `This signer may not read ${QR_ENCODINGS[encoding].label}. If it doesn’t, choose ${QR_ENCODINGS[encodings[0]!].label}.`
  } else if (frames.count > maxFrames) {
    warning = `This signer reads at most ${maxFrames} frames. Raise the density, or use a file.`
  } else if (frames.count > MANY_FRAMES) {
    warning = `${frames.count} frames take a while to scan. A higher density or a file is quicker.`
  }
  return { encoding, density, frames, warning }
}
