import { accountOf, masterKeyOf } from '@src/lib/bitcoin/master-key'
import { Cancelled } from '@src/lib/errors'
import { labelOf, labelsRecord, withLabel } from '@src/lib/labels/labels'
import type { Wallet } from '@src/lib/wallet/wallet'
import { cryptoSuite } from '@src/platform/crypto'

import { practice } from './practice'
import { updateRecords } from './records'
import { watchSession } from './session'
import { addHotWallets } from './wallets'

export async function addSampleWallet(): Promise<Wallet> {
  const isOpen = watchSession()
  const { phrase, labels } = await practice!.sampleWallet()
  const secret = { phrase, passphrase: '' }
  const master = await masterKeyOf(secret, 'regtest', cryptoSuite)
  if (!isOpen()) throw new Cancelled()
  const [wallet] = await addHotWallets({
    secret,
    accounts: [accountOf(master, 'regtest', 'p2wpkh', 0)],
    verified: true,
    name: 'Sample wallet',
  })
  if (!wallet || !isOpen()) throw new Cancelled()
  await updateRecords(edit => {
    let stored = edit.get(labelsRecord, wallet.id)
    for (const { txid, label } of labels) {
      stored = withLabel(
        stored,
        'tx',
        txid,
        labelOf(stored, 'tx', txid) || label,
      )
    }
    edit.set(labelsRecord, wallet.id, stored)
  })
  return wallet
}
