import { readFile } from 'node:fs/promises'

/** The `{ name, text }` of the file that `start()` downloads. */
export async function downloadedBy(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()])
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8')
  }
}

/** Gives a text file to the chooser that `open()` opens. */
export async function chooseFile(page, { name, text }, open) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    open()
  ])
  await chooser.setFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text)
  })
}
