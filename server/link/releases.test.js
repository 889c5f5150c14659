// Two ends of different releases. A go-between adds what a later one might send, or hides what an earlier one lacks.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { configure } from '#server/network/testing/every-resource.js'
import { interpose, isExchange } from './backend/testing/go-between.js'
import { assertSame, startLinked } from './backend/testing/linked.js'
import { newPublicKey } from './ssh/testing/keys.js'

const WIFI = { name: 'Staff', password: 'open sesame' }
const TUNNEL = {
  peer: '192.0.2.9',
  psk: 'a shared secret',
  remoteSubnets: ['10.20.0.0/24']
}

async function start(t) {
  const linked = await startLinked(t, { clients: [{ kind: 'till' }] })
  const goBetween = await interpose(t, linked)
  const controllerPath = `/controllers/${linked.controller.id}`

  /** As after a restart of the controller: one sync fails, and the next asks everything anew. */
  async function reconnectWith(handle) {
    goBetween.handle = () => ({ status: 503 })
    await linked.sync()
    goBetween.handle = handle
    return linked.sync()
  }
  return { ...linked, goBetween, controllerPath, reconnectWith }
}

/** A handler under which the controller lacks the features that `pattern` matches. */
const lacking = (pattern, capabilities) => async (request, pass) => {
  const reply = await pass()
  const { body } = reply
  if (body.features)
    body.features = body.features.filter((f) => !pattern.test(f))
  if (body.tag) Object.assign(body.capabilities, capabilities)
  for (const name of ['tag', 'declarationTag']) body[name] &&= 'older'
  return reply
}

async function forgetFeatures({ services: { db } }, pattern) {
  const { importedFeatures } = await db('site_mirrors').first()
  const known = JSON.parse(importedFeatures).filter((f) => !pattern.test(f))
  await db('site_mirrors').update({ importedFeatures: JSON.stringify(known) })
}

function addUnknownFields(value) {
  if (!value || typeof value !== 'object') return
  Object.values(value).forEach(addUnknownFields)
  if (!Array.isArray(value)) value.fromLater = [{ id: 'not one of ours' }]
}

test('fields and sections that an end does not know are ignored, in both directions', async (t) => {
  const linked = await start(t)
  const { here, there, owner, controllerPath, simulated } = linked
  await linked.backend.services
    .db('site_mirrors')
    .update({ term: null, cursor: null })
  await linked.reconnectWith(async (request, pass) => {
    addUnknownFields(request.body)
    const reply = await pass()
    addUnknownFields(reply.body)
    return reply
  })
  await configure(here, simulated.clients[0])
  await owner.post(`${controllerPath}/ssh-keys`, { publicKey: newPublicKey() })
  await linked.run(40)

  const picture = await assertSame(linked)
  assert.doesNotMatch(JSON.stringify(picture), /fromLater/)
  assert.equal((await there.list('/firewall-rules')).length, 1)
  assert.equal(
    (await owner.get(`${controllerPath}/ssh-console`)).keys.length,
    1
  )
  assert.ok((await owner.post(`${here.path}/enrolment`)).installLine)
})

test('a field that is left out keeps its value, or takes its default in a new item', async (t) => {
  const { here, there, owner, goBetween, sync } = await start(t)
  const { id } = await owner.post(`${here.path}/ssids`, { ...WIFI, vlanId: 20 })
  await sync()
  goBetween.handle = (request, pass) => {
    for (const ssid of request.body?.edits?.configuration.ssids ?? [])
      delete ssid.vlanId
    return pass()
  }
  await owner.put(`/ssids/${id}`, { name: 'Team' })
  await owner.post(`${here.path}/ssids`, { ...WIFI, vlanId: 30 })
  await sync()
  const vlans = (await there.list('/ssids')).map(({ name, vlanId }) => [
    name,
    vlanId
  ])
  assert.deepEqual(vlans, [
    ['Staff', null],
    ['Team', 20]
  ])
})

