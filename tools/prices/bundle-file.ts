import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs'
import { dirname, join } from 'node:path'

import { EMPTY_BUNDLE, type PriceBundle } from '../../src/lib/prices/bundle'

export const BUNDLE_PATH = join(
  __dirname,
  '../../src/assets/prices.generated.json',
)

/** Source files for offline runs. They lie beside the project, if anywhere. */
export const LOCAL_SOURCES = join(__dirname, '../../../shared/prices')

export const readBundle = (path: string): PriceBundle =>
  existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : EMPTY_BUNDLE

/** An unchanged file keeps its time stamp, so that nothing is rebuilt for it. */
export function writeBundle(path: string, bundle: PriceBundle) {
  const text = JSON.stringify(bundle)
  if (existsSync(path) && readFileSync(path, 'utf8') === text) return
  mkdirSync(dirname(path), { recursive: true })
  const draft = `${path}.${process.pid}`
  writeFileSync(draft, text)
  renameSync(draft, path)
}
