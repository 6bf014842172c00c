import { createBase58check } from '@scure/base'
import { sha256 } from '@noble/hashes/sha2.js'
import Papa from 'papaparse'

import { Books, pricesOf } from '../../../tools/testing/tax-books'
import { testAccount } from '../../../tools/testing/test-wallet'
import { formatDay, parseDay } from '../prices/day'
import { formatCents } from '../prices/quote'
import { exportFile } from './export-file'
import { buildReport } from './report'
import { summarise } from './summary'

const prices = pricesOf({
  btc: {
    USD: {
      '2024-01-10': '40000',
      '2024-06-01': '60000',
      '2025-03-03': '90000',
    },
  },
  perEur: {
    USD: { '2024-01-10': '1.25', '2024-05-31': '1.2', '2025-03-03': '1.125' },
  },
})

const reportOf = ({ wallets }, change = {}) =>
  buildReport(wallets, prices, {
    network: 'mainnet',
    walletId: null,
    range: { first: null, last: null },
    fiatCode: 'EUR',
    layout: 'standard',
    ...change,
  })

const textOf = async (books, change) =>
  (await exportFile(await reportOf(books, change))).content

/** The named columns of each row, joined by spaces. */
async function cells(books, columns, change) {
  const { data } = Papa.parse(await textOf(books, change), {
    header: true,
    skipEmptyLines: true,
  })
  return data.map(row => columns.map(column => row[column] || '∅').join(' '))
}

const MOVES = ['Wallet', 'Type', 'Amount (BTC)', 'Fee (BTC)']
const GAINS = [
  'Wallet',
  'Type',
  'Amount (BTC)',
  'Proceeds (EUR)',
  'Cost (EUR)',
  'Gain (EUR)',
  'Days held',
  'Cost basis',
]
const year = number => ({
  first: parseDay(`${number}-01-01`),
  last: parseDay(`${number}-12-31`),
})

/** The worked example of docs/tax.md. */
function workedExample() {
  const books = new Books('Daily', 'Cold')
  const first = books.receive('2024-01-10T09:00Z', 'Daily', 1_000_000)
  const [moved] = books.spend(
    '2024-06-01T10:00Z',
    [first],
    [
      ['Cold', 600_000],
      ['Daily', 398_000],
    ],
  )
  const second = books.receive('2024-06-01T11:00Z', 'Cold', 500_000)
  books.spend(
    '2025-03-03T12:00Z',
    [moved, second],
    [
      [null, 800_000],
      ['Cold', 299_000],
    ],
    { label: 'Bicycle' },
  )
  return books
}

describe('the standard file', () => {
  test('has fixed headers and every figure behind a value', async () => {
    const books = new Books('Daily')
    const { txid } = books.receive('2024-06-01T08:15:30Z', 'Daily', 250_000)
    expect(await textOf(books)).toBe(
      'Date (UTC),Transaction ID,Wallet,Type,Amount (BTC),Fee (BTC),Net change (BTC),Balance (BTC),Amount (EUR),Fee (EUR),BTC-USD price (USD per BTC),Exchange rate (EUR per USD),Price used (EUR per BTC),Price source,Rate date (UTC),Rate source,Block height,Label\r\n' +
        `2024-06-01T08:15:30Z,${txid},Daily,receive,0.00250000,0.00000000,0.00250000,0.00250000,125.00,0.00,60000,0.833333333333,50000.00,Test,2024-05-31,Test,100,\r\n`,
    )
  })

  test('puts 2025-12-31T23:30Z in 2025 alone', async () => {
    const books = new Books('Daily')
    books.receive('2025-12-31T23:30Z', 'Daily', 1000)
    expect(await cells(books, ['Date (UTC)'], { range: year(2025) })).toEqual([
      '2025-12-31T23:30:00Z',
    ])
    expect(await cells(books, ['Date (UTC)'], { range: year(2026) })).toEqual(
      [],
    )
  })

  test('leaves the fiat cells of a day without a price empty', async () => {
    const books = new Books('Daily')
    books.receive('2024-01-11', 'Daily', 1000)
    expect(
      await cells(books, ['Amount (EUR)', 'Fee (EUR)', 'Price source']),
    ).toEqual(['∅ ∅ ∅'])
  })

  test('carries the balance into a later range', async () => {
    expect(
      await cells(workedExample(), ['Balance (BTC)'], { range: year(2025) }),
    ).toEqual(['0.00697000'])
  })

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=HYPERLINK("a")\n2'])(
    'keeps the label %j as text',
    async label => {
      const books = new Books(label)
      books.receive('2024-01-10', label, 1000, { label })
      expect(await cells(books, ['Wallet', 'Label'])).toEqual([
        `'${label} '${label}`,
      ])
    },
  )

  test.each([';', '\t', '\n'])(
    'no formula appears where a spreadsheet splits cells at %j',
    async mark => {
      const books = new Books('Daily')
      const label = ['Shop', '=1+1', '"@SUM(A1)', 'thanks'].join(mark)
      books.receive('2024-01-10', 'Daily', 1000, { label })
      const [cell] = await cells(books, ['Label'])
      expect(cell.split(mark)).toEqual([
        'Shop',
        "'=1+1",
        `'"@SUM(A1)`,
        'thanks',
      ])
    },
  )

  test('puts a parent before its child within a block', async () => {
    const books = new Books('Daily')
    let coin = books.receive('2024-01-10', 'Daily', 100_000, { height: 5 })
    for (let hop = 0; hop < 8; hop++)
      [coin] = books.spend('2024-01-10', [coin], [['Daily', coin.sats - 100]], {
        height: 5,
      })
    expect(await cells(books, ['Transaction ID'])).toEqual(
      books.transactions.map(tx => tx.txid),
    )
  })
})

