import { today } from '../../src/lib/prices/day'
import { BUNDLE_PATH, LOCAL_SOURCES } from './bundle-file'
import { PUBLISHERS } from './publishers'
import { refreshPrices } from './refresh'

refreshPrices(process.argv.slice(2), {
  bundlePath: BUNDLE_PATH,
  localSources: LOCAL_SOURCES,
  publishers: PUBLISHERS,
  now: today(),
}).then(
  lines => lines.forEach(line => console.log(line)),
  (error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  },
)
