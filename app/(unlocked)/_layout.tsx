import { Stack } from 'expo-router'
import { useEffect } from 'react'

import { BackupWatcher } from '@src/components/backup-watcher'
import { useResumeAfterLock } from '@src/hooks/use-resume-after-lock'
import { useSession } from '@src/state/session'
import { startSync } from '@src/state/wallet-sync'

export default function UnlockedLayout() {
  const isUnlocked = useSession(state => state.status === 'unlocked')
  useResumeAfterLock()
  useEffect(() => {
    if (isUnlocked) startSync()
  }, [isUnlocked])
  if (!isUnlocked) return null
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <BackupWatcher />
    </>
  )
}
