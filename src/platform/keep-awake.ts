import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

/** Keeps the screen on until the returned function is called, if the system allows it. */
export function keepAwake(holder: string): () => void {
  const active = activateKeepAwakeAsync(holder)
  active.catch(() => {})
  return () =>
    void active.then(() => deactivateKeepAwake(holder)).catch(() => {})
}
