// For tests of a screen under jest-expo. Import it before any component.
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createElement } from 'react'

import { KitProvider } from '../../src/components/kit/kit-provider'

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))

const PATIENCE = { timeout: 20_000 }
const KIT = { theme: 'light', unit: 'btc', locale: 'en-US' }

export const renderScreen = element =>
  render(createElement(KitProvider, KIT, element))

export const button = name => screen.findByRole('button', { name }, PATIENCE)

export const shown = text => screen.findByText(text, {}, PATIENCE)

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text)

export async function press(name) {
  const found = await button(name)
  await act(async () => fireEvent.press(found))
}
