import { View } from 'react-native'

import { useSyncStatus } from '@src/hooks/use-sync-status'
import { useWalletView } from '@src/hooks/use-wallet-view'
import type { Wallet } from '@src/lib/wallet/wallet'

import { Amount } from './kit/amount'
import { ProgressBar } from './kit/progress-bar'
import { Row } from './kit/row'
import { Text } from './kit/text'

/** A restored wallet's scan, with what it has found so far. */
export function RestoreScan({ wallet: { id, name } }: { wallet: Wallet }) {
  const status = useSyncStatus(id)
  const view = useWalletView(id)
  const count = view?.history.length ?? 0
  const fraction =
    status.state === 'scanning'
      ? status.fraction
      : Number(status.state === 'done')
  return (
    <View className="gap-1">
      <Row
        last
        label={name}
        detail={`${count} ${count === 1 ? 'transaction' : 'transactions'}`}
        right={<Amount sats={view?.balance.total ?? 0} />}
      />
      <ProgressBar label={`Scan of ${name}`} value={fraction} />
      {status.state === 'error' && (
        <Text variant="small" tone="warning">
          The scan is incomplete. {status.message}
        </Text>
      )}
    </View>
  )
}
