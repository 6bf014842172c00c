import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto'

import { der } from '../../src/lib/chain/electrum/key-fingerprint'

const sequence = (...parts: Uint8Array[]) => der(0x30, ...parts)
const objectId = (id: string) => der(0x06, Buffer.from(id, 'hex'))
const time = (text: string) => der(0x17, Buffer.from(text))

const ECDSA_WITH_SHA256 = sequence(objectId('2a8648ce3d040302'))
const COMMON_NAME = objectId('550403')

/** A throwaway key with a self-signed X.509 certificate, as a home server has. Node can read these but not make them. */
export function selfSignedCertificate(host = 'localhost') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  })
  const name = sequence(
    der(0x31, sequence(COMMON_NAME, der(0x0c, Buffer.from(host)))),
  )
  const body = sequence(
    der(0x02, Uint8Array.of(1)),
    ECDSA_WITH_SHA256,
    name,
    sequence(time('200101000000Z'), time('491231000000Z')),
    name,
    publicKey.export({ type: 'spki', format: 'der' }),
  )
  const signature = der(
    0x03,
    Uint8Array.of(0),
    sign('sha256', body, privateKey),
  )
  const certificate = sequence(body, ECDSA_WITH_SHA256, signature)
  return {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    cert: new X509Certificate(certificate).toString(),
  }
}
