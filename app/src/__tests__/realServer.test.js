import { fork } from 'node:child_process'
import { once } from 'node:events'
import { timeoutManager } from '@tanstack/react-query'
import { configure, screen } from '@testing-library/react-native'
import { DateTime } from 'luxon'

import { api } from 'api'
import { tokenStore } from 'platform/tokenStore'
import * as fixtures from 'testing/fixtures'
import {
  addFirstSite,
  expectText,
  fill,
  launch,
  press,
  signUp
} from 'testing/phone'

// Devices report every 10 s, and the app polls as often.
configure({ asyncUtilTimeout: 60_000 })

// The cache's timers run for days, and must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (...timer) => setTimeout(...timer).unref(),
  setInterval: (...timer) => setInterval(...timer).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer)
})

let server, address
beforeAll(async () => {
  // Real answers arrive when they like, not inside React's act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  server = fork(require.resolve('testing/serve.mjs'))
  address = (await once(server, 'message'))[0]
})
afterAll(async () => {
  server.disconnect()
  await once(server, 'exit')
})

function tell(order, details) {
  server.send({ order, ...details })
  return once(server, 'message')
}

async function adoptIntoNewSite(email) {
  await launch()
  await fill({ 'Server address': address })
  await press('Connect')
  await screen.findByLabelText('Email')
  // A server with no accounts opens on sign-up.
  if ((await api.server.describe()).hasAccounts) {
    await press('Create an account', 'link')
  }
  await signUp({ name: 'Account Owner', email })
  await addFirstSite('Warehouse')
  await press(/^Warehouse/, 'link')

  const [site] = (await api.sites.list()).items
  await tell('plugIn', { token: await tokenStore.read(), siteId: site.id })
  await press('Devices', 'link')
  await press(/^Adopt (?!by serial)/)
  return site
}

const fieldsOf = (item) => Object.keys(item).sort()

async function expectFixturesToMatch(site) {
  const first = async (list) => (await list).items[0]
  const device = await first(api.devices.list(site.id))
  const real = {
    aUser: await api.me.get(),
    aSite: site,
    aDevice: await api.devices.get(device.id),
    aClient: await first(api.clients.list(site.id)),
    anSsid: await first(api.ssids.list(site.id)),
    anAuditEvent: await first(api.audit.list())
  }
  for (const [name, item] of Object.entries(real)) {
    expect({ [name]: fieldsOf(fixtures[name]()) }).toEqual({
      [name]: fieldsOf(item)
    })
  }
}

test('a phone signs up, adds a site, adopts a device and deploys an SSID', async () => {
  const site = await adoptIntoNewSite('owner@example.com')
  await expectText('Online')

  await press('Clients', 'link')
  await expectText(/^Office · /)

  await press('Wi-Fi', 'link')
  await press('Add network')
  await fill({ Name: 'Staff', Password: 'long enough' })
  await press('Save')
  await press('Deploy Staff')
  await expectText('1 of 1 applied')

  await press('Audit', 'link')
  const events = await screen.findAllByRole('button', {
    name: / · Account Owner$/
  })
  expect(events[0]).toHaveTextContent(/^Deployed Wi-Fi networkStaff/)
  await expectText('Adopted device')

  await expectFixturesToMatch(site)
})

test('acceptance 6: at 22:01 the server has logged scheduledOff, and the phone shows it', async () => {
  const site = await adoptIntoNewSite('second@example.com')
  const tomorrow = DateTime.now().setZone(site.timezone).plus({ days: 1 })
  const setClock = (hour, minute) =>
    tell('setClock', { time: tomorrow.set({ hour, minute }).toMillis() })
  await setClock(21, 0)
  const schedule = await api.schedules.create(site.id, {
    name: 'Late',
    blocks: [{ day: tomorrow.weekday % 7, start: '22:00', end: '24:00' }]
  })
  await api.ssids.create(site.id, {
    name: 'Guest',
    password: 'long enough',
    scheduleProfileId: schedule.id
  })
  await setClock(22, 1)

  await press('Dashboard', 'link')
  const logged = await screen.findByRole('button', { name: /Scheduled off/ })
  expect(logged).toHaveTextContent(/22:00:00.*Guest/)
  await press('Wi-Fi', 'link')
  await expectText(/^Late: off until/)
})
