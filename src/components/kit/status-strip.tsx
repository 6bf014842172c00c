import { View } from 'react-native'

import { ProgressBar } from './progress-bar'
import { Text } from './text'

interface StatusStripProps {
  label: string
  /** From 0 to 1. */
  progress?: number
  className?: string
}

export function StatusStrip({
  label,
  progress,
  className = '',
}: StatusStripProps) {
  return (
    <View className={`gap-2 rounded-lg bg-strip px-4 py-2.5 ${className}`}>
      <View className="flex-row gap-3">
        <Text variant="small" weight="medium" tone="white" className="flex-1">
          {label}
        </Text>
        {progress === undefined ? null : (
          <Text aria-hidden variant="small" tone="white" tabular>
            {Math.round(progress * 100)}%
          </Text>
        )}
      </View>
      {progress === undefined ? null : (
        <ProgressBar value={progress} label={label} onDark />
      )}
    </View>
  )
}
