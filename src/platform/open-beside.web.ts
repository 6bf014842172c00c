const WIDTH = 420

/** A window of its own, since another tab would hide the app and so lock it. */
export function openBeside(url: string): void {
  const left = screenX + outerWidth - WIDTH
  open(url, 'beside', `popup,width=${WIDTH},height=800,left=${left}`)
}
