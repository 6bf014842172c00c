import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  SECURITY_LEVEL,
  setGenericPassword,
  type SetOptions,
  STORAGE_TYPE,
} from 'react-native-keychain'

import type { KeyValueStore } from '@src/lib/storage/key-value'

export const hasSecureStore: boolean = true

export const KEYCHAIN_ACCOUNT = 'wallet'

export const THIS_DEVICE_ONLY: SetOptions = {
  // The iOS default would move the item to another phone with a backup.
  accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  // An emulator has no secure hardware.
  securityLevel: __DEV__ ? SECURITY_LEVEL.ANY : SECURITY_LEVEL.SECURE_HARDWARE,
}

export const keychain: KeyValueStore = {
  // Without `skipUIAuth`, iOS would ask for a face in order to list.
  keys: () => getAllGenericPasswordServices({ skipUIAuth: true }),
  async get(service) {
    const item = await getGenericPassword({ service })
    return item ? item.password : null
  },
  async set(service, value) {
    await setGenericPassword(KEYCHAIN_ACCOUNT, value, {
      ...THIS_DEVICE_ONLY,
      service,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
  },
  async remove(services) {
    for (const service of services) await resetGenericPassword({ service })
  },
}
