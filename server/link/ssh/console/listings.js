// What the console shows. Each takes a call, and the linked sites that it is about.
import { RANGES } from '#rules/ranges.js'
import { clientsOf } from '#server/management/clients/present.js'
import { devicesOf } from '#server/history/live/devices.js'
import { healthOf } from '#server/management/sites/health.js'
import { VERSION } from '#server/platform/settings.js'
import { readEvents } from '#server/history/timeline/read/events.js'
import { aligned, localTime, table, uptime, withUnit } from './text.js'

const RECENT_EVENTS = 30

const sum = (items, read) => items.reduce((all, item) => all + read(item), 0)
const inWords = (code) => code.replace(/[A-Z]/g, ' $&').toLowerCase()

const summariesOf = async (call, sites) =>
  (await healthOf(call, sites)).map(({ summary }) => summary)

/** The items that `read` finds at each site, each with its `site`. */
async function acrossSites(sites, read) {
  const lists = []
  for (const site of sites) {
    lists.push((await read(site)).map((item) => ({ ...item, site })))
  }
  return lists.flat()
}

export async function showStatus(call, sites) {
  const link = await call.db('links').first()
  const all = await summariesOf(call, sites)
  const online = sum(all, (site) => site.deviceCounts.online)
  const total = sum(all, (site) => site.deviceCounts.total)
  return aligned([
    ['Version', `Sitewave ${VERSION}`],
    ['Managed from', link?.name],
    ['Last contact', link && localTime(link.lastSeenAt, 'UTC')],
    [
      'Sites',
      `${all.length}, ${sum(all, (site) => Math.sign(site.problems.length))} with problems`
    ],
    ['Devices', `${online} of ${total} online`],
    ['Clients', `${sum(all, (site) => site.clientCount)} online`]
  ])
}

export const showSites = async (call, sites) =>
  table(
    await summariesOf(call, sites),
    {
      SITE: (site) => site.name,
      WAN: (site) => site.wanStatus,
      LATENCY: (site) => withUnit(site.latencyMs, 'ms'),
      DEVICES: ({ deviceCounts }) =>
        `${deviceCounts.online}/${deviceCounts.total}`,
      CLIENTS: (site) => site.clientCount,
      PROBLEMS: ({ problems }) =>
        problems.map(({ code }) => inWords(code)).join(', ') || null
    },
    'No site is linked yet.'
  )

export const devicesAt = (call, sites) =>
  acrossSites(sites, (site) => devicesOf(call, [site.id]))

export const showDevices = async (call, sites) =>
  table(
    await devicesAt(call, sites),
    {
      SITE: ({ site }) => site.name,
      DEVICE: (device) => device.name,
      SERIAL: (device) => device.serial,
      STATUS: (device) => device.status,
      IP: (device) => device.ip,
      CLIENTS: ({ state }) => state?.clientCount,
      UPTIME: ({ state }) => uptime(state?.uptimeS ?? null),
      MODEL: (device) => device.model
    },
    'No devices.'
  )

async function onlineClients(call, site) {
  const rows = await call.db('clients').where({ siteId: site.id })
  return (await clientsOf({ ...call, site }, rows))
    .filter(({ online }) => online)
    .sort((a, b) => a.label.localeCompare(b.label))
}

export const showClients = async (call, sites) =>
  table(
    await acrossSites(sites, (site) => onlineClients(call, site)),
    {
      SITE: ({ site }) => site.name,
      CLIENT: (client) => client.label,
      MAC: (client) => client.mac,
      IP: (client) => client.ip,
      NETWORK: (client) => (client.wired ? 'wired' : client.ssid),
      SIGNAL: (client) => withUnit(client.rssiDbm, 'dBm'),
      DEVICE: (client) => client.apName
    },
    'No client is online.'
  )

export async function showEvents(call, sites) {
  const { now } = call
  const request = { from: now - RANGES['24h'], to: now, limit: RECENT_EVENTS }
  const events = await acrossSites(sites, async (site) => {
    const page = await readEvents(
      { ...call, site },
      { siteId: site.id },
      request
    )
    return page.items.reverse()
  })
  return table(
    events.sort((a, b) => a.at.localeCompare(b.at)).slice(-RECENT_EVENTS),
    {
      TIME: ({ at, site }) => localTime(at, site.timezone),
      SITE: ({ site }) => site.name,
      EVENT: (event) => inWords(event.type),
      SUBJECT: (event) => event.clientName ?? event.apName,
      DETAIL: (event) => event.cause?.text ?? event.detail ?? event.apName
    },
    'Nothing has happened in the last 24 hours.'
  )
}
