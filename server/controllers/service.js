import { conflict } from '#server/platform/http/errors.js'
import { within } from './deadline.js'
import { DRIVERS } from './drivers.js'
import { asFailure } from './failures.js'
import { limitsOf } from './limits.js'
import { refusalFor } from './replies.js'
import { createScheduler } from './scheduler.js'
import { createSessions } from './sessions.js'
import { problemOf, storedProblem } from './status.js'
import { canSync } from './sync.js'

const ANSWER_LIMIT_MS = 9000

/** Local controllers: their sessions, their syncing, and what they mean for a site. */
export function createControllers(services) {
  const { db, log } = services
  const drivers = [...DRIVERS]
  const driverOf = (controller) =>
    drivers.find(({ product }) => product === controller?.product)
  const sessions = createSessions(services, driverOf)
  const scheduler = createScheduler(services, { sessions, driverOf })

  /** Asks a controller something for a person who is waiting. Never in a transaction. */
  async function withSession(id, work, limitMs = ANSWER_LIMIT_MS) {
    const controller = await db('controllers').where({ id }).first()
    if (!controller) throw conflict('This controller has been removed')
    if (!canSync(controller)) throw refusalFor(storedProblem(controller))
    try {
      return await within(
        AbortSignal.timeout(limitMs),
        sessions.use(controller, (session) => work(session, controller))
      )
    } catch (error) {
      throw refusalFor(problemOf(asFailure(error, log), controller))
    }
  }

  /** For each site's id: its `controller` row if any, its `limits` and what is `unserved`. */
  async function ofSites(query, sites) {
    const ids = new Set(sites.flatMap((site) => site.controllerId ?? []))
    const rows = ids.size
      ? await query('controllers').whereIn('id', [...ids])
      : []
    const byId = new Map(rows.map((row) => [row.id, row]))
    const standingOf = (site) => {
      const controller = byId.get(site.controllerId)
      const driver = driverOf(controller)
      return {
        controller,
        limits: limitsOf(site, controller, driver),
        unserved: driver?.unserved ?? []
      }
    }
    return new Map(sites.map((site) => [site.id, standingOf(site)]))
  }

  return {
    ...scheduler,
    drivers,
    driverOf,
    adoptSession: sessions.adopt,
    withSession,
    ofSites
  }
}
