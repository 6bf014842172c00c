import type { RecordKind } from './record-kind'

/** A wallet's id, `walletId/anything`, or nothing for the whole profile. */
type Scope = string | undefined

/** Changes that are stored together. Reads see the changes so far. */
export interface RecordEdit {
  /** A cache record must have been loaded. */
  get<Value>(kind: RecordKind<Value>, scope?: Scope): Value
  /** The value must be plain JSON, and is never changed in place afterwards. */
  set<Value>(kind: RecordKind<Value>, scope: Scope, value: Value): void
  remove<Value>(kind: RecordKind<Value>, scope?: Scope): void
  /** Every record of the scope, and of the scopes under it. */
  removeScope(scope: string): void
}

export interface Change {
  kind: RecordKind<unknown>
  scope: string
  value: unknown
}

export const addressOf = (kind: string, scope: string) => `${kind}:${scope}`

export class PendingEdit implements RecordEdit {
  /** By address. Null removes the record. */
  readonly changes = new Map<string, Change | null>()

  constructor(
    private readonly read: RecordEdit['get'],
    private readonly stored: () => { kind: string; scope: string }[],
  ) {}

  get<Value>(kind: RecordKind<Value>, scope = ''): Value {
    const change = this.changes.get(addressOf(kind.name, scope))
    if (change === undefined) return this.read(kind, scope)
    return change ? (change.value as Value) : kind.empty
  }

  set<Value>(kind: RecordKind<Value>, scope: Scope = '', value: Value): void {
    this.changes.set(addressOf(kind.name, scope), { kind, scope, value })
  }

  remove<Value>(kind: RecordKind<Value>, scope = ''): void {
    this.changes.set(addressOf(kind.name, scope), null)
  }

  removeScope(root: string): void {
    const isUnder = (scope: string) =>
      scope === root || scope.startsWith(`${root}/`)
    for (const [address, change] of this.changes) {
      if (change && isUnder(change.scope)) this.changes.set(address, null)
    }
    for (const { kind, scope } of this.stored()) {
      if (isUnder(scope)) this.changes.set(addressOf(kind, scope), null)
    }
  }
}
