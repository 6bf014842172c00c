import { withSystemUi } from './system-ui'

let lastFrame: HTMLIFrameElement | undefined

/** In a browser expo-print prints the app itself, so the page goes into a frame of its own. */
export async function printPage(html: string): Promise<void> {
  lastFrame?.remove()
  const frame = (lastFrame = document.createElement('iframe'))
  // No script runs in it. These two only let the app ask it to print.
  frame.sandbox.add('allow-same-origin', 'allow-modals')
  frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden'
  frame.srcdoc = html
  await new Promise(resolve => {
    frame.onload = resolve
    document.body.append(frame)
  })
  const page = frame.contentWindow!
  // Some browsers return from `print` while their dialog still needs the page.
  page.addEventListener('afterprint', () => setTimeout(() => frame.remove()))
  await withSystemUi(async () => page.print())
}
