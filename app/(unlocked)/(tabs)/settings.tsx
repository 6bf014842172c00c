import { router } from 'expo-router'

import { useAction } from '@src/hooks/use-action'
import { usePreferences } from '@src/hooks/use-preferences'
import { SettingsScreen } from '@src/screens/settings/settings-screen'
import { setPreferences } from '@src/state/preferences'
import { lock } from '@src/state/session'

export default function SettingsRoute() {
  const saving = useAction(setPreferences)
  return (
    <SettingsScreen
      preferences={usePreferences()}
      error={saving.error}
      onChange={saving.run}
      onOpen={page => router.push(`/settings/${page}`)}
      onLock={lock}
    />
  )
}
