const light = {
  page: '#FFFFFF',
  sheet: '#FFFFFF',
  raised: '#F3F3F3',
  hairline: '#EBEBEB',
  outline: '#D7D7D7',
  ink: '#1C1C1C',
  muted: '#656565',
  strip: '#1C1C1C',
  fill: '#634CFF',
  'fill-pressed': '#4A37DB',
  'danger-fill': '#C1302A',
  accent: '#634CFF',
  'accent-tint': '#FBF6FF',
  success: '#1E7A4C',
  'success-tint': '#E7FAF2',
  warning: '#8A4B08',
  'warning-tint': '#FFEFD2',
  danger: '#C1302A',
  'danger-tint': '#FEEBE9',
  info: '#2563B8',
  'info-tint': '#ECF5FF',
}

export type Palette = typeof light

const dark: Palette = {
  ...light,
  page: '#121212',
  sheet: '#1C1C1C',
  raised: '#2F2F2F',
  hairline: '#2F2F2F',
  outline: '#484848',
  ink: '#F9F9F9',
  muted: '#9E9E9E',
  strip: '#2F2F2F',
  accent: '#A89BFF',
  'accent-tint': '#1F1A38',
  success: '#59C581',
  'success-tint': '#12301F',
  warning: '#FEA644',
  'warning-tint': '#38260C',
  danger: '#FF8A7A',
  'danger-tint': '#3A1714',
  info: '#7DB8FB',
  'info-tint': '#12263D',
}

/** Each name is also a Tailwind colour: `bg-page`, `border-hairline`. */
export const PALETTES = { light, dark }

/** Grounds for a wallet's mark. Each carries white in both themes. */
export const MARK_COLORS = [
  '#634CFF',
  '#2563B8',
  '#0E7C86',
  '#1E7A4C',
  '#B4570B',
  '#C2336B',
  '#8E3BC9',
  '#4F5B76',
]
