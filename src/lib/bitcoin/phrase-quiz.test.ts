import { randomBytes } from 'node:crypto'

import fc from 'fast-check'

import { phraseOfEntropy } from './phrase'
import { createQuiz, missedPositions } from './phrase-quiz'

const crypto = { randomBytes }
const REPEATING = phraseOfEntropy(new Uint8Array(16))

test('asks for four different positions, each with its word among three different options', () => {
  const phrases = fc
    .constantFrom(16, 32)
    .chain(size => fc.uint8Array({ minLength: size, maxLength: size }))
    .map(phraseOfEntropy)
  fc.assert(
    fc.property(phrases, phrase => {
      const quiz = createQuiz(phrase, crypto)
      expect(new Set(quiz.map(({ position }) => position)).size).toBe(4)
      for (const { position, options } of quiz) {
        expect(new Set(options).size).toBe(3)
        expect(options).toContain(phrase.split(' ')[position - 1])
      }
    }),
    { examples: [[REPEATING]] },
  )
})

test('any position may be asked, and the answer may stand anywhere', () => {
  const questions = Array.from({ length: 200 }, () =>
    createQuiz(REPEATING, crypto),
  ).flat()
  expect(new Set(questions.map(q => q.position)).size).toBe(12)
  expect(new Set(questions.map(q => q.options.indexOf(q.answer))).size).toBe(3)
})

test('names the positions that are wrong or unanswered', () => {
  const quiz = createQuiz(REPEATING, crypto)
  const [first, second, third, fourth] = quiz
  const chosen = {
    [first.position]: first.answer,
    [second.position]: 'zoo',
    [third.position]: third.answer,
  }
  expect(missedPositions(quiz, chosen)).toEqual([
    second.position,
    fourth.position,
  ])
})
