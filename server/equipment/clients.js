import { isPrivateMac, normalizeMac } from '#rules/mac.js'
import { RANGES } from '#rules/ranges.js'
import { notFound } from '#server/http/errors.js'
import { isoTime } from '#server/http/range.js'
import { scheduleStates } from '#server/network/schedules/configuration.js'
import { deviceName } from './devices.js'
import { makerOf } from './makers.js'

export const clientLabel = ({ name, hostname, mac }) => name ?? hostname ?? mac

/** The row of the client that the path's :mac names, in any spelling. */
export async function findClient({ db, site, params }) {
  const mac = normalizeMac(params.mac)
  const row =
    mac && (await db('clients').where({ siteId: site.id, mac }).first())
  if (!row)
    throw notFound('This site has not seen a client with this MAC address')
  return row
}

/** Each row with where the client is now, and its last 24 hours. */
export async function clientsOf({ db, site, services, now }, rows) {
  const only = rows.length === 1 ? rows[0].mac : undefined
  const states = await services.live.clients(db, site.id, only)
  const stateByMac = new Map(states.map((state) => [state.mac, state]))
  const flags = await services.timeline.flags(db, site.id)
  const devices = await db('devices').where({ siteId: site.id })
  const apNames = new Map(devices.map((row) => [row.id, deviceName(row)]))
  const schedules = await scheduleStates({ db, site, now })
  const usage = await services.series.usage({
    siteId: site.id,
    from: now - RANGES['24h'],
    to: now
  })

  return rows.map((row) => {
    const { mac } = row
    const state = stateByMac.get(mac) ?? {}
    return {
      mac,
      siteId: site.id,
      name: row.name,
      label: clientLabel(row),
      hostname: row.hostname,
      maker: makerOf(mac),
      privateMac: isPrivateMac(mac),
      ip: row.ip,
      online: state.online ?? false,
      wired: state.wired ?? false,
      ssid: state.ssid ?? null,
      ssidId: state.ssidId ?? null,
      band: state.band ?? null,
      apId: state.apId ?? null,
      apName: apNames.get(state.apId) ?? null,
      rssiDbm: state.rssiDbm ?? null,
      rxBytes: usage.get(mac)?.rxBytes ?? null,
      txBytes: usage.get(mac)?.txBytes ?? null,
      blocked: Boolean(row.blocked),
      filterProfileId: row.filterProfileId,
      scheduleProfileId: row.scheduleProfileId,
      schedule: schedules.get(row.scheduleProfileId) ?? null,
      flag: flags.get(mac) ?? null,
      since: state.since,
      firstSeenAt: row.firstSeenAt,
      lastSeenAt: state.lastSeenAt,
      revision: row.revision
    }
  })
}

// Apart from clientsOf, so that a list formats times for one page only.
export const presentClient = (client) => ({
  ...client,
  since: isoTime(client.since),
  firstSeenAt: isoTime(client.firstSeenAt),
  lastSeenAt: isoTime(client.lastSeenAt)
})
