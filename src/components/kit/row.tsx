import type { ReactNode } from 'react'

import { Icon } from './icon'
import { RowFrame, type RowFrameProps } from './row-frame'
import { Text } from './text'

interface RowProps extends RowFrameProps {
  value?: string
  /** In place of the value: a Badge or an Amount. */
  right?: ReactNode
  /** False for a row that acts at once. */
  chevron?: boolean
  onPress?: () => void
}

export function Row({
  value,
  right,
  onPress,
  chevron = Boolean(onPress),
  ...frame
}: RowProps) {
  const shown = value ? (
    <Text variant="small" tone="muted" numberOfLines={2} className="max-w-full">
      {value}
    </Text>
  ) : (
    right
  )
  return (
    <RowFrame
      {...frame}
      role="button"
      right={shown}
      onPress={onPress && (() => onPress())}
    >
      {chevron && <Icon name="chevron-right" tone="muted" />}
    </RowFrame>
  )
}
