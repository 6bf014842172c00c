/** The app offers no links, so one from another app only brings it to the front. */
export const redirectSystemPath = ({ initial }: { initial: boolean }) =>
  initial ? '/' : null
