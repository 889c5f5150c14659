import { dialogOf } from './lists.js'
import { button, field } from './shell.js'

export async function testAddress(page, { host = '127.0.0.1', port, name }) {
  await button(page, 'Add local controller').click()
  await field(page, 'Host').fill(host)
  if (port) await field(page, 'Port').fill(String(port))
  await field(page, 'Name').fill(name)
  await button(page, 'Test connection').click()
}

export async function approveCertificate(page) {
  await page.getByRole('checkbox', { name: 'The fingerprints match' }).click()
  await button(page, 'Trust certificate').click()
}

/** `fields` maps a label to what is typed there. */
export async function signInToController(page, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await dialogOf(page)
      .getByRole('textbox', { name: label, exact: true })
      .fill(text)
  }
  await button(page, 'Connect').click()
}

export const stepOf = (page, name) =>
  dialogOf(page).getByRole('listitem').filter({ hasText: name })
