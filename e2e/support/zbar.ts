import { execFileSync } from 'node:child_process'

import { findProgram } from '../../tools/find-program'

const zbarimg = findProgram('zbarimg')

/** For `test.skip(!hasZbar, NEEDS_ZBAR)`. */
export const hasZbar = Boolean(zbarimg)
export const NEEDS_ZBAR = 'needs zbarimg, from the zbar-tools package'

const NOTHING_FOUND = 4

/** The bytes of the QR code that an element shows, as zbar reads its screenshot. Null if it finds none. */
export async function readQrBytes(locator): Promise<Buffer | null> {
  const input = await locator.screenshot()
  const flags = [
    '-q',
    '--raw',
    '--nodbus',
    '--oneshot',
    '-Sdisable',
    '-Sqrcode.enable',
    '-Sbinary',
  ]
  try {
    return execFileSync(zbarimg, [...flags, 'png:-'], { input })
  } catch (error) {
    if (error.status === NOTHING_FOUND) return null
    throw error
  }
}

/** Watches a still or animated code until `take` returns something for one of its frames. */
export async function watchQr(locator, take) {
  for (let looks = 0; looks < 400; looks++) {
    const frame = (await readQrBytes(locator))?.toString()
    const result = frame && take(frame)
    if (result) return result
  }
  throw new Error('zbar did not read the whole code')
}

export const readQr = (locator): Promise<string> =>
  watchQr(locator, text => text)
