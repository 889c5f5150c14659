import { onlineDevice } from '#server/testing/equipment.js'
import {
  expect,
  expectAccessible,
  signInAsMember,
  test
} from './support/fixtures.js'
import { dialogOf } from './support/lists.js'
import { button, field, itemOf, radio } from './support/shell.js'

const STAFF = { name: 'Staff', password: 'staff password' }

const choice = (page, role, name) => page.getByRole(role, { name, exact: true })

async function openEditor(page, owner, siteDetails) {
  const site = await owner.addSite(siteDetails)
  await page.goto(`/app/sites/${site.id}/wifi`)
  await button(page, 'Create your first network').click()
  await field(page, 'Name').fill('Staff')
  return async () => (await owner.get(`/sites/${site.id}/ssids`)).items
}

test('acceptance 3: a password of 7 characters cannot be saved', async ({
  page,
  owner
}) => {
  const saved = await openEditor(page, owner)
  await field(page, 'Password').fill('1234567')
  await button(page, 'Save').click()

  await expect(page.getByRole('alert')).toHaveText(
    'Password must be 8 to 63 characters'
  )
  await expect(field(page, 'Password')).toBeFocused()
  expect(await saved()).toEqual([])
})

test('acceptance 4: 6 GHz needs WPA3, and then takes a channel that is not PSC', async ({
  page,
  owner
}) => {
  const saved = await openEditor(page, owner)
  await field(page, 'Password').fill('12345678')
  await radio(page, 'WPA2').click()
  await choice(page, 'checkbox', '6 GHz').click()
  await expect(page.getByRole('alert')).toHaveText(
    'The 6 GHz band requires WPA3'
  )
  await expect(choice(page, 'checkbox', 'Channel 5 PSC')).toBeChecked()
  await expect(choice(page, 'checkbox', 'Channel 97')).toHaveCount(0)
  await expectAccessible(page)

  await radio(page, 'WPA3').click()
  await expect(page.getByRole('alert')).toHaveCount(0)
  await button(page, 'None').click()
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText(
    'Choose at least one 6 GHz channel'
  )
  await choice(page, 'checkbox', 'Channel 9').click()
  await button(page, 'Save').click()

  await expect(itemOf(page, 'Staff')).toContainText('Nothing carries it yet')
  expect(await saved()).toMatchObject([
    { security: 'wpa3', sixGhzAllowedChannels: [9] }
  ])
  await expectAccessible(page)
})

test('a country that has not opened 6 GHz says so', async ({ page, owner }) => {
  await openEditor(page, owner, { country: 'CN' })
  await field(page, 'Password').fill('12345678')
  await choice(page, 'checkbox', '6 GHz').click()
  await button(page, 'Save').click()
  await expect(
    page.getByText('6 GHz is not open for Wi-Fi in CN')
  ).toBeVisible()
})

test("a deploy shows each device's progress, and why one failed", async ({
  page,
  server,
  owner
}) => {
  const site = await owner.addSite()
  const front = await onlineDevice(server, owner, site, { hostname: 'Front' })
  const back = await onlineDevice(server, owner, site, {
    hostname: 'Back',
    serial: '00:00:5e:00:53:02'
  })
  await owner.post(`/sites/${site.id}/ssids`, STAFF)
  await page.goto(`/app/sites/${site.id}/wifi`)
  const card = itemOf(page, 'Staff')
  await expect(card).toContainText('Deploy sends it to 2 access points')

  await button(page, 'Deploy Staff').click()
  await expect(card).toContainText('0 of 2 applied')
  await front.answerConfiguration()
  await back.answerConfiguration('radio1 did not start')
  await expect(card).toContainText('1 of 2 applied')
  await expect(card.getByRole('listitem')).toHaveText([
    'BackFailedradio1 did not start'
  ])
  await expectAccessible(page)

  await button(page, 'Deploy again Staff').click()
  await expect(card).toContainText('0 of 2 applied')
  await front.answerConfiguration()
  await back.answerConfiguration()
  await expect(card).toContainText('Deployed')

  await button(page, 'Edit Staff').click()
  await choice(page, 'switch', 'Hidden network').click()
  await button(page, 'Save').click()
  await expect(card).toContainText('Your edits are not deployed yet')
})

test('a password shows on request, and a network is removed', async ({
  page,
  owner
}) => {
  const site = await owner.addSite()
  await owner.post(`/sites/${site.id}/ssids`, STAFF)
  await page.goto(`/app/sites/${site.id}/wifi`)
  await expect(itemOf(page, 'Staff')).not.toContainText(STAFF.password)
  await button(page, 'Show the password of Staff').click()
  await expect(itemOf(page, 'Staff')).toContainText(STAFF.password)

  await button(page, 'Remove Staff').click()
  await button(dialogOf(page), 'Remove network').click()
  await expect(page.getByText('No Wi-Fi networks yet')).toBeVisible()
  await expectAccessible(page)
})

test("a viewer gets no password and no controls, even at the editor's address", async ({
  page,
  server
}) => {
  const owner = await server.signUp()
  const site = await owner.addSite()
  const ssid = await owner.post(`/sites/${site.id}/ssids`, STAFF)
  await signInAsMember(page, server, owner, 'viewer', site)
  await page.goto(`/app/sites/${site.id}/wifi?ssid=${ssid.id}`)

  await expect(itemOf(page, 'Staff')).toContainText('WPA2/WPA3')
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(0)
  await expect(page.getByRole('dialog')).toHaveCount(0)
})
