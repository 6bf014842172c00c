const { existsSync } = require('node:fs')
const { delimiter, join } = require('node:path')

/** The path of a program on PATH, or undefined. */
exports.findProgram = name =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map(folder => join(folder, name))
    .find(path => existsSync(path))
