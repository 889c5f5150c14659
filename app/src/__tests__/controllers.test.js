import { screen } from '@testing-library/react-native'

import { api } from 'api'
import {
  aController,
  anSsid,
  aSite,
  aUser,
  CAPABILITIES,
  FINGERPRINT,
  listOf
} from 'testing/fixtures'
import { expectText, fill, launchAt, press } from 'testing/phone'

const offeredSites = [
  { key: 'default', name: 'Corner shop' },
  { key: 'depot', name: 'Depot', assumedCountry: 'NO' }
]

/** The server's answer when a test of the address waits for the owner. */
const waitingFor = (needs, certificate, signIn) => ({
  needs,
  product: 'unifi',
  fingerprint: FINGERPRINT,
  credentialKinds: ['apiKey', 'password'],
  steps: [
    { step: 'lookup', state: 'passed' },
    { step: 'port', state: 'passed' },
    { step: 'certificate', state: certificate },
    { step: 'product', state: signIn === 'notRun' ? 'notRun' : 'passed' },
    { step: 'signIn', state: signIn }
  ]
})

test('a pasted URL leads through approval and sign-in to the chosen sites', async () => {
  const fake = await launchAt('Sites', { sites: [] })
  fake.answer('controllers.sites', listOf(offeredSites))
  fake.fail(
    'controllers.add',
    428,
    waitingFor('fingerprint', 'waiting', 'notRun')
  )
  await press('Add local controller')
  await fill({ Host: 'https://unifi.test:11443/network', Name: 'Back office' })
  await press('Test connection')

  await press('Trust certificate')
  await expectText('Compare the fingerprints, then tick this box')
  await press('The fingerprints match', 'checkbox')
  fake.fail(
    'controllers.add',
    428,
    waitingFor('credentials', 'passed', 'waiting')
  )
  await press('Trust certificate')
  await press('Local account', 'radio')
  await expectText(/A local UniFi account/)
  await fill({ Username: 'sitewave', Password: ' as typed ' })
  fake.answer('controllers.add', { controller: aController() })
  await press('Connect')
  await expectText(/names no country for Depot, so it gets Norway/)
  await press('Depot', 'checkbox')
  expect(screen.queryByText(/names no country/)).toBeNull()
  fake.answer('controllers.importSites', listOf([aSite()]))
  await press('Import')

  await expectText('1 site was imported.')
  expect(api.controllers.add).toHaveBeenLastCalledWith({
    host: 'unifi.test',
    port: 11443,
    name: 'Back office',
    accountId: aUser().accounts[0].id,
    fingerprint: FINGERPRINT,
    credentials: { username: 'sitewave', password: ' as typed ' }
  })
  expect(api.controllers.importSites).toHaveBeenCalledWith(aController().id, [
    'default'
  ])
})

test('a read-only site says why, and offers no edit', async () => {
  const site = aSite({
    controller: aController(),
    limits: { 'wifi.edit': 'Changes are off for Back office.' }
  })
  await launchAt('Wifi', { sites: [site], ssids: [anSsid()] })
  await expectText('Changes are off for Back office.')
  await expectText('Staff')
  expect(screen.queryByRole('button', { name: 'Edit Staff' })).toBeNull()
})

test('a tab that UniFi cannot serve says so', async () => {
  const site = aSite({
    controller: aController(),
    limits: { 'vpn.edit': 'Open UniFi to change it.' }
  })
  await launchAt('Vpn', { sites: [site] })
  await expectText('Managed in UniFi')
})

const unifiSites = [aSite({ controller: aController({ product: 'unifi' }) })]

test('a network that only UniFi can change says why, and offers no edit', async () => {
  const readOnly = 'It is an open network.'
  const ssids = [anSsid({ security: 'open', password: '', readOnly })]
  await launchAt('Wifi', { sites: unifiSites, ssids })
  await expectText('It is an open network. Change it in UniFi.')
  expect(screen.queryByRole('button', { name: 'Edit Staff' })).toBeNull()
})

test("a failed deploy shows UniFi's reason, and can be sent again", async () => {
  const failure = 'UniFi has no network with VLAN 77.'
  const ssids = [anSsid({ deployState: 'failed', failure })]
  await launchAt('Wifi', { sites: unifiSites, ssids })
  await expectText(failure)
  expect(
    screen.getByRole('button', { name: 'Deploy again Staff' })
  ).toBeOnTheScreen()
})

test("changing a controller's sign-in gives its product's hint", async () => {
  const controller = aController()
  await launchAt('Controller', {
    controllers: [controller],
    params: { controllerId: controller.id }
  })
  await press('Change sign-in')
  await expectText(/Made in UniFi Network/)
})

test("an older controller's page says what needs a newer one", async () => {
  const controller = aController({
    product: 'sitewave',
    needsUpgradeFor: ['VPN tunnels']
  })
  await launchAt('Controller', {
    controllers: [controller],
    params: { controllerId: controller.id }
  })
  await expectText('Some features need a newer controller')
  await expectText('• VPN tunnels')
})

test('a tab that an older controller lacks says so', async () => {
  const capabilities = {
    ...CAPABILITIES.sitewave,
    vpn: false,
    needsUpgrade: ['vpn']
  }
  const controller = aController({ product: 'sitewave', capabilities })
  await launchAt('Vpn', { sites: [aSite({ controller })] })
  await expectText('Needs a newer controller')
})
