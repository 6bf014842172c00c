import { View } from 'react-native'

import { AddressText } from '../address-text'
import { Amount } from '../amount'
import { AppMark } from '../app-mark'
import { Badge } from '../badge'
import { DetailRow } from '../detail-row'
import { IconDisc } from '../icon-disc'
import { Notice } from '../notice'
import { ProgressBar } from '../progress-bar'
import { QrView } from '../qr-view'
import { StatusStrip } from '../status-strip'
import { Steps } from '../steps'
import { Text } from '../text'
import { WalletMark } from '../wallet-mark'
import { WordGrid } from '../word-grid'
import { ADDRESS, ignore } from './samples'

export default { title: 'Content' }

export const Amounts = () => (
  <>
    <Amount variant="display" sats={250_000} />
    <Amount variant="display" sats={2_099_999_997_690_000} />
    <View>
      <DetailRow label="Received">
        <Amount sats={250_000} signed tone="success" />
      </DetailRow>
      <DetailRow label="Fee">
        <Amount sats={-282} unit="sats" />
      </DetailRow>
      <DetailRow label="To" stacked>
        <AddressText address={ADDRESS} />
      </DetailRow>
    </View>
  </>
)

export const Marks = () => (
  <>
    <View className="flex-row flex-wrap items-center gap-2">
      <AppMark size={40} />
      <WalletMark fingerprint="73c5da0a" />
      <WalletMark fingerprint="0f056945" icon="eye" />
      {(
        [
          'scan',
          'qr',
          'nfc',
          'snowflake',
          'fingerprint',
          'coins',
          'bitcoin',
          'sort',
        ] as const
      ).map(icon => (
        <IconDisc key={icon} icon={icon} />
      ))}
    </View>
    <View className="flex-row flex-wrap gap-2">
      <Badge label="Hot" tone="accent" />
      <Badge label="Watch-only" />
      <Badge label="Received" tone="success" icon="check" />
    </View>
    <Text variant="title">Title</Text>
    <Text variant="heading">Heading</Text>
    <Text>Body</Text>
    <Text variant="caption" tone="muted">
      Caption
    </Text>
  </>
)

export const Notices = () => (
  <>
    <Notice>Balances were last updated 5 minutes ago.</Notice>
    <Notice tone="success">The server answered.</Notice>
    <Notice
      tone="warning"
      title="Not backed up"
      action={{ label: 'Back up the phrase', onPress: ignore }}
    >
      Without the recovery phrase, a lost phone means lost coins.
    </Notice>
    <Notice tone="danger">The amount is under the dust limit.</Notice>
    <StatusStrip label="Scanning addresses" progress={0.4} />
    <ProgressBar label="Account 0" value={0.7} />
    <Steps
      steps={['Unlock your signer.', 'Choose Scan, then hold it to this code.']}
    />
  </>
)

export const Words = () => (
  <WordGrid words={[...Array<string>(11).fill('abandon'), 'about']} />
)

export const Codes = () => (
  <>
    <QrView label="Address" value={ADDRESS} />
    <QrView label="Frame" value={ADDRESS} frameIndex={3} maxSize={160} />
    <QrView
      label="Bytes"
      value={new Uint8Array(16)}
      errorCorrection="L"
      maxSize={160}
    />
  </>
)
