import { MINUTE } from '#rules/time.js'
import { deadlineOf, within } from './deadline.js'
import { asFailure } from './failures.js'
import { noteStatus, problemOf, storedProblem } from './status.js'

const DEFAULT_LIMIT_MS = MINUTE

// Sending the same credentials again could lock the account.
const WAITS_FOR_THE_OWNER = ['credentials', 'identity']

export const canSync = (controller) =>
  controller.credentials !== null &&
  !WAITS_FOR_THE_OWNER.includes(storedProblem(controller)?.kind)

export const importedSites = (db, controller) =>
  db('sites')
    .where({ controllerId: controller.id })
    .orderBy(['createdAt', 'id'])

/** An edit made meanwhile has the last word: this outcome is of the old settings. */
async function noteOutcome({ db, clock }, controller, problem, progress) {
  const unedited = (query) =>
    query('controllers').where({
      id: controller.id,
      revision: controller.revision
    })
  if (progress) await unedited(db).update(progress)
  if (controller.problem === (problem && JSON.stringify(problem))) return
  await db.transaction(async (trx) => {
    const current = await unedited(trx).forNoKeyUpdate().first()
    if (current) await noteStatus(trx, current, problem, clock.now())
  })
}

function progressTo(upTo, clock) {
  const now = clock.now()
  return {
    lastSyncAt: now,
    syncedUpTo: Number.isFinite(upTo) ? Math.round(Math.min(upTo, now)) : null
  }
}

/**
 * One sync of one controller, with its outcome stored. Resolves with `{ more }`
 * or `{ failure }` only once the driver has stopped, even past its time limit.
 */
export async function syncOnce(
  services,
  { sessions, driver, controller, stop }
) {
  const { db, clock, log } = services
  const startedAt = clock.now()
  const sites = await importedSites(db, controller)
  const { signal, end } = deadlineOf(
    driver.syncLimitMs ?? DEFAULT_LIMIT_MS,
    stop
  )
  const work = sessions.use(controller, (session) =>
    session.sync({ controller, sites, signal })
  )
  async function noteFailure(error) {
    const failure = asFailure(error, log)
    await noteOutcome(services, controller, problemOf(failure, controller))
    return failure
  }
  try {
    const { upTo = startedAt, more, error } = (await within(signal, work)) ?? {}
    if (error) await noteFailure(error)
    else await noteOutcome(services, controller, null, progressTo(upTo, clock))
    return { more }
  } catch (error) {
    return stop.aborted ? {} : { failure: await noteFailure(error) }
  } finally {
    await Promise.allSettled([work])
    end()
  }
}
