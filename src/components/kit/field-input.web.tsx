import { TextInput, type TextInputProps } from 'react-native'

/** The field's frame shows the focus, so the browser's own ring is left out. */
export function FieldInput({ style, ...props }: TextInputProps) {
  return (
    <TextInput
      {...props}
      style={[style, { outlineStyle: 'solid', outlineWidth: 0 }]}
    />
  )
}
