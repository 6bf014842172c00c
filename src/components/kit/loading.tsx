import { ActivityIndicator, View } from 'react-native'

import { useColors } from './kit-context'
import { Text } from './text'

export function Loading({ label = 'Loading' }: { label?: string }) {
  const { accent } = useColors()
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-hidden size="large" color={accent} />
      <Text tone="muted" center>
        {label}
      </Text>
    </View>
  )
}
