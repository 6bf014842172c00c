import { Pressable, View } from 'react-native'

import { Icon, type IconName } from './icon'
import { Text } from './text'

interface RoundActionProps {
  icon: IconName
  label: string
  onPress: () => void
  disabled?: boolean
}

export function RoundAction({
  icon,
  label,
  onPress,
  disabled,
}: RoundActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-w-[64px] shrink items-center gap-1.5 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className="h-[48px] w-[48px] items-center justify-center rounded-full bg-fill">
        <Icon name={icon} size={22} tone="white" />
      </View>
      <Text variant="caption" weight="medium" center>
        {label}
      </Text>
    </Pressable>
  )
}
