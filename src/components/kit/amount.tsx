import { memo } from 'react'
import { useWindowDimensions } from 'react-native'

import { formatSats } from '@src/lib/money/format'

import { useKit, type KitSettings } from './kit-context'
import { Text, type TextProps } from './text'

const DISPLAY_SIZE = 36
// The width of one of Inter's bold tabular figures, in ems.
const FIGURE_WIDTH = 0.66

interface AmountProps extends Omit<TextProps, 'children'> {
  sats: number
  /** Puts a plus before a gain. A loss always has its minus. */
  signed?: boolean
  unit?: KitSettings['unit']
}

export const Amount = memo(function Amount({
  sats,
  signed,
  unit,
  ...props
}: AmountProps) {
  const kit = useKit()
  const { width } = useWindowDimensions()
  const sign = signed && sats > 0 ? '+' : ''
  const text = sign + formatSats(sats, unit ?? kit.unit, kit.locale)
  if (props.variant !== 'display') {
    return (
      <Text tabular {...props}>
        {text}
      </Text>
    )
  }

  const room = Math.min(width, 480) - 32
  const fontSize = Math.min(DISPLAY_SIZE, room / text.length / FIGURE_WIDTH)
  return (
    <Text
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize: Math.floor(fontSize) }}
      {...props}
    >
      {text}
    </Text>
  )
})
