import { fileNamePart, type OutgoingFile } from '@src/lib/files'
import {
  mergeLabels,
  ownLinesLast,
  parseLabelFile,
  writeLabelFile,
} from '@src/lib/labels/bip329'
import { countImport, type ImportCounts } from '@src/lib/labels/import-counts'
import type { Wallet } from '@src/lib/wallet/wallet'

import { changeLabels, getLabels } from './labels'
import { getWalletView } from './wallet-views'

/** Stores all of a file's labels, or none. */
export async function importLabels(
  { id, account }: Wallet,
  bytes: Uint8Array,
): Promise<ImportCounts> {
  const file = await parseLabelFile(bytes)
  const counts = await countImport(file, await getWalletView(id), account.xpub)
  const entries = ownLinesLast(file.entries, account)
  await changeLabels(id, labels => mergeLabels(labels, entries))
  return counts
}

export async function exportLabels({
  id,
  name,
}: Wallet): Promise<OutgoingFile> {
  const { coins } = await getWalletView(id)
  return {
    name: `${fileNamePart(name)}-labels.jsonl`,
    mimeType: 'application/jsonl',
    content: await writeLabelFile(getLabels(id), coins),
  }
}
