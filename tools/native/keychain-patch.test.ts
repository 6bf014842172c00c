import { readFileSync } from 'node:fs'
import { join } from 'node:path'

const source = name =>
  readFileSync(
    join(
      __dirname,
      '../../node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain',
      `${name}.kt`,
    ),
    'utf8',
  )

describe('the patch to react-native-keychain is applied', () => {
  const storage = source('cipherStorage/CipherStorageKeystoreAesGcm')

  test('a read neither deletes nor makes a Keystore key', () => {
    const [read] = storage.match(/override fun decrypt\([^]*?\/\/ endregion/)
    expect(read).toContain('key = existingKey(safeAlias)')
    expect(read).not.toMatch(/extractGeneratedKey|removeKey|deleteEntry/)
  })

  test('the biometric key takes no passcode, lasts one use, and ends with a new finger', () => {
    expect(storage).not.toMatch(/DEVICE_CREDENTIAL|validityDuration/i)
    expect(storage).toContain('setInvalidatedByBiometricEnrollment(true)')
    expect(source('resultHandler/ResultHandlerInteractiveBiometric')).toContain(
      'BiometricPrompt.CryptoObject(cipher)',
    )
  })
})
