import { appendFileSync, cpSync } from 'node:fs'
import path from 'node:path'
import {
  expect,
  expectAccessible,
  NO_SERVER,
  signInAs,
  test
} from './support/fixtures.js'
import { addOffice } from './support/office.js'
import {
  button,
  chooseFromMenu,
  clientLinks,
  field,
  linkTo,
  openScreen,
  setVisibility,
  signInByForm,
  titleOf
} from './support/shell.js'

const POLL = '00:11'

const banner = (page) =>
  page.getByText(/^Offline\. Last updated \d+ \w+, \d\d:\d\d/)
const stored = (page) =>
  page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }))
const isApiCall = ({ pathname }) => !pathname.startsWith('/app')

test('without the server the last data stays, edits are off, and it recovers by itself @smoke', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(NO_SERVER)
  await owner.addSite()
  await page.clock.install()
  await page.goto('/app/sites')
  await expect(button(page, 'Add site')).toBeEnabled()

  await server.stop()
  await page.clock.fastForward(POLL)
  await expect(banner(page)).toBeVisible()
  await expect(linkTo(page, /Warehouse/)).toBeVisible()
  await expect(button(page, 'Add site')).toBeDisabled()
  await expectAccessible(page)

  await server.start()
  await owner.addSite({ name: 'Shop' })
  await expect(linkTo(page, /Shop/)).toBeVisible()
  await expect(banner(page)).toBeHidden()
  await expect(button(page, 'Add site')).toBeEnabled()
})

test('the app starts from its cache, again and again, when no call gets through', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(NO_SERVER)
  const site = await addOffice(server, owner)
  await page.clock.install()
  await page.goto(`${site.url}/clients`)
  await expect.poll(() => stored(page)).toContain('till-3')

  await page.route(isApiCall, (route) => route.abort())
  for (let start = 0; start < 2; start++) {
    await page.reload()
    await expect(banner(page)).toBeVisible()
    await expect(clientLinks(page)).toHaveCount(3)
    await page.clock.fastForward(POLL)
  }
  await field(page, 'Search name, IP or MAC').fill('till-2')
  await expect(page.getByText('Not available offline')).toBeVisible()
  await openScreen(page, 'Audit')
  await expect(page.getByText('Not available offline')).toBeVisible()
})

test('the cache holds no secrets, and sign-out erases it', async ({
  page,
  server,
  owner
}) => {
  const site = await addOffice(server, owner)
  await owner.post(`/sites/${site.id}/ssids`, {
    name: 'Loading bay',
    password: 'a-secret-phrase'
  })
  await owner.post(`/sites/${site.id}/vpn-tunnels`, {
    peer: '192.0.2.7',
    psk: 'a-secret-phrase-for-the-tunnel',
    dhGroups: [14],
    remoteSubnets: ['10.20.0.0/16']
  })
  await page.clock.install()
  await page.goto(`${site.url}/wifi`)
  await expect(page.getByText('Loading bay')).toBeVisible()
  await openScreen(page, 'VPN')
  await expect(page.getByText('192.0.2.7').first()).toBeVisible()
  await openScreen(page, 'Clients')
  await expect.poll(() => stored(page)).toContain('till-3')
  const [cookie] = await page.context().cookies()
  expect(await stored(page)).not.toContain('a-secret-phrase')
  expect(await stored(page)).not.toContain(cookie.value)

  await chooseFromMenu(page, /Account of/, 'Sign out')
  await expect(titleOf(page)).toHaveText('Sign in')
  await page.clock.fastForward(POLL)
  expect(await stored(page)).not.toMatch(/till-|Warehouse|example\.com/)
})

test("someone else's sign-in in the same browser replaces what was cached", async ({
  page,
  server,
  owner
}) => {
  await owner.addSite()
  await page.goto('/app/sites')
  await expect.poll(() => stored(page)).toContain('Warehouse')

  await signInAs(page, server, await server.signUp({ name: 'Second owner' }))
  await page.reload()
  await expect(button(page, 'Account of Second owner')).toBeVisible()
  await expect(button(page, 'Create your first site')).toBeVisible()
  await expect.poll(() => stored(page)).not.toContain('Warehouse')
})

