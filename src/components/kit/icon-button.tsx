import { Pressable } from 'react-native'

import { Icon, type IconName } from './icon'
import type { Tone } from './text'

interface IconButtonProps {
  icon: IconName
  /** Spoken, not shown. */
  label: string
  onPress: () => void
  tone?: Tone
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-[44px] w-[44px] items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  )
}
