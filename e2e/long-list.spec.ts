import { expect, test } from './support/fixtures'
import { address, importWallet } from './support/tax-steps'
import { openWallet, transactions } from './support/wallet-steps'

const COUNT = 150

// Guards the patch of FlashList, without which a covered list draws every row.
test('a covered list draws no more rows, and keeps its place', async ({
  page,
  practice,
}) => {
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
  expect(await page.getByTestId('transaction').count()).toBeLessThan(COUNT / 2)

  await page.getByRole('button', { name: 'Back' }).click()
  await expect(row).toBeInViewport()
})
