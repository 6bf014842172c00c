import { Tabs } from 'expo-router/js-tabs'

import { AboveTabBar, TabBar } from '@src/components/kit/tab-bar'

const TABS = [
  { name: 'home', label: 'Home', icon: 'wallet' },
  { name: 'export', label: 'Export', icon: 'file-text' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          current={state.routes[state.index]?.name}
          onSelect={name => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  )
}
