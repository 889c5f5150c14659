import { MINUTE } from '#rules/time.js'
import { indexBy } from '#server/platform/collections.js'

// One device speaks for a site's WAN: a router if there is one, else any device
// that probes the internet. Until a router does, the access points' traffic is
// the site's. So each moment's traffic has one source, in any order of arrival.

const REPLACE_AFTER_MS = 5 * MINUTE

/** Writes to one site take turns, in any process. Returns each site's WAN source, by id. */
export async function lockSites(trx, siteIds) {
  await trx('sites')
    .whereIn('id', siteIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .select('id')
  const stored = await trx('site_status').whereIn('siteId', siteIds)
  const blank = siteIds.map((siteId) => ({
    siteId,
    wanDeviceId: null,
    routedFrom: null
  }))
  return indexBy([...blank, ...stored], (row) => row.siteId)
}

const isRouter = ({ state }) => state.identity?.type === 'router'

async function shouldTakeOver(trx, site, device, reporting) {
  if (site.wanDeviceId === device.id) {
    return isRouter(device) !== (site.routedFrom !== null)
  }
  if (!site.wanDeviceId) return true
  if (site.routedFrom === null && isRouter(device)) return true
  if (reporting.has(site.wanDeviceId)) return false
  const holder = await trx('device_status')
    .where({ deviceId: site.wanDeviceId })
    .first('overdueAt')
  if (!holder) return true
  const mayReplace = isRouter(device) || site.routedFrom === null
  return mayReplace && device.state.at > holder.overdueAt + REPLACE_AFTER_MS
}

/** The end of the last slot that any of the site's devices has filled. */
async function countedUntil(trx, siteId) {
  const [{ end }] = await trx('device_status')
    .where({ siteId })
    .max({ end: 'slotEnd' })
  return end ?? 0
}

async function appoint(trx, site, device) {
  const { siteId } = site
  site.wanDeviceId = device?.id ?? null
  site.routedFrom =
    device && isRouter(device)
      ? Math.max(await countedUntil(trx, siteId), device.samples[0]?.from ?? 0)
      : null
  await trx('site_status').insert(site).onConflict('siteId').merge()
}

async function releaseForgotten(trx, sites) {
  const held = [...sites.values()].filter((site) => site.wanDeviceId)
  const existing = await trx('devices')
    .whereIn(
      'id',
      held.map((site) => site.wanDeviceId)
    )
    .pluck('id')
  const gone = held.filter((site) => !existing.includes(site.wanDeviceId))
  for (const site of gone) await appoint(trx, site, null)
}

const isWanOccurrence = (occurrence) => occurrence.kind === 'wan'

/** Settles each site's WAN source, and drops what other devices say about the WAN. */
export async function chooseWanSources(trx, sites, devices) {
  await releaseForgotten(trx, sites)
  const candidates = [...devices.values()]
    .filter((device) => device.state.wan)
    .sort((a, b) => isRouter(b) - isRouter(a))
  for (const device of candidates) {
    const site = sites.get(device.siteId)
    if (!(await shouldTakeOver(trx, site, device, devices))) continue
    await appoint(trx, site, device)
    if (device.occurrences.some(isWanOccurrence)) continue
    const { at, wanHealth } = device.state
    device.occurrences.push({ kind: 'wan', at, state: wanHealth.state })
  }
  for (const device of candidates) {
    if (sites.get(device.siteId).wanDeviceId === device.id) continue
    device.occurrences = device.occurrences.filter(
      (occurrence) => !isWanOccurrence(occurrence)
    )
  }
}
