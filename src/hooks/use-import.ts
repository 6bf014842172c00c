import type { ImportProgress } from '@src/lib/wallet/scan-report'
import { useImportStore } from '@src/state/import'

export const useImport = (): ImportProgress | null =>
  useImportStore(state => state.progress)
