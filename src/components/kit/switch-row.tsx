import { View } from 'react-native'

import { RowFrame, type RowFrameProps } from './row-frame'

interface SwitchRowProps extends RowFrameProps {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ value, onChange, ...frame }: SwitchRowProps) {
  return (
    <RowFrame
      {...frame}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? 'items-end bg-fill' : 'items-start bg-outline'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </RowFrame>
  )
}
