import { z } from 'zod'

import type { PriceBundle } from '../../src/lib/prices/bundle'
import { firstDayOfYear, type Day } from '../../src/lib/prices/day'
import { readPriceFile } from '../../src/lib/prices/file/read-price-file'
import {
  MAX_RATE_AGE_DAYS,
  type PriceTable,
} from '../../src/lib/prices/price-source'
import type { Decimal } from '../../src/lib/prices/ratio'
import { packSeries, valueOn, type Series } from '../../src/lib/prices/series'
import { checkBundle } from './checks'
import { BITSTAMP, BRK, ECB } from './credits'
import { FIRST_BITSTAMP_DAY, type RawPrices } from './publishers'

/** The candles of 2010 are rounded to a cent, which was up to a sixth of the price. */
const FIRST_DAY = firstDayOfYear(2011)
/** The candles carry no dates. The first is 2009-01-08. */
const FIRST_CANDLE_DAY: Day = 14_252

const candlesSchema = z.array(z.tuple([z.any(), z.any(), z.any(), z.number()]))

function candleCloses(bytes: Uint8Array): [Day, Decimal][] {
  const candles = candlesSchema.parse(
    JSON.parse(new TextDecoder().decode(bytes)),
  )
  return (
    candles
      // The last one was captured before its day ended.
      .slice(0, -1)
      .map(([, , , close], at): [Day, number] => [FIRST_CANDLE_DAY + at, close])
      .filter(
        ([day, close]) =>
          close > 0 && day >= FIRST_DAY && day < FIRST_BITSTAMP_DAY,
      )
      .map(([day, close]) => [day, String(close)])
  )
}

async function tableOf(name: string, bytes: Uint8Array, now: Day) {
  const result = await readPriceFile({ name, bytes }, {}, now).catch(error => {
    throw new Error(`${name}: ${(error as Error).message}`)
  })
  if ('question' in result) throw new Error(`${name}: ${result.question.text}`)
  return result.reading.table
}

function daysOf(series: Series | undefined, first: Day, last: Day) {
  const days: [Day, Decimal][] = []
  for (let day = first; day <= last; day++) {
    const value = valueOn(series, day)
    if (value) days.push([day, value])
  }
  return days
}

export async function buildBundle(
  raw: RawPrices,
  now: Day,
): Promise<PriceBundle> {
  const closes = candleCloses(raw.candles)
  for (const page of raw.bitstampPages) {
    const { btc } = await tableOf('Bitstamp BTC-USD', page, now)
    // Today's candle is not finished.
    closes.push(...daysOf(btc.USD, FIRST_BITSTAMP_DAY, now - 1))
  }
  const btcUsd = packSeries(new Map(closes))

  const rates = await tableOf('ECB', raw.ecb, now)
  const perEur: PriceTable['perEur'] = {}
  for (const [code, series] of Object.entries(rates.perEur)) {
    const days = daysOf(series, FIRST_DAY - MAX_RATE_AGE_DAYS, now)
    if (days.length > 0)
      Object.assign(perEur, { [code]: packSeries(new Map(days)) })
  }

  const { first = 0, last = 0 } = perEur.USD ?? {}
  const bundle: PriceBundle = {
    btc: { USD: btcUsd },
    perEur,
    ranges: [
      {
        part: 'btc',
        first: btcUsd.first,
        last: FIRST_BITSTAMP_DAY - 1,
        ...BRK,
      },
      {
        part: 'btc',
        first: FIRST_BITSTAMP_DAY,
        last: btcUsd.last,
        ...BITSTAMP,
      },
      { part: 'perEur', first, last, ...ECB },
    ],
  }
  checkBundle(bundle)
  return bundle
}
