import { View } from 'react-native'

import { WordPill } from './word-pill'

interface WordGridProps {
  words: readonly string[]
  masked?: boolean
}

/** Numbered down the first column, then the second, as on a backup card. */
export function WordGrid({ words, masked }: WordGridProps) {
  const half = Math.ceil(words.length / 2)
  return (
    // A browser's translator would send the words away, and change them.
    <View
      role="list"
      aria-label="Recovery phrase"
      className="notranslate flex-row gap-2"
    >
      {[0, half].map(start => (
        <View key={start} className="flex-1 gap-2">
          {words.slice(start, start + half).map((word, offset) => (
            <WordPill
              key={offset}
              word={word}
              position={start + offset + 1}
              masked={masked}
            />
          ))}
        </View>
      ))}
    </View>
  )
}
