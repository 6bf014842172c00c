import { readFile } from 'node:fs/promises'
import type { RequestListener } from 'node:http'
import { join } from 'node:path'

import { build } from 'esbuild'

const PAGE = join(__dirname, 'page')
const FONTS = join(__dirname, '../../src/assets/fonts')

let script: Promise<Uint8Array> | undefined

const bundle = () =>
  (script ??= build({
    entryPoints: [join(PAGE, 'main.ts')],
    inject: [join(PAGE, 'buffer-global.ts')],
    define: { global: 'globalThis', process: '{"env":{}}' },
    bundle: true,
    write: false,
    logLevel: 'error',
  }).then(({ outputFiles }) => outputFiles[0]!.contents))

const file =
  (...path: string[]) =>
  () =>
    readFile(join(...path))

const ROUTES = new Map<string, [type: string, () => Promise<Uint8Array>]>([
  ['', ['text/html; charset=utf-8', file(PAGE, 'index.html')]],
  ['style.css', ['text/css', file(PAGE, 'style.css')]],
  ['main.js', ['text/javascript; charset=utf-8', bundle]],
  ['regular.ttf', ['font/ttf', file(FONTS, 'Inter_400Regular.ttf')]],
  ['bold.ttf', ['font/ttf', file(FONTS, 'Inter_700Bold.ttf')]],
])

/** Serves the stand-in signer's page, for paths under /signer. */
export const signerSite: RequestListener = (request, response) => {
  const name = (request.url ?? '').split('?')[0]!.replace(/^\/signer\/?/, '')
  const route = ROUTES.get(name)
  if (!route) return void response.writeHead(404).end()
  const [type, load] = route
  load().then(
    body => response.writeHead(200, { 'Content-Type': type }).end(body),
    error => response.writeHead(500).end(String(error)),
  )
}
