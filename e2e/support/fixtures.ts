import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { test as base, expect } from '@playwright/test'

import { startDemo } from '../../tools/demo/server'
import { findChromium } from '../../tools/find-program'
import { Camera } from './camera'

export { expect }

export const test = base.extend({
  camera: [
    async ({ browserName }, use) => {
      const folder = mkdtempSync(join(tmpdir(), `${browserName}-camera-`))
      await use(new Camera(join(folder, 'video.y4m')))
      rmSync(folder, { recursive: true })
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, use) =>
      use({
        executablePath: findChromium(),
        args: [
          '--disable-gpu',
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${camera.file}`,
          // Nothing but this machine can be reached, whatever a test does.
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        ],
      }),
    { scope: 'worker' },
  ],

  /** A practice chain of the test's own, which also serves the app. */
  practice: async ({ camera }, use) => {
    camera.show([])
    const practice = await startDemo()
    await use(practice)
    await practice.close()
  },

  baseURL: ({ practice }, use) => use(practice.url),

  /** The origins that the app may request. A test that chooses a server adds it. */
  allowedOrigins: ({ practice }, use) =>
    use(new Set([new URL(practice.url).origin])),

  // Every test fails on a stray request, a blocked one, or an uncaught error.
  context: async ({ context, allowedOrigins }, use) => {
    const faults = []
    context.on('request', request => {
      const { origin, protocol } = new URL(request.url())
      if (protocol !== 'data:' && !allowedOrigins.has(origin)) {
        faults.push(`Requested ${request.url()}`)
      }
    })
    context.on('weberror', failure => faults.push(failure.error().stack))
    context.on('console', message => {
      if (/Content Security Policy/.test(message.text())) {
        faults.push(message.text())
      }
    })
    await use(context)
    expect(faults).toEqual([])
  },
})
