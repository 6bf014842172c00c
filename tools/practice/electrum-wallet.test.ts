import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { HDKey } from '@scure/bip32'
import { mnemonicToSeedSync } from 'bip39'

import { accountOf } from '../../src/lib/bitcoin/master-key'
import { NETWORKS } from '../../src/lib/bitcoin/network'
import { findProgram } from '../find-program'
import { eventually } from '../testing/chain-scenes'
import { describeWithElectrum } from '../testing/electrum'
import { LedgerWallet } from '../testing/ledger-wallet'
import { PRACTICE_CLIENTS } from './clients'
import { startPractice } from './server'

const program = findProgram('electrum')
const VPUB = { public: 0x045f1cf6, private: 0x045f18bc }

describeWithElectrum("Electrum's own client", () => {
  test('syncs the sample wallet and sees what we see', async () => {
    const practice = await startPractice()
    const { ledger } = practice
    const seed = mnemonicToSeedSync(practice.sampleWallet().phrase)
    const master = HDKey.fromMasterSeed(seed, NETWORKS.regtest.params.bip32)
    const ours = new LedgerWallet(
      ledger,
      accountOf(master, 'regtest', 'p2wpkh', 0),
    )
    ledger.pay(ours.address(20), 77_000)
    const client = PRACTICE_CLIENTS.electrum(practice)
    const view = await ours.sync({ client })
    client.close()

    const folder = mkdtempSync(join(tmpdir(), 'electrum-'))
    const common = ['--regtest', '-D', folder]
    const electrum = async (...args) =>
      JSON.parse(
        (await promisify(execFile)(program, [...args, ...common])).stdout,
      )
    const vpub = HDKey.fromMasterSeed(seed, VPUB).derive("m/84'/1'/0'")
    await electrum('restore', vpub.publicExtendedKey, '--offline')
    const server = `127.0.0.1:${practice.electrumPort}:t`
    const daemon = spawn(
      program,
      ['daemon', '--oneserver', '--server', server, ...common],
      { stdio: 'ignore' },
    )
    const exited = once(daemon, 'exit')
    try {
      const patiently = check => eventually(check, 50_000)
      await patiently(() => electrum('load_wallet'))
      await patiently(async () => {
        const { confirmed, unconfirmed } = await electrum('getbalance')
        const sats = text => Math.round(Number(text) * 1e8)
        expect(sats(unconfirmed)).toBe(77_000)
        expect(sats(confirmed)).toBe(view.balance.confirmed)
        expect(sats(confirmed) + 77_000).toBe(view.balance.total)
      })
      // It counts confirmations only once it has checked the header and merkle path.
      await patiently(async () => {
        const { transactions } = await electrum('onchain_history')
        const verified = transactions.filter(tx => tx.confirmations > 0)
        expect(verified).toHaveLength(view.history.length - 1)
      })
      const coins = await electrum('listunspent')
      expect(coins.map(c => `${c.prevout_hash}:${c.prevout_n}`).sort()).toEqual(
        view.coins.map(coin => coin.outpoint).sort(),
      )
    } finally {
      daemon.kill()
      await exited
      await practice.close()
      rmSync(folder, { recursive: true, force: true })
    }
  }, 120_000)
})
