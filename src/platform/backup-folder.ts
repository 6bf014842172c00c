import { Directory, Paths } from 'expo-file-system'

/** The app's own backup folder, which goes with the app and with a wipe. */
export const deviceBackupFolder = (): Directory =>
  new Directory(Paths.document, 'backups')

export async function removeDeviceBackupFolder(): Promise<void> {
  const folder = deviceBackupFolder()
  if (folder.exists) folder.delete()
}
