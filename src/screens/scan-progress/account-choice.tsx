import { useMemo } from 'react'
import { View } from 'react-native'

import { AddressText } from '@src/components/kit/address-text'
import { Amount } from '@src/components/kit/amount'
import { CheckRow } from '@src/components/kit/check-row'
import { DetailRow } from '@src/components/kit/detail-row'
import { RadioGroup } from '@src/components/kit/radio-group'
import { SectionTitle } from '@src/components/kit/section-title'
import { type Account, ADDRESS_TYPES, RECEIVE } from '@src/lib/bitcoin/account'
import { deriveAddress } from '@src/lib/bitcoin/derive'
import type { ScanReport } from '@src/lib/wallet/scan-report'

import { accountTitle, countTransactions } from './scan-wording'

interface FoundAccountsProps {
  reports: ScanReport[]
  chosen: Account[]
  walletNameOf: (account: Account) => string | undefined
  onToggle: (account: Account) => void
}

export function FoundAccounts({
  reports,
  chosen,
  walletNameOf,
  onToggle,
}: FoundAccountsProps) {
  return (
    <View>
      <SectionTitle>Accounts to add</SectionTitle>
      {reports.map(({ account, balance, transactionCount }) => {
        const name = walletNameOf(account)
        const title = accountTitle(account)
        return (
          <CheckRow
            key={title}
            label={title}
            detail={
              name
                ? `Already here as “${name}”`
                : countTransactions(transactionCount)
            }
            right={<Amount sats={balance} variant="small" weight="medium" />}
            checked={chosen.includes(account)}
            onPress={() => onToggle(account)}
          />
        )
      })}
    </View>
  )
}

export function FirstAddress({ account }: { account: Account }) {
  const { address } = useMemo(
    () => deriveAddress(account, { branch: RECEIVE, index: 0 }),
    [account],
  )
  return (
    <DetailRow label="First address" stacked>
      <AddressText address={address} />
    </DetailRow>
  )
}

interface TypeChoiceProps {
  /** One for each address type. */
  accounts: Account[]
  chosen: Account | undefined
  onChoose: (account: Account) => void
}

export function TypeChoice({ accounts, chosen, onChoose }: TypeChoiceProps) {
  return (
    <View>
      <SectionTitle>Choose the address type</SectionTitle>
      <RadioGroup
        label="Address type"
        options={accounts.map(({ addressType }, at) => ({
          value: at,
          label: ADDRESS_TYPES[addressType].label,
        }))}
        value={chosen ? accounts.indexOf(chosen) : -1}
        onChange={at => onChoose(accounts[at]!)}
      />
      {chosen && <FirstAddress account={chosen} />}
    </View>
  )
}
