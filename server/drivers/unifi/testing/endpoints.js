// The stand-in's answers for one site. Each is `[status, body]`.
import { randomUUID } from 'node:crypto'
import { HOUR } from '#rules/time.js'
import { asLogRow, asOldRow, reportRows, withNetworks } from './equipment.js'

const LONGEST_PAGE = 100
const STEP_MS = { '5minutes': 300_000, hourly: HOUR }

export const ok = (data = []) => [200, { meta: { rc: 'ok' }, data }]

export const error = (status, name) => [
  status,
  { meta: { rc: 'error', msg: `api.err.${name}` }, data: [] }
]

function report({ site, body, now, unifi }, scale, subject) {
  const step = STEP_MS[scale]
  const keptHours = scale === 'hourly' ? unifi.historyHours : 24
  const oldest = now - Math.min(keptHours, unifi.historyHours) * HOUR
  const rows = []
  let time = Math.ceil(Math.max(body.start, oldest) / step) * step
  for (; time <= body.end && time + step <= now; time += step) {
    rows.push(...reportRows(site, subject, time, step / 1000))
  }
  return ok(rows)
}

function systemLog({ site, body }) {
  const { timestampFrom, timestampTo, pageNumber, pageSize } = body
  const size = Math.min(pageSize, LONGEST_PAGE)
  const rows = site.log
    .map(asLogRow)
    .filter(({ timestamp: at }) => at >= timestampFrom && at <= timestampTo)
    .sort((a, b) => b.timestamp - a.timestamp)
  const data = rows.slice(pageNumber * size, (pageNumber + 1) * size)
  return [200, { data, total_page_count: Math.ceil(rows.length / size) }]
}

function provision(site) {
  for (const device of site.devices) device.cfgversion = randomUUID()
}

function withoutDropped({ body, unifi }) {
  const entries = Object.entries(body)
  return Object.fromEntries(entries.filter(([key]) => key !== unifi.drops))
}

const updating = (list) => (request, id) => {
  const row = request.site[list].find(({ _id }) => _id === id)
  if (!row) return error(400, 'IdInvalid')
  if (list === 'wlans') provision(request.site)
  return ok([Object.assign(row, withoutDropped(request))])
}

function createWlan(request) {
  if (!request.body.ap_group_ids) return error(400, 'ApGroupMissing')
  const wlan = { ...withoutDropped(request), _id: randomUUID() }
  request.site.wlans.push(wlan)
  provision(request.site)
  return ok([wlan])
}

function deleteWlan({ site }, id) {
  site.wlans = site.wlans.filter(({ _id }) => _id !== id)
  provision(site)
  return ok()
}

function commandClient({ site, body: { cmd, mac } }) {
  const user = site.users.find((candidate) => candidate.mac === mac)
  if (!user) return error(400, 'UnknownStation')
  user.blocked = cmd === 'block-sta'
  return ok([user])
}

function commandDevice({ site, now, body: { cmd, mac } }) {
  const device = site.devices.find((candidate) => candidate.mac === mac)
  if (!device) return error(400, 'UnknownDevice')
  if (cmd === 'adopt') Object.assign(device, { adopted: true, state: 7 })
  Object.assign(device, { uptime: 0, last_seen: Math.floor(now / 1000) })
  return ok()
}

const isAdmitted = (site) => (station) =>
  !site.users.some(({ mac, blocked }) => mac === station.mac && blocked) &&
  !site.wlans.some(({ name, enabled }) => name === station.essid && !enabled)

const health = ({ site }) =>
  ok([
    { subsystem: 'wan', status: 'ok', wan_ip: site.devices[0]?.wan1?.ip },
    { subsystem: 'www', status: site.internet },
    { subsystem: 'vpn', status: 'error' }
  ])

const system = ({ unifi }) =>
  ok([
    {
      anonymous_controller_id: unifi.identity,
      version: unifi.isConsole ? '10.5.67' : '7.4.162',
      timezone: 'Europe/Lisbon',
      data_retention_time_in_hours_for_5minutes_scale: 24
    }
  ])

const ENDPOINTS = Object.entries({
  'GET stat/sysinfo': system,
  'GET rest/setting': () => ok([{ key: 'country', code: '620' }]),
  'GET stat/device': ({ site }) => ok(site.devices.map(withNetworks(site))),
  'GET stat/sta': ({ site }) => ok(site.stations.filter(isAdmitted(site))),
  'GET stat/health': health,
  'GET rest/user': ({ site }) => ok(site.users),
  'GET rest/networkconf': ({ site }) => ok(site.networks),
  'GET rest/wlanconf': ({ site }) => ok(site.wlans),
  'GET rest/usergroup': () => ok([{ _id: 'everyone', attr_no_delete: true }]),
  'GET apgroups': () => [200, [{ _id: 'all', attr_no_delete: true }]],
  'POST stat/report/(5minutes|hourly)\\.(\\w+)': report,
  // A console has only the new log, and the classic controller only the old one.
  'POST system-log/all': (request) =>
    request.unifi.isConsole ? systemLog(request) : error(404, 'NotFound'),
  'POST stat/event': ({ site, unifi }) =>
    unifi.isConsole
      ? error(404, 'NotFound')
      : ok(site.log.map(asOldRow).sort((a, b) => b.time - a.time)),
  'POST rest/wlanconf': createWlan,
  'PUT rest/wlanconf/(.+)': updating('wlans'),
  'DELETE rest/wlanconf/(.+)': deleteWlan,
  'PUT rest/user/(.+)': updating('users'),
  'PUT rest/device/(.+)': updating('devices'),
  'POST cmd/stamgr': commandClient,
  'POST cmd/devmgr': commandDevice
})

export const isWrite = ({ method, endpoint }) =>
  method !== 'GET' && /^(rest|cmd)\//.test(endpoint)

export function answerForSite(request) {
  if (request.unifi.viewOnly && isWrite(request))
    return error(403, 'NoPermission')
  for (const [pattern, answer] of ENDPOINTS) {
    const match = `${request.method} ${request.endpoint}`.match(`^${pattern}$`)
    if (match) return answer(request, ...match.slice(1))
  }
  return error(404, 'NotFound')
}
