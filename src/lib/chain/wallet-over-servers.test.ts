import { PRACTICE_CLIENTS } from '../../../tools/practice/clients'
import { startPractice } from '../../../tools/practice/server'
import { eventually } from '../../../tools/testing/chain-scenes'
import { LedgerWallet } from '../../../tools/testing/ledger-wallet'
import { testAccount } from '../../../tools/testing/test-wallet'
import { RECEIVE } from '../bitcoin/account'
import { nextUnusedIndex } from '../wallet/unused-index'

const account = testAccount()

describe.each(['esplora', 'electrum'])('a wallet over %s', kind => {
  let practice, ledger, habits, client, wallet
  beforeEach(async () => {
    practice = await startPractice()
    ;({ ledger, habits } = practice)
    client = PRACTICE_CLIENTS[kind](practice)
    wallet = new LedgerWallet(ledger, account)
    ledger.pay(wallet.address(0), 50_000)
    ledger.mine()
  })
  afterEach(async () => {
    client.close()
    await practice.close()
  })
  const sync = () => wallet.sync({ client })

  test('one address with too much history: incomplete, balance kept, never offered', async () => {
    await sync()
    habits.historyLimit = 2
    for (const sats of [1_000, 2_000, 3_000])
      ledger.pay(wallet.address(1), sats)
    await eventually(() =>
      expect(sync()).rejects.toMatchObject({ code: 'history-too-large' }),
    )
    const view = await wallet.view()
    expect(view.balance.confirmed).toBe(50_000)
    expect(nextUnusedIndex(view, RECEIVE)).toBe(2)
  })

  test('every fifth request is limited: the exact balance', async () => {
    ledger.pay(wallet.address(7), 1_234)
    habits.rateLimitEvery = 5
    expect((await sync()).balance.total).toBe(51_234)
  })

  test('60 confirmed and 2 pending receipts on one address: 62 rows', async () => {
    for (let count = 2; count <= 62; count++) {
      ledger.pay(wallet.address(0), 1_000)
      if (count === 60) ledger.mine()
    }
    expect((await sync()).history).toHaveLength(62)
  })

  test('a drop in mid-sync costs at most a second try', async () => {
    ledger.pay(wallet.address(15), 1_234)
    habits.dropAfter = 20
    expect((await sync().catch(sync)).balance.total).toBe(51_234)
    expect(habits.dropAfter).toBeNull()
  })
})
