const { Platform } = require('react-native')

const { phone } = require('../tools/testing/phone')

const enums = jest.requireActual(
  '../node_modules/react-native-keychain/src/enums',
)

const step = (action, key) =>
  phone.beforeStep({ store: 'keychain', action, key })
const failure = code => Object.assign(new Error(code), { code })

function prompt() {
  phone.prompts += 1
  if (phone.finger === 'cancel') throw failure('E_AUTH_CANCELED')
}

module.exports = {
  ...enums,
  // As on iOS: the old item is deleted, and only then is the new one added.
  async setGenericPassword(username, password, { service, ...options }) {
    if (!username || !password) throw failure('E_INVALID_PARAMETERS')
    if (options.accessControl && Platform.OS === 'android') prompt()
    if (phone.keychain.has(service)) await step('remove', service)
    phone.keychain.delete(service)
    await step('set', service)
    phone.keychain.set(service, { username, password, ...options })
    return { service, storage: 'keychain' }
  },
  async getGenericPassword({ service }) {
    await step('get', service)
    const item = phone.keychain.get(service)
    if (!item) return false
    if (item.accessControl) {
      if (phone.finger !== 'invalidated') prompt()
      else if (Platform.OS === 'ios') return false
      else throw failure('E_AUTH_INVALIDATED')
    }
    return { service, username: item.username, password: item.password }
  },
  async resetGenericPassword({ service }) {
    if (phone.keychain.has(service)) await step('remove', service)
    phone.keychain.delete(service)
    return true
  },
  // With `skipUIAuth`, iOS leaves out the items that would need a prompt.
  async getAllGenericPasswordServices({ skipUIAuth } = {}) {
    await step('keys')
    const skips = skipUIAuth && Platform.OS === 'ios'
    return [...phone.keychain]
      .filter(([, item]) => !(skips && item.accessControl))
      .map(([service]) => service)
  },
  getSupportedBiometryType: async () => 'Fingerprint',
}
