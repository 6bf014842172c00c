import { type BackupStore, writeRefused } from '@src/lib/backup/backup-store'

import { deviceBackupTable } from './backup-folder.web'

export const deviceStore: BackupStore = {
  async put({ name, content }) {
    if ((await deviceBackupTable.get(name)) !== null) throw writeRefused()
    await deviceBackupTable.set(name, content).catch(() => {
      throw writeRefused()
    })
    return name
  },
  list: () => deviceBackupTable.keys(),
  get: async id => (await deviceBackupTable.get(id)) ?? '',
  remove: id => deviceBackupTable.remove([id]),
}

export const storeOf = (): BackupStore => deviceStore

/** In a browser, an archive leaves the device as a downloaded file. */
export const canPickFolder = false
