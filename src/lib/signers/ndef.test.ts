import { createHash } from 'node:crypto'

import { contentOfTag, MAX_TAG_PSBT_BYTES, psbtRecords } from './ndef'

const bytes = text => new TextEncoder().encode(text)
const text = content => ({
  tnf: 1,
  type: 'T',
  payload: bytes(`\x02en${content}`),
})
const external = (name, payload) => ({
  tnf: 4,
  type: `bitcoin.org:${name}`,
  payload,
})
const json = { tnf: 2, type: 'application/json', payload: bytes('{}') }

const transaction = bytes('a transaction')
const checksum = external(
  'sha256',
  createHash('sha256').update(transaction).digest(),
)
const label = [
  text('Signed Transaction: a long label'),
  external('txid', new Uint8Array(32)),
]

test.each([
  ['a text before the JSON', [text('Wallet export'), json], '{}'],
  [
    'a label before a descriptor',
    [text('Export'), text('wpkh(key)')],
    'wpkh(key)',
  ],
  [
    'a finished transaction',
    [...label, checksum, external('txn', transaction)],
    'a transaction',
  ],
  [
    'a PSBT without a checksum',
    [...label, external('PSBT', transaction)],
    'a transaction',
  ],
])('%s', (_, records, content) => {
  expect(contentOfTag(records)).toEqual(bytes(content))
})

test.each([
  ['empty-tag', []],
  ['empty-tag', [{ tnf: 1, type: 'U', payload: bytes('\x04example.com') }]],
  ['empty-tag', [{ tnf: 1, type: 'T', payload: new Uint8Array() }]],
  ['damaged-tag', [checksum, external('txn', transaction.subarray(1))]],
])('refusal %#: %s', (code, records) => {
  expect(() => contentOfTag(records)).toThrow(expect.objectContaining({ code }))
})

test('a PSBT that cannot fit is refused before any tap', () => {
  expect(() => psbtRecords(new Uint8Array(MAX_TAG_PSBT_BYTES + 1))).toThrow(
    'Use a file',
  )
})
