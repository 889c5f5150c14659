import { screen } from '@testing-library/react-native'

import { aFirewallGroup, idOf, listOf } from 'testing/fixtures'
import { expectText, fill, launchAt, press } from 'testing/phone'

const firewallGroups = Array.from({ length: 22 }, (_, index) =>
  aFirewallGroup({ id: idOf(500 + index), name: `Group ${index + 1}` })
)

test('a long list draws its first rows and one that is added, and the rest on request', async () => {
  const fake = await launchAt('Firewall', { firewallGroups })
  await expectText('20 of 22')
  expect(screen.queryByText('Group 21')).toBeNull()

  await press('Add group')
  await fill({ Name: 'Tills', Members: '192.168.1.21' })
  const added = aFirewallGroup({ name: 'Tills' })
  fake.answer('firewallGroups.create', added)
  fake.answer('firewallGroups.list', listOf([...firewallGroups, added]))
  await press('Save')
  await expectText('Tills')
  await expectText('21 of 23')

  await press('Show more')
  await expectText('Group 22')
  expect(screen.queryByText('Show more')).toBeNull()
})

test('a row that a save moves past the first rows stays on screen', async () => {
  const fake = await launchAt('Firewall', { firewallGroups })
  await expectText('20 of 22')
  const [renamed, ...others] = firewallGroups
  const saved = { ...renamed, name: 'Tills' }
  fake.answer('firewallGroups.update', saved)
  fake.answer('firewallGroups.list', listOf([...others, saved]))

  await press('Edit Group 1')
  await fill({ Name: 'Tills' })
  await press('Save')

  await expectText('Group 21')
  await expectText('Tills')
})
