import { View } from 'react-native'

import { AppMark } from '@src/components/kit/app-mark'
import { DetailRow } from '@src/components/kit/detail-row'
import { Page } from '@src/components/kit/page'
import { SectionTitle } from '@src/components/kit/section-title'
import { Text } from '@src/components/kit/text'

const DESIGN_CREDITS = [
  {
    title: 'Inter',
    text: 'The typeface, by Rasmus Andersson. SIL Open Font License 1.1.',
  },
  { title: 'Feather', text: 'Most of the icons, by Cole Bemis. MIT licence.' },
]

interface AboutScreenProps {
  version: string | undefined
  priceCredits: readonly { title: string; text: string }[]
  onBack: () => void
}

export function AboutScreen({
  version,
  priceCredits,
  onBack,
}: AboutScreenProps) {
  return (
    <Page title="About" onBack={onBack}>
      <View className="items-center gap-2 py-4">
        <AppMark size={72} />
        <Text variant="heading" center className="mt-2">
          Bitcoin Hardware Wallet
        </Text>
        <Text tone="muted" center>
          Only you hold your keys, so nobody else can spend your bitcoin, or
          recover it for you.
        </Text>
      </View>
      <View>
        <DetailRow label="Version">{version}</DetailRow>
        <DetailRow label="Licence">MIT, with no warranty</DetailRow>
      </View>
      <SectionTitle>Credits</SectionTitle>
      {[...priceCredits, ...DESIGN_CREDITS].map(({ title, text }) => (
        <View key={title}>
          <Text weight="medium">{title}</Text>
          <Text variant="small" tone="muted" selectable>
            {text}
          </Text>
        </View>
      ))}
    </Page>
  )
}
