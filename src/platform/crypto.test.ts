import { hex, utf8 } from '@scure/base'

import { portableSuite } from '../lib/crypto/portable-suite'
import { TEST_PHRASE } from '../../tools/testing/test-wallet'
import { cryptoSuite as phoneSuite } from './crypto'

const webSuite = require('./crypto.web').cryptoSuite
require('react-native-quick-crypto').hasRealScryptCost = true

const SUITES = { portable: portableSuite, phone: phoneSuite, web: webSuite }

// Test case 16 of the GCM specification (McGrew and Viega).
const GCM = {
  key: hex.decode('feffe9928665731c6d6a8f9467308308'.repeat(2)),
  context: hex.decode('feedfacedeadbeeffeedfacedeadbeefabaddad2'),
  plain:
    'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
  sealed: hex.decode(
    'cafebabefacedbaddecaf888' +
      '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662' +
      '76fc6ece0f4e1768cddf8853bb2d551b',
  ),
}

describe.each(Object.entries(SUITES))('the %s suite', (_, suite) => {
  test('scrypt gives the answer of RFC 7914', async () => {
    const cost = { N: 1024, r: 8, p: 16 }
    const key = suite.scrypt(utf8.decode('password'), utf8.decode('NaCl'), cost)
    expect(hex.encode(await key)).toBe(
      'fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162',
    )
  })

  test('PBKDF2 gives the seed of BIP39', async () => {
    const [phrase, salt] = [TEST_PHRASE, 'mnemonicTREZOR'].map(utf8.decode)
    expect(hex.encode(await suite.pbkdf2Sha512(phrase, salt, 2048))).toBe(
      'c55257c360c07c72029aebc1b53c05ed0362ada38ead3e3e9efa3708e53495531f09a6987599d18264c1e1c92f2cf141630c7a3c4ab7c81b2f001698e7463b04',
    )
  })

  test('opens the GCM vector, and nothing that differs from it', async () => {
    const { key, sealed, context, plain } = GCM
    expect(hex.encode(await suite.open(key, sealed, context))).toBe(plain)
    for (const at of [0, 20, sealed.length - 1]) {
      const changed = sealed.map((byte, i) => (i === at ? byte ^ 1 : byte))
      expect(await suite.open(key, changed, context)).toBeNull()
    }
    expect(await suite.open(key, sealed, context.subarray(1))).toBeNull()
    expect(await suite.open(key, sealed.subarray(0, 9), context)).toBeNull()
  })

  test('seals under a fresh nonce what every other suite opens', async () => {
    const { key, context, plain } = GCM
    const seal = () => suite.seal(key, hex.decode(plain), context)
    const sealed = await seal()
    expect(hex.encode(sealed)).not.toBe(hex.encode(await seal()))
    for (const other of Object.values(SUITES)) {
      expect(hex.encode(await other.open(key, sealed, context))).toBe(plain)
    }
  })

  test('converts text, also from the middle of a buffer', () => {
    const bytes = suite.toBytes('>₿ 🔑<', 'utf8').subarray(1, -1)
    expect(suite.toText(bytes, 'utf8')).toBe('₿ 🔑')
    expect(suite.toText(bytes, 'base64')).toBe('4oK/IPCflJE=')
    expect([...suite.toBytes('4oK/IPCflJE=', 'base64')]).toEqual([...bytes])
  })
})

test('the phone allows scrypt the memory that a PIN takes', async () => {
  const cost = { N: 2 ** 16, r: 8, p: 1 }
  const key = await phoneSuite.scrypt(GCM.context, GCM.key, cost)
  expect(key).toHaveLength(32)
})

test('without getRandomValues there are no random bytes', () => {
  const { crypto } = globalThis
  Object.defineProperty(globalThis, 'crypto', { value: {}, configurable: true })
  try {
    expect(() => webSuite.randomBytes(16)).toThrow()
  } finally {
    Object.defineProperty(globalThis, 'crypto', { value: crypto })
  }
})
