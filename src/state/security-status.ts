import { create } from 'zustand'

import type { ProfileSlot } from '@src/lib/vault/slots'

import { onLock } from './session'

interface SecurityStatus {
  hasDecoyPin: boolean
  hasWipePin: boolean
  hasBiometrics: boolean
  /** Ids of the SecretRecords that this profile's wallets need and the keychain lacks. */
  missingSecrets: string[]
}

const UNKNOWN: SecurityStatus = {
  hasDecoyPin: false,
  hasWipePin: false,
  hasBiometrics: false,
  missingSecrets: [],
}

/** What the open profile may know of its own protection. */
export const useSecurity = create<SecurityStatus>(() => UNKNOWN)

onLock(() => useSecurity.setState(UNKNOWN))

export const emergencyPinsOf = ({ hasDecoyPin, wipePin }: ProfileSlot) => ({
  hasDecoyPin,
  hasWipePin: wipePin !== null,
})

export function markSecret(id: string, isMissing: boolean): void {
  useSecurity.setState(({ missingSecrets }) => ({
    missingSecrets: [
      ...missingSecrets.filter(other => other !== id),
      ...(isMissing ? [id] : []),
    ],
  }))
}
