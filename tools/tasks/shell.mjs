import { spawnSync } from 'node:child_process'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter)

/** Runs a program in the project's folder, and tells whether it succeeded. */
export function attempt(program, args = [], env = {}) {
  const { status } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...process.env, PATH, EXPO_NO_TELEMETRY: '1', ...env },
  })
  return status === 0
}

/** Runs a program, and ends this one if it fails. */
export function run(program, args, env) {
  if (!attempt(program, args, env)) process.exit(1)
}
