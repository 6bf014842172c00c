import { createHash, generateKeyPairSync } from 'node:crypto'

import { keyFingerprint } from './key-fingerprint'

test.each([
  ['rsa', { modulusLength: 2048 }],
  ['ec', { namedCurve: 'P-256' }],
  ['ec', { namedCurve: 'P-384' }],
  ['ec', { namedCurve: 'P-521' }],
])(
  "an %s key %o has OpenSSL's fingerprint, wrapped or bare",
  (type, options) => {
    const { publicKey } = generateKeyPairSync(type, options)
    const info = publicKey.export({ type: 'spki', format: 'der' })
    const { x, y } = publicKey.export({ format: 'jwk' })
    const bare =
      type === 'rsa'
        ? publicKey.export({ type: 'pkcs1', format: 'der' })
        : Buffer.concat(
            ['BA', x, y].map(part => Buffer.from(part, 'base64url')),
          )
    const expected = createHash('sha256').update(info).digest('hex')
    expect(keyFingerprint(info)).toBe(expected)
    expect(keyFingerprint(bare)).toBe(expected)
  },
)
