import type { ReactNode } from 'react'

import { CheckMark } from './check-mark'
import { RowFrame, type RowFrameProps } from './row-frame'

interface CheckRowProps extends RowFrameProps {
  checked: boolean
  onPress: () => void
  right?: ReactNode
}

export function CheckRow({ checked, ...frame }: CheckRowProps) {
  return (
    <RowFrame {...frame} role="checkbox" aria-checked={checked}>
      <CheckMark checked={checked} />
    </RowFrame>
  )
}

export function RadioRow({ checked, ...frame }: CheckRowProps) {
  return (
    <RowFrame {...frame} role="radio" aria-checked={checked}>
      <CheckMark checked={checked} round />
    </RowFrame>
  )
}
