import { chooseFile } from './support/files.js'
import {
  expect,
  expectAccessible,
  signInAsMember,
  test
} from './support/fixtures.js'
import {
  confirmFromMenu,
  dialogOf,
  rowOf,
  selectRows
} from './support/lists.js'
import { addOffice, macOf } from './support/office.js'
import { button, chooseFromMenu, field } from './support/shell.js'

const tick = (page, name) => page.getByRole('checkbox', { name }).click()

test('acceptance 7: "Only show current site" lists only the current site\'s profiles', async ({
  page,
  owner
}) => {
  const warehouse = await owner.addSite()
  const shop = await owner.addSite({ name: 'Shop' })
  await owner.post(`/sites/${warehouse.id}/filters`, { name: 'Scanners' })
  await owner.post(`/sites/${shop.id}/filters`, { name: 'Tills' })
  await page.goto(`/app/sites/${warehouse.id}/filters`)
  await expect(rowOf(page, 'Tills')).toContainText('Shop')
  await expect(page.getByText(/This site has no router/)).toBeVisible()
  await expectAccessible(page)

  await page.getByRole('switch', { name: 'Only show current site' }).click()
  await expect(rowOf(page, 'Tills')).toHaveCount(0)
  await expect(rowOf(page, 'Scanners')).toBeVisible()
})

test('a profile takes pasted URLs and clients, and is kept while it has any', async ({
  page,
  owner,
  server,
  consoleErrors
}) => {
  const office = await addOffice(server, owner, { clients: 12 })
  await page.goto(`${office.url}/filters`)
  await button(page, 'Create a filter profile').click()
  await field(page, 'Name').fill('Staff')
  await tick(page, /^Social · 1\d\d$/)
  const blocked = field(page, 'Blocked domains')
  await blocked.pressSequentially('https://www.Example.com/a?b\nfacebook')
  await field(page, 'Find a client').fill('till-12')
  await tick(page, 'till-12')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText(
    '"facebook" is not a domain'
  )
  await expectAccessible(page)
  await blocked.pressSequentially('.com')
  await button(page, 'Save').click()

  await expect(rowOf(page, 'Staff')).toContainText('till-12')
  expect((await owner.get('/filters')).items).toMatchObject([
    {
      categories: ['social'],
      blockedDomains: ['example.com', 'facebook.com'],
      clientMacs: [macOf(12)]
    }
  ])
  consoleErrors.allow(/409/)
  await confirmFromMenu(page, 'Staff', 'Delete')
  await expect(page.getByText(/used by the client "till-12"/)).toBeVisible()
})

test('an owner adds a hosts file to a category', async ({ page, owner }) => {
  const site = await owner.addSite()
  await page.goto(`/app/sites/${site.id}/filters`)
  await button(page, 'Categories').click()
  await field(page, 'Add a list to').selectOption({ label: 'Games' })
  const hosts = {
    name: 'hosts.txt',
    text: '\ufeff0.0.0.0 a.example\r\n0.0.0.0 b.example\r\nodd'
  }
  await chooseFile(page, hosts, () => button(page, 'Choose file').click())
  await expect(dialogOf(page)).toContainText('hosts.txt added 2 domains')
  await expect(dialogOf(page)).toContainText('“odd” on line 3')
  await expectAccessible(page)
  const { items } = await owner.get(`/sites/${site.id}/filter-categories`)
  expect(items.find(({ lists }) => lists.length).id).toBe('games')
})

test('clients get profiles from their page, and many at once', async ({
  page,
  owner,
  server,
  onPhone
}) => {
  const office = await addOffice(server, owner)
  const path = `/sites/${office.id}`
  const filter = await owner.post(`${path}/filters`, { name: 'Staff' })
  const schedule = await owner.post(`${path}/schedules`, { name: 'Late' })

  await page.goto(`${office.url}/clients/${macOf(1)}`)
  if (onPhone)
    await chooseFromMenu(page, 'Actions for till-1', 'Assign profiles')
  else await button(page, 'Assign profiles').click()
  await field(dialogOf(page), 'Filter profile').selectOption({ label: 'Staff' })
  await expectAccessible(page)
  await button(page, 'Save').click()
  await expect(page.getByRole('main').getByText('Filter profile')).toBeVisible()

  await page.goto(`${office.url}/clients`)
  await selectRows(page, ['till-1', 'till-2'])
  await button(page, 'Assign profiles').click()
  await field(dialogOf(page), 'Schedule').selectOption({ label: 'Late' })
  await button(page, 'Save').click()
  await expect(
    page.getByText('The profiles of 2 clients are saved')
  ).toBeVisible()
  expect((await owner.get(`${path}/clients`)).items).toMatchObject([
    { filterProfileId: filter.id, scheduleProfileId: schedule.id },
    { filterProfileId: null, scheduleProfileId: schedule.id },
    { filterProfileId: null, scheduleProfileId: null }
  ])
})

test('a viewer reads a profile and sees no way to edit it', async ({
  page,
  server
}) => {
  const owner = await server.signUp()
  const site = await owner.addSite()
  await owner.post(`/sites/${site.id}/filters`, {
    name: 'Staff',
    blockedDomains: ['bad.example']
  })
  await signInAsMember(page, server, owner, 'viewer', site)
  await page.goto(`/app/sites/${site.id}/filters`)
  await page.getByRole('button', { name: 'Staff' }).click()
  await expect(dialogOf(page)).toContainText('bad.example')
  await expect(
    page.getByRole('button', { name: /^(Add|Actions for|Save)/ })
  ).toHaveCount(0)
})

test('a link opens a profile of a later page, whose editor outlasts its deletion', async ({
  page,
  owner,
  consoleErrors
}) => {
  const { id } = await owner.addSite()
  const add = (name) => owner.post(`/sites/${id}/filters`, { name })
  for (let count = 0; count < 100; count += 1) await add(`Class ${count}`)
  const last = await add('Visitors')
  await page.clock.install()
  await page.goto(`/app/sites/${id}/filters?filter=${last.id}`)
  await field(page, 'Blocked domains').fill('bad.example')

  await owner.delete(`/filters/${last.id}`)
  const refreshed = page.waitForResponse(/\/filters\?/)
  await page.clock.fastForward(10_000)
  await refreshed
  consoleErrors.allow(/404/)
  await button(page, 'Save').click()
  await expect(dialogOf(page).getByRole('alert')).toBeVisible()
  await expect(field(page, 'Blocked domains')).toHaveValue('bad.example')
})

test("a client's schedule is not shown as none while schedules cannot be loaded", async ({
  page,
  owner,
  server,
  consoleErrors
}) => {
  const office = await addOffice(server, owner)
  const path = `/sites/${office.id}`
  const { id } = await owner.post(`${path}/schedules`, { name: 'Late' })
  await owner.put(`${path}/clients/${macOf(1)}`, { scheduleProfileId: id })
  consoleErrors.allow(/500/)
  await page.route(/\/schedules(\?|$)/, (route) =>
    route.fulfill({ status: 500, json: { message: 'Something went wrong' } })
  )
  await page.goto(`${office.url}/clients`)
  await selectRows(page, ['till-1'])
  await button(page, 'Assign profiles').click()
  await expect(dialogOf(page)).toContainText('could not be loaded')
  await expect(field(dialogOf(page), 'Schedule')).toHaveValue(id)
})
