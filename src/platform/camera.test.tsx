import { act, render } from '@testing-library/react-native'
import { encode } from 'jpeg-js'
import { create } from 'qrcode'
import { AppState } from 'react-native'

import { createScan } from '@src/lib/formats/scan'

import { seedQrImages } from '../../tools/testing/seed-qr-images'
import { TEST_PHRASE } from '../../tools/testing/test-wallet'
import { QrCamera } from './camera'

const mockPhone = { granted: true, stills: [], files: new Map(), view: null }

// As in expo-camera's source, a still is always written to the cache folder.
jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: async () => ({ granted: mockPhone.granted }),
    getCameraPermissionsAsync: async () => ({ granted: mockPhone.granted }),
  },
  CameraView: class extends require('react').Component {
    async takePictureAsync() {
      const jpeg = mockPhone.stills.shift()
      if (!jpeg) throw new Error('Camera is not ready yet')
      const uri = `file:///cache/Camera/${mockPhone.stills.length}.jpg`
      mockPhone.files.set(uri, jpeg)
      return { uri }
    }
    render() {
      mockPhone.view = this.props
      return null
    }
  },
}))

jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return {
      bytes: async () => mockPhone.files.get(uri),
      delete: () => mockPhone.files.delete(uri),
    }
  },
}))

/** A lossy still of the picture: turned a little, on grey paper. */
function stillOf({ width, height, pixels }) {
  const size = 240
  const data = Buffer.alloc(size * size * 4)
  const zoom = (width * 1.4) / size
  const [sin, cos] = [Math.sin(0.1) * zoom, Math.cos(0.1) * zoom]
  for (let at = 0; at < size * size; at++) {
    const [u, v] = [(at % size) - size / 2, Math.floor(at / size) - size / 2]
    const x = Math.floor(u * cos - v * sin + width / 2)
    const y = Math.floor(u * sin + v * cos + height / 2)
    const shade = x >= 0 && x < width ? (pixels[y * width + x] ?? 255) : 255
    data.fill(40 + shade * 0.7, at * 4, at * 4 + 4)
  }
  return encode({ data, width: size, height: size }, 70).data
}

async function open(takesStills) {
  const seen = { codes: [], trouble: null }
  render(
    <QrCamera
      takesStills={takesStills}
      onCode={code => seen.codes.push(code)}
      onTrouble={trouble => (seen.trouble = trouble)}
    />,
  )
  await act(async () => {})
  return seen
}

const wait = () => act(() => jest.advanceTimersByTimeAsync(5000))
const phraseOf = code => createScan()(code, { takesPhrase: true }).result.phrase

beforeEach(() => {
  jest.useFakeTimers()
  Object.assign(mockPhone, { granted: true, stills: [], view: null })
})

for (const { name, mnemonic, image } of seedQrImages()) {
  test(`${name} restores from a JPEG`, async () => {
    mockPhone.stills = [stillOf(image)]
    const { codes } = await open(true)
    await wait()
    expect(codes.map(phraseOf)).toEqual([mnemonic])
  })
}

test('failed and unreadable stills are passed over, and no file is left', async () => {
  const { modules } = create([{ mode: 'byte', data: new Uint8Array(16) }])
  const pixels = modules.data.map(dark => (dark ? 0 : 255))
  const still = stillOf({ width: modules.size, height: modules.size, pixels })
  mockPhone.stills = [null, Uint8Array.of(1, 2, 3), still]
  const { codes } = await open(true)
  await wait()
  expect(codes.map(phraseOf)).toEqual([TEST_PHRASE])
  expect(mockPhone.files.size).toBe(0)
})

test('the live decoder gives its whole text and no bytes, and takes no still', async () => {
  mockPhone.stills = [Uint8Array.of(1)]
  const { codes } = await open(false)
  mockPhone.view.onBarcodeScanned({ data: 'short', raw: 'the whole text' })
  await wait()
  expect(codes).toEqual([{ text: 'the whole text', bytes: null }])
  expect(mockPhone.stills).toHaveLength(1)
})

test('a denied camera opens once it is allowed in the settings', async () => {
  mockPhone.granted = false
  const seen = await open(false)
  expect([seen.trouble, mockPhone.view]).toEqual(['denied', null])
  mockPhone.granted = true
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'))
  expect(seen.trouble).toBeNull()
  expect(mockPhone.view).not.toBeNull()
})
