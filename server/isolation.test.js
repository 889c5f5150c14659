// Generated from the route table, so that a new route cannot go unchecked.
import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { can } from '#rules/roles.js'
import { linkController } from './controllers/testing/link.js'
import {
  API_KEY,
  plainDriver,
  startPlainController
} from './controllers/testing/plain-controller.js'
import {
  controllerClient,
  testDevice
} from './drivers/openwrt/testing/caller.js'
import { asBackend, linkToken } from './link/on-site/testing/backend.js'
import { routes } from './routes.js'
import { storeSshKey } from './link/ssh/testing/keys.js'
import { onlineDevice, station } from './testing/equipment.js'
import { httpClient } from './testing/http-client.js'
import { pathOf } from './testing/route-path.js'
import { manualClock, startTestServer } from './testing/server.js'

const MAC = '00:00:5e:00:53:77'

let server, stopController, owner, ids, callers, clock
before(async () => {
  clock = manualClock()
  server = await startTestServer({ clock })
  owner = await server.signUp()
  const site = await owner.addSite()
  const otherSite = await owner.addSite({ name: 'Shop' })
  const device = await onlineDevice(server, owner, site)
  clock.advance(10_000)
  await device.report({
    stations: [station(MAC)],
    ports: [
      {
        name: 'lan1',
        index: 1,
        role: 'lan',
        up: true,
        speedMbps: 1000,
        vlanIds: [],
        poeW: null
      }
    ]
  })

  server.services.controllers.drivers.unshift(plainDriver)
  const { port } = await startPlainController({
    after: (stop) => (stopController = stop)
  })
  const { controller } = await linkController(owner, {
    port,
    credentials: { apiKey: API_KEY }
  })

  const idOf = async (path, body) => (await owner.post(path, body)).id
  ids = {
    accounts: owner.accountId,
    controllers: controller.id,
    ssh_keys: await storeSshKey(server, controller),
    sites: site.id,
    devices: device.id,
    ssids: await idOf(`/sites/${site.id}/ssids`, {
      name: 'Staff',
      password: '12345678'
    }),
    schedule_profiles: await idOf(`/sites/${site.id}/schedules`, {
      name: 'Night'
    }),
    filter_profiles: await idOf(`/sites/${site.id}/filters`, { name: 'Kids' }),
    category_lists: await idOf(`/sites/${site.id}/category-lists`, {
      name: 'hosts',
      category: 'ads',
      text: 'ads.example'
    }),
    firewall_groups: await idOf(`/sites/${site.id}/firewall-groups`, {
      name: 'Cameras',
      members: ['192.168.1.20']
    }),
    firewall_rules: await idOf(`/sites/${site.id}/firewall-rules`, {
      action: 'block'
    }),
    vpn_tunnels: await idOf(`/sites/${site.id}/vpn-tunnels`, {
      peer: '203.0.113.9',
      psk: '12345678',
      remoteSubnets: ['10.20.0.0/24']
    }),
    port_labels: await idOf(`/sites/${site.id}/port-labels`, {
      name: 'Cameras',
      color: '#dc2626'
    }),
    port_settings: await idOf(`/sites/${site.id}/port-settings`, {
      deviceId: device.id,
      port: 'lan1'
    }),
    invites: await idOf(`/accounts/${owner.accountId}/invites`, {
      role: 'owner'
    })
  }
  callers = {
    stranger: server.anonymous,
    device: httpClient(server.url, { token: device.key }),
    backend: httpClient(server.url, { token: await linkToken(server, owner) }),
    otherAccount: await server.signUp(),
    managerElsewhere: await server.addMember(owner, 'manager', [otherSite.id]),
    viewer: await server.addMember(owner, 'viewer', [site.id]),
    manager: await server.addMember(owner, 'manager', [site.id])
  }
})
after(() => Promise.all([server.close(), stopController()]))

