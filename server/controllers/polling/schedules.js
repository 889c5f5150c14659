import { isOffAt } from '#rules/downtime.js'
import { rangesOf } from '#rules/schedule.js'
import { reasonAgainst, unlessRefused } from '../failures.js'
import { loadMappings } from './ssids.js'

// Controllers' own schedules differ between versions and cannot name a client, so each
// sync switches what is due. A switch is written down before it is made: whatever
// happens to this process, the next one switches it back on.

const KINDS = {
  wlan: {
    listOff: async (remote) =>
      (await remote.wlans()).map(({ id, enabled }) => [id, !enabled]),
    send: (remote, id, isOff) => remote.enableWlan(id, !isOff)
  },
  client: {
    listOff: async (remote) =>
      (await remote.clients()).map(({ mac, blocked }) => [mac, blocked]),
    send: (remote, mac, isOff) => remote.blockClient(mac, isOff)
  }
}

const keyOf = ({ controller, site }) => ({
  controllerId: controller.id,
  siteKey: site.remoteKey
})

const notes = (job) => job.db('polled_switched_off').where(keyOf(job))

/** For each kind, the Set of what a schedule has switched off. */
export async function loadSwitchedOff(job) {
  const switchedOff = { wlan: new Set(), client: new Set() }
  for (const { kind, target } of await notes(job)) switchedOff[kind].add(target)
  return switchedOff
}

async function dueOff(job) {
  const { db, clock, site, controller } = job
  if (!controller.allowChanges) return { wlan: [], client: [] }
  const ofSite = (table) => db(table).where({ siteId: site.id })
  const now = clock.now()
  const offIds = (await ofSite('schedule_profiles'))
    .filter(({ blocks }) =>
      isOffAt(rangesOf(JSON.parse(blocks)), site.timezone, now)
    )
    .map(({ id }) => id)
  const scheduled = (table) =>
    ofSite(table).whereIn('scheduleProfileId', offIds)
  const ssidIds = await scheduled('ssids').pluck('id')
  const mappings = (await loadMappings(job)).filter(({ ssidId }) =>
    ssidIds.includes(ssidId)
  )
  return {
    wlan: mappings.map(({ remoteId }) => remoteId),
    client: await scheduled('clients').where({ blocked: false }).pluck('mac')
  }
}

/** Shown on an SSID's card. A client's is only logged, and both are tried again. */
async function noteOutcome(job, kind, target, reason) {
  const { db, log, site } = job
  const failure = reason && `Its schedule could not switch it. ${reason}`
  if (failure) log.warn({ siteId: site.id, kind, target }, failure)
  if (kind !== 'wlan' || !site.id) return
  const mapping = (await loadMappings(job)).find(
    (one) => one.remoteId === target
  )
  const ssid = db('ssids').where({ id: mapping?.ssidId ?? '' })
  if (!failure) ssid.whereLike('failure', 'Its schedule%')
  await ssid.update({ failure })
}

async function switchKind(job, kind, { due, noted, staysOff }) {
  if (due.length + noted.size === 0) return
  const { db, remote } = job
  const { listOff, send } = KINDS[kind]
  const isOff = new Map(await listOff(remote))
  const flip = async (target, off) => {
    const reason = await reasonAgainst(send(remote, target, off))
    await noteOutcome(job, kind, target, reason)
  }
  // What was off already is not ours to switch back on.
  for (const target of due.filter((one) => isOff.get(one) === false)) {
    await db('polled_switched_off')
      .insert({ ...keyOf(job), kind, target })
      .onConflict()
      .ignore()
    await flip(target, true)
  }
  const ended = [...noted].filter((target) => !due.includes(target))
  const waking = ended.filter(
    (one) => isOff.get(one) && !staysOff.includes(one)
  )
  for (const target of waking) await flip(target, false)

  const isStillOff = waking.length > 0 ? new Map(await listOff(remote)) : isOff
  const isDone = (one) => !waking.includes(one) || !isStillOff.get(one)
  for (const target of ended.filter(isDone)) {
    await notes(job).where({ kind, target }).delete()
  }
}

async function switchTo(job, due) {
  const noted = await loadSwitchedOff(job)
  const staysOff = await job
    .db('clients')
    .where({ siteId: job.site.id ?? '', blocked: true })
    .pluck('mac')
  for (const kind of Object.keys(KINDS)) {
    await unlessRefused(
      switchKind(job, kind, { due: due[kind], noted: noted[kind], staysOff })
    )
  }
}

export const followSchedules = async (job) => switchTo(job, await dueOff(job))

/** For a site that Sitewave lets go of. Its `site` may be no more than a `remoteKey`. */
export const switchAllOn = (job) => switchTo(job, { wlan: [], client: [] })

export const keysWithSwitches = (db, controller) =>
  db('polled_switched_off')
    .where({ controllerId: controller.id })
    .distinct()
    .pluck('siteKey')
