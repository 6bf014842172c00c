import type { ChoiceProps } from './option'
import { RadioGroup } from './radio-group'
import { Sheet, type SheetProps } from './sheet'

/** Closes by itself once an option is chosen. */
export function ChoiceSheet<Value extends string | number>({
  options,
  value,
  onChange,
  children,
  ...sheet
}: Omit<SheetProps, 'flush'> & ChoiceProps<Value>) {
  return (
    <Sheet {...sheet}>
      <RadioGroup
        label={sheet.title}
        options={options}
        value={value}
        onChange={chosen => {
          sheet.onClose()
          onChange(chosen)
        }}
      />
      {children}
    </Sheet>
  )
}
