import { act } from '@testing-library/react-native'

import { cancelTap } from '@src/platform/nfc'
import { duringTap, reportTapProgress } from '@src/state/nfc'

import { press, renderScreen, shown } from '../../tools/testing/screen'
import { TapSheet } from './tap-sheet'

jest.mock('@src/platform/nfc', () => ({
  systemShowsTap: false,
  cancelTap: jest.fn(),
  setTapMessage() {},
}))

test('where the system draws nothing, a tap is guided and can be cancelled', async () => {
  renderScreen(<TapSheet />)
  act(() => void duringTap('Hold the card.', () => new Promise(() => {})))
  await shown('Hold the card.')
  act(() => reportTapProgress('Signing 1 of 2'))
  await shown('Signing 1 of 2')
  await press('Cancel')
  expect(cancelTap).toHaveBeenCalledTimes(1)
})
