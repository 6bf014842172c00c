import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from './icon'
import { IconDisc } from './icon-disc'
import { Text } from './text'
import type { Tint } from './tints'

interface EmptyStateProps {
  icon: IconName
  tone?: Tint
  title: string
  /** What to do next. */
  message?: string
  children?: ReactNode
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <IconDisc icon={icon} tone={tone} size={64} />
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        center
        className="mt-2"
      >
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center>
          {message}
        </Text>
      ) : null}
      {children ? (
        <View className="mt-2 gap-2 self-stretch">{children}</View>
      ) : null}
    </View>
  )
}
