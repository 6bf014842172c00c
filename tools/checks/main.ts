// Checks the production bundles in dist/phones, and prints their sizes.
import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'

import { faultsOf } from './bundle'

const EXPORT = join(__dirname, '../../dist/phones')

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`

const { fileMetadata } = JSON.parse(
  readFileSync(join(EXPORT, 'metadata.json'), 'utf8'),
)

for (const platform of ['ios', 'android']) {
  const files: { bundle: string; assets: { path: string }[] } =
    fileMetadata[platform]
  const bundle = readFileSync(join(EXPORT, files.bundle))
  const text = bundle.toString()
  const assetBytes = [...new Set(files.assets.map(({ path }) => path))].reduce(
    (sum, path) => sum + statSync(join(EXPORT, path)).size,
    0,
  )
  console.log(
    `${platform}: ${megabytes(bundle.length)} of JavaScript`,
    `(${megabytes(gzipSync(bundle).length)} gzipped)`,
    `in ${text.split('\n__d(').length - 1} modules,`,
    `${megabytes(assetBytes)} of fonts and images`,
  )
  const faults = faultsOf(text)
  for (const fault of faults) console.error(`  ${fault}`)
  if (faults.length > 0) process.exitCode = 1
  else console.log('  No practice or story code, and no unknown host.')
}
