import { useEffect } from 'react'

import { useLockOut } from '@src/hooks/use-lock-out'
import { LockScreen } from '@src/screens/lock/lock-screen'
import { useSecurity } from '@src/state/security-status'
import {
  offerBiometrics,
  unlockWithBiometrics,
  unlockWithPin,
} from '@src/state/unlock'

export default function LockRoute() {
  const hasBiometrics = useSecurity(state => state.hasBiometrics)
  useEffect(() => void offerBiometrics(), [])
  return (
    <LockScreen
      waitSeconds={useLockOut()}
      onPin={unlockWithPin}
      onBiometrics={hasBiometrics ? unlockWithBiometrics : undefined}
    />
  )
}
