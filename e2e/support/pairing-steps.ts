import { expect, type Page } from '@playwright/test'

import { openFile } from './controls'
import { beginSetup } from './setup-steps'

// The pairing and importing steps start on the Import page, and end on Scan Progress.

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click()

/** From a fresh page, Onboarding or Home. */
export const openImport = (page: Page) =>
  beginSetup(page, 'Import or pair a signer')

/** Opens a signer's own pairing steps. `name` is as in the signer table. */
export async function chooseSigner(page: Page, name: string) {
  await press(page, /^Hardware signer/)
  await press(page, new RegExp(`^${name}`))
  await expect(page.getByRole('heading', { name })).toBeVisible()
}

/** Puts a text on the clipboard and presses Paste. */
export async function paste(page: Page, text: string) {
  await page.evaluate(value => navigator.clipboard.writeText(value), text)
  await press(page, 'Paste')
}

/** Call `camera.show(frames)` first. */
export async function pairByCamera(page: Page, name: string) {
  await chooseSigner(page, name)
  await press(page, 'Scan the code')
  await press(page, 'They match')
}

export async function pairByFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
) {
  await chooseSigner(page, name)
  const byFile = page.getByRole('radio', { name: 'File' })
  if (await byFile.isVisible()) await byFile.click()
  await openFile(page, 'Open the file', content)
  await press(page, 'They match')
}

export async function enterKey(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Xpub or descriptor' }).fill(text)
  await press(page, 'Continue')
}

/** A watch-only wallet with no signer, from an xpub or a descriptor. */
export async function importKey(page: Page, text: string) {
  await press(page, /^Xpub or descriptor/)
  await enterKey(page, text)
  await press(page, 'Import wallet')
}

/** Call `camera.show(frames)` first. */
export async function importKeyByCamera(page: Page) {
  await press(page, /^Xpub or descriptor/)
  await press(page, 'Scan')
  await press(page, 'Import wallet')
}
