import { type ReactNode, useState } from 'react'

import { DiscardDraftSheet } from '@src/components/discard-draft-sheet'
import { IconButton } from '@src/components/kit/icon-button'
import { Notice } from '@src/components/kit/notice'
import { Page } from '@src/components/kit/page'
import type { NetworkId } from '@src/lib/bitcoin/network'
import type { OpenDraft } from '@src/lib/spend/draft'

/** What every page of an unsent payment takes. */
export interface DraftProps<Shown extends OpenDraft = OpenDraft> {
  draft: Shown
  network: NetworkId
  /** Another transaction has spent one of its coins. */
  isOutdated: boolean
  onDiscard: () => unknown
  onBack: () => void
}

interface DraftPageProps extends DraftProps {
  title: string
  footer: ReactNode
  children: ReactNode
}

export function DraftPage({
  draft,
  isOutdated,
  onDiscard,
  onBack,
  title,
  footer,
  children,
}: DraftPageProps) {
  const [isDiscarding, setDiscarding] = useState(false)
  const askToDiscard = () => setDiscarding(true)
  return (
    <Page
      title={title}
      onBack={onBack}
      right={
        <IconButton
          icon="trash-2"
          label="Discard payment"
          onPress={askToDiscard}
        />
      }
      footer={footer}
    >
      {isOutdated && (
        <Notice
          tone="warning"
          title="This payment can no longer be sent"
          action={{ label: 'Discard it', onPress: askToDiscard }}
        >
          Another transaction has spent one of its coins.
        </Notice>
      )}
      {children}
      <DiscardDraftSheet
        draft={isDiscarding ? draft : null}
        onDiscard={onDiscard}
        onClose={() => setDiscarding(false)}
      />
    </Page>
  )
}
