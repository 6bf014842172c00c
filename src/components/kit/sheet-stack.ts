import { useEffect, type ReactNode } from 'react'
import { create } from 'zustand'

export interface SheetLayerProps {
  label: string
  /** Escape, or Android's Back. */
  onRequestClose: () => void
  children: ReactNode
}

const useStack = create<{ ids: string[] }>(() => ({ ids: [] }))

/** Screen readers are kept to the sheet on top. */
export const useTopSheet = () => useStack(({ ids }) => ids[ids.length - 1])

export function useIsTopSheet(id: string) {
  useEffect(() => {
    useStack.setState(({ ids }) => ({ ids: [...ids, id] }))
    return () =>
      useStack.setState(({ ids }) => ({
        ids: ids.filter(other => other !== id),
      }))
  }, [id])
  return useTopSheet() === id
}
