import { Platform } from 'react-native'

import { Text, type TextProps } from './text'

interface AddressTextProps extends Omit<TextProps, 'children'> {
  address: string
}

/** The whole address in groups of four, for comparing with another screen. */
export function AddressText({ address, ...props }: AddressTextProps) {
  const groups = address.match(/.{1,4}/g) ?? []
  const { variant, weight = 'medium', tone } = props
  // A browser parts the groups with margins, so a selection copies no spaces.
  // A phone can't, so there the text is not selectable and CopyButton serves.
  const isWeb = Platform.OS === 'web'
  return (
    <Text selectable={isWeb} testID="address" {...props}>
      {groups.map((group, index) => (
        <Text
          key={index}
          tabular
          variant={variant}
          weight={weight}
          tone={index % 2 ? 'muted' : tone}
          className="web:mr-1.5 web:inline-block"
        >
          {isWeb ? group : `${group} `}
        </Text>
      ))}
    </Text>
  )
}
