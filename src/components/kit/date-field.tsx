import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { Platform, Pressable, View } from 'react-native'

import type { DateFieldProps } from './date-field-props'
import { FieldFrame } from './field-frame'
import { Icon } from './icon'
import { useColors, useKit } from './kit-context'
import { Text } from './text'

export function DateField({ value, onChange, ...frame }: DateFieldProps) {
  const { scheme, locale } = useKit()
  const { accent } = useColors()
  const date = value ? parseISO(value) : new Date()
  const shown = date.toLocaleDateString(locale)
  const picker = {
    mode: 'date' as const,
    value: date,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(format(picked, 'yyyy-MM-dd')),
  }

  return (
    <FieldFrame {...frame}>
      {Platform.OS === 'android' ? (
        <Pressable
          role="button"
          aria-label={`${frame.label}, ${shown}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
          className="flex-1 flex-row items-center justify-between p-3 active:opacity-60"
        >
          <Text>{shown}</Text>
          <Icon name="calendar" tone="muted" />
        </Pressable>
      ) : (
        <View className="p-1.5">
          <DateTimePicker
            {...picker}
            accessibilityLabel={frame.label}
            display="compact"
            themeVariant={scheme}
            accentColor={accent}
          />
        </View>
      )}
    </FieldFrame>
  )
}
