import { expect, test } from './support/fixtures'
import { address, importWallet } from './support/tax-steps'
import { openWallet, transactions } from './support/wallet-steps'

const COUNT = 150

/** Scrolls far down a long history, and opens a row, which is returned. */
async function coverList(page, practice) {
  for (let n = 0; n < COUNT; n++) {
    practice.ledger.pay(address(0, 0), 1000 + n)
    practice.ledger.mine()
  }
  await importWallet(page)
  await openWallet(page)
  await transactions(page).first().hover()
  await page.mouse.wheel(0, 3000)
  const row = transactions(page).filter({ hasText: '0.00001105' })
  await expect(row).toBeInViewport()
  await row.click()
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeVisible()
  return row
}

// Guards the patch of FlashList, without which a covered list draws every row.
test('a covered list draws no more rows', async ({ page, practice }) => {
  await coverList(page, practice)
  expect(await page.getByTestId('transaction').count()).toBeLessThan(COUNT / 2)
})

// Known fault: in a browser the list sometimes loses its place.
test.fixme('a covered list keeps its place', async ({ page, practice }) => {
  const row = await coverList(page, practice)
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(row).toBeInViewport()
})
