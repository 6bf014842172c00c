import { completeWord, hasWrongWord, suggestWords } from './phrase-entry'

test.each([
  ['', []],
  ['a', []],
  ['zoo Aban', ['abandon']],
  ['1. zo', ['zone', 'zoo']],
  ['act', ['act', 'action', 'actor', 'actress']],
  ['abandon', []],
  ['aban ', []],
  ['qq', []],
])('suggestions for %j', (text, words) => {
  expect(suggestWords(text)).toEqual(words)
})

test('a suggestion replaces only the last word', () => {
  expect(completeWord('1. zoo\n2. Aban', 'abandon')).toBe('1. zoo\n2. abandon ')
})

test.each([
  ['', false],
  ['zoo aban', false],
  ['zoo aban ', true],
  ['zoo abx', true],
])('a wrong word in %j: %s', (text, isWrong) => {
  expect(hasWrongWord(text)).toBe(isWrong)
})
