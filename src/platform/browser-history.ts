/** A phone has no history besides the navigator's: see this file's twin. */
export const holdHistory: (path: string, onBack: () => void) => () => void =
  () => () => {}
