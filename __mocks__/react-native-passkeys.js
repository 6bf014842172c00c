// A passkey provider with PRF, whose answers and errors have the shapes of the
// library's Android module. Its passkeys outlast the app, as a synced one's do.
const { createHash, createHmac, randomBytes } = require('node:crypto')

const blank = () => ({
  /** By credential id: `{ name, secret }`. */
  passkeys: new Map(),
  /** The id that the user chooses when asked for any. By default the newest. */
  chosen: null,
  /** 'prf', 'no-prf' or 'cancel'. */
  manner: 'prf',
  prompts: 0,
})

const provider = (globalThis.testPasskeys ??= blank())

function showPrompt(code) {
  provider.prompts += 1
  if (provider.manner === 'cancel') throw refusal(code, 'UserCancelled')
}

const refusal = (code, message) => Object.assign(new Error(message), { code })

/** WebAuthn's PRF: CTAP's hmac-secret over a hash of the input. */
function evaluate(secret, input) {
  const salt = createHash('sha256')
    .update('WebAuthn PRF\0')
    .update(Buffer.from(input, 'base64url'))
    .digest()
  return createHmac('sha256', secret).update(salt).digest('base64url')
}

module.exports = {
  provider,
  resetProvider: () => Object.assign(provider, blank()),
  isSupported: () => true,

  async create({ user }) {
    showPrompt('Passkey Create')
    const id = randomBytes(16).toString('base64url')
    provider.passkeys.set(id, { name: user.name, secret: randomBytes(32) })
    const prf = { enabled: provider.manner === 'prf', results: null }
    return { id, rawId: id, clientExtensionResults: { prf } }
  },

  async get({ allowCredentials, extensions }) {
    showPrompt('Passkey Get')
    const id =
      allowCredentials?.[0]?.id ??
      provider.chosen ??
      [...provider.passkeys.keys()].at(-1)
    const passkey = provider.passkeys.get(id)
    if (!passkey) throw refusal('Passkey Get', 'NoCredentials')
    const first = evaluate(passkey.secret, extensions.prf.eval.first)
    const prf = provider.manner === 'prf' ? { results: { first } } : null
    return { id, rawId: id, clientExtensionResults: { prf } }
  },
}
