import { View } from 'react-native'

import Mark from '@src/assets/mark.svg'

export function AppMark({ size = 56 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Mark width={size} height={size} />
    </View>
  )
}
