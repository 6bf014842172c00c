import {
  FIAT_CODES,
  FIAT_NAMES,
  type FiatCode,
} from '@src/lib/prices/currencies'

import { ChoiceRow } from './kit/choice-row'
import type { RowFrameProps } from './kit/row-frame'

const OPTIONS = FIAT_CODES.map(value => ({
  value,
  label: value,
  detail: FIAT_NAMES[value],
}))

interface CurrencyRowProps extends Partial<RowFrameProps> {
  value: FiatCode
  onChange: (fiatCode: FiatCode) => void
}

export const CurrencyRow = (props: CurrencyRowProps) => (
  <ChoiceRow label="Currency" options={OPTIONS} {...props} />
)
