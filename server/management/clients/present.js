import { isPrivateMac } from '#rules/mac.js'
import { RANGES } from '#rules/ranges.js'
import { clientLabel } from '#server/inventory/clients.js'
import { deviceNames } from '#server/inventory/devices.js'
import { loadMakers } from '#server/inventory/makers.js'
import { scheduleStates } from '#server/network/schedules/configuration.js'
import { distinct } from '#server/platform/collections.js'
import { isoTime } from '#server/platform/http/range.js'

// For more clients than this, a detail is read for the whole site at once.
const FEW = 500

const macsIfFew = (clients) =>
  clients.length <= FEW ? clients.map(({ mac }) => mac) : undefined

const NEVER_SEEN = {
  online: false,
  unobserved: false,
  wired: false,
  apId: null,
  ssid: null,
  ssidId: null,
  band: null,
  since: null,
  lastSeenAt: null
}

/** What is known of a client beyond its row. Each fills in its fields of `clients`. */
const DETAILS = {
  async presence({ db, site, services }, clients) {
    const places = await services.live.presence(db, site.id, macsIfFew(clients))
    const apNames = await deviceNames(db, site.id)
    for (const client of clients) {
      Object.assign(client, places.get(client.mac) ?? NEVER_SEEN)
      client.apName = apNames.get(client.apId) ?? null
    }
  },

  // Needs `presence`.
  async signal({ db, services }, clients) {
    const signals = await services.live.signals(db, clients)
    for (const client of clients) {
      client.rssiDbm = signals.get(client.mac) ?? null
    }
  },

  async usage({ site, services, now }, clients) {
    const usage = await services.series.usage({
      siteId: site.id,
      macs: macsIfFew(clients),
      from: now - RANGES['24h'],
      to: now
    })
    for (const client of clients) {
      client.rxBytes = usage.get(client.mac)?.rxBytes ?? null
      client.txBytes = usage.get(client.mac)?.txBytes ?? null
    }
  },

  async flag({ db, site, services }, clients) {
    const flags = await services.timeline.flags(db, site.id)
    for (const client of clients) client.flag = flags.get(client.mac) ?? null
  },

  async filter({ db, site }, clients) {
    const rows = await db('filter_profiles')
      .where({ siteId: site.id })
      .whereIn('id', distinct(clients.map((client) => client.filterProfileId)))
      .select('id', 'name')
    const filters = new Map(rows.map(({ id, name }) => [id, { name }]))
    for (const client of clients) {
      client.filter = filters.get(client.filterProfileId) ?? null
    }
  },

  async schedule(call, clients) {
    const schedules = await scheduleStates(call)
    for (const client of clients) {
      client.schedule = schedules.get(client.scheduleProfileId) ?? null
    }
  }
}

const clientOf = (row, makerOf) => ({
  mac: row.mac,
  siteId: row.siteId,
  name: row.name,
  label: clientLabel(row),
  hostname: row.hostname,
  maker: makerOf(row.mac),
  privateMac: isPrivateMac(row.mac),
  ip: row.ip,
  blocked: Boolean(row.blocked),
  filterProfileId: row.filterProfileId,
  scheduleProfileId: row.scheduleProfileId,
  firstSeenAt: row.firstSeenAt,
  revision: row.revision
})

/** Each row with the named details: by default where the client is now, and its last 24 hours. */
export async function clientsOf(call, rows, details = Object.keys(DETAILS)) {
  const makerOf = await loadMakers()
  const clients = rows.map((row) => clientOf(row, makerOf))
  for (const [name, fillIn] of Object.entries(DETAILS)) {
    if (details.includes(name)) await fillIn(call, clients)
  }
  return clients
}

// Apart from clientsOf, so that a list formats times for one page only.
export const presentClient = (client) => ({
  ...client,
  since: isoTime(client.since),
  firstSeenAt: isoTime(client.firstSeenAt),
  lastSeenAt: isoTime(client.lastSeenAt)
})
