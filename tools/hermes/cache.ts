import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, renameSync } from 'node:fs'
import { join } from 'node:path'

export const ROOT = join(__dirname, '../..')

const CACHE = join(ROOT, '.cache/hermes')

/** The path of the file that `write` makes. It runs only if these inputs are new. */
export function cached(
  inputs: unknown[],
  extension: string,
  write: (path: string) => void,
): string {
  const name = createHash('sha256').update(JSON.stringify(inputs)).digest('hex')
  const path = join(CACHE, `${name}.${extension}`)
  if (!existsSync(path)) {
    mkdirSync(CACHE, { recursive: true })
    // Under another name first, since two runs may share the cache.
    write(`${path}.${process.pid}`)
    renameSync(`${path}.${process.pid}`, path)
  }
  return path
}
