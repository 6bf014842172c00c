const { readFileSync } = require('node:fs')

const { PNG } = require('pngjs')

const { hasShared, sharedPath } = require('./shared-data')

/** SeedSigner's published pictures, each with its phrase. None without `../shared`. */
function seedQrImages() {
  if (!hasShared) return []
  const read = name => readFileSync(sharedPath(`vectors/qr/${name}`))
  return JSON.parse(read('seedqr.json')).cases.flatMap(({ mnemonic, images }) =>
    Object.values(images).map(name => {
      const { width, height, data } = PNG.sync.read(read(name))
      const pixels = Uint8Array.from({ length: width * height }, (_, at) =>
        data[at * 4 + 3] === 0 ? 255 : data[at * 4],
      )
      return { name, mnemonic, image: { width, height, pixels } }
    }),
  )
}

module.exports = { seedQrImages }
