import {
  loopbackElectrum,
  PRACTICE_CLIENTS,
} from '../../../../tools/practice/clients'
import { startPractice } from '../../../../tools/practice/server'
import {
  eventually,
  someAddresses,
} from '../../../../tools/testing/chain-scenes'
import { ElectrumClient } from './electrum-client'

let client
const scan = addresses =>
  Promise.all(addresses.map(address => client.addressMarker(address)))

describe('over a real socket', () => {
  let practice
  beforeEach(async () => {
    practice = await startPractice()
    client = PRACTICE_CLIENTS.electrum(practice)
    await client.tip()
    practice.traffic.reset()
  })
  afterEach(async () => {
    client.close()
    await practice.close()
  })

  test('a refresh while connected costs no request', async () => {
    const addresses = someAddresses(360)
    await scan(addresses)
    await Promise.all([scan(addresses), client.tip()])
    expect(practice.traffic.requests).toBe(360)
  })

  test.each([
    { requestLimit: 20, overRequestLimit: 'error' },
    { requestLimit: 20, overRequestLimit: 'disconnect' },
    { dropAfter: 100 },
  ])('a scan finishes despite %o', async habit => {
    const addresses = someAddresses(360)
    practice.ledger.pay(addresses[300].address, 1_000)
    Object.assign(practice.habits, habit, { delayMs: 1 })
    const markers = await scan(addresses)
    expect(markers.flatMap((marker, at) => (marker ? at : []))).toEqual([300])
  })

  test('reconnects by itself, says so, and trusts no old marker', async () => {
    const [address] = someAddresses(1)
    const events = []
    client.subscribe(event => events.push(event))
    expect(await client.addressMarker(address)).toBeNull()
    practice.dropConnections()
    practice.ledger.pay(address.address, 1_000)
    await eventually(() => expect(events).toEqual([{ type: 'reconnected' }]))
    expect(await client.addressMarker(address)).not.toBeNull()
  })
})

describe('over a scripted socket', () => {
  const REGTEST_GENESIS =
    `01${'00'.repeat(35)}3ba3edfd7a7b12b27ac72c3e67768f617fc81bc3888a51323a9fb8aa4b1e5e4a` +
    'dae5494dffff7f2002000000'
  let writes, events
  const tick = (ms = 1) => jest.advanceTimersByTimeAsync(ms)
  const answer = ({ id }, result) =>
    events.onData(`${JSON.stringify({ id, result })}\n`)

  beforeEach(async () => {
    jest.useFakeTimers()
    writes = []
    client = new ElectrumClient({
      server: loopbackElectrum(1),
      network: 'regtest',
      openSocket(_, given) {
        events = given
        const parse = text => text.trim().split('\n').map(JSON.parse)
        return { write: text => writes.push(parse(text)), close() {} }
      },
    })
  })
  afterEach(async () => {
    client.close()
    await tick()
    jest.useRealTimers()
  })

  async function shakeHands() {
    events.onOpen(null)
    await tick()
    const [version, genesis, ...early] = writes.flat()
    expect([version.method, early]).toEqual(['server.version', []])
    answer(version, ['Scripted', '1.4'])
    answer(genesis, REGTEST_GENESIS)
    writes = []
    await tick()
  }

  test('360 addresses leave in one write, and are matched by id', async () => {
    const markers = scan(someAddresses(360))
    await shakeHands()
    expect(writes.map(write => write.length)).toEqual([360])
    const [first, ...others] = writes[0]
    others.forEach(request => answer(request, null))
    const line = `${JSON.stringify({ id: first.id, result: 'ab'.repeat(32) })}\r\n`
    for (const character of line) events.onData(character)
    await tick()
    expect((await markers).slice(0, 2)).toEqual(['ab'.repeat(32), null])
  })

  test('a call that waits its turn for minutes does not time out', async () => {
    const markers = scan(someAddresses(1_500))
    await shakeHands()
    while (writes.length) {
      await tick(9_000)
      writes
        .splice(0)
        .flat()
        .forEach(request => answer(request, null))
      await tick()
    }
    expect(await markers).toHaveLength(1_500)
  })

  test('pings each minute, and ten silent seconds are a timeout', async () => {
    const [first, second] = someAddresses(2)
    void client.addressMarker(first)
    await shakeHands()
    answer(writes.pop()[0], null)
    await tick(60_001)
    const [ping] = writes.pop()
    expect(ping.method).toBe('server.ping')
    answer(ping, null)
    await tick()
    const failure = client.addressMarker(second).catch(error => error.code)
    await tick(10_000)
    expect(await failure).toBe('timeout')
  })

  test.each([
    ['missing transaction', 'not-found'],
    [
      { code: 2, message: 'No such mempool or blockchain transaction' },
      'not-found',
    ],
    [{ code: 2, message: 'daemon error: connection lost' }, 'bad-reply'],
  ])('the error %j for a transaction is %s', async (error, code) => {
    const failure = client.rawTransaction('ab'.repeat(32)).catch(e => e.code)
    await shakeHands()
    events.onData(`${JSON.stringify({ id: writes[0][0].id, error })}\n`)
    await tick()
    expect(await failure).toBe(code)
  })

  test('an answer without a result is never "unused"', async () => {
    const failure = scan(someAddresses(1)).catch(error => error.code)
    await shakeHands()
    answer(writes[0][0], undefined)
    await tick()
    expect(await failure).toBe('bad-reply')
  })
})
