import { expect, test } from './support/fixtures'
import { finishScan } from './support/import-steps'
import { openReview, typeAmount } from './support/send-steps'
import { beginSetup } from './support/setup-steps'
import { shoot } from './support/shoot'
import { broadcast } from './support/signer-steps'
import { transactions } from './support/wallet-steps'

const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).click()

async function copy(page, name) {
  await page.bringToFront()
  await press(page, name)
  await expect(
    page.getByRole('button', { name: 'Copied' }).last(),
  ).toBeVisible()
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

test('the demo leads to the stand-in signer, and copy and paste are enough to pay', async ({
  page,
  practice,
}) => {
  await beginSetup(page, 'Import or pair a signer')
  await press(page, /^Hardware signer/)
  const opened = page.waitForEvent('popup')
  await press(page, 'Open the stand-in signer')
  const signer = await opened
  await expect(signer.getByLabel('Descriptor')).toHaveValue(/wpkh/)
  await shoot(signer, 'stand-in-window')
  await copy(signer, 'Copy descriptor')

  await page.bringToFront()
  await press(page, /^Other signer/)
  await press(page, 'Paste the export')
  await press(page, 'They match')
  await finishScan(page)
  await press(page, 'Faucet')
  await expect(transactions(page)).toHaveCount(1)
  practice.ledger.mine()
  await expect(transactions(page)).not.toContainText('Pending')
  await press(page, 'Send')
  await press(page, 'Use a practice address')
  await press(page, 'Continue')
  await typeAmount(page, 30_000)
  await openReview(page)
  await press(page, 'Continue to signer')
  await copy(page, 'Copy PSBT')

  await signer.bringToFront()
  await signer.getByRole('textbox', { name: 'PSBT' }).press('ControlOrMeta+V')
  await press(signer, 'Review')
  await press(signer, 'Sign')
  await copy(signer, 'Copy reply')
  await page.bringToFront()
  await press(page, 'Paste reply')
  await broadcast(page)
})
