// The phone against the real server. Check 10 needs an exact reading, and is in ports.test.js.
import { readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import { screen, waitFor, within } from '@testing-library/react-native'
import { DateTime } from 'luxon'
import Share from 'react-native-share'

import { api } from 'api'
import { tokenStore } from 'platform/tokenStore'
import * as fixtures from 'testing/fixtures'
import {
  addFirstSite,
  chooseFromMenu,
  expectText,
  fill,
  goTo,
  pick,
  press
} from 'testing/phone'
import { withRealServer } from 'testing/realServer'

const { tell, signUpOnNewPhone, launchWithSites } = withRealServer()

const itemsOf = async (list) => (await list).items
const STAFF = { name: 'Staff', password: 'staff password' }

async function launchInSite(route, prepare) {
  const [site] = await launchWithSites('Warehouse')
  await prepare?.(site)
  await goTo(route, { siteId: site.id })
  return site
}

const addStaff = (site) => api.ssids.create(site.id, STAFF)

/** The fake API's fixtures, by name, must have the fields of these real items. */
function expectFixturesToMatch(real) {
  const fieldsOf = (item) => Object.keys(item).sort()
  for (const [name, item] of Object.entries(real)) {
    expect({ [name]: fieldsOf(fixtures[name]()) }).toEqual({
      [name]: fieldsOf(item)
    })
  }
}

// First, as only the first account may reach a controller on loopback.
test('acceptance 12: an unreachable controller shows the message, is kept offline and imports nothing', async () => {
  await launchWithSites()
  const port = await tell('freePort')
  const retry = jest.spyOn(api.controllers, 'retry')
  await press('Add local controller')
  expect(await screen.findByLabelText('Port')).toHaveDisplayValue('443')
  await fill({ Host: '127.0.0.1', Port: String(port), Name: 'Back office' })
  await press('Test connection')

  await expectText(`Controller unreachable at 127.0.0.1:${port}`)
  await press('Retry')
  await waitFor(() => expect(retry).toHaveBeenCalledTimes(1))
  await expect(retry.mock.results[0].value).rejects.toMatchObject({
    status: 502
  })
  expect(await itemsOf(api.controllers.list())).toMatchObject([
    { status: 'offline' }
  ])
  expect(await itemsOf(api.sites.list())).toEqual([])
})

test('acceptance 1 and acceptance 2: a fresh account creates its first site, which has 0 devices', async () => {
  const signUp = jest.spyOn(api.auth, 'signUp')
  await signUpOnNewPhone()
  await expectText('Create your first site')
  expect(signUp).toHaveBeenCalledWith({
    name: 'Account Owner',
    email: expect.stringMatching(/^owner\d+@example\.com$/),
    password: 'correct horse'
  })

  await addFirstSite('Warehouse')
  const card = await screen.findByRole('link', { name: /Warehouse/ })
  expect(within(card).getByText('0 devices')).toBeOnTheScreen()
  expect(await itemsOf(api.sites.list())).toMatchObject([
    { name: 'Warehouse', country: 'DE' }
  ])
})

test('acceptance 3: a password of 7 characters cannot be saved', async () => {
  await launchInSite('Wifi')
  const create = jest.spyOn(api.ssids, 'create')
  await press('Add network')
  await fill({ Name: 'Staff', Password: '1234567' })
  await press('Save')

  await expectText('Password must be 8 to 63 characters')
  expect(create).not.toHaveBeenCalled()
})

test('acceptance 4: 6 GHz needs WPA3, and then takes a channel that is not PSC', async () => {
  const site = await launchInSite('Wifi')
  await press('Add network')
  await fill({ Name: 'Staff', Password: '12345678' })
  await press('WPA2', 'radio')
  await press('6 GHz', 'checkbox')
  await expectText('The 6 GHz band requires WPA3')

  await press('WPA3', 'radio')
  await press('Channel 9', 'checkbox')
  await press('Save')

  await expectText('Draft')
  expect(await itemsOf(api.ssids.list(site.id))).toMatchObject([
    {
      security: 'wpa3',
      bands: ['2.4', '5', '6'],
      sixGhzAllowedChannels: [5, 9, 21, 37, 53, 69, 85]
    }
  ])
})

test('acceptance 5: an export warns, is shared, and imports again as no changes', async () => {
  const choose = (item) => chooseFromMenu('Export or import passwords', item)
  await launchInSite('Wifi', addStaff)
  const exportPasswords = jest.spyOn(api.ssids, 'exportPasswords')
  await expectText('Staff')
  await choose('Export passwords')
  await expectText(/every password of this site in plain text/)
  expect(exportPasswords).not.toHaveBeenCalled()
  await press('Export')

  await waitFor(() => expect(Share.open).toHaveBeenCalled())
  const [path, text] = writeFile.mock.lastCall
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${path}`, type: 'application/json' })
  )
  expect(JSON.parse(text).ssids).toMatchObject([STAFF])

  readFile.mockResolvedValue(`\uFEFF${text.replaceAll('\n', '\r\n')}`)
  await choose('Import passwords')
  await expectText('No changes')
  expect(unlink).toHaveBeenCalledWith('/caches/picked')
})

test('acceptance 7: "Only show current site" lists only the current site\'s profiles', async () => {
  const [warehouse, shop] = await launchWithSites('Warehouse', 'Shop')
  await api.filters.create(warehouse.id, { name: 'Scanners' })
  await api.filters.create(shop.id, { name: 'Tills' })
  await goTo('Filters', { siteId: warehouse.id })
  await expectText('Tills')

  await press('Only show current site', 'switch')
  await waitFor(() => expect(screen.queryByText('Tills')).toBeNull())
  await expectText('Scanners')
})

test('acceptance 8: port 70000 is refused, port 554 saves, and its group then cannot be deleted', async () => {
  const site = await launchInSite('Firewall')
  const create = jest.spyOn(api.firewallRules, 'create')
  await press('Add group')
  await fill({ Name: 'Cameras', Members: '192.168.1.20, 192.168.1.21' })
  await press('Save')
  await expectText('Addresses · 192.168.1.20, 192.168.1.21')

  await press('Add rule')
  await fill({ Port: '70000' })
  await press('Save')
  await expectText(/"70000" is not a port from 1 to 65535/)
  expect(create).not.toHaveBeenCalled()

  await pick('Destination', 'Cameras')
  await fill({ Port: '554' })
  await press('Save')
  await expectText('Block any to Cameras on port 554')

  await press('Delete Cameras')
  await press('Delete')
  await expectText(/used by the rule "Block any to Cameras on port 554"/)
  expect(await itemsOf(api.firewallGroups.list(site.id))).toHaveLength(1)
})

test('acceptance 9: remote subnet 0.0.0.0/0 is rejected, and 0.0.0.0/8 saves', async () => {
  const site = await launchInSite('Vpn')
  const create = jest.spyOn(api.vpnTunnels, 'create')
  await press('Add tunnel')
  await fill({
    Peer: '203.0.113.9',
    'Pre-shared key': 'a shared secret',
    'Remote subnets': '0.0.0.0/0'
  })
  await press('Save')
  await expectText(/would send all traffic into the tunnel/)
  expect(create).not.toHaveBeenCalled()

  await fill({ 'Remote subnets': '0.0.0.0/8' })
  await pick('DH group choice 1', 'Group 5 (modp1536), weak')
  await press('Save')
  await expectText('Weak DH group')
  expect(await itemsOf(api.vpnTunnels.list(site.id))).toMatchObject([
    { remoteSubnets: ['0.0.0.0/8'], dhGroups: [5] }
  ])
})

test('a phone adopts a device and deploys an SSID', async () => {
  const site = await launchInSite('Devices')
  await tell('plugIn', { token: await tokenStore.read(), siteId: site.id })
  await press(/^Adopt (?!by serial)/)
  await expectText('Adopting')
  await tell('step', { seconds: 20 })
  await expectText('Online')

  await press('Clients', 'link')
  await expectText(/^Office · /)

  await press('Wi-Fi', 'link')
  await press('Add network')
  await fill({ Name: 'Staff', Password: 'long enough' })
  await press('Save')
  await press('Deploy Staff')
  await expectText('0 of 1 applied')
  await tell('step', { seconds: 30 })
  await expectText('1 of 1 applied')

  await press('Audit', 'link')
  const events = await screen.findAllByRole('button', {
    name: / · Account Owner$/
  })
  expect(events[0]).toHaveTextContent(/^Deployed Wi-Fi networkStaff/)
  await expectText('Adopted device')

  const first = async (list) => (await itemsOf(list))[0]
  const device = await first(api.devices.list(site.id))
  expectFixturesToMatch({
    aUser: await api.me.get(),
    aSite: await first(api.sites.list()),
    aDevice: await api.devices.get(device.id),
    aClient: await first(api.clients.list(site.id)),
    anSsid: await first(api.ssids.list(site.id))
  })
})

const tomorrow = DateTime.now().setZone('Europe/Berlin').plus({ days: 1 })
const setClock = (hour, minute) =>
  tell('setClock', { time: tomorrow.set({ hour, minute }).toMillis() })

test('acceptance 11: an edited SSID tops the audit trail, with actor and time', async () => {
  await launchInSite('Wifi', addStaff)
  await setClock(13, 0)
  await press('Edit Staff')
  await fill({ Name: 'Crew' })
  await press('Save')
  await screen.findByRole('button', { name: 'Edit Crew' })
  await press('Audit', 'link')

  const [top] = await screen.findAllByRole('button', {
    name: / · Account Owner$/
  })
  expect(top).toHaveTextContent(
    new RegExp(
      `^Edited Wi-Fi networkCrewName: Staff → Crew${tomorrow.day} .*13:00 · Account Owner$`
    )
  )
})

test('acceptance 6: an SSID with a block of 22:00–24:00 is off at 22:01, and that is logged', async () => {
  const site = await launchInSite('Schedules', addStaff)
  await setClock(21, 0)
  // A dashboard shows events once its site has a device.
  await tell('plugIn', { token: await tokenStore.read(), siteId: site.id })
  const [device] = await itemsOf(api.devices.list(site.id))
  await api.devices.adopt(device.id)

  await press('Create a schedule')
  await press('Add block')
  await fill({ Name: 'Late', End: '24:00' })
  await press('Crosses midnight', 'checkbox')
  await press('Save')
  await expectText('Off: Every day 22:00–24:00')

  await press('Wi-Fi', 'link')
  await press('Edit Staff')
  await pick('Schedule', 'Late')
  await press('Save')
  await expectText(/^Late: on until \w+ 22:00$/)
  const [schedule] = await itemsOf(api.schedules.list(site.id))
  expect(await itemsOf(api.ssids.list(site.id))).toMatchObject([
    { scheduleProfileId: schedule.id }
  ])

  await setClock(22, 1)
  await expectText('Off')
  await expectText(/^Late: off until \w+ 00:00$/)
  await press('Dashboard', 'link')
  const logged = await screen.findByRole('button', { name: /Scheduled off/ })
  expect(logged).toHaveTextContent(/22:00:00.*Staff/)
})
