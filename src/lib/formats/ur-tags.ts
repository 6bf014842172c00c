/** The script tags of BCR-2020-010. */
export const SCRIPT_TAGS = {
  sh: 400,
  wsh: 401,
  pk: 402,
  pkh: 403,
  wpkh: 404,
  combo: 405,
  multi: 406,
  sortedmulti: 407,
  raw: 408,
  tr: 409,
  cosigner: 410,
} as const

/** The tags of the older, `crypto-` names. The newer names add 40000. */
export const TYPE_TAGS = {
  hdKey: 303,
  keyPath: 304,
  coinInfo: 305,
  singleKey: 306,
  address: 307,
  output: 308,
  psbt: 310,
  account: 311,
} as const
