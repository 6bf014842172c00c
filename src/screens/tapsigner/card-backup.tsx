import { FileButtons } from '@src/components/file-buttons'
import { Steps } from '@src/components/kit/steps'
import type { OutgoingFile } from '@src/lib/files'

const STEPS = [
  'Save the backup file somewhere other than this device.',
  'Write down the backup key from the back of the card. The file opens only with it.',
  'Keep the two apart. Together they can spend your coins, without the card or its PIN.',
]

export function CardBackup(props: {
  file: OutgoingFile
  onHandedOver?: () => void
}) {
  return (
    <>
      <Steps steps={STEPS} />
      <FileButtons {...props} />
    </>
  )
}
