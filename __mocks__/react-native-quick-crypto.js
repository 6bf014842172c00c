// The library follows Node's crypto, and both stand on OpenSSL.
const crypto = require('node:crypto')

const exactBuffer = bytes => new Uint8Array(bytes).buffer

const mock = {
  Buffer,
  createCipheriv: crypto.createCipheriv,
  createDecipheriv: crypto.createDecipheriv,
  getRandomValues: bytes => crypto.randomFillSync(bytes),
  pbkdf2: crypto.pbkdf2,
  /** Tests run scrypt at a trifling cost, unless they set this. */
  hasRealScryptCost: false,
  scrypt(password, salt, length, options, done) {
    const { N, r, maxmem = 32 * 1024 * 1024 } = options
    if (128 * N * r > maxmem) return done(new RangeError('exceeds maxmem'))
    const cost = mock.hasRealScryptCost ? options : { N: 2 }
    crypto.scrypt(password, salt, length, cost, done)
  },
  binaryLikeToArrayBuffer: (input, encoding) =>
    exactBuffer(
      typeof input === 'string' ? Buffer.from(input, encoding) : input,
    ),
  ab2str: (buffer, encoding) => Buffer.from(buffer).toString(encoding),
}

module.exports = mock
