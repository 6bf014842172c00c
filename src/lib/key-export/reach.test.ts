import fc from 'fast-check'

import { gapAdvice } from './details'
import { reachOf } from './reach'

const seconds = iso => Date.parse(iso) / 1000
const viewOf = (times = [], receive = [], change = []) => ({
  history: times.map(time => ({ time })),
  usedIndexes: [new Set(receive), new Set(change)],
})
const reach = known =>
  reachOf({
    view: viewOf(),
    updatedAt: '2026-03-10T12:00:00.000Z',
    lastRevealed: [-1, -1],
    gapLimit: 20,
    ...known,
  })

describe('the time to scan from', () => {
  test('is at least a day before every transaction, in any order', () => {
    const time = fc.integer({ min: 1_231_006_505, max: 2_000_000_000 })
    fc.assert(
      fc.property(fc.array(time, { minLength: 1 }), times => {
        const { since } = reach({ view: viewOf(times) })
        expect(since).toBeGreaterThan(0)
        expect(since).toBeLessThanOrEqual(Math.min(...times) - 86_400)
      }),
    )
  })

  test('is before the last sync when there was no history then', () => {
    expect(reach({}).since).toBe(seconds('2026-03-09'))
  })

  test('is the start of the chain until a sync is complete and its cache is open', () => {
    const view = viewOf([seconds('2025-01-01')])
    expect(reach({ view, updatedAt: null }).since).toBe(0)
    expect(reach({ view: null }).since).toBe(0)
  })
})

test.each([
  ['a new wallet', {}, 19, 20],
  ['19 unused addresses in a row', { view: viewOf([], [0, 20]) }, 40, 20],
  ['20 unused addresses in a row', { view: viewOf([], [21, 0]) }, 41, 21],
  ['a gap in change', { view: viewOf([], [0], [9, 100, 10]) }, 120, 90],
  ['an address given out far ahead', { lastRevealed: [1500, -1] }, 1520, 1501],
  ['a raised gap limit', { gapLimit: 2000 }, 1999, 20],
])('%s', (_, known, lastIndex, gapLimit) => {
  expect(reach(known)).toMatchObject({ lastIndex, gapLimit })
  expect(gapAdvice(reach(known))).toEqual(
    gapLimit === 20 ? null : expect.stringContaining(`to ${gapLimit} or more`),
  )
})
