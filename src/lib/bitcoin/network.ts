export const NETWORK_IDS = [
  'mainnet',
  'testnet3',
  'testnet4',
  'signet',
  'regtest',
] as const

export type NetworkId = (typeof NETWORK_IDS)[number]

/** The prefixes of a network's keys and addresses, as bitcoinjs-lib takes them. */
export interface NetworkParams {
  messagePrefix: string
  bech32: string
  bip32: { public: number; private: number }
  pubKeyHash: number
  scriptHash: number
  wif: number
}

interface Network {
  label: string
  genesisHash: string
  coinType: 0 | 1
  params: NetworkParams
}

const messagePrefix = '\x18Bitcoin Signed Message:\n'

const testNetwork = (
  label: string,
  bech32: string,
  genesisHash: string,
): Network => ({
  label,
  genesisHash,
  coinType: 1,
  params: {
    messagePrefix,
    bech32,
    bip32: { public: 0x043587cf, private: 0x04358394 },
    pubKeyHash: 0x6f,
    scriptHash: 0xc4,
    wif: 0xef,
  },
})

export const NETWORKS: Record<NetworkId, Network> = {
  mainnet: {
    label: 'Mainnet',
    genesisHash:
      '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f',
    coinType: 0,
    params: {
      messagePrefix,
      bech32: 'bc',
      bip32: { public: 0x0488b21e, private: 0x0488ade4 },
      pubKeyHash: 0x00,
      scriptHash: 0x05,
      wif: 0x80,
    },
  },
  testnet3: testNetwork(
    'Testnet3',
    'tb',
    '000000000933ea01ad0ee984209779baaec3ced90fa3f408719526f8d77f4943',
  ),
  testnet4: testNetwork(
    'Testnet4',
    'tb',
    '00000000da84f2bafbbc53dee25a72ae507ff4914b867c565be350b0da8bf043',
  ),
  signet: testNetwork(
    'Signet',
    'tb',
    '00000008819873e925422c1ff0f99f7cc9bbb232af63a077a480a3633bee1ef6',
  ),
  regtest: testNetwork(
    'Regtest',
    'bcrt',
    '0f9188f13cb7b2c71f2a335e3a4fc328bf5beb436012afca590b1a11466e2206',
  ),
}
