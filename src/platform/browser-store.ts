import type { KeyValueStore } from '@src/lib/storage/key-value'

const TABLES = ['keychain', 'rows', 'backups'] as const

let connection: IDBDatabase | undefined

const connect = () =>
  new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open('wallet', 1)
    request.onupgradeneeded = () => {
      for (const table of TABLES) request.result.createObjectStore(table)
    }
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })

/** One table of the browser's IndexedDB. */
export function browserStore(table: (typeof TABLES)[number]): KeyValueStore {
  async function run<Result>(
    mode: IDBTransactionMode,
    act: (store: IDBObjectStore) => Result,
  ): Promise<Result> {
    connection ??= await connect()
    const transaction = connection.transaction(table, mode)
    const result = act(transaction.objectStore(table))
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(result)
      transaction.onabort = () => reject(transaction.error)
    })
  }

  return {
    keys: async () =>
      (await run('readonly', store => store.getAllKeys())).result.map(String),
    get: async key =>
      (await run('readonly', store => store.get(key))).result ?? null,
    async set(key, value) {
      await run('readwrite', store => store.put(value, key))
    },
    remove: keys =>
      run('readwrite', store => keys.forEach(key => store.delete(key))),
  }
}
