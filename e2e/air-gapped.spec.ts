import { PNG } from 'pngjs'

import { StandIn } from '../tools/signer/stand-in'
import { button, saveFile } from './support/controls'
import { expect, test } from './support/fixtures'
import { finishScan } from './support/import-steps'
import { importKey, importKeyByCamera } from './support/pairing-steps'
import { PAYEE, PAYEE_SCRIPT, prepareDraft } from './support/send-steps'
import { beginSetup } from './support/setup-steps'
import { shoot } from './support/shoot'
import {
  broadcast,
  copyPsbt,
  pasteReply,
  readyToSend,
  unsignedCode,
} from './support/signer-steps'
import { expectBalance, fund } from './support/wallet-steps'

/** Films a canvas until its animation has come round. */
async function framesOf(canvas) {
  const pictures = await canvas.evaluate(async element => {
    const seen = [element.toDataURL()]
    for (;;) {
      await new Promise(resolve => setTimeout(resolve, 30))
      const picture = element.toDataURL()
      if (picture === seen.at(-1)) continue
      if (seen.includes(picture)) return seen
      seen.push(picture)
    }
  })
  return pictures.map(url => {
    const { width, height, data } = PNG.sync.read(
      Buffer.from(url.split(',')[1], 'base64'),
    )
    return { width, height, pixels: data.filter((_, at) => at % 4 === 0) }
  })
}

test(
  'pair the stand-in signer, sign there, scan its reply and broadcast',
  { tag: '@main-job' },
  async ({ page, context, practice, camera }) => {
    const signer = await context.newPage()
    await signer.goto('/signer')
    const descriptor = await signer.getByLabel('Descriptor').inputValue()
    await shoot(signer, 'stand-in')

    await page.bringToFront()
    await beginSetup(page, 'Import or pair a signer')
    await importKey(page, descriptor)
    await finishScan(page)
    await fund(page, practice, 100_000)
    await prepareDraft(page, { sats: 30_000, rate: 2 })
    await expect(unsignedCode(page)).toBeVisible()
    await shoot(page, 'sign-hub')
    const psbt = await copyPsbt(page)

    await signer
      .getByRole('textbox', { name: 'PSBT' })
      .fill(psbt.toString('base64'))
    await button(signer, 'Review').click()
    await expect(signer.locator('#summary')).toContainText(
      `Pay ${PAYEE}30,000 sats`,
    )
    await expect(signer.locator('#summary')).toContainText(
      /Change to \w+?69,718 sats/,
    )
    await button(signer, 'Sign').click()
    const frames = await framesOf(
      signer.getByRole('img', { name: 'Reply code' }),
    )
    expect(frames.length).toBeGreaterThan(1)
    await signer.close()

    camera.show(frames)
    await button(page, 'Scan reply').click()
    await expect(readyToSend(page)).toBeVisible()
    await shoot(page, 'ready-to-send')
    expect(practice.ledger.balanceOf([PAYEE_SCRIPT])).toBe(0)
    await broadcast(page)
    expect(practice.ledger.balanceOf([PAYEE_SCRIPT])).toBe(30_000)
    await button(page, 'Done').click()
    await expectBalance(page, 69_718)
  },
)

test(
  'the reply to another draft is a mismatch, and nothing is broadcast',
  { tag: '@acceptance-5' },
  async ({ page, practice, camera }) => {
    const signer = new StandIn()
    camera.show([signer.descriptor])
    await beginSetup(page, 'Import or pair a signer')
    await importKeyByCamera(page)
    await finishScan(page)
    practice.ledger.pay(signer.address(1), 80_000)
    await fund(page, practice, 100_000)
    await expectBalance(page, 180_000)

    await prepareDraft(page, { sats: 30_000 })
    const first = await copyPsbt(page)
    await button(page, 'Back').click()
    await prepareDraft(page, {
      sats: 40_000,
      to: new StandIn('jade').address(),
    })
    await expect(page.getByText(/^UR · /)).toBeVisible()

    camera.show(signer.replyFrames({ psbt: first, wire: 'ur' }))
    await button(page, 'Scan reply').click()
    await expect(page.getByRole('alert')).toContainText(
      /does not match|mismatch/i,
    )
    await shoot(page, 'mismatch')
    await expect(button(page, 'Broadcast')).toHaveCount(0)
    expect([...practice.ledger.mempool]).toEqual([])
  },
)

test('a bare key is asked for its fingerprint; offline, the signed payment is kept', async ({
  page,
  context,
  practice,
}) => {
  const signer = new StandIn()
  practice.ledger.pay(signer.address(), 100_000)
  practice.ledger.mine()
  await beginSetup(page, 'Import or pair a signer')
  await importKey(page, signer.descriptor.replace(/\[.*\]|#.*/g, ''))
  await finishScan(page)
  await expectBalance(page, 100_000)
  await prepareDraft(page, { sats: 30_000 })

  const sheet = page.getByRole('dialog', { name: 'Fingerprint and path' })
  await expect(sheet.getByLabel('Derivation path')).toHaveValue('m/84h/1h/0h')
  await expect(unsignedCode(page)).toHaveCount(0)
  await button(sheet, 'Save').click()
  await expect(sheet).toContainText('has eight characters')
  await shoot(page, 'fingerprint')
  await sheet
    .getByLabel('Master fingerprint')
    .fill(signer.fingerprint.toUpperCase())
  await button(sheet, 'Save').click()
  await expect(sheet).toBeHidden()

  await context.setOffline(true)
  const psbt = await copyPsbt(page)
  await pasteReply(page, psbt)
  await expect(page.getByRole('alert')).toContainText(
    /not .*signed|no signature/,
  )
  await pasteReply(page, signer.sign(psbt, 'signatures'))
  await expect(page.getByText('You are offline').last()).toBeVisible()
  await expect(button(page, 'Broadcast')).toBeDisabled()
  await shoot(page, 'signed-offline')
  await button(page, 'Export signed transaction').click()
  const { content } = await saveFile(page)
  expect(content.toString()).toBe(
    Buffer.from(signer.sign(psbt, 'transaction')).toString('hex'),
  )
  await button(page, 'Close').click()

  await context.setOffline(false)
  await expect(button(page, 'Broadcast')).toBeEnabled()
  await button(page, 'Discard payment').click()
  await button(page, 'Discard').click()
  await expectBalance(page, 100_000)
  expect([...practice.ledger.mempool]).toEqual([])
})
