import { sha256 } from '@noble/hashes/sha2.js'
import { hex } from '@scure/base'
import { z } from 'zod'

import { checked } from '../replies'

const headerSchema = z.string().regex(/^[0-9a-f]{160}$/i)

const bytesOf = (header: unknown) => hex.decode(checked(headerSchema, header))

export const hashOfHeader = (header: unknown): string =>
  hex.encode(sha256(sha256(bytesOf(header))).reverse())

export const timeOfHeader = (header: unknown): number =>
  new DataView(bytesOf(header).slice(68, 72).buffer).getUint32(0, true)
