import { firstDayOfYear, parseDay, yearOf, type Day } from '../prices/day'
import type { DayRange } from './report'

export interface Period {
  kind: 'this-year' | 'last-year' | 'all-time' | 'custom'
  /** As YYYY-MM-DD, and used only by `custom`. */
  from: string
  to: string
}

export type PeriodErrors = Partial<Record<'from' | 'to', string>>

const wholeYear = (year: number): DayRange => ({
  first: firstDayOfYear(year),
  last: firstDayOfYear(year + 1) - 1,
})

export function rangeOf(
  { kind, from, to }: Period,
  now: Day,
): { range: DayRange | null; errors: PeriodErrors } {
  if (kind === 'all-time')
    return { range: { first: null, last: null }, errors: {} }
  if (kind !== 'custom')
    return {
      range: wholeYear(yearOf(now) - (kind === 'last-year' ? 1 : 0)),
      errors: {},
    }

  const [first, last] = [parseDay(from), parseDay(to)]
  if (first === null)
    return { range: null, errors: { from: 'Choose the first day.' } }
  if (last === null)
    return { range: null, errors: { to: 'Choose the last day.' } }
  if (last < first)
    return {
      range: null,
      errors: { to: 'The last day lies before the first.' },
    }
  return { range: { first, last }, errors: {} }
}
