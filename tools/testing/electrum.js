const { execFile } = require('node:child_process')
const { mkdtempSync, rmSync } = require('node:fs')
const { tmpdir } = require('node:os')
const { join } = require('node:path')
const { promisify } = require('node:util')

const { findProgram } = require('../find-program')

const program = findProgram('electrum')

/** A `describe` that registers one skipped test, saying why, when Electrum is missing. */
function describeWithElectrum(name, body) {
  describe(name, () => {
    if (!program) return test.skip('needs the electrum program', () => {})
    body()
  })
}

/**
 * Restores an account key (a SLIP-132 public or private one) into a throwaway
 * Electrum wallet, and hands `act` a function that runs a command there, always
 * offline, and returns what it printed.
 */
async function withElectrumWallet(key, act, network = 'regtest') {
  const folder = mkdtempSync(join(tmpdir(), 'electrum-'))
  const flags = network === 'mainnet' ? [] : [`--${network.replace(/3$/, '')}`]
  const run = async (...command) => {
    const args = [...flags, '-D', folder, ...command, '--offline']
    return (await promisify(execFile)(program, args)).stdout.trim()
  }
  try {
    await run('restore', key)
    return await act(run)
  } finally {
    rmSync(folder, { recursive: true, force: true })
  }
}

module.exports = { describeWithElectrum, withElectrumWallet }
