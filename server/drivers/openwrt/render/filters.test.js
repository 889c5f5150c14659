import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { siteConfiguration } from '#server/network/configuration.js'
import { onlineDevice, station } from '#server/testing/equipment.js'
import { needsProgram } from '#server/testing/programs.js'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { ANSWER, startFilters } from '../testing/dns-lab.js'
import { LAB_PROGRAMS, ROUTER, startLab } from '../testing/lab.js'
import { accessPoint, router, uciShow } from '../testing/output.js'
import { factsOf } from '../testing/requests.js'
import { filterEntries } from './filters.js'
import { renderAll } from '../testing/rendered.js'

const [CHILD, GUEST, PARENT] = [1, 2, 3].map((n) => `02:00:00:00:00:0${n}`)
const BLOCKED = 'ENOTFOUND'

const STOCK_ROUTER = {
  installed: 'fw4\ndnsmasq',
  uci: uciShow({
    'dhcp.main=dnsmasq': {},
    'dhcp.lan=dhcp': { interface: 'lan' },
    'firewall.lan=zone': { name: 'lan', network: 'lan' },
    'firewall.wan=zone': { name: 'wan', network: 'wan' }
  })
}
const deviceOf = (report) => ({ deviceId: 'one', facts: factsOf(report) })

let server, configuration, children
before(async () => {
  server = await startTestServer({ clock: manualClock() })
  const { services } = server
  const owner = await server.signUp()
  const site = await owner.addSite()
  const device = await onlineDevice(server, owner, site)
  services.clock.advance(10_000)
  await device.report({
    stations: [CHILD, GUEST, PARENT].map((mac) => station(mac))
  })

  const path = `/sites/${site.id}`
  await owner.post(`${path}/category-lists`, {
    name: 'hosts',
    category: 'games',
    text: '0.0.0.0 added.example'
  })
  children = await owner.post(`${path}/filters`, {
    name: 'Children',
    categories: ['games', 'social'],
    blockedDomains: 'https://www.bad.example/page ads.school.example',
    allowedDomains: 'ok.bad.example, school.example, chess.com',
    clientMacs: [CHILD]
  })
  await owner.post(`${path}/filters`, {
    name: 'Guests',
    categories: ['video'],
    clientMacs: [GUEST]
  })
  configuration = await siteConfiguration(services, services.db, site.id)
})
after(() => server.close())

test(
  'real dnsmasq and nft block one client and not another',
  needsProgram('dnsmasq', ...LAB_PROGRAMS),
  async (t) => {
    const cases = [
      [CHILD, 'www.instagram.com', BLOCKED],
      [PARENT, 'www.instagram.com', ANSWER],
      [GUEST, 'www.instagram.com', ANSWER],
      [GUEST, 'youtube.com', BLOCKED],
      [CHILD, 'youtube.com', ANSWER],
      [CHILD, 'added.example', BLOCKED],
      [CHILD, 'deep.down.BAD.example', BLOCKED],
      [CHILD, 'notbad.example', ANSWER],
      // Allowed beats blocked, whichever is the longer name.
      [CHILD, 'www.ok.bad.example', ANSWER],
      [CHILD, 'ads.school.example', ANSWER],
      [CHILD, 'chess.com', ANSWER],
      // Choosing another resolver does not help.
      [CHILD, 'roblox.com', BLOCKED, '192.0.2.53']
    ]
    const lab = await startLab(t)
    const clients = {}
    for (const mac of [CHILD, GUEST, PARENT])
      clients[mac] = await lab.plugIn(mac)
    await startFilters(
      lab,
      filterEntries(configuration, deviceOf(router(STOCK_ROUTER)))
    )
    for (const [mac, name, expected, server = ROUTER[0]] of cases) {
      const answer = await clients[mac].call('resolve', server, name)
      assert.equal(answer, expected, `${name} for ${mac}`)
    }
  }
)

test('DHCP stays with the main dnsmasq, and an access point gets nothing', () => {
  const { lines, files } = renderAll(
    configuration,
    deviceOf(router(STOCK_ROUTER))
  )
  assert.ok(lines.includes("set dhcp.lan.instance='main'"))
  // The children's added list is a piece of its own.
  assert.deepEqual(
    files.map(({ listOf }) => listOf),
    configuration.filters.flatMap(({ id }) =>
      id === children.id ? [undefined, id] : [undefined]
    )
  )
  assert.deepEqual(
    filterEntries(configuration, deviceOf(accessPoint(STOCK_ROUTER))),
    []
  )
})

test('a profile whose clients are all blocked redirects nobody', () => {
  const entries = filterEntries(
    { ...configuration, clientPolicies: [] },
    deviceOf(router(STOCK_ROUTER))
  )
  assert.deepEqual(
    entries.filter(({ type }) => type === 'redirect'),
    []
  )
})

test('a list has a line for each domain, and none for an empty side', () => {
  const [filter] = configuration.filters
  const textOf = (domains) =>
    filterEntries(
      { ...configuration, filters: [{ ...filter, ...domains }] },
      deviceOf(router(STOCK_ROUTER))
    ).find(({ file }) => file).text
  const canary = 'server=/use-application-dns.net/\n'
  const two = ['a.example', 'b.example']
  assert.equal(
    textOf({ blocked: two, allowed: [] }),
    `${canary}server=/a.example/\nserver=/b.example/\n`
  )
  assert.equal(
    textOf({ blocked: [], allowed: two }),
    `${canary}server=/a.example/#\nserver=/b.example/#\n`
  )
})

test('a router without dnsmasq says so', () => {
  const device = deviceOf(router({ ...STOCK_ROUTER, installed: 'fw4' }))
  assert.equal(
    renderAll(configuration, device).failure,
    'It needs dnsmasq to filter'
  )
})
