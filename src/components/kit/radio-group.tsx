import { View } from 'react-native'

import { RadioRow } from './check-row'
import type { ChoiceProps } from './option'

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, at) => (
        <RadioRow
          key={option.value}
          label={option.label}
          detail={option.detail}
          last={at === options.length - 1}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}
