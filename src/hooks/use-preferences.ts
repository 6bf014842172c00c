import { useSyncExternalStore } from 'react'

import { getPreferences, type Preferences } from '@src/state/preferences'
import { subscribeToRecords } from '@src/state/records'

export const usePreferences = (): Preferences =>
  useSyncExternalStore(subscribeToRecords, getPreferences)
