/** The practice chain serves the page itself. */
export const practiceUrl: string | undefined = location.origin
