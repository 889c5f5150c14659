import { isOffAt } from '#rules/downtime.js'
import { rangesOf } from '#rules/schedule.js'
import { reasonAgainst, unlessRefused } from '../errors.js'
import { loadLinks } from '../ssids.js'
import { readClients, sendBlock } from './actions.js'
import { readWlans } from './wlans.js'

// UniFi's own schedules differ between versions and cannot name a client, so each
// sync switches what is due. A switch is written down before it is made: whatever
// happens to this process, the next one switches it back on.

const KINDS = {
  wlan: {
    listOff: async (api) =>
      (await readWlans(api, [])).map(({ id, enabled }) => [id, !enabled]),
    send: (api, id, isOff) =>
      api.put(`rest/wlanconf/${id}`, { enabled: !isOff })
  },
  client: {
    listOff: async (api) =>
      (await readClients(api)).map(({ mac, blocked }) => [mac, blocked]),
    send: sendBlock
  }
}

const keyOf = ({ controller, site }) => ({
  controllerId: controller.id,
  siteKey: site.remoteKey
})

const notes = (job) => job.services.db('unifi_switched_off').where(keyOf(job))

/** For each kind, the Set of what a schedule has switched off. */
export async function loadSwitchedOff(job) {
  const switchedOff = { wlan: new Set(), client: new Set() }
  for (const { kind, target } of await notes(job)) switchedOff[kind].add(target)
  return switchedOff
}

async function dueOff(job) {
  const { services, site, controller } = job
  if (!controller.allowChanges) return { wlan: [], client: [] }
  const ofSite = (table) => services.db(table).where({ siteId: site.id })
  const now = services.clock.now()
  const offIds = (await ofSite('schedule_profiles'))
    .filter(({ blocks }) =>
      isOffAt(rangesOf(JSON.parse(blocks)), site.timezone, now)
    )
    .map(({ id }) => id)
  const scheduled = (table) =>
    ofSite(table).whereIn('scheduleProfileId', offIds)
  const ssidIds = await scheduled('ssids').pluck('id')
  const links = (await loadLinks(job)).filter((l) => ssidIds.includes(l.ssidId))
  return {
    wlan: links.map(({ remoteId }) => remoteId),
    client: await scheduled('clients').where({ blocked: false }).pluck('mac')
  }
}

/** Shown on an SSID's card. A client's is only logged, and both are tried again. */
async function noteOutcome(job, kind, target, reason) {
  const { services, site } = job
  const failure = reason && `Its schedule could not switch it. ${reason}`
  if (failure) services.log.warn({ siteId: site.id, kind, target }, failure)
  if (kind !== 'wlan' || !site.id) return
  const link = (await loadLinks(job)).find((one) => one.remoteId === target)
  const ssid = services.db('ssids').where({ id: link?.ssidId ?? '' })
  if (!failure) ssid.whereLike('failure', 'Its schedule%')
  await ssid.update({ failure })
}

async function switchKind(job, kind, { due, noted, staysOff }) {
  if (due.length + noted.size === 0) return
  const { api, services } = job
  const { listOff, send } = KINDS[kind]
  const isOff = new Map(await listOff(api))
  const flip = async (target, off) => {
    const reason = await reasonAgainst(send(api, target, off))
    await noteOutcome(job, kind, target, reason)
  }
  // What was off already is not ours to switch back on.
  for (const target of due.filter((one) => isOff.get(one) === false)) {
    await services
      .db('unifi_switched_off')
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

  const isStillOff = waking.length > 0 ? new Map(await listOff(api)) : isOff
  const isDone = (one) => !waking.includes(one) || !isStillOff.get(one)
  for (const target of ended.filter(isDone)) {
    await notes(job).where({ kind, target }).delete()
  }
}

async function switchTo(job, due) {
  const noted = await loadSwitchedOff(job)
  const staysOff = await job.services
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
  db('unifi_switched_off')
    .where({ controllerId: controller.id })
    .distinct()
    .pluck('siteKey')
