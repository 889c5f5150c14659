import { readFile } from 'node:fs/promises'
import { button, chooseFromMenu, field } from './shell.js'

const isPhone = (page) => page.viewportSize().width < 768

export const dialogOf = (page) => page.getByRole('dialog').last()

/** A list's items: table rows under the heading row, or cards on a phone. */
export const rowsOf = (page) =>
  page.getByRole('main').locator('[role=rowgroup] [role=row], [role=listitem]')

export const rowOf = (page, text) => rowsOf(page).filter({ hasText: text })

/** Chooses an item of a row's menu, and says yes to its question. */
export async function confirmFromMenu(page, name, item) {
  await chooseFromMenu(page, `Actions for ${name}`, item)
  await button(dialogOf(page), item).click()
}

export async function filterBy(page, label, option) {
  const folded = page.getByRole('button', {
    name: 'Filter and sort',
    expanded: false
  })
  if (isPhone(page) && (await folded.isVisible())) await folded.click()
  await field(page, label).selectOption({ label: option })
}

export async function exportedCsv(page) {
  const downloading = page.waitForEvent('download')
  if (isPhone(page)) await chooseFromMenu(page, 'List actions', 'Export CSV')
  else await button(page, 'Export CSV').click()
  const download = await downloading
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8')
  }
}
