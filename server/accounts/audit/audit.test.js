import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { queriesDuring } from '#server/history/live/testing/site.js'
import { testOnSqlite } from '#server/testing/engines.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { recordAudit } from './record.js'

let server, owner, viewer, shop
before(async () => {
  const clock = manualClock()
  server = await startTestServer({ clock })
  owner = await server.signUp({ name: 'Owner' })
  shop = await owner.addSite({ name: 'Shop', timezone: 'Asia/Kolkata' })
  await owner.addSite({ name: '100% Café' })
  viewer = await server.addMember(owner, 'viewer', [shop.id])
  const ssid = await owner.post(`/sites/${shop.id}/ssids`, {
    name: 'Staff',
    password: 'first secret'
  })
  clock.advance(60_000)
  await owner.put(`/ssids/${ssid.id}`, {
    name: 'Crew',
    password: 'second secret'
  })
  await owner.request('PUT', `/ssids/${ssid.id}`, { password: 'short' })
})
after(() => server.close())

const actionsFor = async (person, query = '') =>
  (await person.get(`/audit?${query}`)).items.map(({ action }) => action)

test('the last edit is on top, with its actor, time, and old and new values', async () => {
  const [{ id, ...event }] = (await owner.get('/audit')).items
  assert.deepEqual(event, {
    at: '2027-01-05T12:01:00.000Z',
    actorId: owner.user.id,
    actorName: 'Owner',
    siteId: shop.id,
    siteName: 'Shop',
    action: 'ssid.update',
    target: 'Crew',
    detail: {
      changes: {
        name: { from: 'Staff', to: 'Crew' },
        password: { secret: true }
      }
    }
  })
})

test('a viewer reads the events of their sites and their own sign-up', async () => {
  assert.deepEqual(await actionsFor(viewer), [
    'ssid.update',
    'ssid.create',
    'user.signUp',
    'site.create'
  ])
  const { actors } = await viewer.get('/audit/facets')
  assert.deepEqual(
    actors.map(({ id }) => id),
    [owner.user.id, viewer.user.id]
  )
})

test('another account sees none of them, even by asking for the site', async () => {
  assert.deepEqual(
    await actionsFor(await server.signUp(), `siteId=${shop.id}`),
    []
  )
})

test('events are filtered by action, actor, time and text', async () => {
  assert.deepEqual(await actionsFor(owner, 'action=ssid'), [
    'ssid.update',
    'ssid.create'
  ])
  assert.deepEqual(await actionsFor(owner, `actorId=${viewer.user.id}`), [
    'member.join'
  ])
  assert.deepEqual(await actionsFor(owner, 'from=2027-01-05T13:00:30+01:00'), [
    'ssid.update'
  ])
  assert.deepEqual(await actionsFor(owner, 'q=%25'), ['site.create'])
  assert.deepEqual(await actionsFor(owner, 'q=CAFE'), ['site.create'])
})

test('pages follow each other without a gap', async () => {
  const seen = []
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.get(`/audit?limit=2&cursor=${cursor}`)
    seen.push(...page.items.map(({ action }) => action))
    cursor = page.next
  }
  assert.deepEqual(seen, await actionsFor(owner))
})

test("the export is in each site's time, and holds no password", async () => {
  const csv = await owner.get('/audit?format=csv')
  assert.match(csv, /\+05:30,Owner,Shop,ssid\.update,Crew/)
  assert.doesNotMatch(csv, /(first|second) secret/)
})

test('someone who owns one account and views a site of another gets one trail, in order', async () => {
  const both = await server.signUp()
  const invite = await owner.post(`/accounts/${owner.accountId}/invites`, {
    role: 'viewer',
    siteIds: [shop.id]
  })
  await both.addSite()
  await both.post('/invites/accept', {
    invite: new URL(invite.url).hash.slice(1)
  })
  await owner.put(`/sites/${shop.id}`, { name: 'Store' })

  const first = await both.get('/audit?limit=2&action=site')
  const rest = await both.get(`/audit?action=site&cursor=${first.next}`)
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ target }) => target),
    ['Store', 'Warehouse', 'Shop']
  )
  assert.deepEqual([first.total, rest.next], [3, null])
})

test('a long export has one header and every event once', async () => {
  const { db, clock } = server.services
  const person = await server.signUp()
  const call = { ...person, now: clock.now() }
  const targets = Array.from({ length: 1100 }, (_, index) => `item ${index}`)
  await db.transaction(async (trx) => {
    for (const target of targets) {
      await recordAudit({ ...call, db: trx }, { action: 'a.b', target })
    }
  })
  const csv = await person.get('/audit?format=csv&action=a.b&sort=at')
  const lines = csv.trimEnd().split('\r\n')
  assert.deepEqual(
    lines.map((line) => line.split(',')[4]),
    ['target', ...targets]
  )
})

testOnSqlite('a page sorts nothing, however long the trail', async () => {
  const { db } = server.services
  for (const query of ['', `siteId=${shop.id}`, `actorId=${owner.user.id}`]) {
    const asked = await queriesDuring(db, () => owner.get(`/audit?${query}`))
    const reads = asked.filter(({ sql }) => sql.includes('audit_events'))
    assert.ok(reads.length > 0)
    for (const { sql, bindings } of reads) {
      const plan = await db.raw(`explain query plan ${sql}`, bindings)
      assert.doesNotMatch(JSON.stringify(plan), /SCAN|TEMP B-TREE/, sql)
    }
  }
})
