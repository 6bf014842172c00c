import { isFiatCode } from '@src/lib/prices/currencies'
import {
  type ChosenPreferences,
  preferencesRecord,
} from '@src/lib/storage/preferences'
import { deviceLocale } from '@src/platform/locale'

import { practice } from './practice'
import { getRecord, updateRecords } from './records'

export type Preferences = Required<ChosenPreferences> & { locale: string }

const resolved = new WeakMap<ChosenPreferences, Preferences>()

/** The same object until a preference changes. While locked, the device's defaults. */
export function getPreferences(): Preferences {
  const chosen = getRecord(preferencesRecord)
  let preferences = resolved.get(chosen)
  if (!preferences) {
    const { tag, currency } = deviceLocale()
    preferences = {
      theme: 'system',
      unit: 'btc',
      fiatCode: currency && isFiatCode(currency) ? currency : 'USD',
      network: practice ? 'regtest' : 'mainnet',
      locale: tag,
      ...chosen,
    }
    resolved.set(chosen, preferences)
  }
  return preferences
}

export const setPreferences = (change: ChosenPreferences): Promise<void> =>
  updateRecords(edit => {
    const chosen = edit.get(preferencesRecord)
    edit.set(preferencesRecord, undefined, { ...chosen, ...change })
  })
