import { checksum } from '@bitcoinerlab/descriptors'
import { base64, hex } from '@scure/base'
import { Transaction } from '@scure/btc-signer'
import { splitQRs } from 'bbqr'
import { encode } from 'cborg'
import fc from 'fast-check'

import {
  TEST_PHRASE,
  testAccount,
  testMaster,
} from '../../../tools/testing/test-wallet'
import { descriptorOf, keyExpression } from '../bitcoin/descriptor'
import { slip132Key } from '../bitcoin/extended-key'
import { nodeAt } from '../bitcoin/master-key'
import { AppError } from '../errors'
import { classify, classifyMessage } from './classify'

const ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu'
const account = testAccount('p2wpkh', 'mainnet')
const { xpub } = account
const descriptor = descriptorOf(account)
const master = testMaster('mainnet')
const keyAt = path => nodeAt(master, path).publicExtendedKey
const summed = body => `${body}#${checksum(body)}`
const wrap = (text, width = 64) =>
  text.match(new RegExp(`.{1,${width}}`, 'g')).join('\r\n')
const generic = JSON.stringify(
  {
    xfp: '73C5DA0A',
    bip84: { xfp: 'FD13AAC9', deriv: "m/84'/0'/0'", xpub, first: ADDRESS },
  },
  null,
  2,
)

function spend() {
  const transaction = new Transaction()
  const script = hex.decode('0014c0cebcd6c3d3ca8c75dc5ec62ebe55330ef910e2')
  transaction.addInput({
    txid: 'ab'.repeat(32),
    index: 1,
    witnessUtxo: { script, amount: 9000n },
  })
  transaction.addOutputAddress(ADDRESS, 8000n)
  const psbt = transaction.toPSBT()
  transaction.sign(nodeAt(master, 'm/84h/0h/0h/0/0').privateKey)
  transaction.finalize()
  return { psbt, raw: transaction.extract() }
}
const { psbt, raw } = spend()

describe('an account', () => {
  const body = descriptor.split('#')[0]
  test.each(
    Object.entries({
      multipath: descriptor,
      'with apostrophes': summed(body.replace(/(\d)h(?=[/\]])/g, "$1'")),
      'with typographic apostrophes': summed(
        body.replace(/(\d)h(?=[/\]])/g, "$1'"),
      ).replace(/'/g, '’'),
      'one branch': descriptorOf(account, 0),
      'with comments': `# Receive\r\n${descriptorOf(account, 0)}\r\n\r\n# Change\r\n${descriptorOf(account, 1)}`,
      'without a checksum, before a comment': `${body}\n# Keep this safe`,
      'wrapped by mail': `Here it is (at last):\n\n${wrap(descriptor, 75).replace(/^(?=.)/gm, '> ')}\n\nBye`,
      'in quotes, after a byte-order mark': `\ufeff"${descriptor}"`,
      'as a key expression': keyExpression(account),
      'as a wrapped key expression': wrap(keyExpression(account)),
      'as a key under a title': `Savings: ${keyExpression(account)}.`,
      'as generic JSON': generic,
      'as JSON in a note': `Export:\n${generic}\nSent from my phone`,
      importdescriptors: JSON.stringify(
        [0, 1].map(branch => ({
          desc: descriptorOf(account, branch),
          internal: !!branch,
          timestamp: 0,
        })),
      ),
      'listdescriptors, with taproot': JSON.stringify({
        descriptors: [
          { desc: summed(`tr(${keyAt('m/86h/0h/0h')}/0/*)`) },
          { desc: descriptor },
        ],
      }),
    }),
  )('%s', (_, text) => {
    expect(classify(text)).toEqual({
      kind: 'accounts',
      accounts: [account],
      isTypeKnown: true,
    })
  })

  test.each([slip132Key(account), `wpkh([00000000/84h/0h/0h]${xpub}/0/*)`])(
    'no fingerprint is made up for %s',
    text =>
      expect(classify(text).accounts).toEqual([{ ...account, origin: null }]),
  )

  test('a plain xpub may be of any address type', () => {
    const { accounts, isTypeKnown } = classify(xpub)
    expect(isTypeKnown).toBe(false)
    expect(accounts.map(it => it.addressType)).toEqual([
      'p2wpkh',
      'p2sh_p2wpkh',
      'p2pkh',
    ])
  })

  test('a test key takes the chosen test network, and no other', () => {
    const text = descriptorOf(testAccount())
    expect(classify(text, { network: 'signet' }).accounts[0].network).toBe(
      'signet',
    )
    expect(() => classify(text, { network: 'mainnet' })).toThrow(
      'for a test network, but new wallets are on Mainnet',
    )
    expect(() => classify(descriptor, { network: 'regtest' })).toThrow(
      'To switch, change Network',
    )
  })

  test('no changed character of a descriptor gives another account', () => {
    for (let at = 0; at < descriptor.length; at++) {
      const other = descriptor[at] === '2' ? '3' : '2'
      const text = descriptor.slice(0, at) + other + descriptor.slice(at + 1)
      expect(() => classify(text)).toThrow(AppError)
    }
  })
})

