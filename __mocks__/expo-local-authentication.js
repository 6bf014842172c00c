const { phone } = require('../tools/testing/phone')

module.exports = {
  authenticateAsync: async () =>
    phone.finger === 'cancel'
      ? { success: false, error: 'user_cancel' }
      : { success: true },
}
