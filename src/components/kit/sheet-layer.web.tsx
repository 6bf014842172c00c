import { useId } from 'react'
import { Modal, View } from 'react-native'

import { useColorVariables } from './kit-context'
import { useIsTopSheet, type SheetLayerProps } from './sheet-stack'

/** In a browser each sheet is a dialog of its own, which traps the focus. */
export const SheetHost = () => null

export function SheetLayer({
  label,
  onRequestClose,
  children,
}: SheetLayerProps) {
  const isTop = useIsTopSheet(useId())
  const colors = useColorVariables()
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <View aria-hidden={!isTop} className="flex-1" style={colors}>
        {children}
      </View>
    </Modal>
  )
}
