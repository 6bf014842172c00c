import { useState } from 'react'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

// Four modules of the smallest code, which has 21, as ISO 18004 asks.
const QUIET_SHARE = 4 / 29

interface QrViewProps {
  /** Text is packed in the densest mode that its characters allow. */
  value: string | Uint8Array
  label: string
  /** Holds text to one mode, where a standard names it. */
  mode?: 'numeric' | 'alphanumeric'
  errorCorrection?: 'L' | 'M' | 'Q' | 'H'
  maxSize?: number
}

/** Black on white in both themes, as wide as its container allows. */
export function QrView({
  value,
  label,
  mode,
  errorCorrection = 'M',
  maxSize = 320,
}: QrViewProps) {
  const [size, setSize] = useState(0)
  const isText = typeof value === 'string'
  const content =
    isText && !mode ? value : [{ data: value, mode: isText ? mode : 'byte' }]
  // Longer content has smaller modules, so it needs less margin.
  const quietZone =
    size * (value.length > 80 ? QUIET_SHARE * 0.8 : QUIET_SHARE * 1.2)

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setSize(Math.floor(event.nativeEvent.layout.width))}
      className="aspect-square w-full self-center overflow-hidden rounded-lg bg-white"
      style={{ maxWidth: maxSize }}
    >
      {size > 0 && (
        <QRCode
          // Typed as text, but handed as it is to `qrcode`, which takes segments.
          value={content as string}
          size={size}
          quietZone={quietZone}
          ecl={errorCorrection}
        />
      )}
    </View>
  )
}
