import type { ScannedCode } from '@src/lib/formats/scan'

export type CameraTrouble = 'denied' | 'unavailable'

export interface QrCameraProps {
  /** Reads bytes from stills, where the live decoder gives only text. */
  takesStills: boolean
  onCode: (code: ScannedCode) => void
  /** Null once the trouble is over. */
  onTrouble: (trouble: CameraTrouble | null) => void
}
