const { phone } = require('../tools/testing/phone')

module.exports = {
  authenticateAsync: async () => {
    phone.prompts += 1
    return phone.finger === 'cancel'
      ? { success: false, error: 'user_cancel' }
      : { success: true }
  },
}
