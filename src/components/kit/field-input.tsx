import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet'
import { useEffect, useState } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

export function FieldInput(props: TextInputProps) {
  const isInSheet = useBottomSheetInternal(true) !== null
  return isInSheet ? <SheetInput {...props} /> : <TextInput {...props} />
}

// A sheet's content gets its props one render late. Showing the typed text
// until then keeps the caret from jumping.
function SheetInput({ value, onChangeText, ...props }: TextInputProps) {
  const [typed, setTyped] = useState<string>()
  useEffect(() => {
    if (typed === undefined) return
    const frame = requestAnimationFrame(() => setTyped(undefined))
    return () => cancelAnimationFrame(frame)
  }, [typed])
  return (
    <BottomSheetTextInput
      {...props}
      value={typed ?? value}
      onChangeText={text => {
        setTyped(text)
        onChangeText?.(text)
      }}
    />
  )
}
