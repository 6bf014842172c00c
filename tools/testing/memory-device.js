const { scryptSync } = require('node:crypto')

const { portableSuite } = require('../../src/lib/crypto/portable-suite')

/** A `KeyValueStore` that shows its `items`, and lists the keys written in `writes`. */
function memoryStore() {
  const store = {
    items: new Map(),
    writes: [],
    keys: async () => [...store.items.keys()],
    get: async key => store.items.get(key) ?? null,
    async set(key, value) {
      store.writes.push(key)
      store.items.set(key, value)
    },
    remove: async keys => keys.forEach(key => store.items.delete(key)),
  }
  return store
}

/** A `Device` with a trifling scrypt, whose clock moves only through `now`. */
function memoryDevice() {
  let biometricCopy = null
  const device = {
    now: 0,
    keychain: memoryStore(),
    rows: memoryStore(),
    biometrics: {
      write: async value => void (biometricCopy = value),
      read: async () => biometricCopy,
      remove: async () => void (biometricCopy = null),
    },
    crypto: {
      ...portableSuite,
      scrypt: async (password, salt) =>
        scryptSync(password, salt, 32, { N: 2 }),
    },
    uptime: () => device.now,
    removeFiles: async () => {},
  }
  return device
}

module.exports = { memoryDevice, memoryStore }
