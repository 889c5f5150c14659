import { manualClock } from '#server/testing/server.js'
import { expect, expectAccessible, test } from './support/fixtures.js'
import { dialogOf, exportedCsv, filterBy, rowsOf } from './support/lists.js'
import { button, field, openScreen } from './support/shell.js'

const NOW = '2027-01-05T12:00:00Z'
const clock = manualClock(NOW)
test.use({ serverOptions: { clock } })
test.beforeEach(({ page }) => {
  clock.set(NOW)
  return page.clock.setFixedTime(NOW)
})

test('acceptance 11: an edited SSID is at the top, with actor, time, old and new values, and no secret', async ({
  page,
  owner
}) => {
  const site = await owner.addSite({
    timezone: 'America/New_York',
    country: 'US'
  })
  await owner.post(`/sites/${site.id}/ssids`, {
    name: 'Staff',
    password: 'first secret'
  })
  await page.goto(`/app/sites/${site.id}/wifi`)
  await button(page, 'Edit Staff').click()
  await field(page, 'Name').fill('Crew')
  await field(page, 'Password').fill('second secret')
  await page.keyboard.press('Enter')
  await expect(button(page, 'Edit Crew')).toBeVisible()
  await openScreen(page, 'Audit')

  const top = rowsOf(page).first()
  for (const text of [
    'Edited Wi-Fi network',
    'User 1',
    '5 Jan, 07:00',
    'Name: Staff → Crew · Password changed'
  ]) {
    await expect(top).toContainText(text)
  }
  await expectAccessible(page)

  await top.getByRole('button').click()
  await expect(dialogOf(page).getByRole('row')).toHaveText([
    'FieldBeforeAfter',
    'NameStaffCrew',
    'PasswordNot recordedNot recorded'
  ])
  await expect(page.locator('body')).not.toContainText(/(first|second) secret/)
  await expectAccessible(page)
})

test('events are filtered by site, actor and action, and exported as filtered', async ({
  page,
  server,
  owner
}) => {
  const shop = await owner.addSite({ name: 'Shop' })
  await owner.addSite({ name: 'Depot' })
  const manager = await server.addMember(owner, 'manager', [shop.id])
  await manager.post(`/sites/${shop.id}/ssids`, {
    name: 'Guests',
    password: 'guest password'
  })
  await page.goto('/app/audit')
  await expect(rowsOf(page).first()).toContainText('Guests')

  await filterBy(page, 'Action', 'Created site')
  await expect(rowsOf(page)).toHaveText([/Depot/, /Shop/])
  await filterBy(page, 'Site', 'Shop')
  await expect(rowsOf(page)).toHaveText([/Shop/])
  await filterBy(page, 'Action', 'All actions')
  await filterBy(page, 'Actor', 'User 2')
  await page.reload()
  await expect(rowsOf(page)).toHaveText([/Created Wi-Fi network/])

  const { text } = await exportedCsv(page)
  expect(text.trim().split('\n')).toEqual([
    expect.stringContaining('action'),
    expect.stringContaining('User 2,Shop,ssid.create,Guests')
  ])
})

test("a period is named or typed, on the site's clock", async ({
  page,
  owner
}) => {
  // 23:30 on the 2nd in New York, and the 3rd in Berlin, where the browser is.
  clock.set('2027-01-03T04:30:00Z')
  const site = await owner.addSite({
    timezone: 'America/New_York',
    country: 'US'
  })
  clock.set(NOW)
  await owner.put(`/sites/${site.id}`, { name: 'Depot' })
  await page.goto(`/app/sites/${site.id}/audit`)
  await expect(rowsOf(page)).toHaveCount(2)

  await filterBy(page, 'Time', 'Today')
  await expect(rowsOf(page)).toHaveText([/Edited site/])

  await filterBy(page, 'Time', 'Custom…')
  await field(page, 'From').fill('2 Jan')
  await field(page, 'To').fill('1 Jan')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toHaveText(
    'The end must be after the start'
  )
  await field(page, 'To').fill('2 Jan')
  await page.keyboard.press('Enter')
  await expect(rowsOf(page)).toHaveText([/Created site/])
})
