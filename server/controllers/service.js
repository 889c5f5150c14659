import { conflict } from '#server/platform/http/errors.js'
import { within } from './deadline.js'
import { examine } from './examine.js'
import { asFailure } from './failures.js'
import { limitsOf } from './limits.js'
import { refusalFor } from './replies.js'
import { createScheduler } from './scheduler.js'
import { createSessions } from './sessions.js'
import { problemOf, storedProblem } from './status.js'
import { canSync } from './sync.js'

const ANSWER_LIMIT_MS = 9000

/**
 * Local controllers: their sessions, their syncing, and what they mean for a site.
 * `builtIn` is the driver of sites that have none, and `local` lists the other drivers.
 */
export function createControllers(services, { builtIn, local }) {
  const { db, log } = services
  const drivers = [...local]
  const driverOf = (controller) =>
    controller
      ? drivers.find(({ product }) => product === controller.product)
      : builtIn
  /** Null for a controller that was never reached. */
  const capabilitiesOf = (controller) =>
    driverOf(controller)?.capabilities(controller) ?? null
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

  /** For each site's id: its `controller` row if any, its `limits` and its `capabilities`. */
  async function ofSites(query, sites) {
    const ids = new Set(sites.flatMap((site) => site.controllerId ?? []))
    const rows = ids.size
      ? await query('controllers').whereIn('id', [...ids])
      : []
    const byId = new Map(rows.map((row) => [row.id, row]))
    const supportOf = (site) => {
      const controller = byId.get(site.controllerId)
      return {
        controller,
        limits: limitsOf(site, controller, driverOf(controller)),
        capabilities: capabilitiesOf(controller)
      }
    }
    return new Map(sites.map((site) => [site.id, supportOf(site)]))
  }

  return {
    ...scheduler,
    drivers,
    driverOf,
    capabilitiesOf,
    examine: (target, known, answers) =>
      examine({ services, drivers }, target, known, answers),
    adoptSession: sessions.adopt,
    withSession,
    ofSites
  }
}
