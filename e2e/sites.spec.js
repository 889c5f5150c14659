import { callingDevice, onlineDevice } from '#server/testing/equipment.js'
import { manualClock } from '#server/testing/server.js'
import {
  expect,
  expectAccessible,
  signInAsMember,
  test
} from './support/fixtures.js'
import {
  confirmFromMenu,
  dialogOf,
  filterBy,
  rowOf,
  rowsOf
} from './support/lists.js'
import { button, chooseFromMenu, field, fillSignUp } from './support/shell.js'

test('acceptance 1 and acceptance 2: a fresh account creates its first site, which has 0 devices', async ({
  page
}) => {
  await page.goto('/app/sign-up')
  await fillSignUp(page)
  await page.keyboard.press('Enter')
  await expect(button(page, 'Create your first site')).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Create your first site').click()
  await expect(field(page, 'Time zone')).toHaveValue('Europe/Berlin')
  await expect(field(page, 'Country')).toHaveValue('DE')
  await expectAccessible(page)
  await field(page, 'Name').fill('Warehouse')
  await page.keyboard.press('Enter')

  await expect(rowOf(page, 'Warehouse')).toContainText('0 devices')
  await expectAccessible(page)
})

test('a site is edited and removed', async ({ page, owner }) => {
  const site = await owner.addSite()
  await page.goto('/app/sites')
  await chooseFromMenu(page, 'Actions for Warehouse', 'Edit site')
  await field(page, 'Name').fill('Oslo depot')
  await field(page, 'Time zone').selectOption('Europe/Oslo')
  await field(page, 'Country').selectOption('Norway')
  await button(page, 'Advanced').click()
  await field(page, 'Host to ping').fill('not a host')
  await button(page, 'Save').click()
  await expect(dialogOf(page).getByRole('alert')).toHaveText(
    'Enter a host name or an IP address'
  )
  await field(page, 'Host to ping').fill('192.0.2.9')
  await button(page, 'Save').click()

  await expect(rowOf(page, 'Oslo depot')).toContainText('NO · Europe/Oslo')
  expect(await owner.get(`/sites/${site.id}`)).toMatchObject({
    probeHost: '192.0.2.9'
  })

  await confirmFromMenu(page, 'Oslo depot', 'Remove site')
  await expect(button(page, 'Create your first site')).toBeVisible()
})

test.describe('with sixteen sites', () => {
  const clock = manualClock()
  test.use({ serverOptions: { clock } })

  test('the broken one is on top, with what is wrong and since when', async ({
    page,
    server,
    owner
  }) => {
    clock.set('2027-01-05T12:00:00Z')
    const sites = []
    for (let number = 1; number <= 16; number++)
      sites.push(await owner.addSite({ name: `Shop ${number}` }))
    await onlineDevice(server, owner, sites[11], { type: 'router' })
    clock.advance(25 * 60_000)
    await callingDevice(server, owner, sites[6], {
      serial: '00:00:5e:00:53:02'
    })
    await page.clock.setFixedTime(clock.now())
    await page.goto('/app/sites')

    const [first, second] = [0, 1].map((index) => rowsOf(page).nth(index))
    await expect(first).toContainText('Shop 12')
    await expect(first).toContainText('No contact')
    await expect(first).toContainText('For 25m, since 5 Jan, 13:00 GMT+1')
    await expect(second).toContainText('1 device to adopt')
    await expect(page.getByText('2 sites need attention.')).toBeVisible()
    await expectAccessible(page)

    await filterBy(page, 'Show', 'Need attention')
    await expect(rowsOf(page)).toHaveCount(2)
  })
})

test('of 500 sites only those near the screen are drawn, and any can be found', async ({
  page,
  owner
}) => {
  for (let number = 1; number <= 500; number++)
    await owner.addSite({ name: `Shop ${number}` })
  await page.goto('/app/sites')
  await expect(rowsOf(page).first()).toContainText('Shop 1')
  expect(await rowsOf(page).count()).toBeLessThan(50)

  await field(page, 'Search sites').fill('shop 487')
  await expect(rowsOf(page)).toHaveText([/Shop 487/])
})

test('a manager sees their sites, and cannot add, edit or remove one', async ({
  page,
  server
}) => {
  const owner = await server.signUp()
  const shared = await owner.addSite({ name: 'Shared' })
  await owner.addSite({ name: 'Private' })
  await signInAsMember(page, server, owner, 'manager', shared)
  await page.goto('/app/sites')

  await expect(rowsOf(page)).toHaveText([/Shared/])
  await expect(
    page.getByRole('button', { name: /Add site|Actions for/ })
  ).toHaveCount(0)
})
