import type { ChainClient, ChainError } from './client'

/** Stands where no connection may be made. */
export function failingClient(error: ChainError): ChainClient {
  const fail = () => Promise.reject(error)
  return {
    pushes: false,
    tip: fail,
    addressMarker: fail,
    history: fail,
    rawTransaction: fail,
    blockTime: fail,
    feeEstimates: fail,
    broadcast: fail,
    subscribe: () => () => {},
    close: () => {},
  }
}
