import type { ReactNode } from 'react'
import { View } from 'react-native'

const CORNERS = [
  'left-0 top-0 rounded-tl-lg border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-lg border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-lg border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-lg border-b-4 border-r-4',
]

/** Dims the camera around a clear square. Its children go under the square. */
export function Viewfinder({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1">
      <View className="flex-1 bg-black/60" />
      <View className="shrink flex-row">
        <View className="flex-1 bg-black/60" />
        <View className="aspect-square max-h-full w-[72%]">
          {CORNERS.map(corner => (
            <View
              key={corner}
              className={`absolute h-10 w-10 border-white ${corner}`}
            />
          ))}
        </View>
        <View className="flex-1 bg-black/60" />
      </View>
      <View className="min-h-[88px] grow basis-0 bg-black/60 px-8 pt-4">
        {children}
      </View>
    </View>
  )
}
