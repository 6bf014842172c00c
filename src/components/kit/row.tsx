import type { ReactNode } from 'react'

import { Icon } from './icon'
import { RowFrame, type RowFrameProps } from './row-frame'
import { Text } from './text'

interface RowProps extends RowFrameProps {
  value?: string
  /** Drawn before the chevron: a Badge or an Amount. */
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
  return (
    <RowFrame {...frame} role="button" onPress={onPress && (() => onPress())}>
      {value ? (
        <Text
          variant="small"
          tone="muted"
          numberOfLines={2}
          className="max-w-[45%] text-right"
        >
          {value}
        </Text>
      ) : null}
      {right}
      {chevron && <Icon name="chevron-right" tone="muted" />}
    </RowFrame>
  )
}
