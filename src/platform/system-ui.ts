let openCount = 0

/**
 * Runs a step in which the system takes over the screen: a picker, a share
 * sheet, a prompt or an NFC tap. The app seems to leave the foreground then,
 * and must not lock for it.
 */
export async function withSystemUi<Result>(
  step: () => Promise<Result>,
): Promise<Result> {
  openCount += 1
  try {
    return await step()
  } finally {
    openCount -= 1
  }
}

export const isSystemUiOpen = (): boolean => openCount > 0

const HANDOVER_MS = 1_500

/**
 * As `withSystemUi`, for a step that Android reports as done before its screen
 * has come up, and so before the app has left the foreground.
 */
export const launchSystemUi = <Result>(
  step: () => Promise<Result>,
): Promise<Result> =>
  withSystemUi(async () => {
    const result = await step()
    void withSystemUi(() => new Promise(done => setTimeout(done, HANDOVER_MS)))
    return result
  })