describe('a transaction', () => {
  test.each([
    ['binary', psbt],
    ['base64', base64.encode(psbt)],
    ['unpadded base64url', Buffer.from(psbt).toString('base64url')],
    [
      'wrapped base64 in a mail',
      `Signed:\n\n${wrap(base64.encode(psbt))}\n\nThanks`,
    ],
    ['hex', `${wrap(hex.encode(psbt).toUpperCase())}\n`],
    [
      'Bitcoin Core’s JSON',
      JSON.stringify({ psbt: base64.encode(psbt), complete: false }),
    ],
  ])('PSBT as %s', (_, input) => {
    expect(classify(input)).toEqual({ kind: 'psbt', bytes: psbt })
  })

  test('PSBT in base43, as Electrum writes it', () => {
    const text =
      '135/HXTF51JL+$MCFTS3XXGOW75X38/GR/:9TKTM566ZB+-M7NDS9F78M**N7CTV-O6CSOHBTTGPP0-0PWA/30B3KAD+K3OF9O116FBXYKCYL163.TELSZOQYD7L0XXC5AHX+SV*D:U:D3EZ-Y3$LZK3N3YHFGUAPPYIE$Y+S7+/A42/WCFM7*NLXXCM'
    expect(classify(text)).toEqual({ kind: 'psbt', bytes: psbt })
  })

  test.each([
    raw,
    hex.encode(raw),
    `Final:\n${wrap(hex.encode(raw))}\n\nA note`,
  ])('raw %#', input => {
    expect(classify(input)).toEqual({ kind: 'transaction', bytes: raw })
  })

  test.each(['H', '2', 'Z'])('as BBQr P and T in encoding %s', encoding => {
    const read = (bytes, type) =>
      classify(
        splitQRs(bytes, type, {
          encoding,
          minVersion: 2,
          maxVersion: 5,
        }).parts.join('\n'),
      )
    expect(read(psbt, 'P').bytes).toEqual(psbt)
    expect(read(raw, 'T').bytes).toEqual(raw)
  })
})

test('an upper-case link with a Lightning part gives its address and amount', () => {
  expect(
    classify(`BITCOIN:${ADDRESS.toUpperCase()}?amount=0.001&lightning=x`),
  ).toEqual({
    kind: 'payment',
    address: ADDRESS,
    sats: 100_000,
  })
})

test('an address in groups of four is an address', () => {
  expect(classify(ADDRESS.match(/.{1,4}/g).join(' ')).address).toBe(ADDRESS)
})

test('a phrase is read in any case and layout', () => {
  expect(classify(TEST_PHRASE.toUpperCase().replace(/ /g, ',\n')).phrase).toBe(
    TEST_PHRASE,
  )
})

test('a label file is known even when it starts badly and names keys', () => {
  const line = JSON.stringify({ type: 'xpub', ref: xpub, label: descriptor })
  expect(classify(`\ufeffbroken\r\n${line}`).kind).toBe('labels')
})

