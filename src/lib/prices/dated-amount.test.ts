import { checkAmount, checkDay } from './dated-amount'
import { parseDay } from './day'

const rules = {
  fiatCode: 'EUR',
  locale: 'de-DE',
  lastDay: parseDay('2025-06-01'),
  mayBeZero: false,
}

test.each([
  ['1.250,50 €', { value: '1250.5' }],
  ['65.000', { value: '65000' }],
  ['0,00', { error: 'Enter more than zero.' }],
  ['1 BTC', { error: 'Enter this in EUR.' }],
  ['', { error: 'Enter a number.' }],
])('reads the amount %j', (text, result) => {
  expect(checkAmount(text, rules)).toEqual(result)
})

test('a cost may be zero', () => {
  expect(checkAmount('0', { ...rules, mayBeZero: true })).toEqual({
    value: '0',
  })
})

test.each(['2025-06-02', '2009-01-02', '2025-02-29', ''])(
  'refuses the day %j',
  date => {
    expect(checkDay(date, rules).error).toBe(
      'Choose a day from 2009-01-03 to 2025-06-01.',
    )
  },
)
