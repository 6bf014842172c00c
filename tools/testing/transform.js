const { createHash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const { extname } = require('node:path')

const { transformSync } = require('esbuild')

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' }
const SELF = readFileSync(__filename)

/** Jest transformer for code that needs no Babel plugin: esbuild is far quicker. */
module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha256').update(SELF).update(file).update(source).digest('hex'),
  process: (source, file) =>
    transformSync(source, {
      loader: LOADERS[extname(file)] ?? 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: file.includes('node_modules') ? false : 'inline',
      sourcefile: file,
    }),
}
