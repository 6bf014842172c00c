/** Where a development build on a phone finds `npm run demo`. */
export const practiceUrl: string | undefined =
  process.env.EXPO_PUBLIC_PRACTICE_URL?.replace(/\/+$/, '')
