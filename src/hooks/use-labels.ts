import { type Labels, labelsRecord } from '@src/lib/labels/labels'

import { useRecord } from './use-record'

export const useLabels = (walletId: string): Labels =>
  useRecord(labelsRecord, walletId)
