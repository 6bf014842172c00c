import { button } from './controls'
import { confirmPin } from './lock-steps'
import { openTab } from './wallet-steps'

export async function addAuthenticator(page, hasPrf = true) {
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('WebAuthn.enable')
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      hasPrf,
    },
  })
  return devTools
}

/** From Home. */
export async function turnOnBackup(page) {
  await openTab(page, 'Settings')
  await button(page, 'Backup').click()
  await button(page, 'Turn on backup').click()
  await confirmPin(page)
}
