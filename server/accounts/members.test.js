import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'
import { manualClock, startTestServer } from '#server/testing/server.js'

let server, clock, owner, shop, depot, members
beforeEach(async () => {
  clock = manualClock()
  server = await startTestServer({ clock })
  owner = await server.signUp()
  shop = await owner.addSite({ name: 'Shop' })
  depot = await owner.addSite({ name: 'Depot' })
  members = `/accounts/${owner.accountId}/members`
})
afterEach(() => server.close())

async function invite(from, role, siteIds) {
  const { url } = await from.post(`/accounts/${from.accountId}/invites`, {
    role,
    siteIds
  })
  return { invite: new URL(url).hash.slice(1) }
}

const rolesOf = async (person) =>
  (await person.get('/sites?sort=name')).items.map(({ name, role }) => [
    name,
    role
  ])
const accept = async (person, body) =>
  (await person.request('POST', '/invites/accept', body)).status

test('an invite gives its role on its sites, and no account of its own', async () => {
  const manager = await server.addMember(owner, 'manager', [shop.id])
  assert.deepEqual(await rolesOf(manager), [['Shop', 'manager']])
  const added = await manager.request('POST', '/sites', {
    name: 'Mine',
    country: 'DE'
  })
  assert.equal(added.status, 403)
})

test('someone with an account of their own joins a second', async () => {
  const neighbour = await server.signUp()
  await neighbour.addSite({ name: 'Bakery' })
  const body = await invite(owner, 'viewer', [depot.id])
  assert.deepEqual(
    (await server.anonymous.post('/invites/preview', body)).siteNames,
    ['Depot']
  )
  await accept(neighbour, body)
  assert.deepEqual(await rolesOf(neighbour), [
    ['Bakery', 'owner'],
    ['Depot', 'viewer']
  ])
})

test('an invite works once, even for two people at the same moment', async () => {
  const people = [await server.signUp(), await server.signUp()]
  const body = await invite(owner, 'owner')
  const statuses = await Promise.all(
    people.map((person) => accept(person, body))
  )
  assert.deepEqual(statuses.sort(), [200, 422])
})

test('an invite expires after 7 days', async () => {
  const body = await invite(owner, 'owner')
  clock.advance(7 * 86_400_000)
  assert.equal(await accept(await server.signUp(), body), 422)
})

test('an owner who opens their own invite stays an owner', async () => {
  await accept(owner, await invite(owner, 'viewer', [shop.id]))
  assert.equal((await owner.get(`/sites/${shop.id}`)).role, 'owner')
})

test("an invite cannot name another account's site", async () => {
  const stranger = await server.signUp()
  const { body } = await stranger.request(
    'POST',
    `/accounts/${stranger.accountId}/invites`,
    {
      role: 'viewer',
      siteIds: [shop.id]
    }
  )
  assert.match(body.fields.siteIds, /not in this account/)
})

test('a changed role holds at once', async () => {
  const member = await server.addMember(owner, 'manager', [shop.id])
  await owner.put(`${members}/${member.user.id}`, {
    role: 'viewer',
    siteIds: [depot.id]
  })
  assert.deepEqual(await rolesOf(member), [['Depot', 'viewer']])
})

test('a removed owner loses access, and their open invites with it', async () => {
  const partner = await server.addMember(owner, 'owner')
  const wayBack = await invite(partner, 'owner')
  await owner.delete(`${members}/${partner.user.id}`)
  assert.deepEqual(await rolesOf(partner), [])
  assert.equal(await accept(partner, wayBack), 422)
})

test('the last owner can neither leave nor step down', async () => {
  const self = `${members}/${owner.user.id}`
  assert.equal((await owner.request('DELETE', self)).status, 409)
  const demotion = await owner.request('PUT', self, {
    role: 'viewer',
    siteIds: [shop.id]
  })
  assert.match(demotion.body.message, /needs an owner/)
})
