import { PASSWORD } from '#server/testing/server.js'

export const titleOf = (page) => page.getByRole('heading', { level: 1 })
export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true })
export const field = (scope, name) => scope.getByLabel(name, { exact: true })

export const radio = (scope, name) =>
  scope.getByRole('radio', { name, exact: true })

/** The card or row of one thing. */
export const itemOf = (page, name) =>
  page.getByRole('group', { name, exact: true })

/** A link in the content, and not in the menus. */
export const linkTo = (page, name) =>
  page.getByRole('main').getByRole('link', { name })

/** The links to a list's clients, in the order shown. */
export const clientLinks = (page) => linkTo(page, /till-/)

export const isPhone = (page) => page.viewportSize().width < 768

export async function chooseFromMenu(page, menu, item) {
  await page.getByRole('button', { name: menu }).click()
  await page.getByRole('menuitem', { name: item }).click()
}

/** The sidebar, which a phone must open first. */
export async function mainMenu(page) {
  if (isPhone(page)) await button(page, 'Menu').click()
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

/** Fills in the sign-up form, without sending it. */
export async function fillSignUp(
  page,
  { name = 'Owner', password = PASSWORD } = {}
) {
  await field(page, 'Name').fill(name)
  await field(page, 'Email').fill(' Owner@Example.com ')
  await field(page, 'Password').fill(password)
}

/** Hides or shows the tab: `state` is 'hidden' or 'visible'. */
export const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true
    })
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
  }, state)

/** A link that the server made, as an address on the test's own origin. */
export const pathOf = (url) => url.slice(new URL(url).origin.length)
