import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import axios from 'axios'

import { DAY_SECONDS, type Day } from '../../src/lib/prices/day'

/** 2026-02-01. Fixed, so that a later build gives an old day the same price. */
export const FIRST_BITSTAMP_DAY: Day = 20_485

const BITSTAMP_PAGE_DAYS = 1000
const TIMEOUT_MS = 60_000

export interface Publishers {
  candles: { url: string; sha256: string }
  bitstamp: string
  ecb: string
}

export const PUBLISHERS: Publishers = {
  candles: {
    url: 'https://raw.githubusercontent.com/bitcoinresearchkit/brk/b779edc0d65a1ac8734f297ae85def33cf32a86a/crates/brk_oracle/examples/date_price_ohlc.json',
    sha256: '29bad4633d7d8eb8a000bd6d2cddfadd68f6dc19b9257e21c1f36ec9101534ef',
  },
  bitstamp: 'https://www.bitstamp.net/api/v2/ohlc/btcusd/',
  ecb: 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist.zip',
}

/** The publishers' files, as they hand them out. */
export interface RawPrices {
  candles: Uint8Array
  bitstampPages: Uint8Array[]
  ecb: Uint8Array
}

export function readFolder(folder: string): RawPrices {
  const read = (name: string) => readFileSync(join(folder, name))
  return {
    candles: read('date_price_ohlc.json'),
    bitstampPages: [read('btc_usd_daily.csv')],
    ecb: read('eurofxref-hist.zip'),
  }
}

async function get(url: string, params?: object): Promise<Uint8Array> {
  try {
    const reply = await axios.get<Buffer>(url, {
      params,
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
    })
    return reply.data
  } catch (error) {
    throw new Error(`Could not download ${url}: ${(error as Error).message}`)
  }
}

export async function download(from: Publishers, now: Day): Promise<RawPrices> {
  const candles = await get(from.candles.url)
  if (
    createHash('sha256').update(candles).digest('hex') !== from.candles.sha256
  )
    throw new Error(`${from.candles.url} does not have the pinned SHA-256.`)

  const bitstampPages = []
  for (let day = FIRST_BITSTAMP_DAY; day < now; day += BITSTAMP_PAGE_DAYS)
    bitstampPages.push(
      await get(from.bitstamp, {
        step: DAY_SECONDS,
        limit: BITSTAMP_PAGE_DAYS,
        start: day * DAY_SECONDS,
        exclude_current_candle: true,
      }),
    )
  return { candles, bitstampPages, ecb: await get(from.ecb) }
}
