import { hex } from '@scure/base'
import { HDKey } from '@scure/bip32'
import { p2wpkh, Transaction } from '@scure/btc-signer'
import { entropyToMnemonic, mnemonicToSeedSync } from 'bip39'

import { NETWORKS } from '../../src/lib/bitcoin/network'
import type { SampleWallet } from '../../src/lib/chain/practice'
import type { Ledger, LedgerCoin } from './ledger'
import { displayHash } from './transaction'

type Step = { daysAgo: number; label?: string } & (
  | { receive: number }
  | { spend: number; feeRate: number }
  | { consolidate: number; feeRate: number }
)

const STORY: Step[] = [
  { daysAgo: 1290, receive: 4_200_000, label: 'First purchase' },
  { daysAgo: 1201, receive: 1_850_000, label: 'Monthly savings' },
  { daysAgo: 1168, receive: 1_910_000, label: 'Monthly savings' },
  { daysAgo: 1112, spend: 320_000, feeRate: 24, label: 'Hardware signer' },
  { daysAgo: 1043, receive: 1_340_000, label: 'Monthly savings' },
  { daysAgo: 967, receive: 150_000, label: 'Dinner, from Priya' },
  { daysAgo: 902, receive: 6_500_000, label: 'Invoice 14, logo design' },
  { daysAgo: 845, spend: 2_400_000, feeRate: 11, label: 'Bicycle' },
  { daysAgo: 790, receive: 84_000 },
  { daysAgo: 731, consolidate: 4, feeRate: 2, label: 'Merged small coins' },
  { daysAgo: 655, receive: 780_000, label: 'Monthly savings' },
  { daysAgo: 598, spend: 55_000, feeRate: 6, label: 'VPN, two years' },
  { daysAgo: 512, receive: 3_100_000, label: 'Invoice 22, website' },
  { daysAgo: 447, spend: 4_750_000, feeRate: 5, label: 'Rent deposit' },
  { daysAgo: 371, receive: 210_000, label: 'Birthday gift' },
  { daysAgo: 288, spend: 130_000, feeRate: 3 },
  { daysAgo: 204, receive: 640_000, label: 'Monthly savings' },
  { daysAgo: 139, spend: 900_000, feeRate: 4, label: 'Flights to Lisbon' },
  { daysAgo: 66, receive: 1_275_000, label: 'Sold the old laptop' },
  { daysAgo: 23, spend: 42_000, feeRate: 2, label: 'Donation' },
  { daysAgo: 6, receive: 505_000 },
]

const DAY = 86_400

const bytesFrom = (text: string, size: number) =>
  hex.decode(displayHash(Buffer.from(text))).subarray(0, size)

/** Plays a few years in the life of a native SegWit wallet whose phrase is public. */
export function playSampleWallet(ledger: Ledger): SampleWallet {
  const phrase = entropyToMnemonic(hex.encode(bytesFrom('sample wallet', 16)))
  const { params, coinType } = NETWORKS[ledger.network]
  const account = HDKey.fromMasterSeed(
    mnemonicToSeedSync(phrase),
    params.bip32,
  ).derive(`m/84'/${coinType}'/0'`)
  const branches = [0, 1].map(at => ({
    node: account.deriveChild(at),
    next: 0,
  }))
  const keysByScript = new Map<string, Uint8Array>()

  function freshScript(branch: 0 | 1) {
    const key = branches[branch]!.node.deriveChild(branches[branch]!.next++)
    const script = hex.encode(p2wpkh(key.publicKey!).script)
    keysByScript.set(script, key.privateKey!)
    return script
  }

  function send(coins: LedgerCoin[], feeRate: number, payment?: number) {
    const tx = new Transaction({ lockTime: ledger.tip.height })
    for (const { txid, vout, script, sats } of coins) {
      const witnessUtxo = { script: hex.decode(script), amount: BigInt(sats) }
      tx.addInput({ txid, index: vout, witnessUtxo, sequence: 0xfffffffd })
    }
    if (payment) {
      const script = Uint8Array.of(0, 20, ...bytesFrom(`shop ${payment}`, 20))
      tx.addOutput({ script, amount: BigInt(payment) })
    }
    const fee = (11 + 68 * coins.length + (payment ? 62 : 31)) * feeRate
    const change = coins.reduce((sum, coin) => sum + coin.sats, -fee)
    tx.addOutput({
      script: hex.decode(freshScript(1)),
      amount: BigInt(change - (payment ?? 0)),
    })
    coins.forEach((coin, at) => tx.signIdx(keysByScript.get(coin.script)!, at))
    tx.finalize()
    return ledger.submit(tx.extract())
  }

  function play(step: Step): string {
    if ('receive' in step) {
      return ledger.payMany([{ script: freshScript(0), sats: step.receive }])
    }
    const smallestFirst = ledger
      .coinsOf([...keysByScript.keys()])
      .sort((a, b) => a.sats - b.sats)
    if ('consolidate' in step) {
      return send(smallestFirst.slice(0, step.consolidate), step.feeRate)
    }
    const enough = smallestFirst.find(coin => coin.sats > step.spend + 20_000)
    const coins = enough ? [enough] : smallestFirst.slice(-2)
    return send(coins, step.feeRate, step.spend)
  }

  const today = Math.floor(Date.now() / 1000 / DAY) * DAY
  const labels = STORY.flatMap(step => {
    const txid = play(step)
    const timeOfDay = 8 * 3600 + ((step.daysAgo * 7919) % (12 * 3600))
    const time = today - step.daysAgo * DAY + timeOfDay
    ledger.mine({ time, only: [txid], count: 6 })
    return step.label ? [{ txid, label: step.label }] : []
  })
  return { phrase, labels }
}
