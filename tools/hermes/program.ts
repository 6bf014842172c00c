import { execFile, execFileSync, spawnSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { bundleJob, type Engine } from './bundle'
import { cached, ROOT } from './cache'

const FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
}
const HERMES = join(
  ROOT,
  'node_modules/hermes-engine-cli',
  FOLDERS[process.platform] ?? 'linux64-bin',
  'hermes',
)

export const NO_HERMES = 'hermes-engine-cli has no build for this machine'

/** It is built for x86-64 only. */
export const canRunHermes = (): boolean =>
  spawnSync(HERMES, ['--version']).status === 0

/** The locales that a job may format numbers in. */
export const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR']

const bytecodeOf = (script: string) =>
  cached([script], 'hbc', path =>
    execFileSync(HERMES, ['-O', '-w', '-emit-binary', '-out', path, script]),
  )

const declare = (name: string, value: unknown) =>
  `var ${name} = JSON.parse(${JSON.stringify(JSON.stringify(value))});\n`

/** Each call is a new process, and so starts cold. */
export type Program<Output> = () => Promise<{
  output: Output
  /** The share of its life in which it had a core. Only Hermes reports it; else 1. */
  cpuShare: number
}>

/**
 * A program that calls the `run` of a file with `input`. On Hermes it is
 * optimised bytecode, as in a release build.
 */
export async function compile<Run extends (input: never) => unknown>(
  file: string,
  engine: Engine,
  input: Parameters<Run>[0],
): Promise<Program<Awaited<ReturnType<Run>>>> {
  if (engine === 'hermes' && !canRunHermes()) throw new Error(NO_HERMES)
  const samples = LOCALES.map(id => [id, (1234567.8).toLocaleString(id)])
  const source =
    declare('jobInput', input) +
    declare('numberSamples', Object.fromEntries(samples)) +
    (await bundleJob(file, engine))
  const script = cached([source], 'js', path => writeFileSync(path, source))
  const [program, ...args] =
    engine === 'hermes'
      ? [HERMES, '-Xmicrotask-queue', '-gc-print-stats', bytecodeOf(script)]
      : [process.execPath, '--expose-gc', script]
  return async () => {
    const { stdout, stderr } = await promisify(execFile)(program, args, {
      maxBuffer: 2 ** 28,
    })
    const { output, failure } = JSON.parse(stdout)
    if (failure) throw new Error(`On ${engine}: ${failure}`)
    const seconds = (name: string) =>
      Number(new RegExp(`"${name}": ([\\d.]+)`).exec(stderr)?.[1] ?? 1)
    const cpuShare = seconds('totalCPUTime') / seconds('totalTime')
    return { output, cpuShare: Math.min(1, cpuShare) }
  }
}
