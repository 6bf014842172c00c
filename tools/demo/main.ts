import { startDemo } from './server'

const port = Number(process.env.PORT ?? 8080)

startDemo({ port, mineEveryMs: 30_000, withSample: true }).then(
  ({ url }) =>
    console.log(`
The demo is running on a practice chain, with coins that are worth nothing.

  App              ${url}
  Stand-in signer  ${url}/signer
  Practice chain   ${url}/practice

A block is mined every 30 seconds. Press Ctrl+C to stop.`),
  (error: NodeJS.ErrnoException) => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Choose another, as in: PORT=8090 npm run demo`
        : error.message,
    )
    process.exit(1)
  },
)
