import jsQR from 'jsqr'
import { toCanvas } from 'qrcode'

import type { SignerFile } from '../stand-in'

const FRAME_MS = 300
const LOOK_MS = 80
const COPIED_MS = 2000

export const element = <Type extends HTMLElement = HTMLElement>(id: string) =>
  document.getElementById(id) as Type

const animations = new Map<string, number>()

/** Loops the frames on a canvas, or hides it if there are none. */
export function showFrames(id: string, frames: string[]): void {
  const canvas = element<HTMLCanvasElement>(id)
  window.clearInterval(animations.get(id))
  canvas.hidden = frames.length === 0
  if (canvas.hidden) return
  let index = 0
  const draw = () =>
    toCanvas(canvas, frames[index++ % frames.length]!, {
      errorCorrectionLevel: 'L',
      scale: 8,
    })
  void draw()
  if (frames.length > 1) animations.set(id, window.setInterval(draw, FRAME_MS))
}

/** Says so on the button for a moment. */
export async function copy(text: string, buttonId: string): Promise<void> {
  await navigator.clipboard.writeText(text)
  const button = element(buttonId)
  const label = (button.dataset.label ??= button.textContent)
  button.textContent = 'Copied'
  window.setTimeout(() => (button.textContent = label), COPIED_MS)
}

export function download({ name, content }: SignerFile): void {
  const href = URL.createObjectURL(new Blob([Uint8Array.from(content)]))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}

/** Reports each code that the camera sees, until the returned function is called. */
export async function watchCamera(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true })
  video.srcObject = stream
  video.hidden = false
  await video.play()
  const { videoWidth: width, videoHeight: height } = video
  const still = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!
  const timer = window.setInterval(() => {
    still.drawImage(video, 0, 0)
    const { data } = still.getImageData(0, 0, width, height)
    const text = jsQR(data, width, height)?.data
    if (text) onCode(text)
  }, LOOK_MS)
  return () => {
    window.clearInterval(timer)
    stream.getTracks().forEach(track => track.stop())
    video.hidden = true
  }
}