test('an event of an unknown type is skipped, and fetched after an upgrade', async (t) => {
  const linked = await start(t)
  const { here, onSite, backend, simulated, clock, goBetween, sync } = linked
  goBetween.alter = ({ body }) => {
    for (const event of body.events.filter(({ type }) => type === 'restart')) {
      Object.assign(event, { type: 'overheated', at: 'in another form' })
    }
  }
  const about = {
    siteId: simulated.id,
    deviceId: simulated.device('Back').id,
    at: clock.now()
  }
  await onSite.services.timeline.record(onSite.services.db, [
    { ...about, kind: 'restart' },
    { ...about, kind: 'radioDown', band: '5' }
  ])
  assert.equal((await sync()).problem, null)
  const types = async () =>
    (await here.events('type=restart,radioDown')).map(({ type }) => type)
  assert.deepEqual(await types(), ['radioDown'])

  goBetween.alter = null
  await sync()
  assert.deepEqual(await types(), ['radioDown'])
  const mirror = () => backend.services.db('site_mirrors')
  const progress = JSON.parse((await mirror().first()).cursor)
  progress.skipped.knowing = 'fewer types'
  await mirror().update({ cursor: JSON.stringify(progress) })
  await sync()
  assert.deepEqual((await types()).sort(), ['radioDown', 'restart'])
  assert.equal(
    (await backend.services.db('events')).length,
    (await onSite.services.db('events')).length
  )
})

test('an event that is removed on site goes here too, while the backend reads the timeline again', async (t) => {
  const { here, onSite, backend, simulated, clock, sync } = await start(t)
  const { db, timeline } = onSite.services
  const about = { siteId: simulated.id, deviceId: simulated.device('Back').id }
  await timeline.record(db, [{ ...about, at: clock.now(), kind: 'restart' }])
  await sync()
  assert.equal((await here.events('type=restart')).length, 1)

  await db('events').where({ type: 'restart' }).delete()
  const mirror = () => backend.services.db('site_mirrors')
  const progress = JSON.parse((await mirror().first()).cursor)
  progress.skipped = { from: null, knowing: 'fewer types' }
  await mirror().update({ cursor: JSON.stringify(progress) })
  await sync()
  assert.deepEqual(await here.events('type=restart'), [])
})

test("a WAN's state that this release does not know is shown as unobserved", async (t) => {
  const { here, onSite, simulated, clock, sync } = await start(t)
  await simulated.step(20)
  const { db, timeline } = onSite.services
  const at = clock.now() - 5000
  await timeline.record(db, [
    { siteId: simulated.id, at, kind: 'wan', state: 'metered' }
  ])
  assert.equal((await sync()).problem, null)
  const { spans } = (await here.read('/dashboard')).availability
  assert.equal(spans.at(-1).state, 'unobserved')
})

test('an order of an unknown type is reported as not done, and holds up no other', async (t) => {
  const { here, there, owner, backend, simulated, goBetween, sync } =
    await start(t)
  goBetween.handle = (request, pass) => {
    for (const order of request.body?.orders ?? []) {
      if (order.type === 'restart') order.type = 'blink'
    }
    return pass()
  }
  await owner.post(`/devices/${(await here.device('Back')).id}/restart`)
  await owner.put(`${here.path}/clients/${simulated.clients[0].mac}`, {
    blocked: true
  })
  assert.equal((await sync()).problem, null)
  assert.equal((await there.events('type=blocked')).length, 1)
  assert.deepEqual(await backend.services.db('link_orders'), [])
  const { items } = await owner.get('/audit')
  const refused = items.filter(({ action }) => action === 'order.refuse')
  assert.deepEqual(
    refused.map(({ detail }) => detail),
    [
      {
        order: 'Restarting a device',
        askedBy: 'Backend owner',
        outcome: 'unsupported'
      }
    ]
  )
})

test('charts in an unknown codec wait for an upgrade, while all else is copied', async (t) => {
  const linked = await start(t)
  const { here, simulated, onSite, goBetween, sync } = linked
  goBetween.alter = ({ body }) => {
    for (const chunk of body.series.chunks)
      Object.assign(chunk, { codec: 'tables-9', data: [] })
  }
  await simulated.skip(400)
  await onSite.services.series.foldAll()
  await simulated.step(20)
  assert.match(
    (await sync()).problem.advice,
    /^Upgrade Sitewave on this server/
  )
  assert.equal((await here.read()).deviceCounts.online, 4)

  goBetween.alter = null
  goBetween.handle = (request, pass) => {
    if (isExchange(request)) request.body.codecs = ['tables-9']
    return pass()
  }
  assert.equal((await sync()).problem.kind, 'version')
  goBetween.handle = null
  assert.equal((await sync()).problem, null)
  await assertSame(linked)
})

