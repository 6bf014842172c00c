import { View } from 'react-native'

import { AddressText } from '@src/components/kit/address-text'
import { Amount } from '@src/components/kit/amount'
import { DetailRow } from '@src/components/kit/detail-row'
import { Notice } from '@src/components/kit/notice'
import { Row } from '@src/components/kit/row'
import { Sheet } from '@src/components/kit/sheet'
import { SwitchRow } from '@src/components/kit/switch-row'
import { useAction } from '@src/hooks/use-action'
import {
  coinLabel,
  isFrozen,
  labelOf,
  type Labels,
} from '@src/lib/labels/labels'
import type { Coin } from '@src/lib/wallet/view'

import { LabelField } from './label-field'
import { confirmationsText } from './tx-wording'

export interface CoinEvents {
  onLabel: (outpoint: string, text: string) => Promise<void>
  onFreeze: (outpoint: string, frozen: boolean) => Promise<void>
  onOpenTransaction: (txid: string) => void
}

interface CoinSheetProps extends CoinEvents {
  coin: Coin | undefined
  labels: Labels
  onClose: () => void
}

export function CoinSheet({
  coin,
  labels,
  onLabel,
  onFreeze,
  onOpenTransaction,
  onClose,
}: CoinSheetProps) {
  const freeze = useAction(onFreeze)
  return (
    <Sheet visible={coin !== undefined} title="Coin" onClose={onClose}>
      {coin && (
        <>
          <LabelField
            key={coin.outpoint}
            label="Label"
            placeholder={coinLabel(labels, coin) || 'Where it came from'}
            saved={labelOf(labels, 'output', coin.outpoint)}
            onSave={text => onLabel(coin.outpoint, text)}
          />
          <Notice tone="danger">{freeze.error}</Notice>
          <View>
            <SwitchRow
              label="Frozen"
              detail="Never spent, unless you pick it by hand."
              value={isFrozen(labels, coin.outpoint)}
              onChange={frozen => freeze.run(coin.outpoint, frozen)}
            />
            <DetailRow label="Amount">
              <Amount sats={coin.sats} />
            </DetailRow>
            <DetailRow label="Status">
              {confirmationsText(coin.confirmations)}
            </DetailRow>
            <DetailRow label="Address" stacked>
              <AddressText address={coin.address} />
            </DetailRow>
            <Row
              label="Its transaction"
              last
              onPress={() => {
                onClose()
                onOpenTransaction(coin.txid)
              }}
            />
          </View>
        </>
      )}
    </Sheet>
  )
}
