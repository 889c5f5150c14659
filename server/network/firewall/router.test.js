// Rules and tunnels, from the API through the real agent to a BusyBox device.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { adoptedDevice, advanceUntil } from '#agent/testing/site.js'
import { needsProgram } from '#server/testing/programs.js'

async function routerSite(t) {
  const { device, owner, site } = await adoptedDevice(t, { router: true })
  async function outcome() {
    const read = async () =>
      (await owner.get(`${site}/router-deployment`)).devices[0]
    await advanceUntil(device, async () => (await read()).state !== 'deploying')
    return read()
  }
  const blocks = () =>
    Object.values(device.uci('firewall')).filter(
      ({ name }) => name === 'Sitewave rule 1'
    )
  const addRule = () =>
    owner.post(`${site}/firewall-rules`, {
      action: 'block',
      direction: 'out',
      dstPort: 554
    })
  return { device, owner, site, outcome, blocks, addRule }
}

describe('a router', needsProgram('busybox'), () => {
  it('applies rules without strongSwan, and the tunnel once it is installed', async (t) => {
    const { device, owner, site, outcome, blocks, addRule } =
      await routerSite(t)
    const { id } = await owner.post(`${site}/vpn-tunnels`, {
      peer: '203.0.113.9',
      psk: 'a shared secret',
      dhGroups: [5],
      remoteSubnets: ['10.20.0.0/24']
    })
    const tunnel = () => owner.get(`/vpn-tunnels/${id}`)
    await addRule()
    assert.equal((await outcome()).state, 'applied')
    assert.deepEqual(
      blocks().map(({ src, dest_port, target }) => [src, dest_port, target]),
      ['lan', 'sitewave'].map((zone) => [zone, ['554'], 'REJECT'])
    )
    assert.ok(device.serviceCalls.includes('firewall reload'))
    assert.match(
      device.files.read(device.uci('firewall').sitewave_tunnels.path),
      /10\.20\.0\.0\/24.* ipsec missing drop/
    )
    assert.match((await tunnel()).problem, /Install .*strongswan-default/)

    device.install('swanctl')
    await advanceUntil(
      device,
      () => device.serviceCalls.includes('swanctl restart'),
      120
    )
    assert.equal(device.uci('ipsec').sitewave_dh5.dh_group, 'modp1536')
    assert.equal((await tunnel()).problem, null)
  })
})
