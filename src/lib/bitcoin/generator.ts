import { secp256k1 } from '@noble/curves/secp256k1.js'

// noble multiplies the generator from a table, which it builds in one piece at
// first use. A wider window multiplies faster, but on Hermes its table freezes
// the screen, so only work that wins the time back gets one.
const SECRET_WINDOW = 5
const NARROW_WINDOW = 4
const WIDE_WINDOW = 7
const WIDE_FROM_ADDRESSES = 100

const { Point } = secp256k1

// For secret keys, in every library that shares this copy of noble.
Point.BASE.precompute(SECRET_WINDOW)

/** For public data only. It is a copy, so that it has a table of its own. */
export const publicGenerator = Point.fromAffine(
  Point.BASE.toAffine(),
).precompute(NARROW_WINDOW)

let isWide = false

/** Call before deriving this many addresses. */
export function expectAddresses(count: number): void {
  if (isWide || count < WIDE_FROM_ADDRESSES) return
  isWide = true
  publicGenerator.precompute(WIDE_WINDOW)
}
