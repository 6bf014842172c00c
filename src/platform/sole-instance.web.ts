const LOCK = 'wallet-storage'

let claim: Promise<void> | undefined

/** The tab holds a Web Lock until it closes, so no two tabs overwrite each other. */
export function becomeSoleInstance(onWait: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    const hold = () => {
      resolve()
      return new Promise<never>(() => {})
    }
    navigator.locks
      .request(LOCK, { ifAvailable: true }, lock => {
        if (lock) return hold()
        onWait()
        return navigator.locks.request(LOCK, hold)
      })
      .catch(reject)
  })
  return claim
}
