const { createHash } = require('node:crypto')
const { transformSync } = require('esbuild')

/** Jest transformer for plain TypeScript: esbuild is far quicker than Babel. */
module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha256').update(file).update(source).digest('hex'),
  process: (source, file) =>
    transformSync(source, {
      loader: file.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: file.includes('node_modules') ? false : 'inline',
      sourcefile: file,
    }),
}
