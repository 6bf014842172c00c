/**
 * Resolves once no other copy of the app can write to its storage, and calls
 * `onWait` if it has to wait for that. A phone runs one copy.
 */
export async function becomeSoleInstance(_onWait: () => void): Promise<void> {}
