import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes } from '@noble/hashes/utils.js'
import { hex } from '@scure/base'

const SEQUENCE = 0x30
const INTEGER = 0x02
const BIT_STRING = 0x03

const RSA = '06092a864886f70d0101010500'
const CURVES_BY_POINT_SIZE: Record<number, string> = {
  65: '06072a8648ce3d020106082a8648ce3d030107',
  97: '06072a8648ce3d020106052b81040022',
  133: '06072a8648ce3d020106052b81040023',
}

/** One DER element of under 65,536 bytes. */
export function der(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(...parts)
  const { length } = body
  const size =
    length < 0x80
      ? [length]
      : length < 0x100
        ? [0x81, length]
        : [0x82, length >> 8, length & 0xff]
  return concatBytes(Uint8Array.of(tag, ...size), body)
}

function algorithmOfBareKey(key: Uint8Array): string | undefined {
  if (key[0] !== SEQUENCE) return CURVES_BY_POINT_SIZE[key.length]
  const lengthBytes = key[1]! < 0x80 ? 0 : key[1]! - 0x80
  return key[2 + lengthBytes] === INTEGER ? RSA : undefined
}

/**
 * SHA-256 of the SubjectPublicKeyInfo, in hex, as OpenSSL prints it on the
 * server. iOS hands over the bare key, so that is wrapped first.
 */
export function keyFingerprint(key: Uint8Array): string {
  const algorithm = algorithmOfBareKey(key)
  const info = algorithm
    ? der(
        SEQUENCE,
        der(SEQUENCE, hex.decode(algorithm)),
        der(BIT_STRING, Uint8Array.of(0), key),
      )
    : key
  return hex.encode(sha256(info))
}
