// A page that loaded with no network came from this computer, and its server
// may be here too.
const loadedWithoutNetwork = !navigator.onLine

/** Not through netinfo, which in Chromium ignores the `offline` event. */
export function watchConnectivity(
  listener: (isConnected: boolean) => void,
): () => void {
  const report = () => listener(navigator.onLine || loadedWithoutNetwork)
  const watching = new AbortController()
  window.addEventListener('online', report, watching)
  window.addEventListener('offline', report, watching)
  report()
  return () => watching.abort()
}
