import { screen } from '@testing-library/react-native'

import { api } from 'api'
import { aClient, aSchedule, idOf } from 'testing/fixtures'
import { chooseFromMenu, launchAt, pick, press } from 'testing/phone'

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
