export const SIGNER_IDS = [
  'coldcard_mk4',
  'coldcard_q',
  'tapsigner',
  'krux',
  'jade',
  'seedsigner',
  'passport',
  'other',
] as const

export type SignerId = (typeof SIGNER_IDS)[number]