test('an edit that an older controller cannot apply is refused by name, and not saved', async (t) => {
  const linked = await start(t)
  const { here, there, owner, controllerPath, reconnectWith, sync } = linked
  const older = /^vpnTunnels|hidden$|protocol=icmp|order=restart|=ssh-ed25519/
  const { needsUpgradeFor } = await reconnectWith(
    lacking(older, { vpn: false })
  )
  assert.deepEqual(needsUpgradeFor, [
    'Wi-Fi networks: hidden',
    'Firewall rules: protocol icmp',
    'VPN tunnels',
    'Restarting a device',
    'SSH keys: ssh-ed25519'
  ])
  const { limits, capabilities } = await here.read()
  assert.deepEqual(Object.keys(limits), ['vpn.edit'])
  assert.deepEqual(
    [capabilities.vpn, capabilities.needsUpgrade],
    [false, ['vpn']]
  )

  const { id } = await owner.post(`${here.path}/ssids`, WIFI)
  const edits = [
    ['PUT', `/ssids/${id}`, { hidden: true }],
    [
      'POST',
      `${here.path}/firewall-rules`,
      { action: 'block', protocol: 'icmp' }
    ],
    ['POST', `${here.path}/vpn-tunnels`, TUNNEL],
    ['POST', `/devices/${(await here.device('Back')).id}/restart`],
    ['POST', `${controllerPath}/ssh-keys`, { publicKey: newPublicKey() }]
  ]
  const audited = (await owner.get('/audit')).items
  for (const [index, edit] of edits.entries()) {
    const { status, body } = await owner.request(...edit)
    assert.deepEqual(
      [status, body.message],
      [
        409,
        `This needs a newer controller (${needsUpgradeFor[index]}). Upgrade Sitewave on Back office first.`
      ]
    )
  }
  assert.deepEqual((await owner.get('/audit')).items, audited)
  assert.equal((await here.ssid('Staff')).hidden, false)

  // The next exchange tells of the upgrade, with no outage.
  linked.goBetween.handle = null
  await sync()
  assert.deepEqual((await sync()).needsUpgradeFor, [])
  for (const edit of edits)
    assert.ok((await owner.request(...edit)).status < 300)
  await sync()
  assert.equal((await there.ssid('Staff')).hidden, true)

  // Put back to the older release, it still takes the edits that need nothing new.
  await reconnectWith(lacking(older))
  await owner.put(`/ssids/${id}`, { name: 'Team' })
  await owner.put(`/ssids/${id}`, { hidden: false })
})

test('an older backend wipes nothing that it does not know, and takes it once upgraded', async (t) => {
  const linked = await start(t)
  const { here, there, owner, operator, backend, goBetween, sync } = linked
  const deploy = async (fields) => {
    const { id } = await owner.post(`${here.path}/ssids`, {
      ...WIFI,
      ...fields
    })
    return owner.post(`/ssids/${id}/deploy`)
  }
  const staff = await deploy({ hidden: true })
  await deploy({ name: 'Lab', security: 'wpa3' })
  await owner.post(`${here.path}/vpn-tunnels`, TUNNEL)
  await sync()

  // The backend is now as if it had imported the site without these features.
  const unknown = /^vpnTunnels|hidden$|security=wpa3/
  await linked.reconnectWith(lacking(unknown))
  const { db, vault } = backend.services
  await forgetFeatures(backend, unknown)
  await db('vpn_tunnels').delete()
  await db('ssids').where({ name: 'Lab' }).delete()
  const deployed = JSON.parse(vault.open((await db('ssids').first()).deployed))
  await db('ssids').update({
    hidden: false,
    deployed: vault.seal(JSON.stringify({ ...deployed, hidden: false }))
  })

  const settingsAt = async (end) => [
    (await end.list('/ssids')).map((one) => [
      one.name,
      one.hidden,
      one.deployState === 'draft'
    ]),
    (await end.list('/vpn-tunnels')).length
  ]
  await owner.put(`/ssids/${staff.id}`, { name: 'Team' })
  await owner.post(`/ssids/${staff.id}/deploy`)
  await sync()
  const whole = [
    [
      ['Lab', false, false],
      ['Team', true, false]
    ],
    1
  ]
  assert.deepEqual(await settingsAt(there), whole)

  goBetween.handle = () => ({ status: 503 })
  await owner.put(here.path, { name: 'Depot' })
  await linked.reconnectWith(null)
  await owner.put(here.path, { probeHost: '192.0.2.1' })
  await sync()
  assert.deepEqual(
    [await settingsAt(here), await settingsAt(there)],
    [whole, whole]
  )
  assert.equal((await operator.get(there.path)).name, 'Depot')
})

