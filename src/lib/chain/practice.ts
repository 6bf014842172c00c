import type { ChainServer } from './server'

/** The practice chain, as the development variant reaches it. */
export interface Practice {
  /** Regtest's default server. */
  server: ChainServer
  /** Pays the address some worthless coins. */
  faucet(address: string): Promise<void>
  /** Has the chain play a wallet's history, and returns its public phrase. */
  sampleWallet(): Promise<SampleWallet>
}

export interface SampleWallet {
  phrase: string
  labels: { txid: string; label: string }[]
}
