import { View } from 'react-native'

import { Icon } from './icon'

interface CheckMarkProps {
  checked: boolean
  round?: boolean
}

/** Only the drawing: the control around it has the role and the state. */
export function CheckMark({ checked, round }: CheckMarkProps) {
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center ${round ? 'rounded-full' : 'rounded-md'} ${checked ? 'bg-fill' : 'border-[1.5px] border-muted'}`}
    >
      {checked && <Icon name="check" size={14} tone="white" />}
    </View>
  )
}
