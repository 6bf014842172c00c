import { PRACTICE_CLIENTS } from '../../../tools/practice/clients'
import { startPractice } from '../../../tools/practice/server'
import {
  eventually,
  fundedSpender,
  someAddresses,
} from '../../../tools/testing/chain-scenes'

const [ours, unused] = someAddresses(2)
const txidsOf = history => history.map(entry => entry.txid).sort()
const failsWith = (promise, code) =>
  expect(promise).rejects.toMatchObject({ code })

let practice, ledger, habits, client

function eachClient(kinds, title, body) {
  describe.each(kinds)(`%s: ${title}`, kind => {
    beforeEach(async () => {
      practice = await startPractice()
      ;({ ledger, habits } = practice)
      client = PRACTICE_CLIENTS[kind](practice)
    })
    afterEach(async () => {
      client.close()
      await practice.close()
    })
    body(kind)
  })
}

eachClient(['memory', 'esplora', 'electrum'], 'the contract', kind => {
  test('follows the tip and knows block times', async () => {
    const first = ledger.mine({ time: 1_700_000_000 })
    expect(await client.tip()).toEqual({ height: 1, hash: first.hash })
    expect(await client.blockTime(1)).toBe(1_700_000_000)
    await failsWith(client.blockTime(2), 'not-found')
    const { hash } = ledger.reorganise()
    await eventually(async () =>
      expect(await client.tip()).toEqual({ height: 2, hash }),
    )
    expect(await client.blockTime(1)).toBe(1_700_000_001)
  })

  test('an unused address has no marker and no history', async () => {
    expect(await client.addressMarker(unused)).toBeNull()
    expect(await client.history(unused)).toEqual([])
  })

  test('the marker changes with every change of the history', async () => {
    let marker = await client.addressMarker(ours)
    async function expectHistory(history) {
      const before = marker
      await eventually(async () => {
        marker = await client.addressMarker(ours)
        expect(marker).not.toBe(before)
        expect(await client.history(ours)).toEqual(history)
      })
      expect(await client.addressMarker(ours)).toBe(marker)
    }
    const first = ledger.pay(ours.address, 5_000)
    await expectHistory([{ txid: first, height: null }])
    const { inputs, outputs } = ledger.transaction(first)
    const txid = ledger.spend(inputs, outputs)
    await expectHistory([{ txid, height: null }])
    ledger.mine()
    await expectHistory([{ txid, height: 1 }])
    ledger.reorganise()
    ledger.mine()
    await expectHistory([{ txid, height: 3 }])
    ledger.reorganise()
    ledger.evict(txid)
    await expectHistory([])
  })

  test('a history holds spends, and children of unconfirmed parents', async () => {
    const parent = ledger.pay(ours.address, 5_000)
    const child = ledger.spend([`${parent}:0`], [{ ...unused, sats: 4_000 }])
    expect(await client.history(ours)).toEqual(
      expect.arrayContaining(
        [parent, child].map(txid => ({ txid, height: null })),
      ),
    )
  })

  test.each([
    ['blockstream', 25],
    ['mempool', 10],
  ])(
    '60 confirmed and 2 pending receipts are 62 (%s pages)',
    async (style, size) => {
      Object.assign(habits, { firstPage: style, pageSize: size })
      const txids = Array.from({ length: 62 }, (_, at) => {
        if (at % 20 === 0) ledger.mine()
        return ledger.pay(ours.address, 1_000 + at)
      })
      const history = await client.history(ours)
      expect(txidsOf(history)).toEqual(txids.sort())
      expect(history.filter(entry => entry.height === null)).toHaveLength(2)
    },
  )

  test('gives raw transactions', async () => {
    const txid = ledger.pay(ours.address, 5_000)
    expect([...(await client.rawTransaction(txid))]).toEqual([
      ...ledger.transaction(txid).raw,
    ])
    await failsWith(client.rawTransaction('ab'.repeat(32)), 'not-found')
  })

  test('gives fee estimates in sat/vB, and null for none', async () => {
    ledger.feeEstimates = { fast: 12.3, normal: 0.7, slow: null }
    expect(await client.feeEstimates()).toEqual(ledger.feeEstimates)
  })

  test('a broadcast can be repeated, before and after it is mined', async () => {
    const { raw, txid } = fundedSpender(ledger)(500)
    await client.broadcast(raw)
    expect(ledger.mempool).toContain(txid)
    await client.broadcast(raw)
    ledger.mine()
    await client.broadcast(raw)
  })

  test('a refused broadcast is explained in our words', async () => {
    const sign = fundedSpender(ledger)
    const refuses = (fee, words) =>
      expect(client.broadcast(sign(fee).raw)).rejects.toMatchObject({
        code: 'rejected',
        message: expect.stringContaining(words),
      })
    await refuses(10, 'too low for the network')
    await refuses(99_900, 'too small')
    await client.broadcast(sign(500).raw)
    await refuses(510, 'too low to replace')
    ledger.mine()
    await refuses(5_000, 'already spent')
  })

  if (kind === 'esplora') return
  test('pushes new blocks and payments', async () => {
    const events = []
    client.subscribe(event => events.push(event))
    await Promise.all([client.tip(), client.addressMarker(ours)])
    ledger.mine()
    ledger.pay(unused.address, 1_000)
    ledger.pay(ours.address, 1_000)
    await eventually(() =>
      expect(events).toEqual([
        { type: 'tip' },
        { type: 'address', script: ours.script },
      ]),
    )
  })
})

