// Puts scheduled switches on the timeline. Devices do the switching themselves.
//
// A site's ledger holds the plan as last seen and the time up to which it is logged.
// It is written with the events, under the site's lock, so each is logged once, and
// with its true time, however late the server or whichever process gets to it.
import { DAY, SECOND } from '#rules/time.js'
import { createPacer } from '#server/platform/pacer.js'
import { schedulesInUse } from './configuration.js'
import { advanceSpells, nextLooks } from './spells.js'
import { nextSwitches, replay, takeOver } from './switches.js'

const LOOK_EVERY_MS = 3 * SECOND
// Schedules are weekly, so no switch is due later than this by a clock that is right.
const LATEST_DUE_MS = 8 * DAY
const NO_PLAN = { timezone: 'UTC', schedules: {}, subjects: [] }

/** A controller with its own history logs its sites, and a read-only one switches nothing. */
async function isLoggedHere({ services, db }, site) {
  if (!site.controllerId) return true
  const { capabilities, limits } = await services.supportFor(db, site)
  return !capabilities.ownHistory && !limits['schedules.edit']
}

/** Subjects that lost their schedule are included, since that may switch them on. */
async function loadPlan(db, site, earlier) {
  const siteId = site.id
  const scheduleId = 'scheduleProfileId as scheduleId'
  const wereOff = earlier.subjects.filter(({ offBy }) => offBy !== null)
  const withSchedule = (table, key, field) =>
    db(table)
      .where({ siteId })
      .where((either) =>
        either.whereNotNull('scheduleProfileId').orWhereIn(
          key,
          wereOff.flatMap((subject) => subject[field] ?? [])
        )
      )
  const ssids = await withSchedule('ssids', 'id', 'ssidId').select(
    'id as ssidId',
    'name as ssid',
    scheduleId
  )
  const clients = await withSchedule('clients', 'mac', 'mac').select(
    'mac',
    'blocked',
    scheduleId
  )
  const schedules = await schedulesInUse(db, siteId)
  return {
    timezone: site.timezone,
    schedules: Object.fromEntries(schedules.map((one) => [one.id, one])),
    subjects: [...ssids, ...clients]
  }
}

/** Null if there is none, or if a clock that was far ahead has since been put right. */
async function readLedger({ db, now }, siteId) {
  const row = await db('schedule_ledgers').where({ siteId }).first()
  const ledger = row ? JSON.parse(row.ledger) : null
  if (!(ledger?.loggedUntil > now + DAY)) return ledger
  await db('events')
    .where({ siteId })
    .where('at', '>', now)
    .whereIn('type', ['scheduledOff', 'scheduledOn'])
    .delete()
  return null
}

/** Call this, holding the site's lock, after a change to what is scheduled. */
export async function logSwitches(call) {
  const { services, db } = call
  const site = await db('sites').where({ id: call.site.id }).first()
  const isLogged = await isLoggedHere(call, site)
  const ledger = (isLogged && (await readLedger(call, site.id))) || {
    plan: NO_PLAN,
    spells: [],
    loggedUntil: call.now
  }
  // A clock that was set back must not repeat a switch.
  const now = Math.max(call.now, ledger.loggedUntil)

  const missed = replay(ledger.plan, ledger.loggedUntil, now)
  const plan = isLogged ? await loadPlan(db, site, ledger.plan) : NO_PLAN
  const switches = [...missed, ...takeOver(ledger.plan, plan, now)]
  const { occurrences, spells } = await advanceSpells(
    { ...call, now },
    ledger.spells,
    switches,
    plan.subjects
  )
  await services.timeline.record(
    db,
    [...switches, ...occurrences].map((occurrence) => ({
      siteId: site.id,
      ...occurrence
    }))
  )

  const times = [...nextSwitches(plan, now), ...nextLooks(spells, now)]
  await db('schedule_ledgers')
    .insert({
      siteId: site.id,
      configVersion: site.configVersion,
      dueAt: times.length ? Math.ceil(Math.min(...times)) : null,
      ledger: JSON.stringify({ plan, spells, loggedUntil: now })
    })
    .onConflict('siteId')
    .merge()
}

/** Sites with a switch due, or with a change that came by another way, such as a link. */
const dueSiteIds = (db, now) =>
  db('sites')
    .leftJoin('schedule_ledgers as ledgers', 'ledgers.siteId', 'sites.id')
    .where('dueAt', '<=', now)
    .orWhere('dueAt', '>', now + LATEST_DUE_MS)
    .orWhereRaw('?? <> ??', ['ledgers.configVersion', 'sites.configVersion'])
    .orWhere((fresh) =>
      fresh
        .whereNull('ledgers.siteId')
        .whereIn('sites.id', db('schedule_profiles').select('siteId'))
    )
    .pluck('sites.id')

export function keepScheduleLog({
  jobs,
  db,
  clock,
  log,
  live,
  timeline,
  supportFor
}) {
  const services = { live, timeline, supportFor }
  const logSite = (id) =>
    db.transaction(async (trx) => {
      const site = await trx('sites').where({ id }).forNoKeyUpdate().first('id')
      if (site) await logSwitches({ services, db: trx, site, now: clock.now() })
    })

  jobs.every('schedules.log', LOOK_EVERY_MS, async () => {
    const pause = createPacer()
    for (const siteId of await dueSiteIds(db, clock.now())) {
      await pause()
      await logSite(siteId).catch((err) =>
        log.error({ err, siteId }, 'Scheduled switches could not be logged')
      )
    }
  })
}
