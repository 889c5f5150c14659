import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startLinked } from '#server/link/backend/testing/linked.js'
import { startTestServer } from '#server/testing/server.js'

const TUNNEL = {
  peer: '203.0.113.9',
  psk: 'a shared secret',
  remoteSubnets: ['10.20.0.0/24']
}

async function siteWithTunnel(t) {
  const server = await startTestServer()
  t.after(() => server.close())
  const owner = await server.signUp()
  const site = await owner.addSite()
  const tunnels = `/sites/${site.id}/vpn-tunnels`
  const tunnel = await owner.post(tunnels, TUNNEL)
  return { server, owner, site, tunnels, tunnel }
}

test('only owners get the key, which is stored encrypted and never audited', async (t) => {
  const { server, owner, site, tunnels, tunnel } = await siteWithTunnel(t)
  assert.equal(tunnel.psk, TUNNEL.psk)
  const manager = await server.addMember(owner, 'manager', [site.id])
  const elsewhere = [
    await manager.get(tunnels),
    await manager.get(`/vpn-tunnels/${tunnel.id}`),
    await owner.get('/audit'),
    await server.services.db('vpn_tunnels')
  ]
  for (const text of elsewhere.map((value) => JSON.stringify(value))) {
    assert.ok(text.includes(TUNNEL.peer) && !text.includes(TUNNEL.psk), text)
  }
})

test('a site has one tunnel to a peer', async (t) => {
  const { owner, tunnels, tunnel } = await siteWithTunnel(t)
  const { body } = await owner.request('POST', tunnels, TUNNEL)
  assert.match(body.fields.peer, /already has a tunnel/)
  const edited = await owner.put(`/vpn-tunnels/${tunnel.id}`, { dhGroups: [5] })
  assert.deepEqual([edited.dhGroups, edited.psk], [[5], TUNNEL.psk])
})

test('on a linked site, a tunnel and a rule reach the router and the state comes back', async (t) => {
  const { here, there, run, clock } = await startLinked(t)
  const stateAt = async (end) => (await end.list('/vpn-tunnels'))[0].state
  const add = (part, body) => here.api.post(here.path + part, body)
  assert.equal((await add('/vpn-tunnels', TUNNEL)).state, 'pending')
  const { id } = await add('/firewall-groups', {
    name: 'Cameras',
    members: '192.168.1.20'
  })
  await add('/firewall-rules', { action: 'block', srcGroupId: id })

  await run(90)
  assert.deepEqual([await stateAt(there), await stateAt(here)], ['up', 'up'])
  assert.equal(
    (await there.list('/firewall-rules'))[0].label,
    'Block Cameras to any'
  )
  assert.equal((await here.read('/router-deployment')).applied, 1)

  clock.advance(600_000)
  assert.equal(await stateAt(here), 'unknown')
})
