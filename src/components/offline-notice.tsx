import { formatDistanceToNow } from 'date-fns/formatDistanceToNow'

import { Notice } from './kit/notice'

export const lastUpdatedText = (updatedAt: number | null): string =>
  updatedAt === null
    ? 'Not synced yet.'
    : `Last updated ${formatDistanceToNow(updatedAt, { addSuffix: true })}.`

interface OfflineNoticeProps {
  /** Milliseconds since 1970. */
  updatedAt: number | null
  /** Why, if the device itself is online. */
  cause?: string
  onRetry?: () => void
}

export function OfflineNotice({
  updatedAt,
  cause,
  onRetry,
}: OfflineNoticeProps) {
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      title="Offline"
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    >
      {[cause, lastUpdatedText(updatedAt)].filter(Boolean).join(' ')}
    </Notice>
  )
}