test('polling rests while the tab is hidden', async ({ page, owner }) => {
  await owner.addSite()
  await page.clock.install()
  await page.goto('/app/sites')
  const links = page.getByRole('main').getByRole('link')
  await expect(links).toHaveCount(1)
  await owner.addSite({ name: 'Shop' })
  await page.clock.fastForward(POLL)
  await expect(links).toHaveCount(2)

  await setVisibility(page, 'hidden')
  const calls = []
  page.on(
    'request',
    (request) => isApiCall(new URL(request.url())) && calls.push(request.url())
  )
  await page.clock.runFor('01:00')
  await owner.addSite({ name: 'Home' })
  expect(calls).toEqual([])

  await setVisibility(page, 'visible')
  await expect(links).toHaveCount(3)
})

test('a 401 returns to sign-in, and signing in returns to the page', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/401/)
  const site = await addOffice(server, owner)
  await page.clock.install()
  await page.goto(site.url)
  await openScreen(page, 'Clients')
  await expect(clientLinks(page)).toHaveCount(3)

  await page.context().clearCookies()
  await page.clock.fastForward(POLL)
  await expect(page.getByText('Your sign-in has ended')).toBeVisible()
  expect(await stored(page)).not.toContain('till-')
  await signInByForm(page, owner.email)
  await expect(page).toHaveURL(`${site.url}/clients`)
  await expect(clientLinks(page)).toHaveCount(3)
})

test('a 403 says "not allowed", and the edit controls go', async ({
  page,
  server,
  consoleErrors
}) => {
  consoleErrors.allow(/403/)
  const founder = await server.signUp()
  const site = await founder.addSite()
  const partner = await server.addMember(founder, 'owner')
  await signInAs(page, server, partner)
  await page.goto('/app/sites')
  await chooseFromMenu(page, 'Actions for Warehouse', 'Edit site')
  await field(page, 'Name').fill('Depot')

  await founder.put(
    `/accounts/${founder.accountId}/members/${partner.user.id}`,
    { role: 'viewer', siteIds: [site.id] }
  )
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toContainText(/not allowed/i)
  await page.keyboard.press('Escape')
  await button(page, 'Discard').click()
  await expect(button(page, 'Actions for Warehouse')).toHaveCount(0)
  await expect(button(page, 'Add site')).toHaveCount(0)
})

test('a crashed screen keeps the shell and offers a way back', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/TypeError/)
  const site = await addOffice(server, owner)
  await page.route(
    (url) => isApiCall(url) && url.pathname.endsWith('/clients'),
    (route) => route.fulfill({ json: { items: [null], next: null, total: 1 } })
  )
  await page.goto(`${site.url}/clients`)
  await expect(titleOf(page)).toHaveText('This screen ran into a problem')
  await expectAccessible(page)
  await page.getByRole('link', { name: 'Go to Sites' }).click()
  await expect(titleOf(page)).toHaveText('Sites')
})

test('after a server upgrade an open tab carries on, and offers to reload', async ({
  page,
  server,
  owner,
  consoleErrors
}, testInfo) => {
  consoleErrors.allow(NO_SERVER)
  await owner.addSite()
  await page.goto('/app/sites')
  await expect(button(page, 'Add site')).toBeVisible()

  const webDir = testInfo.outputPath('upgraded')
  cpSync(server.settings.webDir, webDir, { recursive: true })
  appendFileSync(path.join(webDir, 'index.html'), '<!-- the next version -->')
  await server.stop()
  await server.start({ webDir })

  await openScreen(page, 'Devices')
  await expect(titleOf(page)).toHaveText('Devices')
  await expect(page.getByText('Sitewave has been updated')).toBeVisible()
  await button(page, 'Reload').click()
  await expect(page.getByText('Sitewave has been updated')).toBeHidden()
  await expect(titleOf(page)).toHaveText('Devices')
})

test("when a screen's old code is gone, the tab reloads onto that screen", async ({
  page,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/404|dynamically imported module/)
  await owner.addSite()
  let loads = 0
  page.on('request', (request) => request.isNavigationRequest() && loads++)
  await page.route('**/assets/Settings-*.js', (route) =>
    loads < 2 ? route.fulfill({ status: 404 }) : route.continue()
  )
  await page.goto('/app/sites')
  await openScreen(page, 'Settings')
  await expect(titleOf(page)).toHaveText('Settings')
  expect(loads).toBe(2)
})
