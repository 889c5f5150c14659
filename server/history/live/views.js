import { WIRED } from '#server/history/timeline/store/rows.js'
import { groupBy, indexBy } from '#server/platform/collections.js'
import { selectInChunks, selectMany } from '#server/platform/db/bulk.js'
import { describeRadio } from './device/radios.js'
import { poeOf, unpackState } from './device/state.js'
import { listingKey } from './device/stations.js'
import { loadDevices } from './stored-devices.js'

// The present, as the API shows it. Times are milliseconds.

const STATUS_COLUMNS = [
  ...['deviceId', 'siteId', 'lastAt', 'overdueAt', 'onlineSince'],
  ...['uptimeS', 'clientCount', 'poeBudgetW', 'poeUsedW']
]

const isOnline = (status, now) => now <= status?.overdueAt

const loadStatuses = (db, siteIds) =>
  selectInChunks(siteIds, (some) =>
    selectMany(
      db('device_status').whereIn('siteId', some).whereNotNull('lastAt'),
      STATUS_COLUMNS
    )
  )

function deviceSummary(status, now) {
  const online = isOnline(status, now)
  return {
    online,
    since: online ? status.onlineSince : status.lastAt,
    lastContactAt: status.lastAt,
    clientCount: online ? status.clientCount : 0,
    uptimeS: online ? status.uptimeS : null,
    poe: poeOf(status)
  }
}

export async function readDevices(db, siteIds, now) {
  const statuses = await loadStatuses(db, siteIds)
  return new Map(
    statuses.map((status) => [status.deviceId, deviceSummary(status, now)])
  )
}

/** The ids of a site's devices that were online at one time, and have not reported after another. */
export const readFallenSilent = (db, siteId, { onlineAt, unheardAfter }) =>
  db('device_status')
    .where({ siteId })
    .where('overdueAt', '>=', onlineAt)
    .where('lastAt', '<', unheardAfter)
    .orderBy('deviceId')
    .pluck('deviceId')

/** Map of device id to the times since which its radios have been down, for those that have any. */
export async function readRadiosDown(db, siteIds) {
  const rows = await selectInChunks(siteIds, (some) =>
    db('device_parts')
      .whereIn('deviceId', db('devices').whereIn('siteId', some).select('id'))
      .where({ name: 'equipment' })
      .where('json', 'like', '%"downSince":%')
      .select('deviceId', 'json')
  )
  return new Map(
    rows.map(({ deviceId, json }) => [
      deviceId,
      (JSON.parse(json).radios ?? [])
        .map(({ downSince }) => downSince)
        .filter(Number.isFinite)
    ])
  )
}

const withoutCounters = ({ rxCounter, txCounter, ...rest }) => rest

export async function readDevice(db, deviceId, now) {
  const stored = (await loadDevices(db, [deviceId], ['equipment'])).get(
    deviceId
  )
  if (!stored.status?.lastAt) return null
  const {
    radios = [],
    ports = [],
    vlans = [],
    vpn = null,
    wan
  } = unpackState(stored)
  return {
    ...deviceSummary(stored.status, now),
    radios: radios.map(describeRadio),
    vlans,
    vpn,
    ports: ports.map(withoutCounters),
    wan: wan ? withoutCounters(wan) : null
  }
}

function siteSummary(statuses, wanSource, now) {
  const online = statuses.filter((status) => isOnline(status, now))
  const lastContactAt = Math.max(...statuses.map((status) => status.lastAt))
  const { wan, wanHealth } = wanSource ? unpackState(wanSource) : {}
  const summary = {
    wanStatus: null,
    wanSince: null,
    silent: online.length === 0,
    lastContactAt,
    publicIp: wan?.publicIp ?? null,
    latencyMs: null,
    lossPct: null,
    clientCount: online.reduce((sum, status) => sum + status.clientCount, 0)
  }
  if (summary.silent) {
    return { ...summary, wanStatus: 'down', wanSince: lastContactAt }
  }
  const isJudged = wan && wanHealth && wanHealth.state !== 'unknown'
  if (!isJudged || !isOnline(wanSource.status, now)) return summary
  const { state: wanStatus, since: wanSince } = wanHealth
  const { latencyMs, lossPct } = wan
  return { ...summary, wanStatus, wanSince, latencyMs, lossPct }
}

/** A site that never reported has no entry. */
export async function readSites(db, siteIds, now) {
  const bySite = groupBy(await loadStatuses(db, siteIds), (row) => row.siteId)
  const sources = await selectInChunks([...bySite.keys()], (some) =>
    db('site_status').whereIn('siteId', some).whereNotNull('wanDeviceId')
  )
  const sourceIds = new Map(sources.map((row) => [row.siteId, row.wanDeviceId]))
  const stored = await loadDevices(db, [...sourceIds.values()], ['equipment'])
  return new Map(
    [...bySite].map(([siteId, statuses]) => [
      siteId,
      siteSummary(statuses, stored.get(sourceIds.get(siteId)), now)
    ])
  )
}

function presenceOf(row, statuses, now) {
  const { deviceId, band, ssid, ssidId, leftAt } = row
  const status = statuses.get(deviceId)
  const wired = band === WIRED
  const online = leftAt === null && isOnline(status, now)
  // Without a goodbye, it was there when its access point last spoke.
  const lastSeenAt = leftAt ?? status?.lastAt ?? row.joinedAt
  return {
    online,
    // It never left, but the device that saw it has gone silent.
    unobserved: leftAt === null && !online,
    wired,
    apId: wired ? null : deviceId,
    ssid,
    ssidId,
    band: wired ? null : band,
    since: online ? row.connectedAt : lastSeenAt,
    lastSeenAt
  }
}

const PRESENCE_COLUMNS = [
  ...['mac', 'deviceId', 'band', 'ssid', 'ssidId'],
  ...['connectedAt', 'joinedAt', 'leftAt']
]

/** Where a site's clients are, by MAC: all of them, or those in `macs`. */
export async function readPresence(db, siteId, macs, now) {
  const query = db('client_presence').where({ siteId })
  if (macs) query.whereIn('mac', macs)
  const rows = await selectMany(query, PRESENCE_COLUMNS)
  const statuses = indexBy(
    await loadStatuses(db, [siteId]),
    (status) => status.deviceId
  )
  const presence = new Map()
  for (const row of rows) presence.set(row.mac, presenceOf(row, statuses, now))
  return presence
}

/** The networks that a site's clients are on, or were last. */
export const readSsidsInUse = (db, siteId) =>
  db('client_presence').where({ siteId }).distinct().pluck('ssid')

/** The signal in dBm, by MAC, of those `clients` that an access point lists now. */
export async function readSignals(db, clients) {
  const onWifi = clients.filter(({ online, apId }) => online && apId)
  const byAccessPoint = groupBy(onWifi, (client) => client.apId)
  const accessPoints = await loadDevices(
    db,
    [...byAccessPoint.keys()],
    ['equipment', 'stations']
  )
  const signals = new Map()
  for (const [apId, stored] of accessPoints) {
    const { listings } = unpackState(stored)
    for (const client of byAccessPoint.get(apId)) {
      signals.set(client.mac, listings.get(listingKey(client))?.rssiDbm)
    }
  }
  return signals
}
