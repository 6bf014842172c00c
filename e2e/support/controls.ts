import { readFileSync } from 'node:fs'

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true })

/** Presses a button that saves a file, and returns that file. */
export async function saveFile(page, buttonName = 'Save file') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ])
  return {
    name: download.suggestedFilename(),
    content: readFileSync(await download.path()),
  }
}

/** Presses a button that opens the file picker, and picks this content. */
export async function openFile(page, buttonName, content, name = 'file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ])
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  })
}
