export const TOPICS = [
  'date-order',
  'decimal-mark',
  'column',
  'currency',
] as const

/** Something that a price file leaves open, and that is never guessed. */
export interface Question<Value extends string = string> {
  topic: (typeof TOPICS)[number]
  text: string
  options: { value: Value; label: string }[]
}

export type Answers = Partial<Record<Question['topic'], string>>

export class Unanswered extends Error {
  constructor(readonly question: Question) {
    super(question.text)
  }
}

/** The user's answer. Without one, reading stops here. */
export function ask<Value extends string>(
  answers: Answers,
  question: Question<Value>,
): Value {
  const chosen = question.options.find(
    ({ value }) => value === answers[question.topic],
  )
  if (!chosen) throw new Unanswered(question)
  return chosen.value
}
