const { hex } = require('@scure/base')
const { p2wpkh, Transaction } = require('@scure/btc-signer')

const { addressOfScript } = require('../../src/lib/bitcoin/address')
const { testMaster } = require('./test-wallet')

const watched = script => ({
  script,
  address: addressOfScript(script, 'regtest'),
})

/** Distinct addresses that cost no key derivation. */
const someAddresses = count =>
  Array.from({ length: count }, (_, at) =>
    watched(`0014${String(at).padStart(40, '0')}`),
  )

/** Funds a key with 100,000 sats, and returns a function that signs a spend of that coin with a given fee. */
function fundedSpender(ledger) {
  const key = testMaster().deriveChild(0)
  const { script } = p2wpkh(key.publicKey)
  const txid = ledger.payMany([{ script: hex.encode(script), sats: 100_000 }])
  return fee => {
    const tx = new Transaction()
    tx.addInput({ txid, index: 0, witnessUtxo: { script, amount: 100_000n } })
    tx.addOutput({ script, amount: BigInt(100_000 - fee) })
    tx.sign(key.privateKey)
    tx.finalize()
    return { raw: tx.extract(), txid: tx.id }
  }
}

/** Resolves once the check stops throwing. */
async function eventually(check, patienceMs = 20_000) {
  const deadline = Date.now() + patienceMs
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) throw error
      await new Promise(resolve => setTimeout(resolve, 10))
    }
  }
}

module.exports = { someAddresses, fundedSpender, eventually }
