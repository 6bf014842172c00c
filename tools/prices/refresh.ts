import { existsSync } from 'node:fs'
import { parseArgs } from 'node:util'

import { formatDay, type Day } from '../../src/lib/prices/day'
import { buildBundle } from './build-bundle'
import { readBundle, writeBundle } from './bundle-file'
import { checkFresh } from './checks'
import { download, readFolder, type Publishers } from './publishers'

const USAGE = `Usage: npm run prices -- [options]

Downloads daily prices and writes the file that the app bundles.

  --from DIR       read the publishers' files from a folder instead
  --offline        never download: use ../shared/prices, or keep what is there
  --best-effort    if the download fails, keep what is there
  --require-fresh  as --best-effort, but fail if it is empty or over a week old`

interface Surroundings {
  bundlePath: string
  localSources: string
  publishers: Publishers
  now: Day
}

/** Runs the command, and returns the lines to print. */
export async function refreshPrices(
  args: string[],
  { bundlePath, localSources, publishers, now }: Surroundings,
): Promise<string[]> {
  const { values: flags } = parseArgs({
    args,
    options: {
      from: { type: 'string' },
      offline: { type: 'boolean' },
      'best-effort': { type: 'boolean' },
      'require-fresh': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  })
  if (flags.help) return [USAGE]

  const lines: string[] = []
  const folder =
    flags.from ??
    (flags.offline && existsSync(localSources) ? localSources : null)
  let bundle = null
  if (folder) bundle = await buildBundle(readFolder(folder), now)
  else if (!flags.offline)
    try {
      bundle = await buildBundle(await download(publishers, now), now)
    } catch (error) {
      if (!flags['best-effort'] && !flags['require-fresh']) throw error
      lines.push(`${(error as Error).message} The price file stays as it is.`)
    }

  bundle ??= readBundle(bundlePath)
  writeBundle(bundlePath, bundle)
  if (flags['require-fresh'])
    try {
      checkFresh(bundle, now)
    } catch (error) {
      throw new Error([...lines, (error as Error).message].join('\n'))
    }
  if (flags.offline) return lines
  return lines.concat(
    bundle.ranges.map(
      ({ source, first, last }) =>
        `${source}: ${formatDay(first)} to ${formatDay(last)}`,
    ),
  )
}
