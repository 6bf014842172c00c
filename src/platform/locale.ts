import { getLocales } from 'expo-localization'

/** The currency is null in a browser. */
export function deviceLocale(): { tag: string; currency: string | null } {
  const [{ languageTag, currencyCode }] = getLocales()
  return { tag: languageTag, currency: currencyCode }
}
