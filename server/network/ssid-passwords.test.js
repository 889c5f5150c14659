import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { queriesDuring } from '#server/history/live/testing/site.js'
import { startTestServer } from '#server/testing/server.js'

const STAFF = { name: ' Café "1" ', password: ' back\\slash é ' }
const NO_CHANGES = { changed: [], added: [], rejected: [] }

let server, owner
before(async () => {
  server = await startTestServer()
  owner = await server.signUp()
})
after(() => server.close())

async function siteWithStaff(fields) {
  const { id } = await owner.addSite()
  const path = `/sites/${id}/ssids`
  await owner.post(path, { ...STAFF, ...fields })
  const send = (query) => (ssids) =>
    owner.post(`${path}/import${query}`, { version: 1, ssids })
  return {
    id,
    path,
    preview: send('?preview=true'),
    apply: send(''),
    audit: async () => (await owner.get(`/audit?siteId=${id}`)).items
  }
}

test('an export is audited, is not for viewers, and imports as no changes', async () => {
  const site = await siteWithStaff()
  const file = await owner.get(`${site.path}/export`)

  assert.deepEqual(file, { version: 1, ssids: [STAFF] })
  assert.deepEqual(await site.preview(file.ssids), NO_CHANGES)
  const events = await site.audit()
  assert.equal(events[0].action, 'ssid.export')
  assert.doesNotMatch(JSON.stringify(events), /slash/)
  const viewer = await server.addMember(owner, 'viewer', [site.id])
  assert.equal((await viewer.request('GET', `${site.path}/export`)).status, 403)
})

test('a preview changes nothing, and an import does what it said', async () => {
  const site = await siteWithStaff({ security: 'wpa3', vlanId: 20 })
  const rows = [
    { name: 'Short', password: '1234567' },
    { ...STAFF, password: 'another one' },
    null,
    { name: 'Guests', password: 'welcome all', note: 'extra keys are ignored' },
    { name: 'Guests', password: 'welcome all' },
    { name: 'Digits', password: 12345678 },
    { name: 'Twice', password: 'this password' },
    { name: 'Twice', password: 'that password' },
    { name: 'Latin-1', password: 'caf\uFFFD au lait' },
    { ...STAFF, name: STAFF.name.normalize('NFD') }
  ]
  const preview = await site.preview(rows)

  assert.deepEqual(preview.changed, [{ name: STAFF.name }])
  assert.deepEqual(preview.added, [{ name: 'Guests' }])
  assert.deepEqual(
    preview.rejected.map(({ row, reason }) => `${row} ${reason}`),
    [
      '1 Password must be 8 to 63 characters',
      '3 Name is required',
      '6 Password must be text',
      '7 The file gives this network more than one password',
      '8 The file gives this network more than one password',
      '9 A letter could not be read. Save the file as UTF-8.',
      `10 It differs from "${STAFF.name}" only in spaces or in how accents are stored`
    ]
  )
  assert.deepEqual((await owner.get(`${site.path}/export`)).ssids, [STAFF])

  assert.deepEqual(await site.apply(rows), preview)
  const { items } = await owner.get(site.path)
  assert.deepEqual(
    items.map(({ password, security, vlanId }) => [password, security, vlanId]),
    [
      ['another one', 'wpa3', 20],
      ['welcome all', 'wpa2wpa3', null]
    ]
  )
  assert.deepEqual(
    (await site.audit()).slice(0, 3).map(({ action }) => action),
    ['ssid.import', 'ssid.create', 'ssid.update']
  )
})

test('a file of another shape is refused whole, with the cause', async () => {
  const { path } = await siteWithStaff()
  const refusals = [
    [{ ssids: [] }, /"version": 1/],
    [{ version: 2, ssids: [] }, /"version": 1/],
    [{ version: 1 }, /"ssids" list/],
    [{ version: 1, ssids: Array(2001).fill(STAFF) }, /at most 2000/],
    [[STAFF], /JSON object/]
  ]
  for (const [file, message] of refusals) {
    const { status, body } = await owner.request('POST', `${path}/import`, file)
    assert.equal(status, 422)
    assert.match(body.message, message)
  }
})

test("an import does not read the site's devices for each of its rows", async () => {
  const site = await siteWithStaff()
  const rows = [STAFF.name, 'Guests'].map((name) => ({
    name,
    password: 'another one'
  }))
  const asked = await queriesDuring(server.services.db, () => site.apply(rows))
  assert.ok(asked.some(({ sql }) => /update .ssids/.test(sql)))
  assert.ok(!asked.some(({ sql }) => /from .devices/.test(sql)))
})
