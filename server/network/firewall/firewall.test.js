import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'
import { onlineDevice } from '#server/testing/equipment.js'
import { startTestServer } from '#server/testing/server.js'
import { siteConfiguration } from '../configuration.js'

let server, owner, site, rules, groups
beforeEach(async () => {
  server = await startTestServer()
  owner = await server.signUp()
  site = await owner.addSite()
  rules = `/sites/${site.id}/firewall-rules`
  groups = `/sites/${site.id}/firewall-groups`
})
afterEach(() => server.close())

const addGroup = (fields) =>
  owner.post(groups, { name: 'Cameras', members: ['192.168.1.20'], ...fields })
const addRule = (fields) => owner.post(rules, { action: 'block', ...fields })
const firewall = async () =>
  (await siteConfiguration(server.services, server.services.db, site.id))
    .firewall

async function faultsOf(method, path, body) {
  const { status, body: reply } = await owner.request(method, path, body)
  assert.equal(status, 422)
  return reply.fields
}

test('a group cannot be deleted until the rules that it names are gone', async () => {
  const { id } = await addGroup()
  const users = [
    await addRule({ dstGroupId: id, dstPort: 554 }),
    await addRule({
      action: 'allow',
      protocol: 'udp',
      srcGroupId: id,
      enabled: false
    })
  ]
  const remove = () => owner.request('DELETE', `/firewall-groups/${id}`)
  const { status, body } = await remove()
  assert.deepEqual(
    [status, body.message],
    [
      409,
      '"Cameras" cannot be deleted while it is used by the rule "Block any to Cameras on port 554" and the rule "Allow UDP from Cameras to any"'
    ]
  )
  for (const rule of users)
    await owner.request('DELETE', `/firewall-rules/${rule.id}`)
  assert.equal((await remove()).status, 204)
})

test('new rules go to the end, and an order moves the others aside', async () => {
  const ports = async () =>
    (await owner.get(rules)).items.map(({ dstPort }) => dstPort).join(' ')
  const first = await addRule({ dstPort: 1 })
  await addRule({ dstPort: 2 })
  const third = await addRule({ dstPort: 3, mode: 'simple', order: 1 })
  assert.equal(await ports(), '1 2 3')
  await owner.put(`/firewall-rules/${first.id}`, { order: 2 })
  assert.equal(await ports(), '2 1 3')
  await owner.put(`/firewall-rules/${third.id}`, { order: 1 })
  assert.equal(await ports(), '3 2 1')
  await addRule({ dstPort: 4, order: 2 })
  await owner.put(`/firewall-rules/${third.id}`, { action: 'allow' })
  assert.equal(await ports(), '3 4 2 1')
  assert.equal(
    (await firewall()).map((rule) => rule.ports).join(' '),
    '3 4 2 1'
  )
})

test('the configuration has the enabled rules, with their groups as they are now', async () => {
  const cameras = await addGroup()
  const web = await addGroup({ name: 'Web', kind: 'port', members: '80 443' })
  await addRule({ enabled: false })
  await addRule({ srcGroupId: cameras.id, dstPortGroupId: web.id })
  await owner.put(`/firewall-groups/${cameras.id}`, { members: '10.0.0.0/8' })
  assert.deepEqual(await firewall(), [
    {
      action: 'block',
      protocol: 'any',
      direction: 'any',
      sources: ['10.0.0.0/8'],
      destinations: null,
      ports: ['80', '443']
    }
  ])
})

test('a rule takes only groups that fit, from its own site', async () => {
  const other = await owner.addSite({ name: 'Shop' })
  const foreign = await owner.post(`/sites/${other.id}/firewall-groups`, {
    name: 'Tills',
    members: '10.0.0.1'
  })
  const four = await addGroup()
  const six = await addGroup({ name: 'Six', members: '2001:db8::/32' })
  const faults = (fields) =>
    faultsOf('POST', rules, { action: 'block', ...fields })

  assert.match(
    (await faults({ srcGroupId: foreign.id })).srcGroupId,
    /not in this site/
  )
  assert.deepEqual(await faults({ dstPortGroupId: four.id }), {
    dstPortGroupId: 'Choose a port group'
  })
  assert.match(
    (await faults({ srcGroupId: four.id, dstGroupId: six.id })).dstGroupId,
    /could never match/
  )
})

test('a group cannot be edited so that its rules break', async () => {
  const source = await addGroup({ name: 'Office' })
  const { id } = await addGroup()
  await addRule({ srcGroupId: source.id, dstGroupId: id })
  const faults = (body) => faultsOf('PUT', `/firewall-groups/${id}`, body)

  assert.match(
    (await faults({ kind: 'port', members: '80' })).kind,
    /Block Office to Cameras/
  )
  assert.match((await faults({ members: '::1' })).members, /only IPv6/)
})

test('the audit trail names groups', async () => {
  const { id: dstGroupId } = await addGroup()
  const { id } = await addRule({ dstPort: 554 })
  await owner.put(`/firewall-rules/${id}`, { dstGroupId })
  const [{ action, target, detail }] = (await owner.get('/audit')).items
  assert.deepEqual(
    [action, target, detail.changes],
    [
      'firewallRule.update',
      'Block any to Cameras on port 554',
      { dstGroupId: { from: null, to: 'Cameras' } }
    ]
  )
})

test('each save and deletion waits for the router, and shows its failure', async () => {
  const progress = async () =>
    (await owner.get(`/sites/${site.id}/router-deployment`)).devices.map(
      ({ state, reason }) => reason ?? state
    )
  await onlineDevice(server, owner, site)
  const { id } = await addRule()
  assert.deepEqual(await progress(), [])

  const router = await onlineDevice(server, owner, site, {
    serial: '00:00:5e:00:53:02',
    type: 'router'
  })
  await router.answerConfiguration()
  assert.deepEqual(await progress(), ['applied'])
  await owner.request('DELETE', `/firewall-rules/${id}`)
  assert.deepEqual(await progress(), ['deploying'])
  await router.answerConfiguration('fw4 skipped a rule')
  assert.deepEqual(await progress(), ['fw4 skipped a rule'])
})
