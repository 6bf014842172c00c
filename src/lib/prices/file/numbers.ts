import { POSITIVE_DECIMAL, type Decimal } from '../ratio'

export type DecimalMark = '.' | ','

const MAX_LENGTH = 40
const NO_FIGURE = /^(|[-–—.?]+|#?n\/?a|n\.a\.|nan|null|none|nil|0+([.,]0+)?)$/i
const SIGN = '(?:[A-Z]{0,2}\\$|[€£¥₹₩₪₺₱฿]|[A-Z]{3,4}|kr\\.?|zł|Kč|Ft|Fr\\.)'
const CURRENCY_SIGN = new RegExp(`^${SIGN}\\s*|\\s*${SIGN}$`, 'g')
const SHAPES = {
  '.': /^(\d+|[1-9]\d{0,2}(?:[,'’\s]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?(?:e([+-]?0?\d))?$/i,
  ',': /^(\d+|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?(?:e([+-]?0?\d))?$/i,
}

/** How publishers write a day without a figure. Zero is one of the ways. */
export const isBlank = (cell: string): boolean => NO_FIGURE.test(cell)

/** Null unless the cell is a positive number written with this decimal mark. */
export function readFigure(cell: string, mark: DecimalMark): Decimal | null {
  if (cell.length > MAX_LENGTH) return null
  const parts = SHAPES[mark].exec(cell.replace(CURRENCY_SIGN, ''))
  if (!parts) return null
  const [, grouped = '', decimals = '', exponent = '0'] = parts
  const shift = Number(exponent)
  const whole = '0'.repeat(Math.max(0, -shift)) + grouped.replace(/\D/g, '')
  const point = whole.length + shift
  const digits = (whole + decimals).padEnd(point, '0')
  const value = [
    digits.slice(0, point).replace(/^0+(?=\d)/, ''),
    digits.slice(point),
  ]
    .filter(Boolean)
    .join('.')
  return POSITIVE_DECIMAL.test(value) ? value : null
}

/** The decimal mark that a cell proves, if only one of the two can read it. */
export function provenMark(cell: string): DecimalMark | null {
  const withDot = readFigure(cell, '.')
  const withComma = readFigure(cell, ',')
  if (withDot && withComma) return null
  return withDot ? '.' : withComma ? ',' : null
}

export const looksLikeNumber = (cell: string): boolean =>
  Boolean(readFigure(cell, '.') ?? readFigure(cell, ','))
