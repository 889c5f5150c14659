import { expect, expectAccessible, test } from './support/fixtures.js'
import { addOffice, macOf } from './support/office.js'
import { button, field } from './support/shell.js'

async function openSearch(page, key) {
  await expect(button(page, 'Search')).toBeVisible()
  await page.keyboard.press(key)
  await expect(
    page.getByRole('combobox', { name: 'Search', exact: true })
  ).toBeFocused()
}

test('finds screens, sites, devices, networks and clients of any site @smoke', async ({
  page,
  server,
  owner
}) => {
  const home = await owner.addSite({ name: 'Home' })
  const office = await addOffice(server, owner)
  const ssid = await owner.post(`/sites/${office.id}/ssids`, {
    name: 'Loading bay',
    password: 'long enough'
  })
  const client = `${office.url}/clients/${macOf(2)}`
  const searches = {
    wifi: `/app/sites/${home.id}/wifi`,
    wareh: office.url,
    'front desk': `${office.url}/devices/${office.router.id}`,
    loading: `${office.url}/wifi?ssid=${ssid.id}`,
    'TILL-2': client,
    '10.0.0.2': client,
    '0000.5E00.0002': client
  }
  for (const [typed, address] of Object.entries(searches)) {
    await page.goto(`/app/sites/${home.id}`)
    await expect(button(page, 'Current site: Home')).toBeVisible()
    await openSearch(page, '/')
    // Enter follows at once, before the server has answered.
    await page.keyboard.type(typed)
    await page.keyboard.press('Enter')
    await expect(page, typed).toHaveURL(address)
  }
})

test('arrow keys choose among the results', async ({ page, server, owner }) => {
  const office = await addOffice(server, owner)
  await page.goto('/app/sites')
  await openSearch(page, 'Control+k')
  await page.keyboard.type('till')
  const results = page.getByRole('listbox').getByRole('option')
  await expect(results).toHaveText([/till-1.*Warehouse/, /till-2/, /till-3/])
  await expectAccessible(page)
  await page.keyboard.press('ArrowUp')
  await expect(results.last()).toHaveAttribute('aria-selected', 'true')
  await page.keyboard.press('Enter')
  await expect(page).toHaveURL(`${office.url}/clients/${macOf(3)}`)
})

test('a slash in a field is text, Ctrl-K still searches, and Escape returns to the field', async ({
  page,
  owner
}) => {
  await owner.addSite()
  await page.goto('/app/sites')
  const filter = field(page, 'Search sites')
  await filter.pressSequentially('24/7')
  await expect(filter).toHaveValue('24/7')

  await openSearch(page, 'Control+k')
  await page.keyboard.type('<b>zzz')
  await expect(page.getByText('Nothing matches “<b>zzz”.')).toBeVisible()
  await expectAccessible(page)
  await page.keyboard.press('Escape')
  await expect(filter).toBeFocused()
})
