import { browserStore } from './browser-store'

/** Any script on this origin, and anyone with the browser's files, can read these items. */
export const hasSecureStore: boolean = false

export const keychain = browserStore('keychain')
