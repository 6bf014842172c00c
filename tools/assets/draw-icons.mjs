// Draws the app's PNG icons from src/assets/mark.svg. Run it after changing the mark.
import { readFileSync } from 'node:fs'

import { chromium } from '@playwright/test'

import { findChromium } from '../find-program.js'

const mark = readFileSync('src/assets/mark.svg', 'utf8')
const squared = mark.replace(/ rx="\d+"/, '')
// Android crops an adaptive icon to its middle two thirds.
const foreground = mark
  .replace(/<rect.*/, '')
  .replace('0 0 64 64', '-16 -16 96 96')

const ICONS = [
  { name: 'icon', size: 1024, svg: squared },
  { name: 'adaptive-icon', size: 1024, svg: foreground },
  { name: 'splash', size: 512, svg: mark },
  { name: 'favicon', size: 96, svg: mark },
]

const browser = await chromium.launch({
  executablePath: findChromium(),
})
const page = await browser.newPage()
for (const { name, size, svg } of ICONS) {
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`<body style="margin:0;display:grid">${svg}</body>`)
  await page.screenshot({
    path: `src/assets/${name}.png`,
    omitBackground: true,
  })
}
await browser.close()
