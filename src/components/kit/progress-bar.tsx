import { View } from 'react-native'

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number
  label: string
  onDark?: boolean
}

export function ProgressBar({ value, label, onDark }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1 self-stretch overflow-hidden rounded-full ${onDark ? 'bg-white/25' : 'bg-hairline'}`}
    >
      <View
        className={`h-full rounded-full ${onDark ? 'bg-white' : 'bg-accent'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
