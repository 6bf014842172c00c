import { expect } from '@playwright/test'

import { button } from './controls'
import { finishScan } from './import-steps'
import { importKey } from './pairing-steps'
import { beginSetup } from './setup-steps'
import { watchQr } from './zbar'

export const unsignedCode = page =>
  page.getByRole('img', { name: 'Unsigned transaction' })

export const readyToSend = page =>
  page.getByRole('heading', { name: 'Ready to send' })

/** From a fresh page or Home to Wallet Detail, by descriptor. */
export async function importStandIn(page, signer) {
  await beginSetup(page, 'Import or pair a signer')
  await importKey(page, signer.descriptor)
  await finishScan(page)
}

/** On Sign Hub. */
export async function copyPsbt(page): Promise<Buffer> {
  await button(page, 'Copy PSBT').click()
  await expect(button(page, 'Copied')).toBeVisible()
  return Buffer.from(
    await page.evaluate(() => navigator.clipboard.readText()),
    'base64',
  )
}

export async function pasteReply(page, reply: Uint8Array) {
  const text = Buffer.from(reply).toString('base64')
  await page.evaluate(value => navigator.clipboard.writeText(value), text)
  await button(page, 'Paste reply').click()
}

/** The stand-in reads Sign Hub's code off the screen, through zbar. */
export function scanHub(page, signer) {
  const reader = signer.camera()
  return watchQr(unsignedCode(page), frame => reader.add(frame))
}

/** From "Ready to send" to the done screen. */
export async function broadcast(page) {
  await button(page, 'Broadcast').click()
  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible()
}
