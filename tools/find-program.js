const { existsSync } = require('node:fs')
const { delimiter, join } = require('node:path')

/** The path of a program on PATH, or undefined. */
const findProgram = name =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map(folder => join(folder, name))
    .find(path => existsSync(path))

/** The system's Chromium, or undefined. Its headless shell is the quicker to drive. */
const findChromium = () =>
  process.env.CHROMIUM ??
  findProgram('chromium-headless-shell') ??
  findProgram('chromium')

module.exports = { findProgram, findChromium }
