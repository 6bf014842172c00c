import { z } from 'zod'

/** The card's PIN, which its maker calls the CVC. */
export const cvcSchema = z
  .string()
  .regex(/^\d{6,32}$/, 'The card’s PIN has 6 to 32 digits.')
