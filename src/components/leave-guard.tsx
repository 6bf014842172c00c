import { useState } from 'react'

import { useBackGuard } from '@src/hooks/use-back-guard'

import { ConfirmSheet } from './kit/confirm-sheet'

interface LeaveGuardProps {
  isActive: boolean
  title: string
  message?: string
  stayLabel?: string
}

/** Asks before any way of going back loses what is on the screen. */
export function LeaveGuard({
  isActive,
  title,
  message = 'What you have entered is not kept.',
  stayLabel = 'Keep editing',
}: LeaveGuardProps) {
  const [held, setHeld] = useState<{ leave: () => void }>()
  useBackGuard(isActive, leave => setHeld({ leave }))
  return (
    <ConfirmSheet
      danger
      visible={held !== undefined}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel={stayLabel}
      onConfirm={() => {
        setHeld(undefined)
        held?.leave()
      }}
      onClose={() => setHeld(undefined)}
    />
  )
}
