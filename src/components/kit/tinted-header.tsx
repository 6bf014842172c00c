import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { HeaderBar, type HeaderBarProps } from './header-bar'

interface TintedHeaderProps extends HeaderBarProps {
  children: ReactNode
}

export function TintedHeader({ children, ...bar }: TintedHeaderProps) {
  const { top } = useSafeAreaInsets()
  return (
    <View className="rounded-b-3xl bg-accent-tint" style={{ paddingTop: top }}>
      <HeaderBar {...bar} />
      <View className="items-center gap-1 px-4 pb-5 pt-2">{children}</View>
    </View>
  )
}
