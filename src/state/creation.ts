import { create } from 'zustand'

import type { AddressType } from '@src/lib/bitcoin/account'
import {
  accountOf,
  masterKeyOf,
  type Secret,
} from '@src/lib/bitcoin/master-key'
import type { NetworkId } from '@src/lib/bitcoin/network'
import { generatePhrase } from '@src/lib/bitcoin/phrase'
import { Cancelled } from '@src/lib/errors'
import { cryptoSuite } from '@src/platform/crypto'

import { onLock } from './session'
import { addHotWallets } from './wallets'

export interface CreationChoices {
  name: string
  wordCount: 12 | 24
  addressType: AddressType
  network: NetworkId
}

interface Creation extends CreationChoices {
  secret: Secret
}

/** The wallet being made. Until it is stored, its phrase is here and nowhere else. */
export const useCreation = create<{ creation: Creation | null }>(() => ({
  creation: null,
}))

export const forgetCreation = (): void =>
  useCreation.setState({ creation: null })

onLock(forgetCreation)

/** Someone who goes back to change a choice keeps the words that they wrote down. */
export function beginCreation(choices: CreationChoices): void {
  const { creation } = useCreation.getState()
  const secret =
    creation?.wordCount === choices.wordCount
      ? creation.secret
      : {
          phrase: generatePhrase(choices.wordCount, cryptoSuite),
          passphrase: '',
        }
  useCreation.setState({ creation: { ...choices, secret } })
}

export async function finishCreation(verified: boolean): Promise<void> {
  const { creation } = useCreation.getState()
  if (!creation) throw new Cancelled()
  const { secret, network, addressType, name } = creation
  const master = await masterKeyOf(secret, network, cryptoSuite)
  const accounts = [accountOf(master, network, addressType, 0)]
  master.wipePrivateData()
  // After a lock, the open profile may be another one.
  if (useCreation.getState().creation !== creation) throw new Cancelled()
  await addHotWallets({ secret, accounts, verified, name })
}
