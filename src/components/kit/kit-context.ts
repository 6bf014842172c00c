import { vars } from 'nativewind'
import { createContext, useContext, useMemo } from 'react'

import type { BitcoinUnit } from '@src/lib/money/format'

import { PALETTES, type Palette } from './colors'

export interface KitSettings {
  scheme: 'light' | 'dark'
  unit: BitcoinUnit
  locale: string
}

export const KitContext = createContext<KitSettings>({
  scheme: 'light',
  unit: 'btc',
  locale: 'en-US',
})

export const useKit = () => useContext(KitContext)

/** The theme's colours, for props that take no class name. */
export const useColors = (): Palette => PALETTES[useKit().scheme]

/** A style that gives the colour classes below it their values. */
export function useColorVariables() {
  const colors = useColors()
  return useMemo(() => vars(colors), [colors])
}
