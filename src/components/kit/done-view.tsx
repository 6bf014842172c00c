import type { ReactNode } from 'react'
import { View } from 'react-native'

import { IconDisc } from './icon-disc'
import { Text } from './text'

interface DoneViewProps {
  title: string
  message?: string
  children?: ReactNode
}

export function DoneView({ title, message, children }: DoneViewProps) {
  return (
    <View className="grow items-center justify-center gap-2 py-8">
      <IconDisc icon="check" tone="success" size={96} />
      <Text
        role="heading"
        aria-live="polite"
        variant="title"
        center
        className="mt-4"
      >
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  )
}
