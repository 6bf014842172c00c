import { expect, test } from './support/fixtures'
import { unlock } from './support/lock-steps'
import { PAYEE_SCRIPT, sendPayment } from './support/send-steps'
import { createWallet } from './support/setup-steps'
import {
  balance,
  expectBalance,
  openWallet,
  transactions,
} from './support/wallet-steps'

// 141 vB is one native SegWit input and two outputs, with the longest signature.
const FEE = 141 * 2

test(
  'create, take faucet coins, send, confirm, reload and find it all there',
  { tag: '@main-job' },
  async ({ page, practice }) => {
    await createWallet(page)
    await openWallet(page)
    await page.getByRole('button', { name: 'Faucet' }).click()
    await expect(transactions(page)).toHaveCount(1)
    const received = Number(
      (await balance(page).textContent()).replace(/\D/g, ''),
    )
    practice.ledger.mine()

    await sendPayment(page, { sats: 40_000, rate: 2, note: 'Groceries' })
    const payment = transactions(page).filter({ hasText: 'Groceries' })
    await expect(payment).toContainText('Pending')
    practice.ledger.mine()
    await expect(payment).not.toContainText('Pending')
    expect(practice.ledger.coinsOf([PAYEE_SCRIPT])).toMatchObject([
      { sats: 40_000 },
    ])

    // A sync shows its result before it stores it, and the next one waits for that.
    const tipRequests = () => practice.traffic.byKind['/blocks/tip/hash']
    await expect.poll(tipRequests).toBeGreaterThan(tipRequests())

    // With the server down, all of this can only come from the device.
    practice.habits.down = true
    await page.reload()
    await unlock(page)
    await openWallet(page)
    await expectBalance(page, received - 40_000 - FEE)
    await expect(transactions(page)).toHaveCount(2)
    await payment.click()
    await expect(page.getByText('Confirmed', { exact: true })).toBeVisible()
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
      'Groceries',
    )
  },
)
