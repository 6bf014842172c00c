import { View } from 'react-native'

import { MARK_COLORS } from './colors'
import { Icon, type IconName } from './icon'

interface WalletMarkProps {
  /** Eight hex digits. Wallets from one key share a colour. */
  fingerprint: string | null | undefined
  icon?: IconName
  size?: number
}

export function WalletMark({
  fingerprint,
  icon = 'wallet',
  size = 40,
}: WalletMarkProps) {
  const shade = parseInt(fingerprint ?? '0', 16) % MARK_COLORS.length
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: MARK_COLORS[shade] }}
    >
      <Icon name={icon} size={size / 2} tone="white" />
    </View>
  )
}
