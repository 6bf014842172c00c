/**
 * Keeps the browser at `path` and reports each try to leave it, until the returned
 * function is called. The router follows the history without asking a nested screen.
 * A browser without the Navigation API just leaves.
 */
export function holdHistory(path: string, onBack: () => void): () => void {
  function onNavigate(event: NavigateEvent) {
    // The router may still be on its way back here.
    const isAway = new URL(event.destination.url).pathname !== path
    if (event.navigationType === 'traverse' && event.cancelable && isAway) {
      event.preventDefault()
      onBack()
    }
  }
  window.navigation?.addEventListener('navigate', onNavigate)
  return () => window.navigation?.removeEventListener('navigate', onNavigate)
}
