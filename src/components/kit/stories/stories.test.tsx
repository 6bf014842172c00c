import '../../../../tools/testing/screen'

import { readdirSync } from 'node:fs'

import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { KitProvider } from '../kit-provider'
import { Sheets } from './layout.stories'

const stories = readdirSync(__dirname)
  .filter(file => file.endsWith('.stories.tsx'))
  .flatMap(file => Object.entries(require(`./${file}`)))
  .filter(([name]) => name !== 'default')

const inKit = (children, theme = 'light') => (
  <KitProvider theme={theme} unit="btc" locale="en-US">
    {children}
  </KitProvider>
)

describe.each(['light', 'dark'])('in the %s theme', theme => {
  test.each(stories)('%s draws some text or a picture', async (_, Story) => {
    render(inKit(<Story />, theme))
    await act(async () => {})
    expect([
      ...screen.queryAllByText(/\S/),
      ...screen.queryAllByRole('img'),
    ]).not.toEqual([])
  })
})

test('on a phone, only the top sheet is within a screen reader’s reach', async () => {
  render(inKit(<Sheets />))
  fireEvent.press(screen.getByRole('button', { name: 'Open' }))
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull()

  fireEvent.changeText(screen.getByLabelText('Note'), 'Rent')
  await act(() => new Promise(requestAnimationFrame))
  expect(screen.getByDisplayValue('Rent')).toBeTruthy()
  fireEvent.press(screen.getByRole('button', { name: /Fee/ }))
  expect(screen.getAllByRole('radio')).toHaveLength(3)
  expect(screen.queryByLabelText('Note')).toBeNull()
})

test('a sheet goes at once with its screen, as it must at a lock', () => {
  render(inKit(<Sheets />))
  fireEvent.press(screen.getByRole('button', { name: 'Open' }))
  screen.rerender(inKit(null))
  expect(
    screen.queryByText('Send again?', { includeHiddenElements: true }),
  ).toBeNull()
})
