import type { ZodType } from 'zod'

/**
 * One kind of stored record. A record is addressed by its kind and a scope: a
 * wallet's id, or none for a record of the whole profile.
 */
export interface RecordKind<Value> {
  name: string
  version: number
  /**
   * `user`: made by the user; kept and reported if it is damaged.
   * `summary`: small, rebuilt if damaged, and loaded at unlock like `user`.
   * `cache`: large, rebuilt if damaged, and loaded on demand.
   */
  tier: 'user' | 'summary' | 'cache'
  /** Checks the JSON value as it is read. */
  schema: ZodType<Value>
  /** The value before anything is stored. */
  empty: Value
  /** Turns the JSON value of an earlier version into this version's. */
  upgrade?(value: unknown, version: number): unknown
}

/** Undefined if the JSON value is damaged, or of a version that the kind cannot read. */
export function readValue<Value>(
  kind: RecordKind<Value>,
  version: number,
  json: unknown,
): Value | undefined {
  try {
    if (version === kind.version) return kind.schema.parse(json)
    if (version > kind.version || !kind.upgrade) return undefined
    return kind.schema.parse(kind.upgrade(json, version))
  } catch {
    return undefined
  }
}
