// UniFi's endpoints, as the client that controllers/polling/index.js describes.
import pMap from 'p-map'
import { HOUR } from '#rules/time.js'
import { unlessRefused, unreachable } from '#server/controllers/failures.js'
import { FEW_AT_ONCE } from '#server/controllers/polling/session.js'
import { createApi } from './api.js'
import { readLog } from './log.js'
import { parseClients, parseStations } from './parse/clients.js'
import { parseDevices } from './parse/devices.js'
import { parseHealth } from './parse/health.js'
import { attributesOf, parseReport } from './parse/reports.js'
import { parseSettings, parseSites, parseSystem } from './parse/sites.js'
import { parseNetworks, parseWlans } from './parse/wlans.js'
import { doubtNewlyWired } from './wired.js'
import { settingsOf, startingSettings } from './wlan-settings.js'

const SITE_DETAILS_LIMIT_MS = 4000

const NO_SITES = 'It shows this account no site. Give the account one in UniFi.'

function readsOf(api, memory, clock) {
  const inOurTime = (field) => (record) => ({
    ...record,
    [field]: record[field] && api.toOurTime(record[field])
  })

  async function connectedClients() {
    const listed = parseStations(await api.get('stat/sta'))
      .map(inOurTime('seenAt'))
      .map(inOurTime('joinedAt'))
    const { stations, doubts } = doubtNewlyWired(
      listed,
      memory.doubts,
      clock.now()
    )
    memory.doubts = doubts
    return stations
  }

  async function report(subject, { from, to, stepMs }) {
    const scale = stepMs < HOUR ? '5minutes' : 'hourly'
    const rows = await unlessRefused(
      api.post(`stat/report/${scale}.${subject}`, {
        attrs: attributesOf(subject),
        start: api.toTheirTime(from) - stepMs,
        end: api.toTheirTime(to)
      })
    )
    return parseReport(subject, rows).map(inOurTime('at'))
  }

  return {
    networks: async () => parseNetworks(await api.get('rest/networkconf')),
    devices: async (networks) =>
      parseDevices(await api.get('stat/device'), networks).map(
        inOurTime('seenAt')
      ),
    wlans: async (networks = []) =>
      parseWlans(await api.get('rest/wlanconf'), networks),
    clients: async () =>
      parseClients(await api.get('rest/user')).map(inOurTime('seenAt')),
    connectedClients,
    health: async () => parseHealth(await api.get('stat/health')),
    log: (from, to) => readLog(api, memory, from, to),
    usage: async (range) => ({
      site: await report('site', range),
      accessPoints: await report('ap', range),
      clients: await report('user', range)
    })
  }
}

function writesOf(api) {
  // Open-source clients name the device in either of these ways.
  const command = (cmd) => (mac) =>
    api.post('cmd/devmgr', { cmd, mac, macs: [mac] })
  const rename =
    (path) =>
    ({ remoteId }, name) =>
      api.put(`${path}/${remoteId}`, { name: name ?? '' })

  return {
    async createWlan(fields, networks) {
      const settings = settingsOf(fields, networks)
      const [created] = await api.post('rest/wlanconf', {
        ...(await startingSettings(api)),
        ...settings
      })
      return created?._id
    },
    updateWlan: async (id, fields, networks) =>
      api.put(`rest/wlanconf/${id}`, settingsOf(fields, networks)),
    deleteWlan: (id) => api.delete(`rest/wlanconf/${id}`),
    enableWlan: (id, enabled) => api.put(`rest/wlanconf/${id}`, { enabled }),
    blockClient: (mac, blocked) =>
      api.post('cmd/stamgr', {
        cmd: blocked ? 'block-sta' : 'unblock-sta',
        mac
      }),
    renameClient: rename('rest/user'),
    adoptDevice: command('adopt'),
    restartDevice: command('restart'),
    renameDevice: rename('rest/device')
  }
}

export function createClient(context) {
  const api = createApi(context)
  const memories = new Map()
  let system

  async function describe() {
    const [first] = parseSites(await api.listSites())
    if (!first) throw unreachable(NO_SITES)
    const rows = await unlessRefused(api.site(first.key).get('stat/sysinfo'))
    system = parseSystem(rows)
    return system
  }

  /** A site whose settings are slow or hidden is still offered. */
  async function listSites() {
    const sites = parseSites(await api.listSites())
    const signal = AbortSignal.timeout(SITE_DETAILS_LIMIT_MS)
    const withDetails = async (site) => {
      const settings = api.site(site.key, signal).get('rest/setting')
      const [rows] = await Promise.allSettled([settings])
      const { country, timezone } = parseSettings(rows.value)
      return { ...site, country, timezone: timezone ?? system?.timezone }
    }
    return pMap(sites, withDetails, FEW_AT_ONCE)
  }

  function site(key, signal) {
    if (!memories.has(key)) memories.set(key, {})
    const calls = api.site(key, signal)
    return {
      ...readsOf(calls, memories.get(key), context.clock),
      ...writesOf(calls)
    }
  }

  return { describe, listSites, check: api.listSites, site }
}
