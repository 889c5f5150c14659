import { manualClock } from '#server/testing/server.js'
import {
  expect,
  expectAccessible,
  signInAsMember,
  test
} from './support/fixtures.js'
import { dialogOf } from './support/lists.js'
import { button, field, itemOf, openScreen } from './support/shell.js'

const clock = manualClock()
test.use({ serverOptions: { clock } })
test.beforeEach(() => clock.set('2027-01-05T21:00+01:00'))

const gridOf = (page) => page.getByRole('application', { name: 'Week grid' })

async function openEditor(page, owner) {
  const site = await owner.addSite()
  await page.goto(`/app/sites/${site.id}/schedules`)
  await button(page, 'Create a schedule').click()
  await field(page, 'Name').fill('Late')
  return site
}

test('acceptance 6: an SSID with a block of 22:00–24:00 is off at 22:01, and that is logged', async ({
  page,
  owner,
  server,
  consoleErrors
}) => {
  const site = await openEditor(page, owner)
  await button(page, 'Add block').click()
  await page.getByRole('checkbox', { name: 'Crosses midnight' }).click()
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText(
    'must end after it starts'
  )
  await expectAccessible(page)
  await field(page, 'End').fill('24:00')
  await button(page, 'Save').click()
  await expect(itemOf(page, 'Late')).toContainText('Every day 22:00–24:00')

  await openScreen(page, 'Wi-Fi')
  await button(page, 'Create your first network').click()
  await field(page, 'Name').fill('Guest')
  await field(page, 'Password').fill('12345678')
  await field(dialogOf(page), 'Schedule').selectOption({ label: 'Late' })
  await button(page, 'Save').click()
  await expect(itemOf(page, 'Guest')).toContainText('Late: on until Tue 22:00')

  clock.set('2027-01-05T22:01+01:00')
  await server.services.jobs.run('schedules.log')
  await page.reload()
  await expect(
    itemOf(page, 'Guest').getByText('Off', { exact: true })
  ).toBeVisible()
  await expect(itemOf(page, 'Guest')).toContainText('Late: off until Wed 00:00')
  const events = await owner.get(`/sites/${site.id}/events?range=1h`)
  expect(events.items).toMatchObject([
    { type: 'scheduledOff', ssid: 'Guest', at: '2027-01-05T21:00:00.000Z' }
  ])

  consoleErrors.allow(/409/)
  await openScreen(page, 'Schedules')
  await expectAccessible(page)
  await button(page, 'Delete Late').click()
  await button(dialogOf(page), 'Delete').click()
  await expect(
    page.getByText(/used by the Wi-Fi network "Guest"/)
  ).toBeVisible()
})

test('the week is painted by pointer and by keyboard', async ({
  page,
  owner
}) => {
  await openEditor(page, owner)
  await page.keyboard.press('Tab')
  await expect(gridOf(page)).toBeFocused()
  const keys = ['End', 'Space', 'Shift+ArrowLeft', 'Home', 'ArrowDown', 'Space']
  for (const key of keys) await page.keyboard.press(key)
  await expect(page.getByText('Tuesday 00:00 is off')).toBeVisible()
  await expect(field(page, 'End')).toHaveValue('01:00')

  // From Saturday to Sunday, between the axis' labels.
  const hourOf = (time) => gridOf(page).getByText(time).boundingBox()
  const dayOf = (day) => gridOf(page).getByText(day).boundingBox()
  const middle = async (day, time, nudge) => {
    const [{ x, width }, { y, height }] = [await hourOf(time), await dayOf(day)]
    return [x + width / 2 + nudge, y + height / 2]
  }
  await page.mouse.move(...(await middle('Sat', '06:00', 4)))
  await page.mouse.down()
  await page.mouse.move(...(await middle('Sun', '12:00', -4)), { steps: 3 })
  await page.mouse.up()
  await button(page, 'Save').click()
  await expect(itemOf(page, 'Late')).toContainText(
    'Off: Sat and Sun 06:00–12:00; Mon 22:00–01:00'
  )
})

test('a viewer reads schedules and sees no way to edit them', async ({
  page,
  server
}) => {
  const owner = await server.signUp()
  const site = await owner.addSite()
  await owner.post(`/sites/${site.id}/schedules`, { name: 'Late' })
  await signInAsMember(page, server, owner, 'viewer', site)
  await page.goto(`/app/sites/${site.id}/schedules?schedule=new`)
  await expect(itemOf(page, 'Late')).toContainText('Never off')
  await expect(
    page.getByRole('button', { name: /^(Add|Edit|Delete|Save)/ })
  ).toHaveCount(0)
})
