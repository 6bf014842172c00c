import { IconButton } from './icon-button'
import { TextField } from './text-field'

interface SearchFieldProps {
  /** Spoken, and shown while the field is empty. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon="search"
      verbatim
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      right={
        value ? (
          <IconButton
            icon="x"
            tone="muted"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  )
}
