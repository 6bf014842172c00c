/** With SHOTS=1, saves the screen in both themes under test-results/shots. */
export async function shoot(page, name) {
  if (!process.env.SHOTS) return
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(400)
    await page.screenshot({
      path: `test-results/shots/${name}-${colorScheme}.png`,
    })
  }
}
