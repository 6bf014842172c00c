import { Platform } from 'react-native'
import { isSupported } from 'react-native-passkeys'

const FIRST_IOS_WITH_PRF = 18

/** Null where this build or this system cannot have a passkey with PRF. */
export async function findPasskeyDomain(): Promise<string | null> {
  const isTooOld =
    Platform.OS === 'ios' && parseInt(Platform.Version) < FIRST_IOS_WITH_PRF
  if (isTooOld || !isSupported()) return null
  return process.env.EXPO_PUBLIC_PASSKEY_DOMAIN || null
}
