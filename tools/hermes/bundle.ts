import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { transformSync } from '@babel/core'
import { version } from '@react-native/babel-preset/package.json'
import { build, type Plugin } from 'esbuild'

import { cached, ROOT } from './cache'

export type Engine = 'hermes' | 'node'

const PRESET = '@react-native/babel-preset'
const PRESET_OPTIONS = {
  dev: false,
  enableBabelRuntime: false,
  disableImportExportTransform: true,
}

/** File by file, as Metro does, so that an edit costs one file's time. */
const throughBabel: Plugin = {
  name: 'babel',
  setup({ onLoad }) {
    onLoad({ filter: /\.[cm]?[jt]s$/ }, ({ path }) => {
      const source = readFileSync(path, 'utf8')
      const output = cached([version, PRESET_OPTIONS, source], 'js', target => {
        const { code } = transformSync(source, {
          filename: path,
          presets: [[PRESET, PRESET_OPTIONS]],
          configFile: false,
          babelrc: false,
          compact: false,
        })!
        writeFileSync(target, code!)
      })
      return { contents: readFileSync(output), loader: 'js' }
    })
  },
}

/** A script that gives the global `jobInput` to the `run` of a file, and prints the outcome as JSON. */
export async function bundleJob(file: string, engine: Engine): Promise<string> {
  const isHermes = engine === 'hermes'
  const contents = `
    ${isHermes ? "import './tools/hermes/phone-globals'" : ''}
    import './src/platform/polyfills'
    import { run } from ${JSON.stringify(file)}
    Promise.resolve(jobInput).then(run).then(
      function (output) { return { output: output } },
      function (error) { return { failure: String(error.stack || error) } }
    ).then(function (outcome) { console.log(JSON.stringify(outcome)) })`
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: ROOT },
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'browser',
    logLevel: 'silent',
    define: { global: 'globalThis' },
    alias: { 'expo-crypto': join(__dirname, 'weak-random.ts') },
    plugins: isHermes ? [throughBabel] : [],
    // This Hermes reads `let` as `var`, which would break esbuild's own helpers.
    supported: { 'const-and-let': !isHermes },
  })
  return outputFiles[0]!.text
}
