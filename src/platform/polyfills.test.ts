// jest-expo's own stand-in for this module gives zeros.
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.fn(require('node:crypto').randomFillSync),
}))

test('on an engine with no crypto or Buffer, keys are blinded and bc-ur loads', () => {
  delete globalThis.crypto
  delete globalThis.Buffer
  require('./polyfills')

  const { secp256k1 } = require('@noble/curves/secp256k1.js')
  const { getRandomValues } = require('expo-crypto')
  getRandomValues.mockClear()
  secp256k1.getPublicKey(new Uint8Array(32).fill(7))
  expect(getRandomValues).toHaveBeenCalled()

  const { UR, UREncoder } = require('@ngraveio/bc-ur')
  const encoder = new UREncoder(UR.fromBuffer(Buffer.from('00', 'hex')))
  expect(encoder.nextPart()).toMatch(/^ur:bytes\//)
})
