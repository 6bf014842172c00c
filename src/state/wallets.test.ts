import { phone } from '../../tools/testing/phone'
import {
  answerSheetsWith,
  reopenTestSession,
  unlockTestSession,
} from '../../tools/testing/test-session'
import { TEST_PHRASE, testAccount } from '../../tools/testing/test-wallet'
import { Cancelled } from '../lib/errors'
import { labelsRecord, withLabel } from '../lib/labels/labels'
import { getRecord, updateRecords } from './records'
import { areKeysMissing, withSecret } from './secrets'
import {
  addHotWallets,
  addSiblingWallet,
  addWatchOnlyWallet,
  deleteWallet,
  getWallet,
  getWallets,
  updateWallet,
} from './wallets'

const secret = { phrase: TEST_PHRASE, passphrase: '' }
const account = testAccount()

const addHot = async (accounts = [account]) =>
  (await addHotWallets({ secret, accounts, verified: false }))[0]
const reveal = wallet => withSecret(wallet.secretId, 'Show', found => found)

beforeEach(unlockTestSession)

test('a hot wallet is stored without a prompt, and opened only after one', async () => {
  answerSheetsWith(null)
  const wallet = await addHot()
  await expect(reveal(wallet)).rejects.toBeInstanceOf(Cancelled)

  await reopenTestSession()
  expect(getWallets()).toEqual([wallet])
  expect(await reveal(wallet)).toEqual(secret)
})