describe('what counts', () => {
  test('a consolidation is one self-transfer that disposes of its fee alone', async () => {
    const books = new Books('Daily')
    const coins = [60_000, 40_000].map(sats =>
      books.receive('2024-01-10', 'Daily', sats),
    )
    books.spend('2024-06-01', coins, [['Daily', 99_500]], {
      label: 'Rent, "May"',
    })
    expect((await cells(books, [...MOVES, 'Label'])).slice(2)).toEqual([
      'Daily self_transfer 0.00000000 0.00000500 Rent, "May"',
    ])
    expect(
      await cells(books, ['Type', 'Amount (BTC)'], { layout: 'gains' }),
    ).toEqual(['fee 0.00000500'])
  })

  test('pending, dropped and replaced transactions are left out and counted', async () => {
    const books = new Books('Daily')
    for (const state of ['confirmed', 'pending', 'dropped', 'replaced'])
      books.receive('2024-01-10', 'Daily', 50_000, { state })
    const { transactions, leftOut } = await reportOf(books)
    expect(transactions).toHaveLength(1)
    expect(leftOut).toEqual({ pending: 1, dropped: 2 })
  })

  test('a transfer stays one when a single wallet is exported', async () => {
    expect(await cells(workedExample(), MOVES, { walletId: 'Daily' })).toEqual([
      'Daily receive 0.01000000 0.00000000',
      'Daily transfer_out 0.00600000 0.00002000',
    ])
  })

  test('a transfer stays one while the other wallet still has it pending', async () => {
    const books = workedExample()
    books.wallet('Cold').history.at(-1).status = { state: 'pending' }
    expect(await textOf(books)).toBe(await textOf(workedExample()))
  })

  test('a batch to a stranger and an own wallet is split, with its fee once', async () => {
    const books = new Books('Daily', 'Cold')
    const coin = books.receive('2024-01-10', 'Daily', 100_000)
    books.spend(
      '2024-06-01',
      [coin],
      [
        [null, 30_000],
        ['Cold', 69_000],
      ],
    )
    expect((await cells(books, MOVES)).slice(1)).toEqual([
      'Daily transfer_out 0.00069000 0.00000000',
      'Daily send 0.00030000 0.00001000',
      'Cold transfer_in 0.00069000 0.00000000',
    ])
  })

  test('the fee of a payjoin that pays us is not ours', async () => {
    const books = new Books('Daily')
    const coin = books.receive('2024-01-10', 'Daily', 100_000)
    books.spend(
      '2024-06-01',
      [coin, books.strangersCoin(80_000)],
      [
        ['Daily', 150_000],
        [null, 29_000],
      ],
    )
    expect((await cells(books, MOVES))[1]).toBe(
      'Daily receive 0.00050000 0.00000000',
    )
  })

  test('a send to an own account elsewhere disposes of its fee alone', async () => {
    const books = workedExample()
    books.wallet('Cold').notes.ownAccount[books.transactions[3].txid] = true
    const range = year(2025)
    expect(await cells(books, MOVES, { range })).toEqual([
      'Cold transfer_out 0.00800000 0.00001000',
    ])
    expect(await cells(books, ['Type'], { range, layout: 'gains' })).toEqual([
      'fee',
    ])
  })

  test("someone else's wallet is a stranger, and can be exported alone", async () => {
    const books = workedExample()
    books.wallet('Cold').notes.isForeign = true
    expect(await cells(books, ['Wallet', 'Type'])).toEqual([
      'Daily receive',
      'Daily send',
    ])
    expect(await cells(books, ['Type'], { walletId: 'Cold' })).toEqual([
      'receive',
      'receive',
      'send',
    ])
  })

  test('two wallets on one key count once, however the key was written', async () => {
    const books = workedExample()
    const daily = books.wallet('Daily')
    const codec = createBase58check(sha256)
    const xpub = codec.encode(codec.decode(daily.account.xpub).fill(0, 5, 9))
    books.wallets.push({
      ...daily,
      id: 'Twin',
      name: 'Twin',
      account: { ...daily.account, xpub },
    })
    expect(await textOf(books)).toBe(await textOf(workedExample()))
    expect(await cells(books, ['Wallet'], { walletId: 'Twin' })).toEqual([
      'Twin',
      'Twin',
    ])
  })

  test('networks never mix, and a test network shows in the file name', async () => {
    const books = workedExample()
    books.wallet('Cold').account = testAccount('p2wpkh', 'signet')
    expect(await cells(books, ['Wallet'])).toEqual(['Daily', 'Daily'])
    const { name } = await exportFile(
      await reportOf(books, { network: 'signet', range: year(2024) }),
    )
    expect(name).toBe(
      'signet-transactions-all-wallets-2024-01-01-to-2024-12-31.csv',
    )
  })
})

