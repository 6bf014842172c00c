import { browserStore } from './browser-store'

/** In a browser, the app's own backup folder is a table of file names and text. */
export const deviceBackupTable = browserStore('backups')

export async function removeDeviceBackupFolder(): Promise<void> {
  await deviceBackupTable.remove(await deviceBackupTable.keys())
}
