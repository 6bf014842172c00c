import { base64 } from '@scure/base'
import { HDKey } from '@scure/bip32'
import { Transaction } from '@scure/btc-signer'
import { mnemonicToSeedSync } from 'bip39'

import { descriptorOf } from '../src/lib/bitcoin/descriptor'
import { fingerprintHex, nodeAt } from '../src/lib/bitcoin/master-key'
import { createFrames, psbtMessage } from '../src/lib/qr/frames'
import { seedQrImages } from '../tools/testing/seed-qr-images'
import { hasShared } from '../tools/testing/shared-data'
import { testAccount, testMaster } from '../tools/testing/test-wallet'
import { button, openFile } from './support/controls'
import { expect, test } from './support/fixtures'
import { finishScan } from './support/import-steps'
import { unlock } from './support/lock-steps'
import { importKeyByCamera, openImport, paste } from './support/pairing-steps'
import { PAYEE, prepareDraft } from './support/send-steps'
import { shoot } from './support/shoot'
import { fund, openWallet, receiveAddress } from './support/wallet-steps'

test('the seven published SeedQR pictures give their phrases', async ({
  page,
  camera,
}) => {
  test.skip(!hasShared, 'needs ../shared/vectors')
  const images = seedQrImages()
  expect(images).toHaveLength(7)
  await openImport(page)
  for (const { image, mnemonic } of images) {
    camera.show([image])
    await button(page, /^SeedQR/).click()
    const master = HDKey.fromMasterSeed(mnemonicToSeedSync(mnemonic))
    await expect(
      page.getByText(fingerprintHex(master.fingerprint)),
    ).toBeVisible()
    await button(page, 'Back').click()
  }
})

test('a compact SeedQR of zero bytes restores the test wallet', async ({
  page,
  camera,
}) => {
  camera.show([new Uint8Array(16)])
  await openImport(page)
  await button(page, /^SeedQR/).click()
  await button(page, 'Continue').click()
  await finishScan(page)
  expect(await receiveAddress(page)).toBe(
    'bcrt1q6rz28mcfaxtmd6v789l9rrlrusdprr9pz3cppk',
  )
})

test('a wallet’s scanner leads to Send, to Labels, and to a draft after a restart', async ({
  page,
  camera,
  practice,
}) => {
  camera.show([descriptorOf(testAccount())])
  await openImport(page)
  await importKeyByCamera(page)
  await finishScan(page)
  const txid = await fund(page, practice, 100_000)

  camera.show([`BITCOIN:${PAYEE.toUpperCase()}?amount=0.0003&label=Rent`])
  await button(page, 'Scan').click()
  await expect(
    page.getByRole('textbox', { name: 'Recipient address' }),
  ).toHaveValue(PAYEE)
  await expect(
    page.getByRole('textbox', { name: 'Note (optional)' }),
  ).toHaveValue('Rent')
  await button(page, 'Back').click()
  await button(page, 'Discard').click()
  await expect(page.getByRole('tab', { name: 'Coins' })).toBeVisible()

  camera.show([])
  await button(page, 'Scan').click()
  await paste(page, 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu')
  await expect(page.getByRole('alert')).toContainText('for Mainnet')
  await page.setViewportSize({ width: 320, height: 568 })
  await shoot(page, 'scanner-small')
  await page.setViewportSize({ width: 390, height: 844 })
  await openFile(
    page,
    'File',
    JSON.stringify({ type: 'tx', ref: txid, label: 'Pay' }),
  )
  await button(page, /^Open the labels of/).click()
  await expect(page).toHaveURL(/labels/)
  await page.goBack()

  await prepareDraft(page, { sats: 30_000 })
  await page.getByRole('radio', { name: 'File' }).click()
  await button(page, 'Copy PSBT').click()
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText())
  await expect.poll(clipboard).toMatch(/^cHNidP8/)
  const psbt = Transaction.fromPSBT(base64.decode(await clipboard()))
  psbt.sign(nodeAt(testMaster(), 'm/84h/1h/0h/0/0').privateKey)
  const reply = createFrames(psbtMessage(psbt.toPSBT(), 'ur'), 'medium')
  camera.show(Array.from({ length: reply.count }, (_, at) => reply.frameAt(at)))

  await page.reload()
  await unlock(page)
  await openWallet(page)
  await button(page, 'Scan').click()
  await expect(button(page, 'Broadcast')).toBeEnabled()
})
