import { testAccount } from '../../../tools/testing/test-wallet'
import { parseSlot, pathOfSlot } from './address-check'

test('a path is never made up', () => {
  const account = testAccount('p2wpkh', 'mainnet')
  const slot = parseSlot('0', '0')
  expect(pathOfSlot(account, slot)).toBe('m/84h/0h/0h/0/0')
  expect(pathOfSlot({ ...account, origin: null }, slot)).toBe('…/0/0')
})

test.each([
  [undefined, undefined],
  ['2', '0'],
  ['0', '-1'],
  ['0', '1.5'],
  ['0', '2147483648'],
])('branch %s and index %s name no address', (branch, index) => {
  expect(parseSlot(branch, index)).toBeNull()
})
