/**
 * The phone that the mocks of the keychain and AsyncStorage share. It lives on
 * the global object, so that it outlasts `jest.resetModules()` as a disk does.
 */
const blank = () => ({
  keychain: new Map(),
  rows: new Map(),
  /** Called with `{ store, action, key }` before each step. Throw to fail the step. */
  beforeStep: () => {},
  /** What the next prompt meets: 'match', 'cancel' or 'invalidated'. */
  finger: 'match',
  /** How many biometric prompts were shown. */
  prompts: 0,
})

const phone = (globalThis.testPhone ??= blank())

const resetPhone = () => Object.assign(phone, blank())

module.exports = { phone, resetPhone }
