import { useState } from 'react'

import { ChoiceSheet } from './choice-sheet'
import type { ChoiceProps } from './option'
import { Row } from './row'
import type { RowFrameProps } from './row-frame'

/** A row that shows the chosen option and opens a sheet with the others. */
export function ChoiceRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...row
}: RowFrameProps & ChoiceProps<Value>) {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <Row
        {...row}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        {...{ options, value, onChange }}
        visible={isOpen}
        title={row.label}
        onClose={() => setOpen(false)}
      />
    </>
  )
}
