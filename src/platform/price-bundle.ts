import { EMPTY_BUNDLE, type PriceBundle } from '@src/lib/prices/bundle'

/** Loaded at the first call. A fresh clone has no such file until a build generates it. */
export function priceBundle(): PriceBundle {
  try {
    return require('../assets/prices.generated.json')
  } catch {
    return EMPTY_BUNDLE
  }
}