describe('gains', () => {
  const layout = 'gains'

  test('lots follow a transfer and keep their date', async () => {
    expect(await cells(workedExample(), GAINS, { layout })).toEqual([
      'Daily fee 0.00002000 1.00 0.64 0.36 143 market',
      'Cold send 0.00600000 480.00 192.00 288.00 418 market',
      'Cold send 0.00200000 160.00 100.00 60.00 275 market',
      'Cold fee 0.00001000 0.80 0.50 0.30 275 market',
    ])
  })

  test('an entered cost and date replace the market value and move the lot forward', async () => {
    const books = workedExample()
    const entered = {
      amount: '1000',
      fiatCode: 'EUR',
      day: parseDay('2023-03-03'),
    }
    books.wallet('Cold').notes.realCosts[books.transactions[2].txid] = entered
    const [first] = await cells(books, GAINS, { layout, range: year(2025) })
    expect(first).toBe(
      'Cold send 0.00500000 400.00 1000.00 -600.00 731 entered',
    )
  })

  test('a missing price leaves the gain empty, and the summary names its day', async () => {
    const books = new Books('Daily')
    const coin = books.receive('2023-07-07', 'Daily', 100_000)
    books.spend('2024-06-01', [coin], [[null, 100_000]])
    expect(await cells(books, GAINS, { layout })).toEqual([
      'Daily send 0.00100000 50.00 ∅ ∅ 330 market',
    ])
    const summary = await summarise(
      await reportOf(books, { layout, range: year(2024) }),
    )
    expect(summary.unpricedRows).toBe(1)
    expect(summary.unpricedDays.map(formatDay)).toEqual(['2023-07-07'])
  })
})

describe('tax services', () => {
  const lines = async change =>
    (await textOf(workedExample(), change))
      .replace(/,[0-9a-f]{64}/g, '')
      .trim()
      .split('\r\n')

  test('Koinly gets each fee as a cost, and no move inside the file', async () => {
    expect(await lines({ layout: 'koinly' })).toEqual([
      'Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Fee Amount,Fee Currency,Net Worth Amount,Net Worth Currency,Tag,Description,TxHash',
      '2024-01-10 09:00:00,,,0.01000000,BTC,,,320.00,EUR,,',
      '2024-06-01 10:00:00,0.00002000,BTC,,,,,1.00,EUR,cost,',
      '2024-06-01 11:00:00,,,0.00500000,BTC,,,250.00,EUR,,',
      '2025-03-03 12:00:00,0.00800000,BTC,,,,,640.00,EUR,,Bicycle',
      '2025-03-03 12:00:00,0.00001000,BTC,,,,,0.80,EUR,cost,Bicycle',
    ])
  })

  test('CoinTracker gets the fee inside the sent quantity', async () => {
    expect(await lines({ layout: 'cointracker', walletId: 'Daily' })).toEqual([
      'Date,Received Quantity,Received Currency,Sent Quantity,Sent Currency,Fee Amount,Fee Currency,Tag',
      '01/10/2024 09:00:00,0.01000000,BTC,,,,,',
      '06/01/2024 10:00:00,,,0.00602000,BTC,0.00002000,BTC,',
    ])
  })
})

test('the summary leaves transfers out of its totals and shows empty months', async () => {
  const summary = await summarise(await reportOf(workedExample()))
  const totals = [summary.received, summary.sent, summary.fees]
  expect(totals.map(({ sats, cents }) => [sats, formatCents(cents)])).toEqual([
    [1_500_000, '570.00'],
    [800_000, '640.00'],
    [3000, '1.80'],
  ])
  expect(summary.transferCount).toBe(1)
  expect(summary.months).toHaveLength(15)
})