eachClient(['esplora', 'electrum'], "real servers' habits", () => {
  const scan = addresses =>
    Promise.all(addresses.map(address => client.addressMarker(address)))

  test('another network is sent no address', async () => {
    habits.poseAs = 'mainnet'
    await failsWith(client.addressMarker(ours), 'wrong-network')
    await failsWith(client.history(ours), 'wrong-network')
    expect(Object.keys(practice.traffic.byKind).join()).not.toMatch(
      /address|scripthash/,
    )
  })

  test('a server that is down refuses every call, and is tried again later', async () => {
    habits.down = true
    await failsWith(scan(someAddresses(40)), 'refused')
    expect(practice.traffic.requests).toBe(1)
    habits.down = false
    expect(await client.addressMarker(ours)).toBeNull()
  })

  test('backs off when every fifth request is limited', async () => {
    const addresses = someAddresses(40)
    ledger.pay(addresses[39].address, 1_000)
    habits.rateLimitEvery = 5
    const markers = await scan(addresses)
    expect(markers.findIndex(Boolean)).toBe(39)
  })

  test.each([
    { overHistoryLimit: 'error' },
    { overHistoryLimit: 'error', stringErrors: true },
    { overHistoryLimit: 'empty' },
  ])('too much history never looks like none: %o', async way => {
    Object.assign(habits, way, { historyLimit: 2 })
    for (const sats of [1_000, 2_000, 3_000]) ledger.pay(ours.address, sats)
    await failsWith(client.history(ours), 'history-too-large')
    expect(await client.addressMarker(ours).catch(() => 'no')).not.toBeNull()
    expect(await client.history(unused)).toEqual([])
  })

  test.each([false, true])('no fee estimate (string errors: %s)', async way => {
    Object.assign(habits, { noFeeEstimates: true, stringErrors: way })
    expect(await client.feeEstimates()).toEqual({
      fast: null,
      normal: null,
      slow: null,
    })
  })

  test('lies and cut answers are caught', async () => {
    const txid = ledger.pay(ours.address, 1_000)
    ledger.pay(ours.address, 2_000)
    ledger.mine()
    habits.lie = 'transaction'
    await failsWith(client.rawTransaction(txid), 'bad-reply')
    habits.lie = 'history'
    await failsWith(client.history(ours), 'bad-reply')
    Object.assign(habits, { lie: null, truncate: true })
    await failsWith(client.history(ours), 'bad-reply')
    await failsWith(client.rawTransaction(txid), 'bad-reply')
  })

  test('a broadcast whose answer is lost is looked up', async () => {
    const { raw, txid } = fundedSpender(ledger)(500)
    habits.loseBroadcastReply = true
    await client.broadcast(raw)
    expect(ledger.mempool).toContain(txid)
  })

  test('closing rejects what is under way and all that follows', async () => {
    await client.tip()
    habits.silent = true
    const underWay = scan(someAddresses(20))
    client.close()
    await failsWith(underWay, 'offline')
    await failsWith(client.tip(), 'offline')
  })
})
