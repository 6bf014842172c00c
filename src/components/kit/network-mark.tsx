import type { ReactNode } from 'react'
import { View } from 'react-native'
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { Text } from './text'

interface NetworkMarkProps {
  text?: string | null
  children: ReactNode
}

export function NetworkMark({ text, children }: NetworkMarkProps) {
  const { top } = useSafeAreaInsets()
  if (!text) return children
  return (
    <>
      <View className="bg-warning-tint" style={{ paddingTop: top }}>
        <Text
          variant="caption"
          weight="medium"
          tone="warning"
          center
          className="py-0.5"
        >
          {text}
        </Text>
      </View>
      {/* Measured again, because the mark has used up the top inset. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  )
}
