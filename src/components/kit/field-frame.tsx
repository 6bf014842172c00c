import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './text'

export interface FieldFrameProps {
  label: string
  /** The label is then only spoken. */
  hideLabel?: boolean
  error?: string | null
  hint?: string
}

export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  focused,
  children,
}: FieldFrameProps & { focused?: boolean; children: ReactNode }) {
  const calmBorder = focused ? 'border-accent' : 'border-outline'
  return (
    <View className="gap-1.5">
      {hideLabel ? null : (
        <Text aria-hidden variant="small" weight="medium">
          {label}
        </Text>
      )}
      <View
        className={`min-h-[48px] flex-row items-center rounded-lg border ${error ? 'border-danger' : calmBorder}`}
      >
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}
