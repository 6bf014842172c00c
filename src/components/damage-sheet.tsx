import { useState, useSyncExternalStore } from 'react'

import { useAction } from '@src/hooks/use-action'
import { useRecord } from '@src/hooks/use-record'
import { upkeepRecord } from '@src/lib/vault/upkeep'
import { acknowledgeRecovery, damagedRecords } from '@src/state/damage'
import { subscribeToRecords } from '@src/state/records'

import { Button } from './kit/button'
import { Notice } from './kit/notice'
import { Sheet } from './kit/sheet'
import { Text } from './kit/text'

/** Tells of lost or damaged records, once a session. */
export function DamageSheet() {
  const damaged = useSyncExternalStore(subscribeToRecords, damagedRecords)
  const { wasRecovered } = useRecord(upkeepRecord)
  const [told, setTold] = useState<string[] | null>(null)
  const acknowledge = useAction(acknowledgeRecovery)
  const lines = damaged ? damaged.split('\n') : []
  const hasNews =
    (wasRecovered && !told) || lines.some(line => !told?.includes(line))

  function close() {
    setTold([...(told ?? []), ...lines])
    void acknowledge.run()
  }

  return (
    <Sheet
      visible={hasNews}
      title="Some saved data could not be read"
      onClose={close}
    >
      {wasRecovered && (
        <Text>
          Your list of wallets was lost or damaged, so it was rebuilt from this
          device’s secure store. Balances return with the next sync.
        </Text>
      )}
      <Notice tone="warning" title={damaged && 'Damaged, and shown as empty'}>
        {damaged}
      </Notice>
      <Text tone="muted">
        Your bitcoin has not moved, and the app deleted nothing. Check your
        server settings, labels and frozen coins before you go on; a backup or a
        label file can bring labels back.
      </Text>
      <Button label="Got it" onPress={close} />
    </Sheet>
  )
}
