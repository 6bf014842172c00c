import type { FieldFrameProps } from './field-frame'

export interface DateFieldProps extends FieldFrameProps {
  /** A calendar day as YYYY-MM-DD. */
  value: string
  onChange: (day: string) => void
}
