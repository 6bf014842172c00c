import { useState } from 'react'
import { View } from 'react-native'

import { Amount } from '../amount'
import { Button } from '../button'
import { ChoiceRow } from '../choice-row'
import { ConfirmSheet } from '../confirm-sheet'
import { DoneView } from '../done-view'
import { EmptyState } from '../empty-state'
import { Loading } from '../loading'
import { Page } from '../page'
import { RoundAction } from '../round-action'
import { TextField } from '../text-field'
import { TintedHeader } from '../tinted-header'
import { FEES, ignore } from './samples'

export default { title: 'Layout', parameters: { isPage: true } }

export const Header = () => (
  <Page
    header={
      <TintedHeader title="Savings" onBack={ignore}>
        <Amount variant="display" sats={0} />
        <View className="mt-3 flex-row gap-4">
          <RoundAction icon="arrow-up" label="Send" onPress={ignore} />
          <RoundAction icon="arrow-down" label="Receive" onPress={ignore} />
        </View>
      </TintedHeader>
    }
  >
    <EmptyState
      icon="inbox"
      title="No transactions yet"
      message="Share an address to receive bitcoin."
    />
  </Page>
)

export const SetupStep = () => (
  <Page title="Checking" progress={{ step: 2, of: 3 }} onBack={ignore}>
    <Loading />
  </Page>
)

export const Done = () => (
  <Page footer={<Button label="Done" onPress={ignore} />}>
    <DoneView
      title="Payment sent"
      message="It is waiting for its first confirmation."
    />
  </Page>
)

export function Sheets() {
  const [isOpen, setOpen] = useState(false)
  const [note, setNote] = useState('')
  const [fee, setFee] = useState('normal')
  const close = () => setOpen(false)
  return (
    <Page
      title="Sheets"
      footer={<Button label="Open" onPress={() => setOpen(true)} />}
    >
      <ConfirmSheet
        visible={isOpen}
        title="Send again?"
        message="The same coins are spent, so only one payment can confirm."
        confirmLabel="Send again"
        onConfirm={close}
        onClose={close}
      >
        <TextField label="Note" value={note} onChangeText={setNote} />
        <ChoiceRow label="Fee" options={FEES} value={fee} onChange={setFee} />
      </ConfirmSheet>
    </Page>
  )
}
