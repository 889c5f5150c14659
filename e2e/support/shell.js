import { PASSWORD } from '#server/testing/server.js'

export const titleOf = (page) => page.getByRole('heading', { level: 1 })
export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true })
export const field = (scope, name) => scope.getByLabel(name, { exact: true })

/** The links to a list's clients, in the order shown. */
export const clientLinks = (page) =>
  page.getByRole('main').getByRole('link', { name: /till-/ })

export async function chooseFromMenu(page, menu, item) {
  await page.getByRole('button', { name: menu }).click()
  await page.getByRole('menuitem', { name: item }).click()
}

/** The sidebar, which a phone must open first. */
export async function mainMenu(page) {
  if (page.viewportSize().width < 768) await button(page, 'Menu').click()
  return page.getByRole('navigation', { name: 'Main' })
}

export async function openScreen(page, name) {
  await (await mainMenu(page)).getByRole('link', { name, exact: true }).click()
}

export async function signInByForm(page, email, password = PASSWORD) {
  await field(page, 'Email').fill(email)
  await field(page, 'Password').fill(password)
  await page.keyboard.press('Enter')
}
