import { callingDevice, onlineDevice } from '#server/testing/equipment.js'
import {
  expect,
  expectAccessible,
  signInAsMember,
  test
} from './support/fixtures.js'
import {
  confirmFromMenu,
  dialogOf,
  exportedCsv,
  rowOf,
  selectRows
} from './support/lists.js'
import { button, chooseFromMenu, field, titleOf } from './support/shell.js'

const port = (index, fields) => ({
  name: `lan${index}`,
  index,
  role: 'lan',
  up: true,
  speedMbps: 1000,
  vlanIds: [10],
  poeW: null,
  rxCounter: 0,
  txCounter: 0,
  ...fields
})

test('the install line is copied, and the device adopted as it calls', async ({
  page,
  context,
  server,
  owner
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  const site = await owner.addSite()
  await page.goto(`/app/sites/${site.id}/devices`)
  await expect(page.getByText('No devices yet')).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Add your first device').click()
  await button(page, 'Copy: Install line').click()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${server.deviceUrl}/agent/install`
  )
  await page.getByRole('button', { name: /Make it a DHCP client/ }).click()
  await expect(dialogOf(page)).toContainText('network.lan.proto')

  const device = await callingDevice(server, owner, site, {
    hostname: 'Loading bay'
  })
  await expect(dialogOf(page)).toContainText(
    'deployed Wi-Fi networks will be sent to it'
  )
  await expectAccessible(page)
  await button(page, 'Adopt Loading bay').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(rowOf(page, 'Loading bay')).toContainText('Adopting')

  await device.report()
  await expect(rowOf(page, 'Loading bay')).toContainText('Online')
  await expectAccessible(page)
  const csv = await exportedCsv(page)
  expect(csv.name).toBe('Warehouse devices.csv')
  expect(csv.text).toContain('Loading bay,00:00:5e:00:53:01')
})

test('a serial in any spelling is reserved until the device calls', async ({
  page,
  owner
}) => {
  const site = await owner.addSite()
  await page.goto(`/app/sites/${site.id}/devices`)
  await button(page, 'Adopt by serial').click()
  await field(page, 'Serial').fill('12345')
  await page.keyboard.press('Enter')
  await expect(dialogOf(page).getByRole('alert')).toContainText('12 hex digits')
  await expectAccessible(page)

  await field(page, 'Serial').fill(' 00-00-5E-00-53-0A ')
  await page.keyboard.press('Enter')
  await expect(rowOf(page, '00:00:5e:00:53:0a')).toContainText('Reserved')
})

test('a device that was reset waits for approval', async ({
  page,
  server,
  owner
}) => {
  const site = await owner.addSite()
  await onlineDevice(server, owner, site, { hostname: 'Front' })
  const reset = await callingDevice(server, owner, site, { hostname: 'Front' })
  await page.goto(`/app/sites/${site.id}/devices`)
  await expect(rowOf(page, 'Front')).toContainText('Needs approval')
  await expectAccessible(page)

  await button(page, 'Approve Front').click()
  await expect(page.getByText('Front was approved.')).toBeVisible()
  expect((await reset.identify()).approved).toBe(true)
})

test('a new key that nobody expected is turned away', async ({
  page,
  server,
  owner
}) => {
  const site = await owner.addSite()
  await onlineDevice(server, owner, site, { hostname: 'Front' })
  const stranger = await callingDevice(server, owner, site)
  await page.goto(`/app/sites/${site.id}/devices`)
  await button(page, 'I did not reset it').click()
  await button(page, 'Turn away').click()
  await expect(rowOf(page, 'Front')).toContainText('Online')
  expect(await stranger.identify()).toEqual({ forgotten: true })
})

test('a device is renamed, restarted and forgotten from its page', async ({
  page,
  server,
  owner
}) => {
  const site = await owner.addSite()
  const device = await onlineDevice(server, owner, site, { hostname: 'Front' })
  await page.goto(`/app/sites/${site.id}/devices/${device.id}`)
  await chooseFromMenu(page, 'Actions for Front', 'Rename')
  await field(page, 'Name').fill('<b>Yard</b>')
  await page.keyboard.press('Enter')
  await expect(titleOf(page)).toHaveText('<b>Yard</b>')

  await device.report()
  await confirmFromMenu(page, '<b>Yard</b>', 'Restart')
  await expect(
    page.getByText('will restart within a few seconds')
  ).toBeVisible()
  expect(
    await server.services.equipment.takeCommand(
      (await device.identify()).device
    )
  ).toBe('restart')

  await confirmFromMenu(page, '<b>Yard</b>', 'Forget')
  await expect(page.getByText('No devices yet')).toBeVisible()
})

test('acceptance 10: a device page shows radios, ports and PoE, and no LAN VLAN on a WAN port', async ({
  page,
  server,
  owner
}) => {
  const site = await owner.addSite()
  const device = await onlineDevice(server, owner, site, { type: 'router' })
  await device.report({
    radios: [
      {
        name: 'radio0',
        band: '5',
        channel: 36,
        widthMhz: 80,
        up: true,
        ssids: [{ name: 'Staff', ssidId: null }]
      }
    ],
    ports: [
      port(0, { name: 'wan', role: 'wan' }),
      port(1, { poeW: 12.54 }),
      port(2, { up: false, speedMbps: null })
    ],
    poe: { usedW: 140, budgetW: 150 }
  })
  await page.goto(`/app/sites/${site.id}/devices/${device.id}`)

  await expect(page.getByText('140 / 150 W')).toBeVisible()
  await expect(page.getByText('Near budget')).toBeVisible()
  await expect(page.getByRole('meter').locator('rect').last()).toHaveAttribute(
    'fill',
    '#d97706'
  )
  await expect(page.getByText('Channel 36 · 80 MHz')).toBeVisible()
  await expect(
    page.getByRole('list', { name: 'Ports' }).getByRole('listitem')
  ).toHaveText([
    'wan1 Gbit/sWAN',
    'lan11 Gbit/sVLAN 1012.5 W',
    'lan2No linkVLAN 10'
  ])
  await expectAccessible(page)
})

test('a viewer is offered nothing to change', async ({ page, server }) => {
  const owner = await server.signUp()
  const site = await owner.addSite()
  await callingDevice(server, owner, site, { hostname: 'Front' })
  await signInAsMember(page, server, owner, 'viewer', site)
  await page.goto(`/app/sites/${site.id}/devices?add=line`)

  await expect(rowOf(page, 'Front')).toContainText('Pending')
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(
    page.getByRole('button', { name: /^(Add|Adopt|Actions) / })
  ).toHaveCount(0)
})

test('several devices are adopted, restarted and forgotten at once', async ({
  page,
  server,
  owner
}) => {
  const site = await owner.addSite()
  await onlineDevice(server, owner, site, { hostname: 'Hall' })
  for (const [index, hostname] of ['Yard', 'Shed'].entries()) {
    await callingDevice(server, owner, site, {
      hostname,
      serial: `00:00:5e:00:53:2${index}`
    })
  }
  await page.goto(`/app/sites/${site.id}/devices`)
  async function applyTo(names, action) {
    await selectRows(page, names)
    const bar = page.getByText(`${names.length} selected`).locator('..')
    await button(bar, action).click()
    await button(dialogOf(page), action).click()
  }

  await applyTo(['Hall', 'Yard'], 'Restart')
  await expect(page.getByText(/^Hall will restart/)).toBeVisible()
  await applyTo(['Hall', 'Yard', 'Shed'], 'Adopt')
  await expect(page.getByText('2 devices were adopted.')).toBeVisible()
  await applyTo(['Yard', 'Shed'], 'Forget')
  await expect(page.getByText('2 devices were forgotten.')).toBeVisible()
  const { items } = await owner.get(`/sites/${site.id}/devices`)
  expect(items).toMatchObject([{ name: 'Hall' }])
})
