/**
 * Stands in for expo-crypto, which is native. Here it only blinds the curve's
 * multiplications, so that they cost what they do on a phone.
 */
export function getRandomValues(bytes: Uint8Array): Uint8Array {
  bytes.set(bytes.map(() => Math.random() * 256))
  return bytes
}
