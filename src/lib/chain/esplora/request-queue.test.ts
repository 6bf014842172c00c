import { chainError } from '../failures'
import { PUBLIC_PACE, RequestQueue } from './request-queue'

let queue
beforeEach(() => {
  jest.useFakeTimers({ now: 0 })
  queue = new RequestQueue(PUBLIC_PACE)
})
afterEach(() => jest.useRealTimers())

async function outcomesOf(count, request) {
  const all = Promise.allSettled(
    Array.from({ length: count }, () => queue.add(request)),
  )
  await jest.runAllTimersAsync()
  return all
}

test('stays under 5 requests a second in bursts of 10', async () => {
  const starts = await outcomesOf(100, async () => Date.now())
  starts.forEach(({ value }, at) =>
    expect(at + 1).toBeLessThanOrEqual(10 + (5 * value) / 1000),
  )
})

test('an urgent request does not wait for a scan', async () => {
  const order = []
  for (let at = 0; at < 50; at++) void queue.add(async () => order.push('scan'))
  void queue.add(async () => order.push('urgent'), true)
  await jest.runAllTimersAsync()
  expect(order.indexOf('urgent')).toBe(PUBLIC_PACE.parallel)
})

test('waits ever longer on 429, then fails all that waits', async () => {
  const starts = new Set()
  const outcomes = await outcomesOf(50, async () => {
    starts.add(Date.now() / 1000)
    throw chainError('rate-limited')
  })
  expect([...starts]).toEqual([0, 1, 3, 7, 15, 31, 63])
  expect(outcomes.every(o => o.reason.code === 'rate-limited')).toBe(true)
})

test('one timeout ends the wait for all', async () => {
  const request = jest.fn(() => Promise.reject(chainError('timeout')))
  const outcomes = await outcomesOf(360, request)
  expect(request).toHaveBeenCalledTimes(PUBLIC_PACE.parallel)
  expect(outcomes.every(o => o.reason.code === 'timeout')).toBe(true)
})
