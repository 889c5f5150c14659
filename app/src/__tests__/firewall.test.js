import { screen } from '@testing-library/react-native'

import { api, ApiError } from 'api'
import { aSite } from 'testing/fixtures'
import { expectText, fill, goTo, launchAt, pick, press } from 'testing/phone'

const TUNNEL = { Peer: '203.0.113.9', 'Pre-shared key': 'a shared secret' }

test('acceptance 8: port 70000 is refused, port 554 saves, and its group then cannot be deleted', async () => {
  const fake = await launchAt('Firewall')
  await press('Add group')
  await fill({ Name: 'Cameras', Members: '192.168.1.20, 192.168.1.21' })
  await press('Save')
  await expectText('Addresses · 192.168.1.20, 192.168.1.21')

  await press('Add rule')
  await fill({ Port: '70000' })
  await press('Save')
  await expectText(/"70000" is not a port from 1 to 65535/)
  expect(api.firewallRules.create).not.toHaveBeenCalled()

  await pick('Destination', 'Cameras')
  await fill({ Port: '554' })
  await press('Save')
  await expectText('Block any to Cameras on port 554')

  await press('Delete Cameras')
  await press('Delete')
  await expectText(/used by the rule "Block any to Cameras on port 554"/)
  expect(fake.data.firewallGroups).toHaveLength(1)
})

test('acceptance 9: remote subnet 0.0.0.0/0 is rejected, and 0.0.0.0/8 saves', async () => {
  const fake = await launchAt('Vpn')
  await press('Add tunnel')
  await fill({ ...TUNNEL, 'Remote subnets': '0.0.0.0/0' })
  await press('Save')
  await expectText(/would send all traffic into the tunnel/)
  expect(api.vpnTunnels.create).not.toHaveBeenCalled()

  await fill({ 'Remote subnets': '0.0.0.0/8' })
  await pick('DH group choice 1', 'Group 5 (modp1536), weak')
  await press('Save')
  await expectText('Weak DH group')
  expect(fake.data.vpnTunnels).toMatchObject([
    { remoteSubnets: ['0.0.0.0/8'], dhGroups: [5] }
  ])
})

test('a second editor hears only of what the first one changed', async () => {
  const members = ['10.0.0.1', '10.0.0.2']
  const group = {
    id: '1',
    name: 'Cameras',
    kind: 'address',
    members,
    revision: 1
  }
  await launchAt('Firewall', { firewallGroups: [group] })
  api.firewallGroups.update.mockRejectedValueOnce(
    new ApiError(409, { current: { ...group, name: 'Theirs', revision: 2 } })
  )

  await press('Edit Cameras')
  await fill({ Name: 'Mine' })
  await press('Save')

  await expectText('They set Name to Theirs.')
  expect(screen.queryByText(/They set Members/)).toBeNull()
  expect(screen.getByLabelText('Members')).toHaveDisplayValue(
    members.join('\n')
  )
})

test('a manager reads, with no controls', async () => {
  const { data } = await launchAt('Firewall', {
    sites: [aSite({ role: 'manager' })],
    firewallGroups: [
      { id: '1', name: 'Cameras', kind: 'address', members: ['10.0.0.1'] }
    ],
    vpnTunnels: [
      {
        id: '2',
        peer: '203.0.113.9',
        dhGroups: [19],
        remoteSubnets: ['10.20.0.0/24'],
        state: 'up'
      }
    ]
  })
  const controls = () =>
    screen.queryAllByRole('button', { name: /^(Add|Edit|Delete) / })
  await expectText('Cameras')
  expect(controls()).toEqual([])
  await goTo('Vpn', { siteId: data.sites[0].id })
  await expectText('Connected')
  expect(controls()).toEqual([])
})
