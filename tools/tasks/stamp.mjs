import { createHash } from 'node:crypto'
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'

import { ROOT } from './shell.mjs'

function filesUnder(path) {
  const full = join(ROOT, path)
  if (!existsSync(full)) return []
  return statSync(full).isDirectory()
    ? readdirSync(full).flatMap(name => filesUnder(join(path, name)))
    : [path]
}

export function digest(inputs) {
  const hash = createHash('sha256')
  for (const file of inputs.flatMap(filesUnder)) {
    if (/\.test\.tsx?$/.test(file)) continue
    hash.update(file).update(readFileSync(join(ROOT, file)))
  }
  return hash.digest('hex')
}

/** Does `work` unless `stampFile` shows that it was done for these very inputs. */
export function whenChanged(stampFile, inputs, work) {
  const path = join(ROOT, stampFile)
  const current = digest(inputs)
  if (existsSync(path) && readFileSync(path, 'utf8') === current) return
  work()
  writeFileSync(path, current)
}
