import { p2pkh, p2sh, p2wpkh, Transaction } from '@scure/btc-signer'

import { NETWORK_IDS, NETWORKS } from '../../src/lib/bitcoin/network'
import { testMaster } from '../testing/test-wallet'
import { genesisBlock } from './blocks'
import { Ledger } from './ledger'

const { params } = NETWORKS.regtest
const key = testMaster().deriveChild(0)
const PAYMENTS = {
  p2wpkh: p2wpkh(key.publicKey, params),
  p2sh_p2wpkh: p2sh(p2wpkh(key.publicKey, params), params),
  p2pkh: p2pkh(key.publicKey, params),
}
const { address } = PAYMENTS.p2wpkh
const script = Buffer.from(PAYMENTS.p2wpkh.script).toString('hex')

function signed(ledger, txid, sats, { type = 'p2wpkh', lockTime = 0 } = {}) {
  const tx = new Transaction({ lockTime })
  tx.addInput({
    txid,
    index: 0,
    sequence: 0xfffffffd,
    nonWitnessUtxo: ledger.transaction(txid).raw,
    redeemScript: PAYMENTS[type].redeemScript,
  })
  tx.addOutputAddress(address, BigInt(sats), params)
  tx.sign(key.privateKey)
  tx.finalize()
  return tx.extract()
}

let ledger
beforeEach(() => {
  ledger = new Ledger()
})

test.each(NETWORK_IDS)('has the genesis block of %s', network => {
  expect(genesisBlock(network).hash).toBe(NETWORKS[network].genesisHash)
})

test.each(Object.keys(PAYMENTS))('verifies a %s signature', type => {
  const funding = ledger.pay(PAYMENTS[type].address, 100_000)
  const raw = signed(ledger, funding, 99_000, { type })
  const tampered = Buffer.from(
    Buffer.from(raw).toString('hex').replace('b8820100', 'b7820100'),
    'hex',
  )
  expect(() => ledger.submit(tampered)).toThrow('script-verify')
  expect(ledger.submit(raw)).toBe(Transaction.fromRaw(raw).id)
  expect(ledger.balanceOf([script])).toBe(99_000)
})

test.each([
  ['dust', 293, {}],
  ['min relay fee', 99_950, {}],
  ['non-final', 99_000, { lockTime: 1 }],
])('refuses with "%s"', (reason, sats, options) => {
  const raw = signed(ledger, ledger.pay(address, 100_000), sats, options)
  expect(() => ledger.submit(raw)).toThrow(reason)
})

test('refuses missing and spent inputs', () => {
  const funding = ledger.pay(address, 100_000)
  const [first, second] = [99_000, 90_000].map(n => signed(ledger, funding, n))
  expect(() => new Ledger().submit(first)).toThrow('missingorspent')
  ledger.submit(first)
  ledger.mine()
  expect(() => ledger.submit(second)).toThrow('missingorspent')
})

test('a replacement must pay for all that it replaces, and for itself', () => {
  const funding = ledger.pay(address, 100_000)
  const first = ledger.submit(signed(ledger, funding, 99_000))
  const child = ledger.submit(signed(ledger, first, 98_000))
  expect(() => ledger.submit(signed(ledger, funding, 97_950))).toThrow(
    'insufficient fee',
  )
  ledger.submit(signed(ledger, funding, 97_800))
  expect(ledger.transaction(child)).toBeUndefined()
  expect(ledger.balanceOf([script])).toBe(97_800)
})

test('a coinbase matures after 100 blocks', () => {
  const [txid] = ledger.mine({ coinbase: { address, sats: 50_000 } }).txids
  ledger.mine({ count: 98 })
  const raw = signed(ledger, txid, 49_000)
  expect(() => ledger.submit(raw)).toThrow('premature')
  ledger.mine()
  ledger.submit(raw)
})

test('a reorganisation returns payments to the mempool and drops coinbases', () => {
  const txid = ledger.pay(address, 1_000)
  ledger.mine({ coinbase: { address, sats: 50_000 }, time: 1_700_000_000 })
  expect(ledger.tip.time).toBe(1_700_000_000)
  expect(ledger.reorganise().height).toBe(2)
  expect(ledger.mempool).toEqual([txid])
  expect(ledger.balanceOf([script])).toBe(1_000)
})

test('a conflict or an eviction takes a payment away', () => {
  ledger.doubleSpend(ledger.pay(address, 1_000))
  ledger.evict(ledger.pay(address, 2_000))
  expect(ledger.graph.historyOf(script)).toEqual([])
})
