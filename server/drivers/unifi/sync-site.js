import { readClients } from './changes/actions.js'
import { noteProvisioned, sendChanges } from './changes/deploy.js'
import { followSchedules, loadSwitchedOff } from './changes/schedules.js'
import { readNetworks, readWlans } from './changes/wlans.js'
import { loadClients, storeClients } from './clients.js'
import { ifPossible, reasonAgainst, unlessUnreachable } from './errors.js'
import { planHistory, readHistory } from './history.js'
import { inSite } from './inventory.js'
import { GAP_MS, pollSite, readDevices } from './poll.js'
import { storeWlans } from './ssids.js'

const SETTINGS_EVERY_MS = 55_000

async function loadProgress(job) {
  const where = { siteId: job.site.id }
  const stored = await job.services.db('unifi_sites').where(where).first()
  if (stored) return stored
  return inSite(job, async (trx) => {
    await trx('unifi_sites').insert(where)
    return trx('unifi_sites').where(where).first()
  })
}

async function syncWlans(job, switchedOff) {
  const { api, memory, site, progress } = job
  const networks = await readNetworks(api)
  memory.networks = networks
  const wlans = await readWlans(api, networks)
  await storeWlans(job, wlans, switchedOff)
  if (site.configVersion > progress.sentVersion) {
    await sendChanges(job, { wlans, networks, switchedOff })
  }
}

async function syncClients(job, switchedOff) {
  const rows = await loadClients(job)
  const editsOf = ({ mac, name, blocked }) =>
    switchedOff.has(mac) ? { name } : { name, blocked }
  const clients = await readClients(job.api)
  // An edit of ours that UniFi has and we are about to save is no news from UniFi.
  if (job.services.clock.now() < job.memory.editedUntil) return
  await storeClients(job, rows, clients, editsOf)
}

/** Settings change seldom and their lists are long, so every other poll skips them. */
async function syncSettings(job) {
  const { services, memory, site, progress } = job
  const now = services.clock.now()
  const isFresh = Math.abs(now - memory.settingsAt) < SETTINGS_EVERY_MS
  if (isFresh && site.configVersion <= progress.sentVersion) return
  const switchedOff = await loadSwitchedOff(job)
  const failure = await unlessUnreachable(
    reasonAgainst(syncWlans(job, switchedOff.wlan))
  )
  if (failure) {
    await services
      .db('ssids')
      .where({ siteId: site.id })
      .where('deployedVersion', '>', progress.sentVersion)
      .update({ failure })
  }
  await ifPossible(syncClients(job, switchedOff.client))
  memory.settingsAt = now
}

/** Returns the slices of history to read, with those of a gap that this poll ended. */
async function notePoll({ services, site, progress, fineHours }) {
  const { polledAt } = progress
  const now = services.clock.now()
  const hadGap = now - polledAt > GAP_MS
  const backlog = [
    ...(hadGap ? planHistory({ polledAt, now, fineHours }) : []),
    ...JSON.parse(progress.backlog)
  ]
  await services
    .db('unifi_sites')
    .where({ siteId: site.id })
    .update({ polledAt: now, backlog: JSON.stringify(backlog) })
  return backlog
}

/**
 * One round for one site. `task` is `{ services, controller, site, api, memory,
 * fineHours }`. Resolves with a function that reads some of its history, which can wait.
 */
export async function syncSite(task) {
  const job = { ...task, progress: await loadProgress(task) }
  if (!job.progress) return () => {}
  // A first poll needs the site's networks, to name SSIDs and VLANs.
  const isFirst = !job.memory.settingsAt
  if (isFirst) await syncSettings(job)
  const devices = await readDevices(job)
  const rows = await pollSite(job, devices)
  await noteProvisioned(job, devices, rows)
  const backlog = await notePoll(job)
  if (!isFirst) await syncSettings(job)
  await followSchedules(job)
  return (deadline) => readHistory(job, backlog, rows, deadline)
}
