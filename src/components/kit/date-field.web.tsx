import { useState } from 'react'

import type { DateFieldProps } from './date-field-props'
import { FieldFrame } from './field-frame'
import { useColors, useKit } from './kit-context'

export function DateField({ value, onChange, ...frame }: DateFieldProps) {
  const { scheme } = useKit()
  const { ink } = useColors()
  const [focused, setFocused] = useState(false)
  return (
    <FieldFrame {...frame} focused={focused}>
      <input
        type="date"
        aria-label={frame.label}
        max="9999-12-31"
        value={value}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          width: '100%',
          minWidth: 0,
          height: 46,
          padding: '0 12px',
          boxSizing: 'border-box',
          border: 0,
          outline: 0,
          background: 'none',
          color: ink,
          colorScheme: scheme,
          font: '16px Inter_400Regular',
        }}
      />
    </FieldFrame>
  )
}
