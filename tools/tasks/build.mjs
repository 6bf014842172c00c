import { availableParallelism } from 'node:os'

import { prepareSource } from './prepare.mjs'
import { run } from './shell.mjs'
import { whenChanged } from './stamp.mjs'

const APP_SOURCES = [
  'app',
  'src',
  'public',
  'index.ts',
  'global.css',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'tools/metro',
  'tailwind.config.js',
  'package.json',
  'patches',
]

// Left to itself, Metro uses only one of two cores.
const WORKERS = ['--max-workers', String(Math.min(availableParallelism(), 8))]

const expoExport = (args, env) =>
  run('expo', ['export', ...WORKERS, ...args], { EXPO_OFFLINE: '1', ...env })

/** The demo: the development variant, without its stories. */
export function buildWeb() {
  prepareSource()
  whenChanged('dist/web/.sources', APP_SOURCES, () =>
    expoExport(['--platform', 'web', '--output-dir', 'dist/web'], {
      APP_VARIANT: 'development',
      APP_STORIES: 'off',
    }),
  )
}

/** The production bundles of both phones, as text, and their check. */
export function exportPhoneBundles() {
  prepareSource()
  expoExport(
    [
      '-p',
      'ios',
      '-p',
      'android',
      '--no-bytecode',
      '--output-dir',
      'dist/phones',
    ],
    { APP_VARIANT: 'production' },
  )
  run('tsx', ['tools/checks/main.ts'])
}
