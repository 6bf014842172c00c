import { View } from 'react-native'

import { Icon, type IconName } from './icon'
import { Text } from './text'
import { TINTS, type Tint } from './tints'

interface BadgeProps {
  label: string
  tone?: Tint
  icon?: IconName
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps) {
  return (
    <View className="flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2 py-0.5 ${TINTS[tone]}`}
      >
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="caption" weight="medium" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  )
}
