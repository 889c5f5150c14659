import { WIRED } from '#server/history/timeline/store/rows.js'
import { clientKey, distinct, groupBy } from '#server/platform/collections.js'
import { insertRows } from '#server/platform/db/bulk.js'
import {
  equipmentOf,
  forgetEquipmentAsClients,
  macsOf
} from './own-equipment.js'

// Leaves an unchanged row alone, since most sightings bring nothing new.
const KEEP_CURRENT = `on conflict ("siteId", mac) do update set
  hostname = coalesce(excluded.hostname, clients.hostname),
  ip = coalesce(excluded.ip, clients.ip),
  "firstSeenAt" = case when excluded."firstSeenAt" < clients."firstSeenAt"
    then excluded."firstSeenAt" else clients."firstSeenAt" end
  where excluded.hostname is not null or excluded.ip is not null
    or excluded."firstSeenAt" < clients."firstSeenAt"`

/** The router sees the site's own equipment as hosts, but it is not clients. */
export async function ignoreOwnEquipment(trx, devices) {
  const seeHosts = devices.filter(
    ({ occurrences, sightings }) =>
      sightings.length > 0 ||
      occurrences.some((occurrence) => occurrence.band === WIRED)
  )
  for (const device of seeHosts) {
    const macs = new Set(macsOf(await equipmentOf(trx, device.siteId)))
    device.sightings = device.sightings.filter(({ mac }) => !macs.has(mac))
    device.occurrences = device.occurrences.filter(
      ({ band, mac }) => band !== WIRED || !macs.has(mac)
    )
  }
}

/** Call this once the devices are saved. Until now, the router took a new one for a client. */
export async function forgetNewEquipment(trx, devices) {
  const recognised = devices.filter(({ hasNewMacs }) => hasNewMacs)
  for (const siteId of distinct(recognised.map(({ siteId }) => siteId))) {
    await forgetEquipmentAsClients(trx, siteId)
  }
}

/** Adds clients when first seen, and keeps their host names and addresses current. */
export async function noteClients(trx, sightings) {
  const rows = [...groupBy(sightings, clientKey).values()].map((seen) => ({
    siteId: seen[0].siteId,
    mac: seen[0].mac,
    hostname: seen.findLast(({ hostname }) => hostname)?.hostname,
    ip: seen.findLast(({ ip }) => ip)?.ip,
    firstSeenAt: seen.reduce((first, { at }) => Math.min(first, at), Infinity)
  }))
  await insertRows(trx, 'clients', rows, KEEP_CURRENT)
}

/** Map of site id to the Set of its wired clients, for the devices that need one. */
export async function loadWiredMacs(trx, devices) {
  const seeWired = devices.filter(
    ({ state }) =>
      state.hosts.size > 0 || state.ports?.some((port) => port.clientMac)
  )
  const siteIds = distinct(seeWired.map((device) => device.siteId))
  const bySite = new Map(devices.map(({ siteId }) => [siteId, new Set()]))
  if (siteIds.length === 0) return bySite
  const rows = await trx('client_presence')
    .whereIn('siteId', siteIds)
    .whereRaw(`band = '${WIRED}'`)
    .select('siteId', 'mac')
  for (const { siteId, mac } of rows) bySite.get(siteId).add(mac)
  return bySite
}
