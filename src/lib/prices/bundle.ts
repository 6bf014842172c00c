import type { Day } from './day'
import { tableSource, type PriceSource, type PriceTable } from './price-source'

/** The days of one part of the table that came from one publisher. */
export interface PriceRange {
  part: keyof PriceTable
  first: Day
  last: Day
  source: string
  credit: string
  /** The licence text that must travel with the data. */
  notice?: string
}

/** The file that `npm run prices` generates. */
export interface PriceBundle extends PriceTable {
  ranges: PriceRange[]
}

export const EMPTY_BUNDLE: PriceBundle = { btc: {}, perEur: {}, ranges: [] }

export const bundleSource = (bundle: PriceBundle): PriceSource =>
  tableSource(
    bundle,
    (part, day) =>
      bundle.ranges.find(
        range => range.part === part && range.first <= day && day <= range.last,
      )?.source ?? 'Bundled prices',
  )
