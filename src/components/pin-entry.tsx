import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'

import { useAction } from '@src/hooks/use-action'
import { useSecretScreen } from '@src/hooks/use-secret-screen'

import { PinPad } from './kit/pin-pad'
import { Text } from './kit/text'

export interface PinEntryProps {
  /** What is left of a lock-out. */
  waitSeconds: number
  /** A rejection is shown under the cells. */
  onPin: (pin: string) => unknown
  /** If given, it is tried as the pad appears, and again from its key. */
  onBiometrics?: () => Promise<void>
}

const formatWait = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

/** A PIN pad with its busy, refused and locked-out states. */
export function PinEntry({ waitSeconds, onPin, onBiometrics }: PinEntryProps) {
  // A recording would show which keys light up.
  useSecretScreen()
  const [pin, setPin] = useState('')
  const attempt = useAction(async (check: () => unknown) => {
    try {
      await check()
    } finally {
      setPin('')
    }
  })
  const isWaiting = waitSeconds > 0
  const offersBiometrics = onBiometrics !== undefined

  const tryBiometrics = useEffectEvent(() => {
    if (onBiometrics && !isWaiting) void attempt.run(onBiometrics)
  })
  useEffect(() => tryBiometrics(), [offersBiometrics])

  // The pad stays live during a lock-out, for the wipe PIN.
  return (
    <View className="gap-2">
      <View className="min-h-[20px]">
        {isWaiting && (
          <Text role="timer" variant="small" tone="danger" center tabular>
            Too many tries. Try again in {formatWait(waitSeconds)}.
          </Text>
        )}
      </View>
      <PinPad
        value={pin}
        onChange={setPin}
        onComplete={entered => attempt.run(() => onPin(entered))}
        error={isWaiting ? null : attempt.error}
        disabled={attempt.busy}
        onBiometrics={onBiometrics && (() => attempt.run(onBiometrics))}
      />
    </View>
  )
}
