#!/usr/bin/env node
// The installed command. Metro cannot build an app that lies inside another
// project's node_modules, so the demo runs from a copy in the user's cache.
import { spawnSync } from 'node:child_process'
import { cpSync } from 'node:fs'
import { homedir } from 'node:os'
import { basename, join } from 'node:path'

import { ROOT } from './tasks/shell.mjs'
import { digest } from './tasks/stamp.mjs'

const cache = process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache')
const version = digest(['package.json', 'app', 'src', 'tools']).slice(0, 12)
const copy = join(cache, 'bitcoin-hardware-wallet', version)

cpSync(ROOT, copy, {
  recursive: true,
  filter: path => !['node_modules', '.git'].includes(basename(path)),
})
const { status } = spawnSync(
  process.execPath,
  [join(copy, 'tools/run.mjs'), 'demo'],
  { stdio: 'inherit' },
)
process.exit(status ?? 1)
