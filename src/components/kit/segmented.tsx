import { Pressable, View } from 'react-native'

import type { ChoiceProps } from './option'
import { Text } from './text'

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-lg bg-raised p-0.5"
    >
      {options.map(option => {
        const isChosen = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-[44px] flex-1 justify-center rounded-md border px-1 active:opacity-60 ${isChosen ? 'border-outline bg-page' : 'border-transparent'}`}
          >
            <Text
              variant="small"
              weight="medium"
              tone={isChosen ? 'ink' : 'muted'}
              center
            >
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
