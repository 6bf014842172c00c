import { writeFileSync } from 'node:fs'

import { create } from 'qrcode'

const SIZE = 720
const FRAMES_PER_SECOND = 5
const QUIET_ZONE = 4

/** A picture in shades of grey, a byte for each pixel. */
export interface GreyImage {
  width: number
  height: number
  pixels: Uint8Array
}

function qrImage(content: string | Uint8Array): GreyImage {
  const data =
    typeof content === 'string' ? content : [{ mode: 'byte', data: content }]
  const { modules } = create(data, { errorCorrectionLevel: 'L' })
  const pixels = modules.data.map(dark => (dark ? 0 : 255))
  return { width: modules.size, height: modules.size, pixels }
}

/** One video frame: the picture enlarged and centred on white, without colour. */
function videoFrame({ width, height, pixels }: GreyImage): Buffer {
  const side = Math.max(width, height) + 2 * QUIET_ZONE
  const fit = (SIZE * 0.8) / side
  const scale = fit >= 1 ? Math.floor(fit) : fit
  const left = Math.floor((SIZE - width * scale) / 2)
  const top = Math.floor((SIZE - height * scale) / 2)
  const planes = Buffer.alloc(SIZE * SIZE * 1.5, 128).fill(255, 0, SIZE * SIZE)
  for (let y = 0; y < Math.floor(height * scale); y++) {
    for (let x = 0; x < Math.floor(width * scale); x++) {
      planes[(top + y) * SIZE + left + x] =
        pixels[Math.floor(y / scale) * width + Math.floor(x / scale)]
    }
  }
  return Buffer.concat([Buffer.from('FRAME\n'), planes])
}

/** The video file behind Chromium's fake camera. */
export class Camera {
  constructor(readonly file: string) {
    this.show([])
  }

  /** Loops these codes or pictures. Chromium reads the file when the camera opens. */
  show(frames: (string | Uint8Array | GreyImage)[]) {
    const blank = { width: 1, height: 1, pixels: Uint8Array.of(255) }
    const images = frames.map(frame =>
      typeof frame === 'string' || frame instanceof Uint8Array
        ? qrImage(frame)
        : frame,
    )
    const header = `YUV4MPEG2 W${SIZE} H${SIZE} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`
    const video = (images.length > 0 ? images : [blank]).map(videoFrame)
    writeFileSync(this.file, Buffer.concat([Buffer.from(header), ...video]))
  }
}
