import { memo, type ReactNode } from 'react'
import { View } from 'react-native'

import { IconButton } from './icon-button'
import { Text } from './text'

export interface HeaderBarProps {
  /** Text, or a control that stands in its place. */
  title?: ReactNode
  onBack?: () => void
  right?: ReactNode
  /** Dots for a step of a set-up flow, counted from 1. */
  progress?: { step: number; of: number }
}

export const HeaderBar = memo(function HeaderBar({
  title,
  onBack,
  right,
  progress,
}: HeaderBarProps) {
  const isTab = !onBack && !progress
  return (
    <View className="min-h-[56px] flex-row items-center px-1.5">
      {isTab ? null : (
        <View className="min-w-[44px]">
          {onBack && (
            <IconButton icon="arrow-left" label="Back" onPress={onBack} />
          )}
        </View>
      )}
      <View
        className={`flex-1 ${isTab ? 'items-start px-2.5' : 'items-center'}`}
      >
        {progress ? (
          <Dots {...progress} />
        ) : typeof title === 'string' ? (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            center={!isTab}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View className="min-w-[44px] flex-row justify-end">{right}</View>
    </View>
  )
})

function Dots({ step, of }: { step: number; of: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${step} of ${of}`}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: of }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 rounded-full ${index + 1 === step ? 'w-6' : 'w-1.5'} ${index < step ? 'bg-fill' : 'bg-outline'}`}
        />
      ))}
    </View>
  )
}
