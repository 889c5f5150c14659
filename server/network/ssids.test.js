import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'
import { onlineDevice } from '#server/testing/equipment.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { siteConfiguration } from './configuration.js'

let server, clock, owner, site, ssids
beforeEach(async () => {
  clock = manualClock()
  server = await startTestServer({ clock })
  owner = await server.signUp()
  site = await owner.addSite()
  ssids = `/sites/${site.id}/ssids`
})
afterEach(() => server.close())

const addSsid = (fields) =>
  owner.post(ssids, { name: 'Staff', password: 'first secret', ...fields })
const configuration = () =>
  siteConfiguration(server.services, server.services.db, site.id)
const addAp = (last, fields) =>
  onlineDevice(server, owner, site, {
    serial: `00:00:5e:00:53:0${last}`,
    ...fields
  })

async function progressOf({ id }) {
  const { deployState, deployment } = await owner.get(`/ssids/${id}`)
  return [deployState, ...deployment.devices.map(({ state }) => state)]
}

test('a new SSID is a draft with safe defaults, and reaches no device', async () => {
  const { security, bands, hidden, deployState } = await addSsid()
  assert.deepEqual(
    [security, bands, hidden, deployState],
    ['wpa2wpa3', ['2.4', '5'], false, 'draft']
  )
  assert.deepEqual((await configuration()).ssids, [])
})

test('a short password and a taken name are refused at their fields', async () => {
  await addSsid()
  const short = await owner.request('POST', ssids, {
    name: 'Guest',
    password: '1234567'
  })
  assert.deepEqual(
    [short.status, short.body.fields],
    [422, { password: 'Password must be 8 to 63 characters' }]
  )
  const taken = await owner.request('POST', ssids, {
    name: 'Staff',
    password: '12345678'
  })
  assert.match(taken.body.fields.name, /already has/)
})

test('an edit changes only the draft, until it is deployed', async () => {
  const { id } = await addSsid()
  await owner.post(`/ssids/${id}/deploy`)
  assert.equal(
    (await owner.put(`/ssids/${id}`, { password: 'second secret' }))
      .deployState,
    'draft'
  )
  assert.equal((await configuration()).ssids[0].password, 'first secret')
  await owner.post(`/ssids/${id}/deploy`)
  assert.equal((await configuration()).ssids[0].password, 'second secret')
})

test('an item can be sent back whole, but not once someone else has edited it', async () => {
  const ssid = await addSsid()
  const edits = await Promise.all(
    ['A', 'B'].map((name) =>
      owner.request('PUT', `/ssids/${ssid.id}`, { ...ssid, name })
    )
  )
  const [won, lost] = edits.sort((a, b) => a.status - b.status)
  assert.deepEqual([won.status, lost.status], [200, 409])
  assert.equal(lost.body.current.name, won.body.name)
})

test('each device has its own deploy state, and an offline one waits', async () => {
  const away = await addAp(1)
  clock.advance(600_000)
  const near = await addAp(2)
  await addAp(3, { type: 'switch', abilities: { bands: [] } })
  const ssid = await addSsid()

  await owner.post(`/ssids/${ssid.id}/deploy`)
  assert.deepEqual(await progressOf(ssid), [
    'deploying',
    'pending',
    'deploying'
  ])
  await near.answerConfiguration()
  assert.deepEqual(await progressOf(ssid), ['deployed', 'pending', 'applied'])

  await away.answerConfiguration('radio1 did not start')
  const { deployState, deployment } = await owner.get(`/ssids/${ssid.id}`)
  assert.deepEqual(
    [deployState, deployment.devices[0].reason],
    ['failed', 'radio1 did not start']
  )

  await owner.post(`/ssids/${ssid.id}/deploy`)
  await away.answerConfiguration()
  assert.equal((await progressOf(ssid))[0], 'deployed')
})

test('deleting a deployed SSID takes it off the air', async () => {
  const { id } = await addSsid()
  await owner.post(`/ssids/${id}/deploy`)
  const before = await configuration()
  await owner.delete(`/ssids/${id}`)
  const after = await configuration()
  assert.deepEqual([after.ssids, after.version], [[], before.version + 1])
})

test('6 GHz SSIDs must share a channel that the country allows', async () => {
  const first = await addSsid({ bands: ['6'], sixGhzAllowedChannels: [5] })
  const second = await addSsid({
    name: 'Lab',
    bands: ['6'],
    sixGhzAllowedChannels: [9]
  })
  await owner.post(`/ssids/${first.id}/deploy`)
  const clash = await owner.request('POST', `/ssids/${second.id}/deploy`)
  assert.match(clash.body.fields.sixGhzAllowedChannels, /"Lab" and "Staff"/)
  const move = await owner.request('PUT', `/sites/${site.id}`, {
    country: 'CN'
  })
  assert.match(move.body.fields.country, /legal in CN/)
  assert.equal((await configuration()).country, 'DE')
})

test('managers see the password and viewers do not', async () => {
  await addSsid()
  const passwordFor = async (role) => {
    const member = await server.addMember(owner, role, [site.id])
    return (await member.get(ssids)).items[0].password
  }
  assert.deepEqual(
    [await passwordFor('manager'), await passwordFor('viewer')],
    ['first secret', undefined]
  )
})

test('an SSID has failed while an access point cannot take its schedule', async () => {
  const ap = await addAp(1)
  const ssid = await addSsid()
  await owner.post(`/ssids/${ssid.id}/deploy`)
  await ap.answerConfiguration()
  const { id } = await owner.post(`/sites/${site.id}/schedules`, {
    name: 'Late',
    blocks: [{ day: 1, start: '22:00', end: '24:00' }]
  })
  await owner.put(`/ssids/${ssid.id}`, { scheduleProfileId: id })
  assert.deepEqual(await progressOf(ssid), ['deployed', 'applied'])

  await ap.answerConfiguration('A tunnel leads to one of its own networks')
  assert.deepEqual(await progressOf(ssid), ['failed', 'failed'])
  await ap.answerConfiguration()
  assert.deepEqual(await progressOf(ssid), ['deployed', 'applied'])
})
