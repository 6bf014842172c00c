import { checksum } from '@bitcoinerlab/descriptors'

import type { Account, AddressType, Branch } from './account'

const TEMPLATES: Record<AddressType, (key: string) => string> = {
  p2wpkh: key => `wpkh(${key})`,
  p2sh_p2wpkh: key => `sh(wpkh(${key}))`,
  p2pkh: key => `pkh(${key})`,
}

/** `[fingerprint/path]xpub`, or the bare key when its origin is unknown. */
export const keyExpression = ({ origin, xpub }: Account): string =>
  origin ? `[${origin.fingerprint}${origin.path.slice(1)}]${xpub}` : xpub

/** One branch's descriptor, or without a branch the BIP389 one for both. */
export function descriptorOf(account: Account, branch?: Branch): string {
  const key = `${keyExpression(account)}/${branch ?? '<0;1>'}/*`
  const body = TEMPLATES[account.addressType](key)
  return `${body}#${checksum(body)}`
}
