import type { QrEncoding } from './message'

export const QR_ENCODINGS: Record<QrEncoding, { label: string }> = {
  ur: { label: 'UR' },
  bbqr: { label: 'BBQr' },
  pmofn: { label: 'pMofN' },
}

/**
 * What QR versions 6, 10 and 15 hold at error correction level L. Even the
 * densest stays under Jade's limit of 1,024 characters.
 */
export const QR_DENSITIES = {
  low: { label: 'Low', alphanumeric: 195, bytes: 134 },
  medium: { label: 'Medium', alphanumeric: 395, bytes: 271 },
  high: { label: 'High', alphanumeric: 758, bytes: 520 },
} as const

export type QrDensity = keyof typeof QR_DENSITIES

export const QR_SPEEDS = {
  slow: { label: 'Slow', frameMs: 500 },
  normal: { label: 'Normal', frameMs: 250 },
  fast: { label: 'Fast', frameMs: 150 },
} as const

export type QrSpeed = keyof typeof QR_SPEEDS
