import { ifPossible, reasonAgainst, unlessUnreachable } from '../failures.js'
import { backfill, planBackfill } from './backfill.js'
import { loadClients, storeClients } from './clients.js'
import { noteProvisioned, sendChanges } from './deploy.js'
import { GAP_MS, pollSite } from './poll.js'
import { followSchedules, loadSwitchedOff } from './schedules.js'
import { storeWlans } from './ssids.js'
import { inSite } from './writes.js'

const SETTINGS_EVERY_MS = 55_000

async function loadProgress(job) {
  const where = { siteId: job.site.id }
  const stored = await job.db('polled_sites').where(where).first()
  if (stored) return stored
  return inSite(job, async (trx) => {
    await trx('polled_sites').insert(where)
    return trx('polled_sites').where(where).first()
  })
}

async function syncWlans(job, switchedOff) {
  const { remote, memory, site, progress } = job
  const networks = await remote.networks()
  memory.networks = networks
  const wlans = await remote.wlans(networks)
  await storeWlans(job, wlans, switchedOff)
  if (site.configVersion > progress.sentVersion) {
    await sendChanges(job, { wlans, networks, switchedOff })
  }
}

async function syncClients(job, switchedOff) {
  const rows = await loadClients(job)
  const editsOf = ({ mac, name, blocked }) =>
    switchedOff.has(mac) ? { name } : { name, blocked }
  const clients = await job.remote.clients()
  // An edit of ours that the controller has and we are about to save is no news from there.
  if (job.clock.now() < job.memory.editedUntil) return
  await storeClients(job, rows, clients, editsOf)
}

/** Settings change seldom and their lists are long, so every other poll skips them. */
async function syncSettings(job) {
  const { db, clock, memory, site, progress } = job
  const now = clock.now()
  const isFresh = Math.abs(now - memory.settingsAt) < SETTINGS_EVERY_MS
  if (isFresh && site.configVersion <= progress.sentVersion) return
  const switchedOff = await loadSwitchedOff(job)
  const failure = await unlessUnreachable(
    reasonAgainst(syncWlans(job, switchedOff.wlan))
  )
  if (failure) {
    await db('ssids')
      .where({ siteId: site.id })
      .where('deployedVersion', '>', progress.sentVersion)
      .update({ failure })
  }
  await ifPossible(syncClients(job, switchedOff.client))
  memory.settingsAt = now
}

/** Returns the slices of history to read, with those of a gap that this poll ended. */
async function notePoll({ db, clock, site, progress, fineHours }) {
  const { polledAt } = progress
  const now = clock.now()
  const hadGap = now - polledAt > GAP_MS
  const backlog = [
    ...(hadGap ? planBackfill({ polledAt, now, fineHours }) : []),
    ...JSON.parse(progress.backlog)
  ]
  await db('polled_sites')
    .where({ siteId: site.id })
    .update({ polledAt: now, backlog: JSON.stringify(backlog) })
  return backlog
}

/** One round for one site. Resolves with a function that reads some of its history, which can wait. */
export async function syncSite(task) {
  const job = { ...task, progress: await loadProgress(task) }
  if (!job.progress) return () => {}
  // A first poll needs the site's networks, to name SSIDs and VLANs.
  const isFirst = !job.memory.settingsAt
  if (isFirst) await syncSettings(job)
  const devices = await job.remote.devices(job.memory.networks)
  const rows = await pollSite(job, devices)
  await noteProvisioned(job, devices, rows)
  const backlog = await notePoll(job)
  if (!isFirst) await syncSettings(job)
  await followSchedules(job)
  return (deadline) => backfill(job, backlog, rows, deadline)
}
