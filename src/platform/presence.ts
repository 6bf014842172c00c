import { AppState } from 'react-native'

/** `inactive`: on iOS, under a system prompt or in the app switcher. */
export type Presence = 'active' | 'inactive' | 'background'

/** In a browser, a hidden tab is in the background. */
export function onPresenceChange(
  listener: (presence: Presence) => void,
): () => void {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active' || state === 'background' ? state : 'inactive'),
  )
  return () => subscription.remove()
}
