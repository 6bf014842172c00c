import { hex } from '@scure/base'

import { testAccount, TEST_PHRASE } from '../../../tools/testing/test-wallet'
import { descriptorOf } from '../bitcoin/descriptor'
import { entropyOfPhrase } from '../bitcoin/phrase'
import { createFrames } from '../qr/frames'
import { createScan } from './scan'

const codeOf = content => {
  const bytes = new Uint8Array(Buffer.from(content))
  return { text: new TextDecoder().decode(bytes), bytes }
}
const scanOnce = (code, takesPhrase = true) =>
  createScan()(code, { takesPhrase }).result

describe('a compact SeedQR', () => {
  test('of sixteen zero bytes is the test phrase', () => {
    expect(scanOnce(codeOf(new Uint8Array(16))).phrase).toBe(TEST_PHRASE)
  })

  test.each([
    ['line ends and 0xff', hex.decode('0d0aff000a0dffff0d0a20efbbbf0a0d')],
    ['valid UTF-8', Buffer.from('größer als zwölf Wörter 1234')],
    ['plain letters', Buffer.from('abcdefghijklmnop')],
    ['the start of a BBQr frame', hex.decode('4224'.padEnd(32, 'f1'))],
  ])('with %s keeps every byte', (_, bytes) => {
    const { phrase } = scanOnce(codeOf(bytes))
    expect(hex.encode(entropyOfPhrase(phrase))).toBe(hex.encode(bytes))
  })

  test('is never rebuilt from text', () => {
    expect(() => scanOnce({ text: 'abcdefghijklmnop', bytes: null })).toThrow(
      'This is not',
    )
  })

  test('leads the way when it was mangled into text, or shown elsewhere', () => {
    const code = codeOf(new Uint8Array(16).fill(0xf1))
    expect(() => scanOnce({ ...code, bytes: null })).toThrow('turn on Compact')
    expect(() => scanOnce(code, false)).toThrow('Import › SeedQR')
  })

  test('is not read where no phrase is wanted, nor out of a link', () => {
    expect(() => scanOnce(codeOf('abcdefghijklmnop'), false)).toThrow(
      'This is not',
    )
    expect(() => scanOnce(codeOf('https://a.org/bc'))).toThrow('This is not')
  })
})

test('an animated code reports its progress, then its content', () => {
  const account = testAccount()
  const frames = createFrames(
    { encoding: 'pmofn', text: descriptorOf(account) },
    'low',
  )
  const scan = createScan()
  const read = index =>
    scan(codeOf(frames.frameAt(index)), { network: 'regtest' })
  expect(read(1)).toMatchObject({ status: 'partial', received: 1, total: 2 })
  expect(read(0).result.accounts).toEqual([account])
})
