import {
  clearCopiedSecret,
  copySecret,
  copyText,
  readClipboard,
} from './clipboard'

const mockClipboard = { text: '', isRefusing: false }

// Both systems give an empty text for an empty clipboard, and iOS also when pasting is denied.
jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => mockClipboard.text,
  async setStringAsync(text) {
    if (mockClipboard.isRefusing) return false
    mockClipboard.text = text
    return true
  },
}))

const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000)

beforeEach(() => {
  jest.useFakeTimers()
  Object.assign(mockClipboard, { text: '', isRefusing: false })
})
afterEach(() => jest.useRealTimers())

test('a secret leaves after a minute', async () => {
  await copySecret('words')
  await pass(59)
  expect(await readClipboard()).toBe('words')
  await pass(1)
  expect(mockClipboard.text).toBe('')
})

test('what the app copied after it stays', async () => {
  await copySecret('words')
  await copyText('address')
  await pass(60)
  await clearCopiedSecret()
  expect(mockClipboard.text).toBe('address')
})

test('a refusal to empty it is tried again', async () => {
  await copySecret('words')
  mockClipboard.isRefusing = true
  await clearCopiedSecret()
  expect(mockClipboard.text).toBe('words')
  mockClipboard.isRefusing = false
  await pass(5)
  expect(mockClipboard.text).toBe('')
})

test('nothing to paste is explained, with the other cause that iOS hides behind it', async () => {
  await expect(readClipboard()).rejects.toThrow(/empty, or pasting/)
})
