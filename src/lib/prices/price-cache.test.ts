import { pricesOf, sourceOf } from '../../../tools/testing/tax-books'
import { formatDay, parseDay } from './day'
import { ownSources } from './own-prices'
import { PriceCache } from './price-cache'
import {
  centsOf,
  describeQuote,
  formatCents,
  formatFiat,
  isCurrent,
  satsFor,
} from './quote'
import { ratioOf } from './ratio'

const everyDay = Object.fromEntries(
  Array.from({ length: 20 }, (_, at) => [
    formatDay(parseDay('2024-03-25') + at),
    '70000',
  ]),
)
const figures = {
  btc: { USD: everyDay },
  perEur: {
    USD: { '2024-03-28': '1.25', '2024-04-03': '1.4', '2024-04-05': '1.4' },
    JPY: { '2024-03-28': '160', '2024-04-03': '161' },
  },
}
const valueOf = (prices, date, code) => {
  const quote = prices.quote(parseDay(date), code)
  return quote && formatCents(centsOf(100_000_000, quote))
}

test.each([
  ['the dollar needs no rate', '2024-03-25', 'USD', '70000.00'],
  ['no rate has been set yet', '2024-03-27', 'EUR', null],
  ['a cross rate goes through the euro', '2024-03-28', 'JPY', '8960000.00'],
  ['a rate is carried four days', '2024-04-01', 'EUR', '56000.00'],
  ['but not five', '2024-04-02', 'EUR', null],
  ['nor past the end of its currency', '2024-04-04', 'JPY', null],
  ['nor past the end of its source', '2024-04-06', 'EUR', null],
  ['a bitcoin price is never carried', '2024-04-14', 'USD', null],
])('%s', (_, date, code, value) => {
  expect(valueOf(pricesOf(figures), date, code)).toBe(value)
})

test("the user's own prices come first, and fill in with the others' rates", () => {
  const typed = [
    { day: parseDay('2024-03-28'), fiatCode: 'EUR', price: '123' },
    { day: parseDay('2024-03-29'), fiatCode: 'USD', price: '100' },
  ]
  const prices = new PriceCache([
    ...ownSources(typed, []),
    sourceOf(figures, 'Bundle'),
  ])
  expect(valueOf(prices, '2024-03-28', 'EUR')).toBe('123.00')
  expect(prices.quote(parseDay('2024-03-28'), 'EUR').btcUsd).toBeNull()
  expect(valueOf(prices, '2024-03-28', 'USD')).toBe('70000.00')
  expect(valueOf(prices, '2024-03-29', 'EUR')).toBe('80.00')
  expect(describeQuote(prices.quote(parseDay('2024-03-29'), 'EUR'))).toBe(
    'Typed price, 2024-03-29; rate: Bundle, 2024-03-28',
  )
})

test('the latest price is current for two days', () => {
  const quote = pricesOf(figures).latest(parseDay('2026-01-01'), 'EUR')
  expect(formatDay(quote.day)).toBe('2024-04-05')
  expect([1, 2].map(age => isCurrent(quote, quote.day + age))).toEqual([
    true,
    false,
  ])
  expect(pricesOf({}).latest(parseDay('2026-01-01'), 'EUR')).toBeNull()
})

test('values are exact, and a half rounds up', () => {
  // In floating point, 1.005 rounds down.
  expect(formatCents(centsOf(100_000_000, { perBtc: ratioOf('1.005') }))).toBe(
    '1.01',
  )
  const all = centsOf(2_100_000_000_000_000, {
    perBtc: ratioOf('1999999999.99'),
  })
  expect(formatFiat(all, 'IDR', 'de-DE')).toBe('41.999.999.999.790.000,00 IDR')
  expect(satsFor('12.50', { perBtc: ratioOf('65000') })).toBe(19_231)
})
