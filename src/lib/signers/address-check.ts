import {
  type Account,
  type AddressSlot,
  CHANGE,
  RECEIVE,
} from '../bitcoin/account'

/** How many addresses of each branch a deep search derives. */
export const DEEP_SEARCH = 1_000

/** Showing an address makes every one before it part of each sync. */
const MAX_SHOWN_INDEX = 99_999

export interface AddressCheck {
  address: string
  /** Null when it was not found. */
  slot: AddressSlot | null
  /** Whether the search went past the addresses that are scanned. */
  isDeep: boolean
}

/** The whole path, or only its end when the key's origin is unknown. */
export const pathOfSlot = (
  { origin }: Account,
  { branch, index }: AddressSlot,
): string => `${origin?.path ?? '…'}/${branch}/${index}`

export const nameOfSlot = ({ branch, index }: AddressSlot): string =>
  `${branch === RECEIVE ? 'Receive' : 'Change'} address ${index}`

/** The slot that a link's parameters name, if they name one. */
export function parseSlot(branch = '', index = ''): AddressSlot | null {
  if (
    !/^[01]\/\d+$/.test(`${branch}/${index}`) ||
    Number(index) > MAX_SHOWN_INDEX
  )
    return null
  return { branch: branch === '0' ? RECEIVE : CHANGE, index: Number(index) }
}
