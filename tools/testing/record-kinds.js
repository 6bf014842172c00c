const { readdirSync, readFileSync } = require('node:fs')
const { join } = require('node:path')

const DECLARATION = /^export const \w+: RecordKind</m

/** Every kind of record that the app declares. */
function recordKinds() {
  const src = join(__dirname, '../../src')
  return readdirSync(src, { recursive: true })
    .map(name => join(src, name))
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .filter(file => DECLARATION.test(readFileSync(file, 'utf8')))
    .flatMap(file => Object.values(require(file)))
    .filter(value => value?.tier)
}

module.exports = { recordKinds }
