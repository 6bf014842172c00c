const IP_ADDRESS = /^[\d.]+$|^\[/

/** Asked before any prompt: without PRF, the passkey library calls `alert()`. */
export async function findPasskeyDomain(): Promise<string | null> {
  const abilities = await window.PublicKeyCredential?.getClientCapabilities?.()
  const { hostname } = location
  return abilities?.['extension:prf'] && !IP_ADDRESS.test(hostname)
    ? hostname
    : null
}
