import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const VARIANTS = {
  development: { name: 'Bitcoin Wallet Dev', idSuffix: '.dev' },
  staging: { name: 'Bitcoin Wallet Staging', idSuffix: '.staging' },
  production: { name: 'Bitcoin Hardware Wallet', idSuffix: '' },
}

const variant = process.env.APP_VARIANT ?? 'development'
if (!(variant in VARIANTS)) {
  throw new Error(
    `APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}`,
  )
}
const { name, idSuffix } = VARIANTS[variant as keyof typeof VARIANTS]
const appId = `org.bitcoinhardwarewallet.app${idSuffix}`

const config: ExpoConfig = {
  name,
  slug: 'bitcoin-hardware-wallet',
  scheme: 'bitcoin-hardware-wallet',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId },
  android: { package: appId },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
}

export default config
