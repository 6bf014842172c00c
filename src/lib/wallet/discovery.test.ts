import { Ledger } from '../../../tools/practice/ledger'
import { MemoryClient } from '../../../tools/practice/memory-client'
import { testAccount, testMaster } from '../../../tools/testing/test-wallet'
import { deriveAddress } from '../bitcoin/derive'
import { candidateAccounts, createScan, discover } from './discovery'
import { reportOf } from './scan-report'

const addressOf = (account, index, branch = 0) =>
  deriveAddress(account, { branch, index }).address

const allScans = async () =>
  (await candidateAccounts(testMaster(), 'regtest')).map(createScan)

test('finds every account with history, to the edge of the gap', async () => {
  const ledger = new Ledger()
  ledger.pay(addressOf(testAccount('p2wpkh'), 19), 1000)
  ledger.pay(addressOf(testAccount('p2pkh', 'regtest', 2), 4, 1), 2000)
  ledger.pay(addressOf(testAccount('p2sh_p2wpkh'), 20), 4000)
  const scans = await allScans()
  await discover(scans, { client: new MemoryClient(ledger) })
  const reports = await Promise.all(scans.map(reportOf))
  expect(reports.every(({ fraction }) => fraction === 1)).toBe(true)
  expect(
    reports
      .filter(({ hasHistory }) => hasHistory)
      .map(({ account, balance }) => [account.origin.path, balance]),
  ).toEqual([
    ['m/84h/1h/0h', 1000],
    ['m/44h/1h/2h', 2000],
  ])
})

test('a polled server gets the likeliest account first, and a resumed scan repeats no answered request', async () => {
  const client = new MemoryClient(new Ledger(), { pushes: false })
  const scans = await allScans()
  const answered = []
  const failAfter = limit => call => {
    if (answered.length >= limit) return 'rate-limited'
    if (call.method === 'addressMarker') answered.push(call.subject)
    return null
  }
  client.failure = failAfter(100)
  await expect(discover(scans, { client })).rejects.toMatchObject({
    code: 'rate-limited',
  })
  expect(scans.map(({ isComplete }) => isComplete).lastIndexOf(true)).toBe(1)
  expect(answered[0]).toBe(addressOf(testAccount(), 0))

  client.failure = failAfter(Infinity)
  await discover(scans, { client })
  expect(new Set(answered).size).toBe(360)
  // Only the interrupted account's next address is asked about twice.
  expect(answered).toHaveLength(361)
})
