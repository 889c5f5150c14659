import { freePort } from '#server/testing/ports.js'
import { expect, expectAccessible, test } from './support/fixtures.js'
import { dialogOf, rowOf } from './support/lists.js'
import { button, field } from './support/shell.js'

test('an owner of two accounts chooses which gets a site or a controller', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/502/)
  const partner = await server.signUp({ name: 'Second owner' })
  const { url } = await partner.post(`/accounts/${partner.accountId}/invites`, {
    role: 'owner',
    siteIds: []
  })
  await owner.post('/invites/accept', { invite: new URL(url).hash.slice(1) })
  await owner.addSite()
  await page.goto('/app/sites')

  await button(page, 'Add site').click()
  await field(page, 'Name').fill('Shop')
  await field(page, 'Account').selectOption('Second owner')
  await expectAccessible(page)
  await button(page, 'Create site').click()
  await expect(rowOf(page, 'Shop')).toBeVisible()
  expect((await partner.get('/sites')).items).toMatchObject([{ name: 'Shop' }])

  await button(page, 'Add local controller').click()
  await field(page, 'Host').fill('127.0.0.1')
  await field(page, 'Port').fill(String(await freePort()))
  await field(page, 'Name').fill('Back office')
  await field(page, 'Account').selectOption('Second owner')
  await button(page, 'Test connection').click()
  await expect(dialogOf(page)).toContainText('Controller unreachable')
  expect((await partner.get('/controllers')).items).toMatchObject([
    { name: 'Back office' }
  ])
})
