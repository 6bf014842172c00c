import {
  type Labels,
  labelsRecord,
  type LabelType,
  withFrozen,
  withLabel,
} from '@src/lib/labels/labels'
import { walletsRecord } from '@src/lib/wallet/wallet'

import { getRecord, updateRecords } from './records'

export const getLabels = (walletId: string): Labels =>
  getRecord(labelsRecord, walletId)

export const changeLabels = (
  walletId: string,
  change: (labels: Labels) => Labels,
): Promise<void> =>
  updateRecords(edit => {
    // A late save must not leave labels behind a deleted wallet, or in another profile.
    if (!edit.get(walletsRecord).some(({ id }) => id === walletId)) return
    edit.set(labelsRecord, walletId, change(edit.get(labelsRecord, walletId)))
  })

export const setLabel = (
  walletId: string,
  type: LabelType,
  ref: string,
  text: string,
) => changeLabels(walletId, labels => withLabel(labels, type, ref, text))

export const setFrozen = (
  walletId: string,
  outpoint: string,
  frozen: boolean,
) => changeLabels(walletId, labels => withFrozen(labels, outpoint, frozen))
