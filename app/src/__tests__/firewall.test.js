import { screen } from '@testing-library/react-native'

import { api } from 'api'
import { aFirewallGroup, aSite, aVpnTunnel, listOf } from 'testing/fixtures'
import { expectText, fill, goTo, launchAt, pick, press } from 'testing/phone'

const TUNNEL = { Peer: '203.0.113.9', 'Pre-shared key': 'a shared secret' }

test('acceptance 9: remote subnet 0.0.0.0/0 is rejected, and 0.0.0.0/8 saves', async () => {
  const fake = await launchAt('Vpn')
  await press('Add tunnel')
  await fill({ ...TUNNEL, 'Remote subnets': '0.0.0.0/0' })
  await press('Save')
  await expectText(/would send all traffic into the tunnel/)
  expect(api.vpnTunnels.create).not.toHaveBeenCalled()

  await fill({ 'Remote subnets': '0.0.0.0/8' })
  await pick('DH group choice 1', 'Group 5 (modp1536), weak')
  const saved = { remoteSubnets: ['0.0.0.0/8'], dhGroups: [5] }
  fake.answer('vpnTunnels.list', listOf([aVpnTunnel(saved)]))
  await press('Save')
  await expectText('Weak DH group')
  expect(api.vpnTunnels.create.mock.calls).toMatchObject([[aSite().id, saved]])
})

test('a second editor hears only of what the first one changed', async () => {
  const members = ['10.0.0.1', '10.0.0.2']
  const group = aFirewallGroup({ members })
  const fake = await launchAt('Firewall', { firewallGroups: [group] })
  fake.fail('firewallGroups.update', 409, {
    current: { ...group, name: 'Theirs', revision: 2 }
  })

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
  await launchAt('Firewall', {
    sites: [aSite({ role: 'manager' })],
    firewallGroups: [aFirewallGroup()],
    vpnTunnels: [aVpnTunnel({ state: 'up' })]
  })
  const controls = () =>
    screen.queryAllByRole('button', { name: /^(Add|Edit|Delete) / })
  await expectText('Cameras')
  expect(controls()).toEqual([])
  await goTo('Vpn', { siteId: aSite().id })
  await expectText('Connected')
  expect(controls()).toEqual([])
})
