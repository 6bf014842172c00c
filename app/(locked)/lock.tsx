import { useEffect } from 'react'

import { useLockOut } from '@src/hooks/use-lock-out'
import { LockScreen } from '@src/screens/lock/lock-screen'
import { usePresence } from '@src/state/auto-lock'
import { useSecurity } from '@src/state/security-status'
import {
  offerBiometrics,
  unlockWithBiometrics,
  unlockWithPin,
} from '@src/state/unlock'

export default function LockRoute() {
  const hasBiometrics = useSecurity(state => state.hasBiometrics)
  // A prompt would fail in the background, so it waits for the user's return.
  const hasLeft = usePresence(state => state.hasLeft)
  useEffect(() => void offerBiometrics(), [])
  return (
    <LockScreen
      waitSeconds={useLockOut()}
      onPin={unlockWithPin}
      onBiometrics={
        hasBiometrics && !hasLeft ? unlockWithBiometrics : undefined
      }
    />
  )
}
