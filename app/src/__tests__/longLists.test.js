import { screen } from '@testing-library/react-native'

import { api } from 'api'
import { aSite, idOf, listOf } from 'testing/fixtures'
import { expectText, fill, launchAt, press } from 'testing/phone'

const firewallGroups = Array.from({ length: 22 }, (_, index) => ({
  id: idOf(500 + index),
  siteId: aSite().id,
  name: `Group ${index + 1}`,
  kind: 'address',
  members: ['192.168.1.20']
}))

test('a long list draws its first rows and one that is added, and the rest on request', async () => {
  await launchAt('Firewall', { firewallGroups })
  await expectText('20 of 22')
  expect(screen.queryByText('Group 21')).toBeNull()

  await press('Add group')
  await fill({ Name: 'Tills', Members: '192.168.1.21' })
  await press('Save')
  await expectText('Tills')
  await expectText('21 of 23')

  await press('Show more')
  await expectText('Group 22')
  expect(screen.queryByText('Show more')).toBeNull()
})

test('a row that a save moves past the first rows stays on screen', async () => {
  await launchAt('Firewall', { firewallGroups })
  await expectText('20 of 22')
  const [renamed, ...others] = firewallGroups
  jest
    .spyOn(api.firewallGroups, 'list')
    .mockResolvedValueOnce(listOf([...others, { ...renamed, name: 'Tills' }]))

  await press('Edit Group 1')
  await fill({ Name: 'Tills' })
  await press('Save')

  await expectText('Group 21')
  await expectText('Tills')
})
