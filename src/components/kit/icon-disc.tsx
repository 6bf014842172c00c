import { memo } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from './icon'
import { TINTS, type Tint } from './tints'

interface IconDiscProps {
  icon: IconName
  tone?: Tint
  size?: number
}

export const IconDisc = memo(function IconDisc({
  icon,
  tone = 'muted',
  size = 40,
}: IconDiscProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINTS[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.45)}
        tone={tone === 'muted' ? 'ink' : tone}
      />
    </View>
  )
})
