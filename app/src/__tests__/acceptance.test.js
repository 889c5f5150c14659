import { screen, within } from '@testing-library/react-native'

import { api } from 'api'
import { aDevice, anAuditEvent, anSsid } from 'testing/fixtures'
import {
  addFirstSite,
  expectText,
  fill,
  launchAt,
  launchSignedOut,
  press,
  signUp
} from 'testing/phone'
import { palettes } from 'theme/palettes'

test('acceptance 1: a fresh account is asked to create its first site', async () => {
  await launchSignedOut()
  await press('Create an account', 'link')
  await signUp({ name: 'Account Owner', email: 'Owner@Example.com ' })

  await expectText('Create your first site')
  expect(api.auth.signUp).toHaveBeenCalledWith({
    name: 'Account Owner',
    email: 'owner@example.com',
    password: 'correct horse'
  })
})

test('acceptance 2: a new site appears with 0 devices', async () => {
  await launchAt('Sites', { sites: [] })
  await addFirstSite('Warehouse')

  const card = await screen.findByRole('link', { name: /Warehouse/ })
  expect(within(card).getByText('0 devices')).toBeOnTheScreen()
  expect(api.sites.create).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Warehouse', country: 'DE' })
  )
})

test('acceptance 3: a password of 7 characters cannot be saved', async () => {
  await launchAt('Wifi')
  await press('Add network')
  await fill({ Name: 'Staff', Password: '1234567' })
  await press('Save')

  await expectText('Password must be 8 to 63 characters')
  expect(api.ssids.create).not.toHaveBeenCalled()
})

test('acceptance 4: 6 GHz needs WPA3, and then takes a channel that is not PSC', async () => {
  const fake = await launchAt('Wifi')
  await press('Add network')
  await fill({ Name: 'Staff', Password: '12345678' })
  await press('WPA2', 'radio')
  await press('6 GHz', 'checkbox')
  await expectText('The 6 GHz band requires WPA3')

  await press('WPA3', 'radio')
  await press('Channel 9', 'checkbox')
  await press('Save')

  await expectText('Draft')
  expect(fake.data.ssids).toMatchObject([
    {
      security: 'wpa3',
      bands: ['2.4', '5', '6'],
      sixGhzAllowedChannels: [5, 9, 21, 37, 53, 69, 85]
    }
  ])
})

test('acceptance 10: 140 W of a 150 W budget is an amber bar', async () => {
  const device = aDevice({ type: 'switch', poeUsedW: 140, poeBudgetW: 150 })
  await launchAt('Device', {
    devices: [device],
    params: { deviceId: device.id }
  })

  await expectText('140 / 150 W')
  expect(screen.getByText('Near budget')).toBeOnTheScreen()
  expect(
    screen.UNSAFE_getByProps({ width: `${(140 / 150) * 100}%` }).props.fill
  ).toBe(palettes.light.warningMark)
})

test('acceptance 11: an edited SSID tops the audit trail, with actor and time', async () => {
  await launchAt('Wifi', { ssids: [anSsid()], audit: [anAuditEvent()] })
  await press('Edit Staff')
  await fill({ Name: 'Crew' })
  await press('Save')
  await screen.findByRole('button', { name: 'Edit Crew' })
  await press('Audit', 'link')

  const [top] = await screen.findAllByRole('button', {
    name: / · Account Owner$/
  })
  expect(top).toHaveTextContent(
    'Edited Wi-Fi networkCrewName: Staff → Crew5 Jan, 13:00 · Account Owner'
  )
})