test.each([
  [
    'Multisig is not supported',
    `wsh(sortedmulti(2,${[0, 1, 2].map(at => `${keyAt(`m/48h/0h/${at}h/2h`)}/0/*`)}))`,
  ],
  ['Multisig is not supported', keyAt('m/48h/0h/0h/2h')],
  [
    'Multisig is not supported',
    `Name: Vault\nPolicy: 2 of 3\n73C5DA0A: ${xpub}`,
  ],
  [
    'Multisig is not supported',
    JSON.stringify({ 'x1/': { xpub }, wallet_type: '2of2' }),
  ],
  ['Taproot', `tr(${xpub}/0/*)`],
  ['Taproot', `[73c5da0a/86h/0h/0h]${keyAt('m/86h/0h/0h')}`],
  ['private key', master.privateExtendedKey],
  ['private key', `wpkh(${master.privateExtendedKey}/0/*)`],
  ['private key', 'L4rK1yDtCWekvXuE6oXD9jCYfFNV2cWRpVuPLBcCU2z8TrisoyY1'],
  ['checksum', `${descriptor.slice(0, -1)}q`],
  ['checksum', descriptor.slice(0, -2)],
  ['not written correctly', descriptor.slice(0, 100)],
  ['damaged', keyExpression(account).slice(1)],
  ['damaged', xpub.slice(0, -1)],
  ['does not belong', `[73c5da0a/84h/0h/1h]${xpub}`],
  [
    'does not belong',
    generic.replace(ADDRESS, 'bc1qnjg0jd8228aq7egyzacy8cys3knf9xvrerkf9g'),
  ],
  ['Only keys that end in', `wpkh(${xpub}/5/*)`],
  ['several keys', `${xpub}\n${keyAt('m/84h/0h/1h')}`],
  ['JSON is damaged', generic.slice(0, -10)],
  ['PSBT is damaged', base64.encode(psbt).slice(0, -30)],
  ['transaction is damaged', hex.encode(raw).slice(0, -9)],
  ['typo', `${ADDRESS.slice(0, -1)}q`],
  ['Word 3', TEST_PHRASE.replace(/(abandon abandon) abandon/, '$1 abandom')],
  ['Lightning', 'lnbc2500u1pvjluezpp5qqqsyqcyq5rqwzqf'],
  ['UTF-8', Buffer.from(`\ufeff${descriptor}`, 'utf16le')],
  ['nothing', ' \n'],
  ['This is not an address', 'https://example.com'],
  ['too large', new Uint8Array(100_000_000)],
])('refused by name (%#): %s', (cause, input) => {
  expect(() => classify(input)).toThrow(cause)
})

describe('no crash or hang', () => {
  const survives = read => input => {
    try {
      read(input)
    } catch (error) {
      if (!(error instanceof AppError)) throw error
    }
  }
  const edited = samples =>
    fc
      .tuple(
        fc.constantFrom(...samples),
        fc.nat(),
        fc.nat(8),
        fc.uint8Array({ maxLength: 3 }),
      )
      .map(([sample, place, cut, put]) => {
        const bytes = Buffer.from(sample)
        const at = place % bytes.length
        return Buffer.concat([
          bytes.subarray(0, at),
          put,
          bytes.subarray(at + cut),
        ])
      })

  test('on edited samples of each kind', () => {
    const samples = [
      descriptor,
      descriptor.slice(0, -9),
      keyExpression(account),
      generic,
      psbt,
      raw,
      base64.encode(psbt),
      hex.encode(raw),
      TEST_PHRASE,
      '0'.repeat(47) + '3',
      `bitcoin:${ADDRESS}?amount=1&label=a`,
      JSON.stringify({
        keystore: { xpub, derivation: "m/84'/0'/0'", ckcc_xfp: 5 },
      }),
    ]
    fc.assert(fc.property(edited(samples), survives(classify)), {
      numRuns: 2500,
    })
  })

  test('on any JSON, text or bytes', () => {
    const field = fc.constantFrom(
      'bip84',
      'keystore',
      'xpub',
      'ExtPubKey',
      'descriptors',
      'desc',
      'xfp',
    )
    const json = fc.json({ key: field })
    const input = fc.oneof(json, fc.string({ unit: 'binary' }), fc.uint8Array())
    fc.assert(fc.property(input, survives(classify)), { numRuns: 1000 })
  })

  test('on edited UR keys', () => {
    const { publicKey, chainCode } = nodeAt(master, 'm/84h/0h/0h')
    const origin = new Map([
      [1, [84, true, 0, true, 0, true]],
      [2, 0x73c5da0a],
    ])
    const key = new Map([
      [3, publicKey],
      [4, chainCode],
      [6, origin],
    ])
    const output = encode(
      new Map([
        [1, 'wpkh(@0)'],
        [2, [key]],
      ]),
    )
    const read = cbor =>
      classifyMessage({ encoding: 'ur', type: 'output-descriptor', cbor })
    expect(read(output).accounts[0].origin).toEqual(account.origin)
    fc.assert(fc.property(edited([output]), survives(read)), { numRuns: 500 })
    expect(() => read(new Uint8Array(40_000).fill(0x81))).toThrow(AppError)
  })

  // Anything quadratic would take hours over these.
  test.each([
    'sh(',
    'pkh()',
    ' ',
    '\n',
    '{',
    '> ',
    '[',
    '] ',
    'xpub',
    '0',
    '01000000 ',
    'ur:a/b\n',
    'ab12 ',
    'lnbc',
    ':',
  ])('on a megabyte of %j', piece => {
    const text = piece.repeat(1_000_000 / piece.length)
    for (const start of ['', 'cHNidP8']) survives(classify)(`${start}${text}x`)
  })
})
