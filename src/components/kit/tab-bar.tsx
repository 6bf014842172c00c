import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { Icon, type IconName } from './icon'

interface TabBarProps {
  tabs: readonly { name: string; label: string; icon: IconName }[]
  current: string | undefined
  onSelect: (name: string) => void
}

export function TabBar({ tabs, current, onSelect }: TabBarProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      role="tablist"
      className="flex-row border-t border-hairline bg-page px-6"
      style={{ paddingBottom: bottom }}
    >
      {tabs.map(({ name, label, icon }) => {
        const isCurrent = name === current
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isCurrent}
            onPress={() => onSelect(name)}
            className="flex-1 items-center py-2 active:opacity-60"
          >
            <View
              className={`h-12 w-12 items-center justify-center rounded-full ${isCurrent ? 'bg-raised' : ''}`}
            >
              <Icon name={icon} size={22} tone={isCurrent ? 'ink' : 'muted'} />
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

/** The bar already clears the home bar, so the pages above it must not. */
export function AboveTabBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets()
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  )
}
