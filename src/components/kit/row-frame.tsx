import type { ReactNode } from 'react'
import { Pressable, View, type PressableProps } from 'react-native'

import { Icon, type IconName } from './icon'
import { Text } from './text'

export interface RowFrameProps {
  label: string
  /** One muted line under the label. */
  detail?: string
  icon?: IconName
  /** In place of the icon: an IconDisc or a WalletMark. */
  left?: ReactNode
  danger?: boolean
  disabled?: boolean
  /** Leaves out the hairline below. */
  last?: boolean
}

/** Reaches into the page's gutter, so that a press lights the full width. */
export function RowFrame({
  label,
  detail,
  icon,
  left,
  danger,
  last,
  right,
  children,
  ...press
}: RowFrameProps &
  Omit<PressableProps, 'children'> & {
    /** Moves under the label where both do not fit. */
    right?: ReactNode
    children: ReactNode
  }) {
  const tone = danger ? 'danger' : 'ink'
  const content = (
    <View
      className={`min-h-[56px] flex-row items-center gap-3 py-3 ${last ? '' : 'border-b border-hairline'}`}
    >
      {left ?? (icon && <Icon name={icon} size={22} tone={tone} />)}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-[96px]">
          <Text tone={tone}>{label}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {right}
      </View>
      {children}
    </View>
  )
  if (!press.onPress) return content
  return (
    <Pressable
      {...press}
      className={`-mx-4 px-4 active:bg-raised ${press.disabled ? 'opacity-50' : ''}`}
    >
      {content}
    </Pressable>
  )
}
