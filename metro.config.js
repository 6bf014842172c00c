const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const { resolveRequest } = require('./tools/metro/replacements')

const isDevelopment =
  (process.env.APP_VARIANT ?? 'development') === 'development'
const hasStories = isDevelopment && process.env.APP_STORIES !== 'off'

const config = getDefaultConfig(__dirname)
const { resolver, transformer } = config

transformer.babelTransformerPath =
  require.resolve('react-native-svg-transformer/expo')
resolver.assetExts = [
  ...resolver.assetExts.filter(ext => ext !== 'svg'),
  'wasm',
]

// A `.dev.ts` twin replaces its plain file in the development variant alone,
// which keeps the practice chain's code out of every other bundle.
resolver.sourceExts = [
  ...(isDevelopment ? ['dev.ts', 'dev.tsx'] : []),
  ...resolver.sourceExts,
  'svg',
]
resolver.blockList = [
  resolver.blockList,
  hasStories ? [] : /[\\/]app[\\/]\(dev\)[\\/].*/,
  isDevelopment ? [] : /[\\/]\(practice\)[\\/].*/,
].flat()
resolver.resolveRequest = resolveRequest

// A module loads when it is first used, so that the lock screen waits for no
// curve, descriptor or price code.
// That costs a call of `require` at each use of an import, which the inner
// loops of these libraries cannot afford.
const INNER_LOOPS =
  /node_modules[\\/](@noble|@scure|bitcoinjs-lib|bip174|uint8array-tools|varuint-bitcoin|valibot|qrcode|cborg|jpeg-js)[\\/]/
const blockList = new Proxy({}, { has: (_, path) => INNER_LOOPS.test(path) })
transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
})

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
})
