import assert from 'node:assert/strict'
import { test } from 'node:test'
import { resources } from '#server/network/index.js'
import { configure } from '#server/network/testing/every-resource.js'
import { assertSame, endOf, startLinked } from './testing/linked.js'

const clients = [{ kind: 'till' }]

/** Every resource of the site, with each id replaced by its order of first mention. */
async function pictureOf(end) {
  const parts = [
    'ssids',
    'schedules',
    'filters',
    'filter-categories',
    'port-labels'
  ]
  parts.push(
    'port-settings',
    'firewall-groups',
    'firewall-rules',
    'vpn-tunnels'
  )
  const lists = await Promise.all(parts.map((part) => end.list(`/${part}`)))
  const [{ scheduleProfileId, filterProfileId }] = await end.list('/clients')
  const text = JSON.stringify(
    [
      lists,
      scheduleProfileId,
      filterProfileId,
      await end.device('Switch').then(({ id }) => id)
    ],
    (key, value) => (key === 'deployment' ? value.applied : value)
  )
  const ids = []
  return JSON.parse(
    text.replace(/\w{8}(-\w{4}){3}-\w{12}/g, (id) =>
      ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1
    )
  )
}

async function assertAllArrived({ here, there, onSite, backend }) {
  assert.deepEqual(await pictureOf(here), await pictureOf(there))
  for (const { table } of resources) {
    for (const { db } of [onSite.services, backend.services]) {
      assert.ok(await db(table).first('id'), `This test makes none of ${table}`)
    }
  }
  assert.equal((await here.read('/router-deployment')).applied, 1)
  assert.equal((await here.list('/vpn-tunnels'))[0].state, 'up')
}

test('every kind of resource is imported, with its references', async (t) => {
  const linked = await startLinked(t, {
    clients,
    before: ({ operator, simulated }) =>
      configure(endOf(operator, simulated.id), simulated.clients[0])
  })
  await linked.run(80)
  await assertAllArrived(linked)
})

test('every kind of resource reaches the devices, and a long list only once', async (t) => {
  const linked = await startLinked(t, { clients })
  const { here, owner, onSite, simulated } = linked
  await configure(here, simulated.clients[0])
  await linked.run(80)
  await assertAllArrived(linked)

  const statements = []
  onSite.services.db.on('query', ({ sql }) => statements.push(sql))
  const client = `${here.path}/clients/${simulated.clients[0].mac}`
  await owner.put(client, { scheduleProfileId: null })
  await linked.run()
  await assertAllArrived(linked)
  await assertSame(linked)
  assert.deepEqual(
    statements.filter((sql) => /^insert into "category_lists/.test(sql)),
    []
  )
})
