import { networksOfAddress, parseAddress } from '../bitcoin/address'
import { isPhraseWord, parsePhrase, wordsOf } from '../bitcoin/phrase'
import { AppError } from '../errors'
import { isStandardSeedQr, phraseOfStandardSeedQr } from '../qr/seed-qr'
import type { Classified } from './classified'
import { holdsPrivateKey, isSingleKey, readKeyText } from './descriptor-text'
import { readExportJson } from './export-json'
import {
  isPaymentUri,
  parsePaymentUri,
  type PaymentRequest,
} from './payment-uri'
import { refusal } from './refusals'
import { readTransactionText } from './transaction-data'

const ADDRESS = /^((bc|tb|bcrt)1[0-9a-z]{8,90}|[123mn][0-9a-z]{24,36})$/i
const JSON_EXPORT = /"(xpub|ExtPubKey|keystore)"\s*:/
const MAX_PHRASE_LENGTH = 2000

const unrecognised = () =>
  new AppError(
    'unrecognised',
    'This is not an address, key, descriptor, recovery phrase, transaction or label file.',
  )

/** Undoes what word processors and mail programs do to a text. */
export const tidy = (text: string) =>
  text
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\u2018\u2019\u2032]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .split('\n')
    .map(line => line.replace(/^(> |>$){1,9}/, '').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()

/** BIP329: an object with a type and a reference, alone on its line. */
export const isLabelText = (start: string) =>
  start
    .split(/[\r\n]/)
    .some(line => /^\s*\{.*"ref"\s*:/.test(line) && /"type"\s*:/.test(line))

function readPayment(request: PaymentRequest): Classified {
  const [network = 'mainnet'] = networksOfAddress(request.address)
  const { address } = parseAddress(request.address, network)
  return { kind: 'payment', ...request, address }
}

/** A signer's JSON, also with a note before or after it. */
function readJson(text: string): Classified | null {
  const isWhole = /^(\[\s*)?\{/.test(text)
  if (!isWhole && !JSON_EXPORT.test(text)) return null
  const start = isWhole ? 0 : text.indexOf('{')
  const end = text.lastIndexOf(text[start] === '[' ? ']' : '}')
  let json: unknown
  try {
    json = JSON.parse(text.slice(start, end + 1))
  } catch {
    throw new AppError(
      'invalid-json',
      'This JSON is damaged or incomplete. Export it again, and do not edit it.',
    )
  }
  const found = readExportJson(json) ?? readTransactionText(text)
  if (found) return found
  throw new AppError(
    'unknown-json',
    'This JSON is not an export that can be read. Export a descriptor, or choose Sparrow on the signer.',
  )
}

/** Mostly words of the list, so that a typo is named as one. */
function readPhrase(text: string): Classified | null {
  if (text.length > MAX_PHRASE_LENGTH) return null
  const words = wordsOf(text)
  const known = words.filter(isPhraseWord).length
  if (known < 8 || known < words.length * 0.75) return null
  return { kind: 'phrase', phrase: parsePhrase(text) }
}

/** Reads a tidied text that is not a set of frames. */
export function readText(text: string): Classified {
  if (!text) throw new AppError('empty', 'There is nothing in this to read.')
  const word = text.replace(/^["'`<]|["'`>]$/g, '')
  if (isPaymentUri(word)) return readPayment(parsePaymentUri(word))
  if (isStandardSeedQr(word)) {
    return { kind: 'phrase', phrase: phraseOfStandardSeedQr(word) }
  }
  // Review and Receive show an address in groups of four.
  const address = /^(\w{4} )+\w{1,4}$/.test(word)
    ? word.replace(/ /g, '')
    : word
  if (ADDRESS.test(address) && /\d/.test(address))
    return readPayment({ address })
  if (/^(lightning:|lnurl1|lno1|ln(bc|tb|bcrt)\w*1)/i.test(word)) {
    throw refusal('lightning')
  }
  if (/^t?sp1q\w{100}/i.test(word)) throw refusal('silent-payment')
  if (isSingleKey(word)) throw refusal('single-key')
  if (holdsPrivateKey(text) && !text.includes('cHNidP')) {
    throw refusal('private-key')
  }
  const found =
    readJson(text) ??
    readTransactionText(text) ??
    readKeyText(text) ??
    readPhrase(text)
  if (!found) throw unrecognised()
  return found
}
