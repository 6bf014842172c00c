/** All of one table of the app's IndexedDB: 'keychain', 'rows' or 'backups'. */
export const readTable = (page, table) => visitTable(page, table, null)

/** Sets each key, or deletes it where the value is null. */
export const changeTable = (page, table, changes) =>
  visitTable(page, table, changes)

export async function clearTable(page, table) {
  const keys = Object.keys(await readTable(page, table))
  await changeTable(page, table, Object.fromEntries(keys.map(k => [k, null])))
}

const visitTable = (page, table, changes) =>
  page.evaluate(
    async ([table, changes]) => {
      const done = (target, event) =>
        new Promise(resolve => target.addEventListener(event, resolve))
      const opening = indexedDB.open('wallet')
      await done(opening, 'success')
      const transaction = opening.result.transaction(table, 'readwrite')
      const store = transaction.objectStore(table)
      for (const [key, value] of Object.entries(changes ?? {})) {
        if (value === null) store.delete(key)
        else store.put(value, key)
      }
      const [keys, values] = [store.getAllKeys(), store.getAll()]
      await done(transaction, 'complete')
      opening.result.close()
      return Object.fromEntries(
        keys.result.map((key, at) => [key, values.result[at]]),
      )
    },
    [table, changes],
  )

/** All that the browser keeps for the app, as it is and with its base64 decoded. */
export async function dumpStorage(page) {
  const state = await page.context().storageState({ indexedDB: true })
  const session = await page.evaluate(() =>
    JSON.stringify([{ ...sessionStorage }, history.state]),
  )
  const text = JSON.stringify(state) + session
  const decoded = (text.match(/[\w+/]{40,}={0,2}/g) ?? []).map(run =>
    Buffer.from(run, 'base64').toString('latin1'),
  )
  return [text, ...decoded].join('\n')
}