test('an older backend cannot delete a group that a rule unknown to it uses', async (t) => {
  const linked = await start(t)
  const { here, there, owner, backend, sync } = linked
  const addGroup = (name) =>
    owner.post(`${here.path}/firewall-groups`, {
      name,
      members: ['10.0.0.0/28']
    })
  const groups = [await addGroup('Cameras'), await addGroup('Spare')]
  await owner.post(`${here.path}/firewall-rules`, {
    action: 'block',
    protocol: 'icmp',
    srcGroupId: groups[0].id
  })
  await sync()

  await linked.reconnectWith(lacking(/protocol=icmp/))
  await forgetFeatures(backend, /protocol=icmp/)
  await backend.services.db('firewall_rules').delete()
  for (const { id } of groups) await owner.delete(`/firewall-groups/${id}`)
  assert.equal((await sync()).problem, null)
  async function assertRuleHasGroup(end) {
    const [rule] = await end.list('/firewall-rules')
    assert.deepEqual(
      (await end.list('/firewall-groups')).map(({ id, name }) => [id, name]),
      [[rule.srcGroupId, 'Cameras']]
    )
  }
  await assertRuleHasGroup(there)

  await linked.reconnectWith(null)
  await assertRuleHasGroup(here)
})

test('edits that the controller cannot take stop no history, and are not reported as done', async (t) => {
  const linked = await start(t)
  const { here, there, owner, simulated, goBetween, sync } = linked
  goBetween.handle = (request, pass) => {
    const site = request.body?.edits?.configuration.site
    if (site) site.timezone = 'Mars/Olympus'
    return pass()
  }
  await owner.put(`${here.path}/clients/${simulated.clients[0].mac}`, {
    blocked: true
  })
  await simulated.step(60)
  const { problem } = await sync()
  assert.equal(
    problem.message,
    'The controller did not take the edits of Warehouse'
  )
  assert.match(problem.advice, /time zone/)
  assert.deepEqual(await there.events('type=blocked'), [])
  const totalsAt = async (end) => (await end.read('/telemetry?range=1h')).totals
  assert.deepEqual(await totalsAt(here), await totalsAt(there))

  goBetween.handle = null
  await linked.run()
  assert.equal((await assertSame(linked)).clients[0].blocked, true)
})

test('a key is revoked and the link ended, whatever else the two ends disagree about', async (t) => {
  const linked = await start(t)
  const { owner, operator, onSite, backend, controllerPath } = linked
  const add = () =>
    owner.post(`${controllerPath}/ssh-keys`, { publicKey: newPublicKey() })
  const [revoked, kept] = [await add(), await add()]
  await linked.run(40)

  backend.services.log.level = 'silent'
  await linked.reconnectWith((request, pass) => {
    const route = `${request.method} ${request.path}`
    if (route === 'PUT /link/ssh-keys') {
      request.body.keys.unshift(
        { publicKey: 'ssh-mldsa65 AAAA', label: 'New' },
        7
      )
    } else if (!['GET /link', 'DELETE /link'].includes(route)) {
      return { status: 200, body: { nothing: 'that we know' } }
    }
    return pass()
  })
  await owner.delete(`/ssh-keys/${revoked.id}`)
  assert.notEqual((await linked.sync()).problem, null)
  assert.deepEqual(
    await onSite.services.db('console_keys').pluck('fingerprint'),
    [kept.fingerprint]
  )

  await owner.delete(controllerPath)
  assert.deepEqual(await operator.get('/server/link'), { backend: null })
  assert.deepEqual(await onSite.services.db('console_keys'), [])
})
