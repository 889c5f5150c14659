import { downloadedBy } from './files.js'
import { button, chooseFromMenu, field, isPhone } from './shell.js'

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

export const exportedCsv = (page) =>
  downloadedBy(page, () =>
    isPhone(page)
      ? chooseFromMenu(page, 'List actions', 'Export CSV')
      : button(page, 'Export CSV').click()
  )

/** Ticks the rows of those names, which a phone must first be asked to allow. */
export async function selectRows(page, names) {
  if (isPhone(page))
    await chooseFromMenu(page, 'List actions', 'Select several')
  for (const name of names) await field(page, `Select ${name}`).click()
}
