import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { DEVELOPMENT_TEXTS, faultsOf } from './bundle'

test.each([
  ['"https://Metrics.Example.test/v1"', 'metrics.example.test'],
  ['`wss://mempool.space.example.test`', 'mempool.space.example.test'],
  ["{host:'electrum.example.com',port:1}", 'electrum.example.com'],
  ['"example.org:50002"', 'example.org'],
  ['"http://192.0.2.1/"', '192.0.2.1'],
])('finds the host in %s', (code, host) => {
  expect(faultsOf(code)).toEqual([`Unknown host: ${host}`])
})

test('passes known hosts, file names, and the BIP39 word "practice"', () => {
  const code = `["https://mempool.space/api","index.js","practice",a.b.info]`
  expect(faultsOf(code)).toEqual([])
})

test.each(Object.entries(DEVELOPMENT_TEXTS))(
  'finds "%s" in %s',
  (text, file) => {
    const source = readFileSync(join(__dirname, '../..', file), 'utf8')
    expect(faultsOf(source).join()).toContain(`"${text}"`)
  },
)
