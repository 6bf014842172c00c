const { phone } = require('../../tools/testing/phone')

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024

const step = (action, key) => phone.beforeStep({ store: 'rows', action, key })

module.exports = {
  async getAllKeys() {
    await step('keys')
    return [...phone.rows.keys()]
  },
  // Android stores a larger row without complaint, and cannot read it back.
  async getItem(key) {
    await step('get', key)
    const value = phone.rows.get(key) ?? null
    if (value?.length > ANDROID_ROW_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow')
    }
    return value
  },
  async setItem(key, value) {
    await step('set', key)
    phone.rows.set(key, value)
  },
  // On iOS, the keys go one by one.
  async multiRemove(keys) {
    for (const key of keys) {
      await step('remove', key)
      phone.rows.delete(key)
    }
  },
}
