import { View } from 'react-native'

import { Text } from './text'

export function Steps({ steps }: { steps: readonly string[] }) {
  return (
    <View role="list" className="gap-3">
      {steps.map((step, index) => (
        <View
          key={index}
          role="listitem"
          className="flex-row items-start gap-3"
        >
          <View className="min-h-[24px] min-w-[24px] items-center justify-center rounded-full bg-raised">
            <Text variant="caption" weight="bold">
              {index + 1}
            </Text>
          </View>
          <Text variant="small" className="flex-1 pt-0.5">
            {step}
          </Text>
        </View>
      ))}
    </View>
  )
}
