import { isPhraseWord, WORDLIST, wordsOf } from './phrase'

const MAX_SUGGESTIONS = 4

function splitLastWord(text: string): [before: string, last: string] {
  let start = text.length
  while (/[a-z]/i.test(text.charAt(start - 1))) start--
  return [text.slice(0, start), text.slice(start).toLowerCase()]
}

/** The list's words that begin like the one being typed. */
export function suggestWords(text: string): string[] {
  const [, last] = splitLastWord(text)
  if (last.length < 2) return []
  const words = WORDLIST.filter(word => word.startsWith(last))
  const isSettled = words.length === 1 && words[0] === last
  return isSettled ? [] : words.slice(0, MAX_SUGGESTIONS)
}

export const completeWord = (text: string, word: string): string =>
  `${splitLastWord(text)[0]}${word} `

/** Whether a word is wrong already, so that it can be pointed out before the phrase is whole. */
export function hasWrongWord(text: string): boolean {
  const [before, last] = splitLastWord(text)
  return (
    !wordsOf(before).every(isPhraseWord) ||
    !WORDLIST.some(word => word.startsWith(last))
  )
}
