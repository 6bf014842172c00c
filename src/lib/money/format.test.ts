import { formatBtc, formatSats } from './format'

test.each([
  [0, '0.00000000'],
  [-1, '-0.00000001'],
  [250_000, '0.00250000'],
  [2_100_000_000_000_000, '21000000.00000000'],
])('%d sats are %s BTC', (sats, text) => expect(formatBtc(sats)).toBe(text))

test.each([
  ['en-US', 'btc', '1,234.56789012 BTC'],
  ['de-DE', 'btc', '1.234,56789012 BTC'],
  ['fr-FR', 'sats', '123\u202f456\u202f789\u202f012 sats'],
  ['es-ES', 'sats', '123.456.789.012 sats'],
  ['ar-EG', 'btc', '1,234.56789012 BTC'],
])('follows the marks of %s', (locale, unit, text) => {
  expect(formatSats(123_456_789_012, unit, locale)).toBe(text)
})
