import { checksum } from '@bitcoinerlab/descriptors'

import type { AddressType } from '../bitcoin/account'
import { AppError } from '../errors'
import { accountsOfKey, gatherAccounts } from './account-key'
import type { FoundAccounts } from './classified'
import { refusal } from './refusals'

const SCRIPTS: [RegExp, AddressType][] = [
  [/^wpkh\(([^()]*)\)$/, 'p2wpkh'],
  [/^sh\(wpkh\(([^()]*)\)\)$/, 'p2sh_p2wpkh'],
  [/^pkh\(([^()]*)\)$/, 'p2pkh'],
]
const KEY_EXPRESSION = /^(?:\[([0-9a-f]{8})(\/[^\]]+)?\])?([0-9a-z]+)(\/.*)?$/i
/** Each stands for both branches: exports often name only one, or neither. */
const BRANCHES = ['', '/0/*', '/1/*', '/<0;1>/*', '/{0,1}/*', '/**']
const EXTENDED_KEY = /[xyztuvYZUV]pub[0-9A-Za-z]{20}/
const PRIVATE_KEY =
  /[xyztuvYZUV]prv[0-9A-Za-z]{20}|(^|[\s(\],:"])([59][1-9A-HJ-NP-Za-km-z]{50}|[KLc][1-9A-HJ-NP-Za-km-z]{51})($|[\s),/"])/
const SINGLE_KEY = /^(0[23][0-9a-f]{64}|04[0-9a-f]{128})$/i
const KEY_LENGTH = 111
/** Several times the largest multisig descriptor, so that even that is named. */
const MAX_DESCRIPTOR_LENGTH = 10_000
const MAX_TEXT_LENGTH = 100_000

const damagedDescriptor = () =>
  new AppError(
    'invalid-descriptor',
    'This descriptor or key is not written correctly. Check that all of it was copied.',
  )

export const holdsPrivateKey = (text: string) => PRIVATE_KEY.test(text)

export const isSingleKey = (text: string) => SINGLE_KEY.test(text)

/** BIP380's `[fingerprint/path]xpub/branch/*`. */
export function readKeyExpression(
  text: string,
  addressType?: AddressType,
): FoundAccounts {
  const [, fingerprint, path, key, branches = ''] =
    KEY_EXPRESSION.exec(text) ?? []
  if (!key || key.length > KEY_LENGTH * 2) throw damagedDescriptor()
  if (isSingleKey(key)) throw refusal('single-key')
  const found = accountsOfKey({
    key,
    fingerprint,
    path: path ?? (fingerprint && 'm'),
    addressType,
  })
  if (!BRANCHES.includes(branches)) {
    throw new AppError(
      'unsupported-branches',
      'Only keys that end in /<0;1>/*, /0/* or /1/* are supported. Export the standard account.',
    )
  }
  return found
}

export function readDescriptor(text: string): FoundAccounts {
  const [body = '', ...sums] = text.split('#')
  if (body.length > MAX_DESCRIPTOR_LENGTH || /[^ -~]/.test(body))
    throw damagedDescriptor()
  if (sums.length > 0 && sums.join('#') !== checksum(body)) {
    throw new AppError(
      'descriptor-checksum',
      'This descriptor does not match its checksum, so part of it has changed. Copy it again.',
    )
  }
  if (/multi(_a)?\(|cosigner\(|wsh\([^()]*pub/.test(body)) {
    throw refusal('multisig')
  }
  if (/^(raw)?tr\(/.test(body)) throw refusal('taproot')
  for (const [shape, addressType] of SCRIPTS) {
    const key = shape.exec(body)?.[1]
    if (key !== undefined) return readKeyExpression(key, addressType)
  }
  throw refusal('unsupported-script')
}

/** The checksum at the start of a text, even if a line break runs through it. */
function checksumAt(rest: string): string {
  const whole = /^\s*#((?:\r?\n?[02-9ac-hj-np-z]){8})(?![0-9a-z])/.exec(rest)
  if (whole) return `#${whole[1]!.replace(/\s/g, '')}`
  // A comment may follow on the next line. Anything nearer is a damaged checksum.
  return /^ *#(?! \S+ )/.test(rest) ? '#' : ''
}

/** The descriptors in a text, whatever titles, quotes and line breaks surround them. */
function findDescriptors(text: string): string[] {
  const start =
    /(^|[^0-9a-z_])(w?pkh|w?sh|pk|(?:raw)?tr|combo|addr|raw|(?:sorted)?multi)\(/gi
  const found: string[] = []
  for (let match; (match = start.exec(text));) {
    let end = start.lastIndex
    for (let depth = 1; depth > 0; end++) {
      if (end >= text.length) throw damagedDescriptor()
      if (text[end] === '(') depth++
      if (text[end] === ')') depth--
    }
    if (/[\w)]/.test(text[end] ?? '')) throw damagedDescriptor()
    const inside = text.slice(start.lastIndex, end).replace(/\s/g, '')
    const sum = checksumAt(text.slice(end, end + 40))
    found.push(`${match[2]!.toLowerCase()}(${inside}${sum}`)
    start.lastIndex = end
  }
  return found
}

/** The one key in a text, with the origin before it and the branches after it. */
function findKeyExpression(text: string): string {
  const unwrapped = text.replace(/\s/g, '')
  if (KEY_EXPRESSION.exec(unwrapped)?.[3]?.length === KEY_LENGTH) {
    if (text.split(EXTENDED_KEY).length <= 2) return unwrapped
  }
  const words = text
    .replace(/\]\s+/g, ']')
    .split(/[\s"`]+|:(?=\S)/)
    .filter(word => EXTENDED_KEY.test(word))
    .map(word => word.replace(/^['(]|[').,;]{1,3}$/g, ''))
  if (new Set(words).size > 1) {
    throw new AppError(
      'several-keys',
      'This holds several keys. Use the account’s descriptor, or its one key.',
    )
  }
  return words[0]!
}

/** The accounts of the descriptors or the key in a text. Null if it has neither. */
export function readKeyText(text: string): FoundAccounts | null {
  if (text.length > MAX_TEXT_LENGTH) return null
  if (/^policy:\s?\d+ ?(of|\/) ?\d+/im.test(text)) throw refusal('multisig')
  const descriptors = findDescriptors(text)
  if (descriptors.length > 0) return gatherAccounts(descriptors, readDescriptor)
  if (!EXTENDED_KEY.test(text)) return null
  return readKeyExpression(findKeyExpression(text))
}
