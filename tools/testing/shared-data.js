const { existsSync, readFileSync } = require('node:fs')
const { join } = require('node:path')

const SHARED = join(__dirname, '../../../shared')

/** Whether the outside test data lies beside the project, in `../shared`. */
const hasShared = existsSync(join(SHARED, 'vectors'))

const sharedPath = name => join(SHARED, name)

/**
 * A `describe` over one JSON file of `../shared/vectors`. Without the folder it
 * registers one skipped test that says why.
 */
function describeVectors(file, body) {
  describe(`vectors/${file}`, () => {
    if (!hasShared) return test.skip('needs ../shared/vectors', () => {})
    body(JSON.parse(readFileSync(sharedPath(`vectors/${file}`), 'utf8')))
  })
}

module.exports = { hasShared, sharedPath, describeVectors }
