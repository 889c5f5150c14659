import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  brief,
  briefSpans,
  every,
  iso,
  ms,
  PHONE,
  port,
  station,
  TILL,
  useWorld,
  wan
} from './testing/site.js'

const world = useWorld()

const dashboard = (site) => world.owner.get(`${site.path}/dashboard`)
const WAN_EVENTS = 'type=wanDown,wanDegraded,wanUp'
const LOST = { lossPct: 100, latencyMs: null }

async function routedSite(probes) {
  const site = await world.addSite()
  const router = await site.add('Router', 'router')
  const times = probes.map((_, index) => index * 10)
  await router.report(times, (s) => ({ wan: wan(probes[s / 10]) }))
  return { site, router }
}

test('a site that never reported has no status', async () => {
  const { wan, availability } = await dashboard(await world.addSite())
  assert.deepEqual([wan.status, wan.silent], [null, false])
  assert.deepEqual([availability.uptimePct, availability.outages], [null, []])
})

test('one lost or slow probe changes nothing', async () => {
  const { site } = await routedSite([{}, LOST, {}, { latencyMs: 900 }, {}])
  assert.equal((await dashboard(site)).wan.status, 'up')
  assert.deepEqual(await site.events(site.path, WAN_EVENTS), [])
})

test('an outage dates from its first lost probe to its first answer', async () => {
  const probes = [{}, {}, LOST, LOST, LOST, {}, {}, {}, {}, {}, {}]
  const { site } = await routedSite(probes)
  assert.deepEqual(brief(await site.events(site.path, WAN_EVENTS)), [
    ...['wanDown 20', 'wanUp 50']
  ])
  const { availability, wan } = await dashboard(site)
  assert.deepEqual(availability.outages, [
    { from: iso(20), to: iso(50), reason: 'wanDown' }
  ])
  assert.equal(availability.uptimePct, 70)
  assert.deepEqual([wan.since, wan.publicIp], [iso(50), '203.0.113.7'])
})

test('lasting loss is degraded, and a lost link is down at once', async () => {
  const lossy = { lossPct: 33 }
  const { site, router } = await routedSite([{}, lossy, lossy, lossy])
  assert.equal((await dashboard(site)).wan.status, 'degraded')
  await router.report(40, { wan: wan({ linkUp: false }) })
  assert.equal((await dashboard(site)).wan.status, 'down')
})

test('reports without a probe neither end an outage nor prove the internet', async () => {
  const unprobed = { lossPct: null, latencyMs: null }
  const during = await routedSite([LOST, ...Array(5).fill(unprobed)])
  assert.equal((await dashboard(during.site)).wan.status, 'down')
  const never = await routedSite([unprobed, unprobed])
  assert.equal((await dashboard(never.site)).wan.status, null)
})

test('a silent site is down with no contact, until a backfill says otherwise', async () => {
  const { site, router } = await routedSite([{}, {}])
  world.clock.set(ms(300))
  const silent = await dashboard(site)
  assert.deepEqual(
    [silent.wan.status, silent.wan.silent, silent.wan.since],
    ['down', true, iso(10)]
  )
  assert.deepEqual(silent.availability.outages, [
    { from: iso(10), to: null, reason: 'noContact' }
  ])

  await router.report(every(10, 20, 300), { wan: wan() })
  const { availability } = await dashboard(site)
  assert.deepEqual([availability.uptimePct, availability.outages], [100, []])
})

test('a silent router among working access points leaves the WAN unobserved', async () => {
  const { site } = await routedSite([{}, {}])
  await (await site.add('Hall')).report(every(10, 0, 120))
  const { wan, availability } = await dashboard(site)
  assert.deepEqual([wan.status, availability.outages], [null, []])
  assert.deepEqual(briefSpans(availability).slice(1), ['up 0', 'unobserved 10'])
})

test("without a router an access point's probe speaks for the WAN, until one comes", async () => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  const probe = { wan: wan({ latencyMs: 29.6, rxCounter: null }) }
  await ap.report(0, probe)
  assert.equal((await dashboard(site)).wan.latencyMs, 30)
  await (await site.add('Router', 'router')).report(10, { wan: wan() })
  await ap.report(10, probe)
  assert.equal((await dashboard(site)).wan.latencyMs, 12)
})

test("equipment's silences, restarts, channels and links become events", async () => {
  const site = await world.addSite()
  const ap = await site.add('Hall')
  const state = (channel, speedMbps) => ({
    radios: [{ name: 'radio0', band: '5', channel, up: true, ssids: [] }],
    ports: [port({ speedMbps })]
  })
  await ap.report(0, state(36, 1000))
  await ap.report(10, state(100, 100))
  ap.boot(170)
  await ap.report([200, 210], state(100, 100))

  const events = await site.events(`/devices/${ap.id}`)
  assert.deepEqual(
    events.map(({ type, detail }) => `${type}: ${detail}`),
    [
      'online: First report',
      'channel: 5 GHz moved from channel 36 to 100',
      'link: lan1 is up at 100 Mbit/s',
      'offline: Lost contact',
      'restart: null',
      'online: Back after 3 min'
    ]
  )
  const timeline = await site.timeline(`/devices/${ap.id}`)
  assert.deepEqual(briefSpans(timeline), [
    ...['unobserved -600', 'online 0', 'offline 10', 'online 200']
  ])
  assert.equal(timeline.summary.restarts, 1)
  const device = await world.owner.get(`/devices/${ap.id}`)
  assert.deepEqual(
    [device.model, device.status, device.since, device.radios[0].channel],
    ['Test model', 'online', iso(200), 100]
  )
})

test("the router's hosts are wired clients, apart from Wi-Fi ones and equipment", async () => {
  const site = await world.addSite()
  const [router, ap] = [await site.add('R', 'router'), await site.add('Hall')]
  const seeing = (present) => ({
    wan: wan(),
    hosts: [
      { mac: TILL, ip: '10.0.0.5', hostname: 'till', present },
      { mac: PHONE, ip: '10.0.0.6', hostname: 'phone', present: true },
      { mac: ap.serial, ip: '10.0.0.2', hostname: 'hall', present: true }
    ]
  })
  const clients = async () =>
    (await world.owner.get(`${site.path}/clients?sort=name`)).items.map(
      ({ label, wired, online }) => ({ label, wired, online })
    )
  await router.report(0, seeing(true))
  await ap.report(0, { stations: [station()] })
  await router.report(10, seeing(null))
  assert.deepEqual(await clients(), [
    { label: 'phone', wired: false, online: true },
    { label: 'till', wired: true, online: true }
  ])
  assert.equal((await dashboard(site)).clientCount, 2)

  await ap.report(20)
  await router.report(20, seeing(false))
  assert.ok((await clients()).every(({ online }) => !online))
  for (const mac of [PHONE, TILL]) {
    assert.deepEqual(brief(await site.events(site.client(mac))), [
      ...['connect 0', 'disconnect 20']
    ])
  }
})
