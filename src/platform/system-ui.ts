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
