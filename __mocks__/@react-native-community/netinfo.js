const listeners = new Set()
let state = { isConnected: true }

// As in the library, a listener hears the present state, and then each change.
module.exports = {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener)
    void Promise.resolve().then(() => listener(state))
    return () => listeners.delete(listener)
  },
  /** For tests: airplane mode is `setConnected(false)`. */
  setConnected(isConnected) {
    state = { isConnected }
    listeners.forEach(listener => listener(state))
  },
}
