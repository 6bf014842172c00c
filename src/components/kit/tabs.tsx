import { Pressable, View } from 'react-native'

import type { ChoiceProps } from './option'
import { Text } from './text'

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap border-b border-hairline"
    >
      {options.map(option => {
        const isChosen = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            className={`-mb-px min-h-[48px] grow justify-center border-b-2 px-1 active:bg-raised ${isChosen ? 'border-accent' : 'border-transparent'}`}
          >
            <Text weight="medium" tone={isChosen ? 'ink' : 'muted'} center>
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
