import type { AmountEntry } from '@src/hooks/use-amount-entry'
import { formatSats, localiseNumber } from '@src/lib/money/format'
import type { FiatCode } from '@src/lib/prices/currencies'
import { centsOf, describeQuote, formatFiat } from '@src/lib/prices/quote'
import type { Amount } from '@src/lib/spend/amount'

export const describeAmount = (
  amount: Amount,
  fiatCode: FiatCode,
  locale: string,
): string =>
  amount.unit === 'fiat'
    ? `${localiseNumber(Number(amount.value).toFixed(2), locale)} ${fiatCode}`
    : formatSats(amount.sats, amount.unit, locale)

/** As in "65.00 USD (Bitstamp, 2026-04-12)". */
export function describeWorth(
  sats: number,
  { price, quote, fiatCode }: AmountEntry,
  locale: string,
): string | undefined {
  if (!price) return undefined
  const source = quote ? describeQuote(quote) : 'at the price you typed'
  return `${formatFiat(centsOf(sats, price), fiatCode, locale)} (${source})`
}
