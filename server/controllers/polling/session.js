import pMap from 'p-map'
import { isRefusal } from '../failures.js'
import { ACTIONS } from './actions.js'
import { createMeter } from './meter.js'
import { keysWithSwitches, switchAllOn } from './schedules.js'
import { syncSite } from './sync-site.js'

// A console also routes and records video, and has stalled under eager pollers.
export const FEW_AT_ONCE = { concurrency: 4 }
const SAVE_DELAY_MS = 1000
const BACKFILL_LIMIT_MS = 8000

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
    log[level](
      { err, siteId: site.id },
      "A controller's site could not be read"
    )
  }
}

export function openSession(
  { db, clock, log, vault, live, timeline, series, equipment },
  client,
  brand
) {
  const memories = new Map()
  let fineHours

  async function describe() {
    const description = await client.describe()
    fineHours = description.fineHours
    return description
  }

  function memoryOf({ id }) {
    if (!memories.has(id)) memories.set(id, newMemory())
    return memories.get(id)
  }

  /** What every step for one site is given. `remote` is that site at the controller. */
  const jobFor = (controller, site, signal) => ({
    ...{ db, clock, log, vault, live, timeline, series, equipment },
    ...{ brand, controller, site, fineHours },
    remote: client.site(site.remoteKey, signal),
    memory: memoryOf(site)
  })

  async function letGoOfOthers(controller, sites, signal) {
    for (const remoteKey of await keysWithSwitches(db, controller)) {
      if (sites.some((site) => site.remoteKey === remoteKey)) continue
      await switchAllOn(jobFor(controller, { remoteKey }, signal))
    }
    for (const id of memories.keys()) {
      if (!sites.some((site) => site.id === id)) memories.delete(id)
    }
  }

  async function sync({ controller, sites, signal }) {
    if (sites.length === 0) await client.check()
    await letGoOfOthers(controller, sites, signal)
    const syncOne = async (site) => {
      try {
        const backfill = await syncSite(jobFor(controller, site, signal))
        return { site, backfill }
      } catch (error) {
        return { site, error }
      }
    }
    const outcomes = await pMap(sites, syncOne, FEW_AT_ONCE)
    judge(outcomes, log)

    const deadline = performance.now() + BACKFILL_LIMIT_MS
    for (const { backfill } of outcomes) await backfill?.(deadline)
    const { oldest } = await db('polled_sites')
      .whereIn(
        'siteId',
        sites.map(({ id }) => id)
      )
      .min({ oldest: 'polledAt' })
      .first()
    return { upTo: oldest ?? undefined }
  }

  async function release({ controller, sites }) {
    for (const site of sites) await switchAllOn(jobFor(controller, site))
  }

  async function act({ site, action, ...details }) {
    const memory = memoryOf(site)
    memory.editedUntil = Infinity
    try {
      const remote = client.site(site.remoteKey)
      await ACTIONS[action]({ remote, brand }, details)
    } finally {
      memory.editedUntil = clock.now() + SAVE_DELAY_MS
    }
  }

  return { describe, listSites: client.listSites, sync, release, act }
}
