import { base64 } from '@scure/base'
import { encode } from 'cborg'

import { bbqrFrames } from './bbqr'
import type { Frames, QrEncoding, QrMessage } from './message'
import { pmofnFrames } from './pmofn'
import { QR_DENSITIES, type QrDensity } from './presets'
import { urFrames } from './ur'

/** Frames to show at error correction level L. */
export function createFrames(message: QrMessage, density: QrDensity): Frames {
  const { alphanumeric, bytes } = QR_DENSITIES[density]
  switch (message.encoding) {
    case 'ur':
      return urFrames(message.type, message.cbor, alphanumeric)
    case 'bbqr':
      return bbqrFrames(message.fileType, message.data, alphanumeric)
    case 'pmofn':
      return pmofnFrames(message.text, bytes)
  }
}

export function psbtMessage(psbt: Uint8Array, encoding: QrEncoding): QrMessage {
  switch (encoding) {
    case 'ur':
      // Jade and SeedSigner sign no other UR type.
      return { encoding, type: 'crypto-psbt', cbor: encode(psbt) }
    case 'bbqr':
      return { encoding, fileType: 'P', data: psbt }
    case 'pmofn':
      return { encoding, text: base64.encode(psbt) }
  }
}
