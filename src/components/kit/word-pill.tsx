import { Pressable, View } from 'react-native'

import { Text } from './text'

interface WordPillProps {
  word: string
  /** Its place in the phrase, counted from 1. */
  position?: number
  masked?: boolean
  selected?: boolean
  /** Makes the pill one option of a choice. */
  onPress?: () => void
}

export function WordPill({
  word,
  position,
  masked,
  selected = false,
  onPress,
}: WordPillProps) {
  const look = `min-h-[44px] flex-row flex-wrap content-center items-center gap-x-2 rounded-full border px-3 ${selected ? 'border-fill bg-fill' : 'border-outline'}`
  const content = (
    <>
      {position ? (
        <Text
          variant="small"
          tone={selected ? 'white' : 'muted'}
          tabular
          className="min-w-[20px] text-right"
        >
          {position}
        </Text>
      ) : null}
      <Text
        weight="medium"
        tone={selected ? 'white' : 'ink'}
        className="shrink"
      >
        {masked ? '••••••' : word}
      </Text>
    </>
  )
  return onPress ? (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      className={`${look} justify-center active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="listitem" className={look}>
      {content}
    </View>
  )
}
