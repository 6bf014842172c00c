import { Notice } from '@src/components/kit/notice'
import type { BackupSettings } from '@src/lib/backup/backup-settings'
import type { Wallet } from '@src/lib/wallet/wallet'

import { archiveTime } from './backup-wording'

export interface BackupStatusProps {
  settings: BackupSettings
  /** Not in the last archive, though they could be. */
  leftOut: Wallet[]
  keysMissing: Wallet[]
}

const namesOf = (wallets: Wallet[]) => wallets.map(w => w.name).join(', ')

export function BackupStatus(props: BackupStatusProps) {
  const { leftOut, keysMissing } = props
  const { lastGood } = props.settings
  return (
    <>
      {lastGood &&
        (lastGood.folderName === null ? (
          <Notice
            tone="warning"
            title={`Last archive: ${archiveTime(lastGood.at)}`}
          >
            It is on this device only, and goes with the app. After each backup,
            save the file somewhere else.
          </Notice>
        ) : (
          <Notice
            tone="success"
            title={`Backed up ${archiveTime(lastGood.at)}`}
          >
            In {lastGood.folderName}. Check that your drive syncs that folder.
          </Notice>
        ))}
      {lastGood && leftOut.length > 0 && (
        <Notice tone="warning" title="Not in the last archive">
          {namesOf(leftOut)}
        </Notice>
      )}
      {keysMissing.length > 0 && (
        <Notice tone="warning" title={`Keys missing: ${namesOf(keysMissing)}`}>
          A new archive cannot hold these keys. Keep your earlier archives:
          restoring from one that has them brings them back.
        </Notice>
      )}
    </>
  )
}
