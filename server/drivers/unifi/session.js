import pMap from 'p-map'
import { unreachable } from '#server/controllers/failures.js'
import { ACTIONS } from './changes/actions.js'
import { keysWithSwitches, switchAllOn } from './changes/schedules.js'
import { createClient } from './client.js'
import { isRefusal, unlessRefused } from './errors.js'
import { createMeter } from './meter.js'
import { parseSettings, parseSites, parseSystem } from './parse/sites.js'
import { syncSite } from './sync-site.js'

// A console also routes and records video, and has stalled under eager pollers.
const FEW_AT_ONCE = { concurrency: 4 }
const SITE_DETAILS_LIMIT_MS = 4000
const SAVE_DELAY_MS = 1000
const HISTORY_LIMIT_MS = 8000

const NO_SITES = 'It shows this account no site. Give the account one in UniFi.'

const newMemory = () => ({ meter: createMeter(), reports: new Map() })

const concernsOneSite = (error) =>
  isRefusal(error) || error.kind === 'unreachable'

/** One site that fails is left with a gap. The controller is down only if all do. */
function judge(outcomes, log) {
  const errors = outcomes.flatMap(({ error }) => error ?? [])
  const general = errors.find((error) => error.kind && !concernsOneSite(error))
  if (general) throw general
  if (errors.length > 0 && errors.length === outcomes.length) throw errors[0]
  for (const { site, error: err } of outcomes.filter(({ error }) => error)) {
    const level = err.kind ? 'debug' : 'error'
    log[level]({ err, siteId: site.id }, 'A UniFi site could not be read')
  }
}

export function openSession(context) {
  const { services } = context
  const client = createClient(context)
  const memories = new Map()
  let system

  async function describe() {
    const [first] = parseSites(await client.listSites())
    if (!first) throw unreachable(NO_SITES)
    const rows = await unlessRefused(client.site(first.key).get('stat/sysinfo'))
    system = parseSystem(rows)
    return { identity: system.identity, version: system.version }
  }

  /** A site whose settings are slow or hidden is still offered. */
  async function listSites() {
    const sites = parseSites(await client.listSites())
    const signal = AbortSignal.timeout(SITE_DETAILS_LIMIT_MS)
    const withDetails = async (site) => {
      const api = client.site(site.key, signal)
      const [rows] = await Promise.allSettled([api.get('rest/setting')])
      const { country, timezone } = parseSettings(rows.value)
      return { ...site, country, timezone: timezone ?? system?.timezone }
    }
    return pMap(sites, withDetails, FEW_AT_ONCE)
  }

  function memoryOf({ id }) {
    if (!memories.has(id)) memories.set(id, newMemory())
    return memories.get(id)
  }

  const taskFor = (controller, site, signal) => ({
    services,
    controller,
    site,
    api: client.site(site.remoteKey, signal),
    memory: memoryOf(site),
    fineHours: system.fineHours
  })

  async function letGoOfOthers(controller, sites, signal) {
    const keys = await keysWithSwitches(services.db, controller)
    for (const remoteKey of keys) {
      if (sites.some((site) => site.remoteKey === remoteKey)) continue
      await switchAllOn(taskFor(controller, { remoteKey }, signal))
    }
    for (const id of memories.keys()) {
      if (!sites.some((site) => site.id === id)) memories.delete(id)
    }
  }

  async function sync({ controller, sites, signal }) {
    if (sites.length === 0) await client.listSites()
    await letGoOfOthers(controller, sites, signal)
    const syncOne = async (site) => {
      try {
        const readHistory = await syncSite(taskFor(controller, site, signal))
        return { site, readHistory }
      } catch (error) {
        return { site, error }
      }
    }
    const outcomes = await pMap(sites, syncOne, FEW_AT_ONCE)
    judge(outcomes, services.log)

    const deadline = performance.now() + HISTORY_LIMIT_MS
    for (const { readHistory } of outcomes) await readHistory?.(deadline)
    const { oldest } = await services
      .db('unifi_sites')
      .whereIn(
        'siteId',
        sites.map(({ id }) => id)
      )
      .min({ oldest: 'polledAt' })
      .first()
    return { upTo: oldest ?? undefined }
  }

  async function release({ controller, sites }) {
    for (const site of sites) await switchAllOn(taskFor(controller, site))
  }

  async function act({ site, action, ...details }) {
    const memory = memoryOf(site)
    memory.editedUntil = Infinity
    try {
      await ACTIONS[action](client.site(site.remoteKey), details)
    } finally {
      memory.editedUntil = services.clock.now() + SAVE_DELAY_MS
    }
  }

  return { describe, listSites, sync, release, act }
}
