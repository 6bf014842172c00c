import { createReadStream, statSync } from 'node:fs'
import type { RequestListener } from 'node:http'
import { extname, join, posix } from 'node:path'

const BUILD = join(__dirname, '../../dist/web')

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.png': 'image/png',
  '.ico': 'image/x-icon',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
}

function fileFor(url: string): string {
  const path = decodeURIComponent(url.split('?')[0]!).replaceAll('\\', '/')
  const file = join(BUILD, posix.normalize(`/${path}`))
  const exists = statSync(file, { throwIfNoEntry: false })?.isFile()
  return exists ? file : join(BUILD, 'index.html')
}

/** Serves the web build. Any path that is no file is a route of the app. */
export const appSite: RequestListener = (request, response) => {
  let file: string
  try {
    file = fileFor(request.url ?? '/')
  } catch {
    return void response.writeHead(400).end()
  }
  const type = extname(file)
  response.writeHead(200, {
    'Content-Type': TYPES[type] ?? 'application/octet-stream',
    // Every other file has its hash in its name.
    'Cache-Control': type === '.html' ? 'no-store' : 'max-age=31536000',
    'X-Frame-Options': 'DENY',
  })
  createReadStream(file)
    .on('error', () => response.destroy())
    .pipe(response)
}
