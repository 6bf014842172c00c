import { useIsFocused, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'

export interface LeaveQuestion {
  isAsked: boolean
  leave: () => void
  stay: () => void
}

/** Holds back the header's button, Android's Back and the swipe while there is something to lose. */
export function useLeaveQuestion(hasWork: boolean): LeaveQuestion {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [held, setHeld] = useState<{ go: () => void } | null>(null)
  usePreventRemove(hasWork && isFocused, ({ data: { action } }) => {
    const go = () => navigation.dispatch(action)
    if (action.type === 'GO_BACK' || action.type === 'POP') setHeld({ go })
    else go()
  })
  return {
    isAsked: held !== null,
    leave() {
      setHeld(null)
      held?.go()
    },
    stay: () => setHeld(null),
  }
}
