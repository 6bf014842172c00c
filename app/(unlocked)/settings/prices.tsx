import { useGoBack } from '@src/hooks/use-go-back'
import { usePreferences } from '@src/hooks/use-preferences'
import { usePriceImport } from '@src/hooks/use-price-import'
import { useRecord } from '@src/hooks/use-record'
import {
  priceImportsRecord,
  typedPricesRecord,
} from '@src/lib/prices/own-prices'
import { PricesScreen } from '@src/screens/prices/prices-screen'
import { bundledRanges, removePriceImport } from '@src/state/prices'

export default function PricesRoute() {
  return (
    <PricesScreen
      fiatCode={usePreferences().fiatCode}
      typed={useRecord(typedPricesRecord)}
      imports={useRecord(priceImportsRecord)}
      bundled={bundledRanges()}
      flow={usePriceImport()}
      onRemoveImport={removePriceImport}
      onBack={useGoBack('/settings')}
    />
  )
}