/** The status that each caller who must be refused gets. */
function refusalsOf({ access }) {
  const refusals = { stranger: 401, device: 401, backend: 401 }
  if (access === 'signedIn') return refusals
  refusals.otherAccount = access === 'operator' ? 403 : 404
  refusals.managerElsewhere = 403
  for (const role of ['viewer', 'manager']) {
    if (access === 'operator' || !can(role, access.can)) refusals[role] = 403
  }
  return refusals
}

test('only these routes are open to everyone', () => {
  const open = routes.filter(({ access }) => access === 'public')
  assert.deepEqual(open.map(({ path }) => path).sort(), [
    '/auth/google',
    '/auth/google/finish',
    '/auth/google/start',
    '/auth/login',
    '/auth/reset-password',
    '/auth/reset-password/preview',
    '/auth/signup',
    '/authority.crt',
    '/health',
    '/invites/preview',
    '/link',
    '/link/identity',
    '/metrics',
    '/server'
  ])
})

test('no route of a site lets a viewer write', () => {
  const writes = routes.filter(
    ({ method, access }) => method !== 'GET' && access.can
  )
  assert.deepEqual(
    writes.filter(({ access }) => can('viewer', access.can)),
    []
  )
})

// The controller port serves people too. `asBackend` only adds the link's header.
const onBothPorts = (caller) => [caller, asBackend(server, caller.token)]

function ask(caller, route, query = '') {
  const body = route.method === 'GET' ? undefined : {}
  const path = pathOf(route, { ...ids, userId: owner.user.id, mac: MAC })
  return caller.request(route.method, path + query, body)
}

const statusFor = async (caller, route) => (await ask(caller, route)).status

async function checkDeviceRoute(route) {
  assert.equal(await statusFor(owner, route), 404, 'is on the controller port')
  // These are the agent's program, which is no secret.
  if (route.method === 'GET') return
  const { device, ...others } = { ...callers, owner }
  for (const [name, { token }] of Object.entries(others)) {
    const impostor = testDevice(server, clock, '02:10:00:00:00:01')
    const body = impostor.bodyOf([], {
      key: token ?? impostor.envelope.key,
      code: token,
      serial: impostor.serial,
      file: '0'.repeat(64)
    })
    const reply = await controllerClient(server).call(route.path, body)
    assert.match(
      reply.ok ? await reply.text() : `${reply.status}`,
      /^(404$|status unknown\n@end|status error\nmessage .*expired)/,
      name
    )
  }
}

async function checkLinkRoute(route) {
  assert.equal(await statusFor(owner, route), 404, 'is on the controller port')
  const { backend, ...others } = { ...callers, owner }
  for (const [name, { token }] of Object.entries(others)) {
    assert.equal(await statusFor(asBackend(server, token), route), 401, name)
  }
}

/** What anyone may list must leave out what is not theirs. */
async function checkListsNothingForeign(route) {
  const query = route.query?.describe().keys.q ? '?q=a' : ''
  const { accounts, ...withinAccount } = ids
  for (const [name, foreign] of [
    ['otherAccount', ids],
    ['managerElsewhere', withinAccount]
  ]) {
    const { status, body } = await ask(callers[name], route, query)
    assert.ok([200, 403].includes(status), `${name} got ${status}`)
    for (const text of [...Object.values(foreign), MAC, 'Warehouse']) {
      assert.ok(!JSON.stringify(body).includes(text), `${name} sees ${text}`)
    }
  }
}

async function checkPeopleRoute(route) {
  for (const [name, status] of Object.entries(refusalsOf(route))) {
    for (const caller of onBothPorts(callers[name])) {
      assert.equal(await statusFor(caller, route), status, name)
    }
  }
  if (route.method !== 'GET') return
  assert.equal(await statusFor(owner, route), 200)
  if (route.access === 'signedIn') await checkListsNothingForeign(route)
}

const CHECKS = { device: checkDeviceRoute, link: checkLinkRoute }

for (const route of routes.filter(({ access }) => access !== 'public')) {
  test(`${route.method} ${route.path} refuses whom it must`, () =>
    (CHECKS[route.access] ?? checkPeopleRoute)(route))
}
