import assert from 'node:assert/strict'
import { test } from 'node:test'
import { error } from '../testing/endpoints.js'
import { aWlan } from '../testing/estate.js'
import { startImported } from '../testing/imported.js'

async function startEditing(t, options) {
  const imported = await startImported(t, { allowChanges: true, ...options })
  const { owner, path, ssid, sync } = imported
  /** Edits the SSID of that name, or creates it, and deploys it. */
  async function deploy(name, fields) {
    const known = await ssid(name)
    const { id } = known
      ? await owner.put(`/ssids/${known.id}`, fields)
      : await owner.post(`${path}/ssids`, {
          name,
          password: 'a new password',
          ...fields
        })
    await owner.post(`/ssids/${id}/deploy`)
    await sync()
    return owner.get(`/ssids/${id}`)
  }
  return { ...imported, deploy }
}

test('a new SSID is created on its VLAN, and deployed once the devices have it', async (t) => {
  const { cafe, deploy, poll, ssid } = await startEditing(t)
  const sent = await deploy('Kitchen', {
    vlanId: 20,
    security: 'wpa3',
    hidden: true
  })
  assert.equal(sent.deployState, 'deploying')
  const { name, networkconf_id, pmf_mode, hide_ssid, x_passphrase } =
    cafe.wlans[2]
  assert.deepEqual(
    [name, networkconf_id, pmf_mode, hide_ssid, x_passphrase],
    ['Kitchen', 'guests', 'required', true, 'a new password']
  )
  await poll(3)
  assert.equal((await ssid('Kitchen')).deployState, 'deployed')
  assert.equal(cafe.wlans.length, 3)
})

test('a deploy sends only our change, and keeps one just made in UniFi', async (t) => {
  const { cafe, deploy, writes } = await startEditing(t)
  cafe.wlans[0].hide_ssid = true
  const staff = await deploy('Staff', { password: 'long black 2027' })
  assert.deepEqual(
    writes().map(({ endpoint, body }) => [endpoint, body]),
    [['rest/wlanconf/staff', { x_passphrase: 'long black 2027' }]]
  )
  assert.deepEqual([staff.hidden, staff.deployState], [true, 'deploying'])
})

test('changes made in UniFi show up, around a draft', async (t) => {
  const { cafe, owner, poll, ssid, list, writes } = await startEditing(t)
  const { id } = await ssid('Staff')
  await owner.put(`/ssids/${id}`, { password: 'still a draft' })
  cafe.wlans = [
    { ...cafe.wlans[0], name: 'Team' },
    aWlan('new', { name: 'Tills' })
  ]
  await poll(2)
  assert.deepEqual(
    (await list('ssids')).map((one) => [
      one.name,
      one.password,
      one.deployState
    ]),
    [
      ['Team', 'still a draft', 'draft'],
      ['Tills', 'flat white 2027', 'deployed']
    ]
  )
  assert.deepEqual(writes(), [])
})

test('networks that our editor cannot express are read-only, with the reason', async (t) => {
  const { owner, list, writes } = await startEditing(t, {
    before: ({ sites }) =>
      sites[0].wlans.push(
        aWlan('a', { name: 'Office', security: 'wpaeap' }),
        aWlan('b', { name: 'Old', enabled: false }),
        aWlan('c', { name: 'Staff', wlan_bands: ['2g'] })
      )
  })
  const ssids = await list('ssids')
  assert.deepEqual(
    ssids.map(({ name, readOnly }) => [name, readOnly]),
    [
      ['Office', 'It signs people in with RADIUS.'],
      ['Old', 'It is paused, and not on the air.'],
      ['Staff', 'Another network has the same name.'],
      ['Staff (2)', 'Another network has the same name.'],
      ['Visitors', 'It is an open network.']
    ]
  )
  assert.deepEqual(
    (await owner.get(`/sites/${ssids[0].siteId}/ssids/export`)).ssids,
    []
  )
  const item = `/ssids/${ssids.at(-1).id}`
  for (const [method, target, body] of [
    ['PUT', item, { security: 'wpa2', password: 'now with a password' }],
    ['POST', `${item}/deploy`],
    ['DELETE', item]
  ]) {
    assert.equal((await owner.request(method, target, body)).status, 409)
  }
  assert.deepEqual(writes(), [])
})

test('what UniFi cannot apply fails with its reason, and nothing is sent', async (t) => {
  const { deploy, writes } = await startEditing(t)
  const vlan = await deploy('Cameras', { vlanId: 77 })
  const channels = await deploy('Fast', {
    bands: ['6'],
    sixGhzAllowedChannels: [1]
  })
  assert.deepEqual(
    [vlan.deployState, channels.deployState],
    ['failed', 'failed']
  )
  assert.match(vlan.failure, /no network with VLAN 77/)
  assert.match(channels.failure, /6 GHz channels/)
  assert.deepEqual(writes(), [])
})

test('a field that UniFi drops fails that SSID alone, until it is deployed again', async (t) => {
  const { unifi, cafe, deploy, poll, ssid } = await startEditing(t)
  unifi.drops = 'hide_ssid'
  const failed = await deploy('Kitchen', { hidden: true })
  assert.match(failed.failure, /did not keep the hiding/)
  await deploy('Staff', { password: 'long black 2027' })
  await poll(2)
  assert.equal((await ssid('Kitchen')).deployState, 'failed')
  assert.equal((await ssid('Staff')).deployState, 'deployed')

  unifi.drops = null
  assert.equal((await deploy('Kitchen', {})).failure, null)
  assert.deepEqual([cafe.wlans.length, cafe.wlans[2].hide_ssid], [3, true])
})

test('a deploy waits for an unreachable controller, and a lost answer makes no twin', async (t) => {
  const { unifi, cafe, deploy, poll, list } = await startEditing(t)
  unifi.intercept = ({ method, endpoint, body }) => {
    if (method !== 'POST' || endpoint !== 'rest/wlanconf') return null
    cafe.wlans.push({ ...body, _id: 'made' })
    return [504, 'Gateway Timeout']
  }
  await deploy('Kitchen', {})
  await poll(3)
  const ssids = await list('ssids')
  assert.deepEqual([cafe.wlans.length, ssids.length], [3, 3])
  assert.equal(ssids[0].deployState, 'deployed')
})

test('a deleted SSID is deleted in UniFi, or comes back with the reason', async (t) => {
  const { unifi, cafe, owner, sync, ssid } = await startEditing(t)
  async function remove() {
    await owner.delete(`/ssids/${(await ssid('Staff')).id}`)
    await sync()
    return ssid('Staff')
  }
  unifi.viewOnly = true
  assert.match((await remove()).failure, /could not be deleted.*may only view/)
  unifi.viewOnly = false
  assert.equal(await remove(), undefined)
  assert.deepEqual(
    cafe.wlans.map(({ name }) => name),
    ['Visitors']
  )
})

test('a deploy fails with the reason while UniFi will not list its networks', async (t) => {
  const { unifi, deploy, poll, ssid } = await startEditing(t)
  unifi.intercept = ({ endpoint }) =>
    endpoint === 'rest/wlanconf' && error(403, 'NoPermission')
  assert.match(
    (await deploy('Staff', { hidden: true })).failure,
    /may only view/
  )
  unifi.intercept = null
  await poll(2)
  assert.equal((await ssid('Staff')).deployState, 'deployed')
})

test('removing the controller keeps only the networks that Sitewave could run', async (t) => {
  const { owner, controllerPath, list } = await startEditing(t)
  await owner.delete(controllerPath)
  assert.deepEqual(
    (await list('ssids')).map(({ name }) => name),
    ['Staff']
  )
})
