import { hex } from '@scure/base'
import {
  entropyToMnemonic,
  mnemonicToEntropy,
  validateMnemonic,
  wordlists,
} from 'bip39'

import type { CryptoSuite } from '../crypto/suite'
import { AppError } from '../errors'

export const WORDLIST: readonly string[] = wordlists.english!

const WORDS = new Set(WORDLIST)
const LENGTHS = [12, 15, 18, 21, 24]

export const phraseOfEntropy = (entropy: Uint8Array): string =>
  entropyToMnemonic(hex.encode(entropy))

export const entropyOfPhrase = (phrase: string): Uint8Array =>
  hex.decode(mnemonicToEntropy(phrase))

export const generatePhrase = (
  wordCount: 12 | 24,
  crypto: Pick<CryptoSuite, 'randomBytes'>,
): string => phraseOfEntropy(crypto.randomBytes((wordCount / 3) * 4))

/**
 * The words of a phrase as people type or paste it. Numbered words go in the
 * order of their numbers, since a copy of two columns runs 1, 7, 2, 8.
 */
export function wordsOf(text: string): string[] {
  const lower = text.normalize('NFKD').toLowerCase()
  const words = lower.match(/[a-z]+/g) ?? []
  const numbered = [...lower.matchAll(/(\d+)[^a-z\d]*([a-z]+)/g)]
    .map(([, position, word]) => ({ position: Number(position), word: word! }))
    .sort((a, b) => a.position - b.position)
  const isNumbered =
    numbered.length === words.length &&
    numbered.every(({ position }, at) => position === at + 1)
  return isNumbered ? numbered.map(({ word }) => word) : words
}

export const isPhraseWord = (word: string): boolean => WORDS.has(word)

/** The phrase in its plain form. A refusal names a position, never a word. */
export function parsePhrase(text: string): string {
  const words = wordsOf(text)
  const unknown = words.findIndex(word => !isPhraseWord(word))
  if (unknown >= 0) {
    throw new AppError(
      'unknown-word',
      `Word ${unknown + 1} is not in the English BIP39 list. Check its spelling.`,
    )
  }
  if (!LENGTHS.includes(words.length)) {
    throw new AppError(
      'word-count',
      `A recovery phrase has 12, 15, 18, 21 or 24 words. This one has ${words.length}.`,
    )
  }
  const phrase = words.join(' ')
  if (!validateMnemonic(phrase)) {
    throw new AppError(
      'phrase-checksum',
      'These words do not make a valid phrase. One is wrong or out of order.',
    )
  }
  return phrase
}
