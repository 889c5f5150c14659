import { unlink, writeFile } from '@dr.pogodin/react-native-fs'
import Clipboard from '@react-native-clipboard/clipboard'
import { screen } from '@testing-library/react-native'
import Share from 'react-native-share'

import { api } from 'api'
import { tokenStore } from 'platform/tokenStore'
import {
  aClient,
  aDevice,
  anSsid,
  aSite,
  aUser,
  idOf,
  listOf
} from 'testing/fixtures'
import {
  chooseFromMenu,
  expectText,
  fill,
  goTo,
  launchAt,
  press
} from 'testing/phone'

test('a site in trouble says what is wrong and since when, in its own time', async () => {
  const problems = [
    { code: 'wanDown', since: '2027-01-05T10:30:00Z', count: null }
  ]
  await launchAt('Sites', { sites: [aSite({ wanStatus: 'down', problems })] })

  await expectText('Internet down')
  expect(
    screen.getByText('For 1h 30m, since 5 Jan, 11:30 GMT+1')
  ).toBeOnTheScreen()
})

test('the install line is copied, and a pending device adopted', async () => {
  const fake = await launchAt('Devices', {
    devices: [aDevice({ status: 'pending' })]
  })
  await press('Add device')
  await press('Copy: Install line')
  expect(Clipboard.setString).toHaveBeenCalledWith(
    'install https://sitewave.test'
  )

  await expectText(/deployed Wi-Fi networks will be sent to it/)
  fake.answer('devices.list', listOf([aDevice({ status: 'adopting' })]))
  await press('Adopt Loading bay')
  await expectText('Adopting')
  expect(api.devices.adopt).toHaveBeenCalledWith(aDevice().id)
})

test('a device is forgotten only after a yes', async () => {
  const fake = await launchAt('Devices', { devices: [aDevice()] })
  await chooseFromMenu('Actions for Loading bay', 'Forget')
  await press('Cancel')
  expect(api.devices.forget).not.toHaveBeenCalled()

  await chooseFromMenu('Actions for Loading bay', 'Forget')
  fake.answer('devices.list', listOf([]))
  await press('Forget')
  expect(api.devices.forget).toHaveBeenCalledWith(aDevice().id)
  await expectText('No devices yet')
})

test("a client's new name is in the list on going back", async () => {
  const { siteId, mac } = aClient()
  const fake = await launchAt('Clients', { clients: [aClient()] })
  await press(/^till/, 'link')
  await screen.findByRole('heading', { name: 'till' })
  await chooseFromMenu('Actions for till', 'Rename')
  await fill({ Name: 'Front till' })
  fake.answer('clients.list', listOf([aClient({ label: 'Front till' })]))
  await press('Save')
  expect(api.clients.update.mock.calls).toMatchObject([
    [siteId, mac, { name: 'Front till' }]
  ])
  await press('Back to Clients', 'link')

  expect(
    await screen.findByRole('link', { name: /^Front till/ })
  ).toBeOnTheScreen()
})

test('a CSV export reaches the share sheet, whatever the site is called', async () => {
  const fake = await launchAt('Clients', {
    sites: [aSite({ name: 'Shop #1 / back' })],
    clients: [aClient()]
  })
  const csv = 'mac\r\n00:00:5e:00:53:10'
  fake.answer('clients.csv', csv)
  await chooseFromMenu('List actions', 'Export CSV')

  const path = '/caches/exports/Shop-1-back-clients.csv'
  expect(writeFile).toHaveBeenCalledWith(path, csv, 'utf8')
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${path}`, type: 'text/csv' })
  )
})

test('a failed deploy names the device and its reason', async () => {
  const devices = [
    { id: idOf(10), name: 'Front', state: 'applied' },
    {
      id: idOf(11),
      name: 'Back',
      state: 'failed',
      reason: 'radio1 did not start'
    },
    { id: idOf(12), name: 'Yard', state: 'pending' }
  ]
  const deployment = { applied: 1, total: 3, devices }
  const fake = await launchAt('Wifi', {
    ssids: [anSsid({ deployState: 'failed', deployment })]
  })

  await expectText('1 of 3 applied')
  expect(screen.getByText('radio1 did not start')).toBeOnTheScreen()
  expect(screen.getByText('Pending until it reconnects')).toBeOnTheScreen()
  fake.answer('ssids.list', listOf([anSsid({ deployState: 'deploying' })]))
  await press('Deploy again Staff')
  expect(api.ssids.deploy).toHaveBeenCalledWith(anSsid().id)
  await expectText('Deploying')
})

test('a viewer sees no edit controls', async () => {
  const site = aSite({ role: 'viewer' })
  await launchAt('Sites', {
    user: aUser({
      accounts: [{ id: site.accountId, name: 'Other Owner', isOwner: false }]
    }),
    sites: [site],
    devices: [aDevice({ status: 'pending' })],
    clients: [aClient()],
    ssids: [anSsid({ password: undefined })]
  })
  const shown = {
    Sites: '0 devices',
    Devices: 'Loading bay',
    Clients: 'till',
    Wifi: 'Staff'
  }
  for (const [route, name] of Object.entries(shown)) {
    await goTo(route, route === 'Sites' ? {} : { siteId: site.id })
    await expectText(name)
    expect(
      screen.queryAllByRole('button', {
        name: /^(Add|Adopt|Actions|Deploy|Edit|Remove|Copy)/
      })
    ).toEqual([])
  }
})

test('an invite link is made for chosen sites', async () => {
  await launchAt('Members')
  await press('Invite someone')
  await press('Manager', 'radio')
  await press('Warehouse', 'checkbox')
  await press('Create invite link')

  await expectText('https://sitewave.test/app/invite#fake')
  expect(api.invites.create).toHaveBeenCalledWith(aSite().accountId, {
    role: 'manager',
    siteIds: [aSite().id]
  })
})

test('signing out empties the keychain, and exports outlive neither it nor a restart', async () => {
  unlink.mockClear()
  await launchAt('Settings')
  expect(unlink.mock.calls).toEqual([['/caches/exports']])

  await press('Sign out')

  await screen.findByRole('heading', { name: 'Sign in' })
  expect(await tokenStore.read()).toBeNull()
  expect(unlink).toHaveBeenCalledTimes(2)
})

test('blocking a wired client says how far the block reaches', async () => {
  const client = aClient({ wired: true })
  await launchAt('Client', { clients: [client], params: { mac: client.mac } })
  await chooseFromMenu('Actions for till', 'Block')

  await expectText('Block till?')
  expect(
    screen.getByText(/on a cable, so it stays on its own network/)
  ).toBeOnTheScreen()
})
