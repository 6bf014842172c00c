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
transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
})
