import { expect, expectAccessible, test } from './support/fixtures.js'
import { addOffice, macOf } from './support/office.js'
import {
  clientLinks,
  field,
  linkTo,
  signInByForm,
  titleOf
} from './support/shell.js'

const SEARCH = 'Search name, IP or MAC'

test('a deep link survives sign-in', async ({ page, server }) => {
  const person = await server.signUp()
  const site = await addOffice(server, person)
  const address = `${site.url}/clients?q=till-2&sort=-name`
  await page.goto(address)
  await expect(titleOf(page)).toHaveText('Sign in')
  await page.reload()
  await signInByForm(page, person.email)
  await expect(page).toHaveURL(address)
  await expect(clientLinks(page)).toHaveText([/till-2/])
})

test('sign-in never leads to another origin', async ({ page, server }) => {
  const { email } = await server.signUp()
  await page.goto('/app/sign-in?next=//localhost:1/app/settings')
  await signInByForm(page, email)
  await expect(page.getByRole('button', { name: /Account of/ })).toBeVisible()
  expect(new URL(page.url()).origin).toBe(server.url)
})

test('search and item are in the URL, through reload, Back and Forward', async ({
  page,
  server,
  owner
}) => {
  const site = await addOffice(server, owner)
  await page.goto(site.url)
  await page
    .getByRole('navigation')
    .getByRole('link', { name: 'Clients' })
    .click()
  await expect(page).toHaveTitle('Clients · Warehouse · Sitewave')
  await field(page, SEARCH).pressSequentially('till-3')
  await expect(page).toHaveURL(`${site.url}/clients?q=till-3`)
  await expect(clientLinks(page)).toHaveText([/till-3/])

  await clientLinks(page).click()
  await expect(page).toHaveURL(`${site.url}/clients/${macOf(3)}?q=till-3`)
  await expect(page).toHaveTitle('till-3 · Warehouse · Sitewave')
  await page.goBack()
  await expect(field(page, SEARCH)).toHaveValue('till-3')
  await expect(page).toHaveTitle('Clients · Warehouse · Sitewave')
  await page.goForward()
  await page.reload()
  await expect(page).toHaveTitle('till-3 · Warehouse · Sitewave')

  await page.goBack()
  await expect(field(page, SEARCH)).toHaveValue('till-3')
  // Typing added no steps to the history.
  await page.goBack()
  await expect(page).toHaveURL(site.url)
  await expect(page).toHaveTitle(/Warehouse · Sitewave$/)
})

test('a link opens in a new tab, and the two tabs keep their own sites', async ({
  page,
  context,
  owner
}) => {
  const home = await owner.addSite({ name: 'Home' })
  await owner.addSite({ name: 'Shop' })
  await page.goto('/app/sites')

  const opening = context.waitForEvent('page')
  await linkTo(page, /Home/).click({ modifiers: ['ControlOrMeta'] })
  const other = await opening
  await expect(page).toHaveURL('/app/sites')
  await linkTo(page, /Shop/).click()
  await expect(
    page.getByRole('button', { name: 'Current site: Shop' })
  ).toBeVisible()

  await other.bringToFront()
  await other
    .getByRole('navigation')
    .getByRole('link', { name: 'Devices' })
    .click()
  await expect(other).toHaveURL(`/app/sites/${home.id}/devices`)
  await expect(
    other.getByRole('button', { name: 'Current site: Home' })
  ).toBeVisible()
})

test('an unknown address or site says so and offers a way on', async ({
  page,
  owner
}) => {
  await owner.addSite()
  await page.goto('/app/no/such/page')
  await expect(titleOf(page)).toHaveText('Page not found')
  await expect(page).toHaveURL('/app/no/such/page')
  await expectAccessible(page)

  await page.goto('/app/sites/gone/clients')
  await expect(page.getByText('It may have been removed')).toBeVisible()
  await page.getByRole('link', { name: 'Go to Sites' }).click()
  await expect(titleOf(page)).toHaveText('Sites')
})
