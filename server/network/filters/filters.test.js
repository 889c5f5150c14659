import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { onlineDevice, station } from '#server/testing/equipment.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { siteConfiguration } from '../configuration.js'

const MACS = Array.from({ length: 21 }, (_, n) => `00:00:5e:00:53:${n + 10}`)
const [PHONE, TABLET] = MACS
const ROUTER = {
  type: 'router',
  abilities: { bands: ['5'], wifi: '6', poe: false, routing: true }
}

let server
before(async () => (server = await startTestServer({ clock: manualClock() })))
after(() => server.close())

async function home() {
  const owner = await server.signUp()
  const site = await owner.addSite({ name: 'Home' })
  const router = await onlineDevice(server, owner, site, ROUTER)
  const { services } = server
  services.clock.advance(10_000)
  await router.report({ stations: MACS.map((mac) => station(mac)) })
  const path = `/sites/${site.id}`
  return {
    ...{ owner, site, router, path },
    add: (fields) =>
      owner.post(`${path}/filters`, { name: 'Children', ...fields }),
    configuration: () => siteConfiguration(services, services.db, site.id)
  }
}

test('each category comes with 100 domains or more, its best known among them', async () => {
  const { owner, path, add, configuration } = await home()
  const { items } = await owner.get(`${path}/filter-categories`)
  assert.deepEqual(
    items.filter(({ size }) => size >= 100).map(({ id }) => id),
    ['ads', 'adult', 'gambling', 'games', 'social', 'video']
  )
  await add({ categories: ['Social', 'video'], clientMacs: [PHONE] })
  const [{ blocked }] = (await configuration()).filters
  const has = (domain) => blocked.join('\n').split('\n').includes(domain)
  assert.deepEqual(['instagram.com', 'youtube.com', 'roblox.com'].map(has), [
    true,
    true,
    false
  ])
})

test('a client has one profile, whichever side it is assigned from', async () => {
  const { owner, router, path, add } = await home()
  const first = await add({ clientMacs: ['00-00-5E-00-53-10', TABLET] })
  const second = await add({ name: 'Guests', clientMacs: [TABLET] })
  const read = ({ id }) => owner.get(`/filters/${id}`)
  assert.deepEqual((await read(first)).clientMacs, [PHONE])

  await router.answerConfiguration()
  assert.equal((await read(second)).deployment.applied, 1)
  const client = await owner.put(`${path}/clients/${PHONE}`, {
    filterProfileId: second.id
  })
  assert.deepEqual(client.filter, { name: 'Guests' })
  const { clientMacs, deployment } = await read(second)
  assert.deepEqual([clientMacs, deployment.applied], [[PHONE, TABLET], 0])

  // An editor that was open meanwhile would take the phone out again.
  const stale = await owner.request('PUT', `/filters/${second.id}`, second)
  assert.equal(stale.status, 409)
  await owner.put(`/filters/${second.id}`, { clientMacs: [] })
  assert.equal(
    (await owner.get(`${path}/clients/${PHONE}`)).filterProfileId,
    null
  )
})

test('a profile with clients is not deleted, and a blocked client needs no filter', async () => {
  const { owner, path, add, configuration } = await home()
  const { id } = await add({ clientMacs: MACS.slice(0, 7) })
  const { status, body } = await owner.request('DELETE', `/filters/${id}`)
  assert.equal(status, 409)
  assert.match(
    body.message,
    /used by the client "00:00:5e:00:53:10", .* and 2 more$/
  )

  await owner.post(`${path}/clients/bulk`, {
    macs: MACS.slice(1),
    blocked: true
  })
  const { clientPolicies } = await configuration()
  assert.deepEqual(
    clientPolicies.map(({ mac }) => mac),
    [PHONE]
  )
})

test('an unknown client, and a 21st profile in use, are refused whole', async () => {
  const { owner, path, add } = await home()
  const refusalOf = (clientMacs) =>
    owner.request('POST', `${path}/filters`, { name: 'Last', clientMacs })
  const unknown = await refusalOf(['00:00:5e:00:53:ff'])
  assert.match(unknown.body.fields.clientMacs, /has not seen/)
  for (const mac of MACS.slice(1)) await add({ name: mac, clientMacs: [mac] })
  assert.match((await refusalOf([PHONE])).body.message, /At most 20/)
  assert.equal((await owner.get(`${path}/filters`)).total, 20)
})

test("the list of all sites holds only the person's own", async () => {
  const { owner, site, add } = await home()
  await add()
  await (await home()).add({ name: 'Of another account' })
  const shop = await owner.addSite({ name: 'Shop' })
  await owner.post(`/sites/${shop.id}/filters`, { name: 'Staff' })
  const manager = await server.addMember(owner, 'manager', [site.id])

  const seenBy = async (person) =>
    (await person.get('/filters')).items.map(
      (one) => `${one.name} at ${one.siteName}`
    )
  assert.deepEqual(await seenBy(owner), ['Children at Home', 'Staff at Shop'])
  assert.deepEqual(await seenBy(manager), ['Children at Home'])
})

test('an added list joins its category, is replaced by its namesake, and can be removed', async () => {
  const { owner, path, add, configuration } = await home()
  await add({ categories: ['ads'], clientMacs: [PHONE] })
  const upload = (text) =>
    owner.request('POST', `${path}/category-lists`, {
      name: 'hosts',
      category: 'ads',
      text
    })
  const added = async () =>
    (await configuration()).filters[0].added
      .flatMap((list) => list.split('\n'))
      .filter((one) => one.endsWith('.example'))

  const { body } = await upload('0.0.0.0 a.example\nodd\n0.0.0.0 b.example')
  assert.deepEqual([body.size, body.unread], [2, [{ line: 2, text: 'odd' }]])
  const [ads] = (await owner.get(`${path}/filter-categories`)).items
  assert.equal(ads.size, ads.builtInSize + 2)

  const refusals = [
    ['<html> <body> Not found', /line 1 has "<html>"/],
    ['# nothing', /has no domains/],
    ['a\0.\0b\0', /UTF-8/],
    [
      Array.from({ length: 200_001 }, (_, n) => `d${n}.example`).join('\n'),
      /200,000/
    ]
  ]
  for (const [text, message] of refusals) {
    assert.match((await upload(text)).body.fields.text, message)
  }
  assert.deepEqual(await added(), ['a.example', 'b.example'])

  const replaced = await upload('c.example')
  assert.deepEqual(await added(), ['c.example'])
  await owner.delete(`/category-lists/${replaced.body.id}`)
  assert.deepEqual(await added(), [])
})
