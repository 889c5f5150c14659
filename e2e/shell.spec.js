import {
  expect,
  expectAccessible,
  signInAsMember,
  test
} from './support/fixtures.js'
import { addOffice } from './support/office.js'
import {
  button,
  chooseFromMenu,
  clientLinks,
  mainMenu,
  openScreen,
  radio,
  titleOf
} from './support/shell.js'

const groundOf = (page) => page.getByRole('main')
const BLACK = 'rgb(0, 0, 0)'

test('every screen in the menu is a link that opens it, with one h1 and nothing too wide', async ({
  page,
  server,
  owner
}) => {
  const site = await addOffice(server, owner, {
    name: 'The very long name of a warehouse on the far side of town'
  })
  await page.goto(site.url)
  const screens = {
    Devices: `${site.url}/devices`,
    Clients: `${site.url}/clients`,
    'Wi-Fi': `${site.url}/wifi`,
    Filters: `${site.url}/filters`,
    Schedules: `${site.url}/schedules`,
    Firewall: `${site.url}/firewall`,
    VPN: `${site.url}/vpn`,
    Audit: `${site.url}/audit`,
    'Audit, all sites': '/app/audit',
    Controllers: '/app/controllers',
    Members: '/app/settings/members',
    'Connect a phone': '/app/connect-phone',
    Settings: '/app/settings',
    Dashboard: site.url,
    Sites: '/app/sites'
  }
  for (const [name, address] of Object.entries(screens)) {
    const link = (await mainMenu(page)).getByRole('link', { name, exact: true })
    await expect(link).toHaveAttribute('href', address)
    await link.click()
    await expect(page).toHaveURL(address)
    await expect(titleOf(page)).toHaveCount(1)
    const overflow = await page
      .locator('#root')
      .evaluate((root) => root.scrollWidth - root.clientWidth)
    expect(overflow, name).toBe(0)
  }
  await mainMenu(page)
  await expectAccessible(page)
})

test(
  'the sidebar folds to icons and stays folded',
  { tag: '@desktopOnly' },
  async ({ page, owner }) => {
    await owner.addSite()
    await page.goto('/app/sites')
    await button(page, 'Menu').click()
    await page.reload()
    const sidebar = await mainMenu(page)
    await expect(sidebar.getByRole('link', { name: 'Clients' })).toHaveText('')
    expect((await sidebar.boundingBox()).width).toBeLessThan(80)
    await expectAccessible(page)
  }
)

test(
  "a phone shows a site's screens as tabs",
  { tag: '@phoneOnly' },
  async ({ page, server, owner }) => {
    const site = await addOffice(server, owner)
    await page.goto(site.url)
    const tabs = page
      .getByRole('navigation', { name: 'Site' })
      .getByRole('link')
    await expect(tabs).toHaveText([
      'Dashboard',
      'Devices',
      'Clients',
      'Wi-Fi',
      'Filters',
      'Schedules',
      'Firewall',
      'VPN',
      'Audit'
    ])
    await tabs.nth(2).tap()
    await expect(titleOf(page)).toHaveText('Clients')
    await expect(clientLinks(page).first()).toBeInViewport({ ratio: 1 })
    await expect(tabs.nth(2)).toHaveAttribute('aria-current', 'page')
    await expectAccessible(page)
    await page.goBack()
    await expect(tabs.first()).toHaveAttribute('aria-current', 'page')
  }
)

test('the site selector changes site and keeps the tab', async ({
  page,
  owner
}) => {
  const home = await owner.addSite({ name: 'Home' })
  const cafe = await owner.addSite({ name: 'Café Nord' })
  await page.goto(`/app/sites/${home.id}/devices`)
  await button(page, 'Current site: Home').click()
  await expectAccessible(page)
  await page.keyboard.type('cafe')
  await page.keyboard.press('Enter')
  await expect(page).toHaveURL(`/app/sites/${cafe.id}/devices`)

  await openScreen(page, 'Settings')
  await expect(button(page, 'Current site: Café Nord')).toBeVisible()
})

test('dark mode follows the system until it is set', async ({
  page,
  owner,
  onPhone
}) => {
  await owner.addSite()
  await page.goto('/app/sites')
  await expect(groundOf(page)).not.toHaveCSS('background-color', BLACK)
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect(groundOf(page)).toHaveCSS('background-color', BLACK)

  await page.emulateMedia({ colorScheme: 'light' })
  if (onPhone) {
    await openScreen(page, 'Settings')
    await radio(page, 'Dark').click()
    await openScreen(page, 'Sites')
  } else {
    await chooseFromMenu(page, 'Appearance', 'Dark')
  }
  await expect(groundOf(page)).toHaveCSS('background-color', BLACK)
  await page.reload()
  await expect(groundOf(page)).toHaveCSS('background-color', BLACK)
  await expect(button(page, 'Add site')).toHaveCSS(
    'background-color',
    'rgb(203, 213, 225)'
  )
})

test('the keyboard skips to the content, works a menu, and gets its focus back', async ({
  page,
  owner
}) => {
  await owner.addSite()
  await page.goto('/app/sites')
  await expect(button(page, 'Add site')).toBeVisible()
  await page.keyboard.press('Tab')
  await expect(button(page, 'Skip to content')).toBeInViewport()
  await page.keyboard.press('Enter')
  await page.keyboard.press('Tab')
  await expect(page.getByRole('main').getByRole('button').first()).toBeFocused()

  const actions = button(page, 'Actions for Warehouse')
  await actions.press('Enter')
  await expect(page.getByRole('menuitem').first()).toBeFocused()
  await expectAccessible(page)
  await page.keyboard.press('ArrowDown')
  await expect(
    page.getByRole('menuitem', { name: 'Remove site' })
  ).toBeFocused()
  await page.keyboard.press('ArrowDown')
  await page.keyboard.press('Space')
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused()
  await page.keyboard.press('Escape')
  await expect(actions).toBeFocused()
})

test('a viewer is not offered Members, and is refused at its address', async ({
  page,
  server
}) => {
  const owner = await server.signUp()
  const site = await owner.addSite()
  await signInAsMember(page, server, owner, 'viewer', site)
  await page.goto('/app/settings/members')
  await expect(page.getByText('Not allowed')).toBeVisible()
  const menu = await mainMenu(page)
  await expect(menu.getByRole('link', { name: 'Settings' })).toBeVisible()
  await expect(menu.getByRole('link', { name: 'Members' })).toHaveCount(0)
})
