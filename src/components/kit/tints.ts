/** The ground that goes with each tone of text. */
export const TINTS = {
  muted: 'bg-raised',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
}

export type Tint = keyof typeof TINTS
