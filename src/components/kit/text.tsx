import { memo } from 'react'
import { Text as NativeText, type TextProps as NativeProps } from 'react-native'

const VARIANTS = {
  display: { size: 'text-[36px] leading-[44px]', weight: 'bold', scale: 1.3 },
  title: { size: 'text-[24px] leading-[32px]', weight: 'bold', scale: 1.5 },
  heading: { size: 'text-[18px] leading-[24px]', weight: 'bold', scale: 1.7 },
  body: { size: 'text-[16px] leading-[24px]', weight: 'regular', scale: 2 },
  small: { size: 'text-[14px] leading-[20px]', weight: 'regular', scale: 2 },
  caption: { size: 'text-[12px] leading-[16px]', weight: 'regular', scale: 2 },
} as const

const WEIGHTS = {
  regular: 'font-inter',
  medium: 'font-inter-medium',
  bold: 'font-inter-bold',
}

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  white: 'text-white',
}

export type Tone = keyof typeof TONES
export type TextVariant = keyof typeof VARIANTS

export interface TextProps extends NativeProps {
  variant?: TextVariant
  tone?: Tone
  weight?: keyof typeof WEIGHTS
  center?: boolean
  /** Figures of equal width, for amounts and counts. */
  tabular?: boolean
}

// Most texts are the same from one draw of a screen to the next.
export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  weight = VARIANTS[variant].weight,
  center,
  tabular,
  className = '',
  style,
  ...props
}: TextProps) {
  const { size, scale } = VARIANTS[variant]
  return (
    <NativeText
      maxFontSizeMultiplier={scale}
      className={`${size} ${WEIGHTS[weight]} ${TONES[tone]} ${center ? 'text-center' : ''} ${className}`}
      style={[tabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  )
})
