import { randomBytes } from 'node:crypto'
import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js'
import { startServer } from '#server/start.js'
import { httpClient } from '#server/testing/http-client.js'
import { adoptSimulatedSite } from '../simulator/adopt.js'
import { createTransport } from '../simulator/index.js'
import { createShortcut } from './shortcut.js'
import { FINEST_MS, floorTo, stretchesOf } from './timetable.js'

// The demo can be opened to a network with HOST, so its password is not fixed.
export const OWNER = {
  name: 'Demo owner',
  email: 'demo@example.com',
  password: process.env.DEMO_PASSWORD ?? randomBytes(6).toString('hex')
}

// Long enough for a deploy to be confirmed, or a device to restart.
const ON_THE_WIRE_MS = 2 * MINUTE

/** Stands where it is set until it is released, and then tells the real time. */
function createPastClock(start) {
  let time = start
  return {
    now: () => time ?? Date.now(),
    set: (to) => (time = to),
    release: () => (time = null)
  }
}

async function setUpSite(api, clock, { site, ssids, world }) {
  const { id: siteId } = await api.post('/sites', site)
  const simulated = await adoptSimulatedSite({
    ...world,
    api,
    siteId,
    clock,
    timezone: site.timezone,
    existingSsid: null
  })
  simulated.ssids = {}
  for (const fields of ssids) {
    const password = randomBytes(8).toString('hex')
    const ssid = await api.post(`/sites/${siteId}/ssids`, {
      ...fields,
      password
    })
    await api.post(`/ssids/${ssid.id}/deploy`)
    simulated.ssids[ssid.name] = ssid
  }
  return simulated
}

async function reportOverTheWire(site, clock, until) {
  site.use(site.transport)
  while (clock.now() < until) {
    clock.set(Math.min(until, clock.now() + 10 * SECOND))
    await site.catchUp()
  }
}

async function replay({ site, from, to, everyMs, byOwner }, services) {
  const { clock } = services
  if (byOwner) {
    clock.set(from)
    await byOwner()
    await reportOverTheWire(site, clock, to)
  } else {
    clock.set(to)
    site.use(createShortcut(services, everyMs))
    await site.catchUp(everyMs)
  }
}

/**
 * Fills the data folder by running a server whose clock starts `days` ago, with
 * the sites of `plans` and the incidents that `storyOf` gives them.
 * Returns the sites, ready to go on reporting, and the clock that they use.
 */
async function liveThroughHistory(settings, { plans, days, storyOf }) {
  const now = floorTo(Date.now(), FINEST_MS)
  const start = floorTo(now - days * DAY, HOUR)
  const clock = createPastClock(start)
  const server = await startServer(
    { ...settings, host: '127.0.0.1', port: 0, tlsPort: 0, commitWindowMs: 1 },
    { clock }
  )
  const { services } = server
  // On timers, they would take each leap of the clock for an outage.
  await services.jobs.close()

  const { token } = await httpClient(server.url).post('/auth/signup', OWNER)
  const api = httpClient(server.url, { token })
  const sites = {}
  for (const [name, plan] of Object.entries(plans)) {
    sites[name] = await setUpSite(api, clock, plan)
  }

  const story = storyOf(sites, api, now)
  const stretches = Object.values(sites).flatMap((site) => {
    const own = story.filter((incident) => incident.site === site)
    for (const { at, stage } of own) if (stage) site.world.at(at, stage)
    const firstDeploy = { at: start, lastsMs: ON_THE_WIRE_MS, byOwner() {} }
    return [...stretchesOf([firstDeploy, ...own], start, now)].map(
      (stretch) => ({ site, ...stretch })
    )
  })
  // The audit trail lists events as they were written, so the sites take turns.
  stretches.sort((a, b) => a.from - b.from)
  for (const stretch of stretches) await replay(stretch, services)
  for (const site of Object.values(sites)) site.transport.close()
  await services.series.foldAll()
  await api.post('/auth/logout')
  await server.close()

  const hints = story.map(({ hint }) => hint).filter(Boolean)
  return { sites: Object.values(sites), hints, clock }
}

/** Starts a server on that history. Its sites go on reporting while `running` is pending. */
export async function runWithHistory(settings, script) {
  const { sites, hints, clock } = await liveThroughHistory(settings, script)
  const server = await startServer(settings)
  clock.release()
  const transport = createTransport({
    url: server.deviceUrl,
    authority: server.services.authority.certificate
  })
  for (const site of sites) site.use(transport)
  await Promise.all(sites.map((site) => site.catchUp()))

  const onError = (err) => server.services.log.warn({ err }, 'Report failed')
  const running = Promise.all(sites.map((site) => site.run({ onError })))
  return { server, hints, running }
}
