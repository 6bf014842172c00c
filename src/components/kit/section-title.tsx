import { Text } from './text'

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="small"
      weight="medium"
      tone="muted"
      className="pb-1 pt-2"
    >
      {children}
    </Text>
  )
}
