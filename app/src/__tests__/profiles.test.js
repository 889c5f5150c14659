import { screen } from '@testing-library/react-native'

import { api } from 'api'
import { aFilter, aSchedule } from 'testing/fakeProfiles'
import { aClient, anSsid, aSite, idOf } from 'testing/fixtures'
import {
  chooseFromMenu,
  expectText,
  fill,
  goTo,
  launchAt,
  pick,
  press,
  wait
} from 'testing/phone'

test('acceptance 6: an SSID with a block of 22:00–24:00 shows as off at 22:01', async () => {
  const site = aSite({ timezone: 'Europe/Berlin' })
  const fake = await launchAt('Schedules', { sites: [site], ssids: [anSsid()] })
  jest.setSystemTime(new Date('2027-01-05T21:00+01:00'))
  await press('Create a schedule')
  await press('Add block')
  await fill({ Name: 'Late', End: '24:00' })
  await press('Crosses midnight', 'checkbox')
  await press('Save')
  await expectText('Off: Every day 22:00–24:00')

  await goTo('Wifi', { siteId: site.id })
  await press(/^Edit /)
  await pick('Schedule', 'Late')
  await press('Save')
  await expectText('Late: on until Tue 22:00')
  expect(fake.data.ssids[0].scheduleProfileId).toBe(fake.data.schedules[0].id)

  jest.setSystemTime(new Date('2027-01-05T22:01+01:00'))
  await wait(10_000)
  await expectText('Off')
  await expectText('Late: off until Wed 00:00')
})

test('acceptance 7: "Only show current site" lists only the current site\'s profiles', async () => {
  const shop = aSite({ id: idOf(50), name: 'Shop' })
  await launchAt('Filters', {
    sites: [aSite(), shop],
    filters: [
      aFilter({ id: idOf(51), name: 'Scanners' }),
      aFilter({
        id: idOf(52),
        name: 'Tills',
        siteId: shop.id,
        siteName: 'Shop'
      })
    ]
  })
  await expectText('Tills')

  await press('Only show current site', 'switch')
  await wait(0)
  await expectText('Scanners')
  expect(screen.queryByText('Tills')).toBeNull()
})

test('a client is given a schedule from its page', async () => {
  const { mac, siteId } = aClient()
  await launchAt('Client', {
    params: { mac },
    clients: [aClient()],
    schedules: [aSchedule({ id: idOf(60) })]
  })
  await chooseFromMenu(/^Actions for/, 'Assign profiles')
  await screen.findByText('Profiles of till')
  await pick('Schedule', 'Night')
  await press('Save')
  expect(api.clients.updateMany).toHaveBeenCalledWith(siteId, {
    macs: [mac],
    scheduleProfileId: idOf(60)
  })
})
