import { hex } from '@scure/base'

import { portableSuite } from './portable-suite'
import { openBox, sealBox, sealingKeyOf } from './sealed-box'

// Alice's pair in RFC 7748, section 6.1.
const secretKey = hex.decode(
  '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
)
const PUBLIC_KEY =
  '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a'

test('the public half seals, and only the secret half opens', async () => {
  const sealingKey = sealingKeyOf(secretKey)
  expect(hex.encode(sealingKey)).toBe(PUBLIC_KEY)

  const box = await sealBox(portableSuite, sealingKey, Uint8Array.of(1, 2, 3))
  const open = key => openBox(portableSuite, sealingKey, key, box)
  expect([...(await open(secretKey))]).toEqual([1, 2, 3])
  expect(await open(sealingKey)).toBeNull()
})
