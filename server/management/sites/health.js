import { BUILT_IN_ID } from '#server/controllers/built-in.js'
import { devicesForHealth } from '#server/history/live/devices.js'
import { pick } from '#server/platform/http/edits.js'
import { isoTime } from '#server/platform/http/range.js'

/** From worst to least bad. */
const PROBLEMS = [
  'controllerUnauthorized',
  'controllerOffline',
  'noContact',
  'wanDown',
  'devicesOffline',
  'radiosDown',
  'wanDegraded',
  'deployFailed',
  'devicesPending'
]

const hasStatus = (status) => (device) => device.status === status
const awaitsOwner = (device) =>
  device.adoption === 'pending' || device.claimKeyHash !== null
const failedItsDeploy = (device) => device.failedVersion > device.appliedVersion

function deviceProblem(code, devices, sinceOf) {
  if (devices.length === 0) return null
  return {
    code,
    count: devices.length,
    since: Math.min(...devices.map(sinceOf))
  }
}

function wanProblem({ silent, lastContactAt, wanStatus, wanSince }) {
  if (silent) return { code: 'noContact', since: lastContactAt }
  const code = { down: 'wanDown', degraded: 'wanDegraded' }[wanStatus]
  return code && { code, since: wanSince }
}

function controllerProblem(controller) {
  const code = {
    offline: 'controllerOffline',
    unauthorized: 'controllerUnauthorized'
  }[controller?.status]
  return code && { code, since: controller.statusSince }
}

function problemsOf(state, devices, controller) {
  // Nothing is heard of a site whose controller is away, so nothing else is claimed.
  const away = controllerProblem(controller)
  // When the whole site is silent, that is the problem, not each device.
  const offline =
    away || state.silent ? [] : devices.filter(hasStatus('offline'))
  const online = away ? [] : devices.filter(hasStatus('online'))
  return [
    away ?? wanProblem(state),
    deviceProblem(
      'devicesOffline',
      offline,
      (device) => device.state?.since ?? device.silentSince
    ),
    deviceProblem(
      'radiosDown',
      online.flatMap(({ radiosDownSince }) => radiosDownSince),
      (since) => since
    ),
    deviceProblem(
      'deployFailed',
      devices.filter(failedItsDeploy),
      (device) => device.failedAt
    ),
    deviceProblem(
      'devicesPending',
      devices.filter(awaitsOwner),
      (device) => device.createdAt
    )
  ]
    .filter(Boolean)
    .sort((a, b) => PROBLEMS.indexOf(a.code) - PROBLEMS.indexOf(b.code))
    .map((problem) => ({
      count: null,
      ...problem,
      since: isoTime(problem.since)
    }))
}

/** Lower is worse. */
export const severityOf = ({ problems }) =>
  problems.length ? PROBLEMS.indexOf(problems[0].code) : PROBLEMS.length

const presentSite = (
  site,
  state,
  devices,
  { controller, limits, capabilities }
) => ({
  id: site.id,
  accountId: site.accountId,
  controllerId: site.controllerId ?? BUILT_IN_ID,
  controller: controller
    ? pick(controller, ['id', 'name', 'product', 'status'])
    : null,
  limits,
  capabilities,
  name: site.name,
  timezone: site.timezone,
  country: site.country,
  probeHost: site.probeHost,
  role: site.role,
  revision: site.revision,
  wanStatus: state.wanStatus ?? null,
  publicIp: state.publicIp ?? null,
  latencyMs: state.latencyMs == null ? null : Math.round(state.latencyMs),
  deviceCounts: {
    total: devices.filter(({ adoption }) => adoption === 'adopted').length,
    online: devices.filter(hasStatus('online')).length,
    offline: devices.filter(hasStatus('offline')).length,
    pending: devices.filter(hasStatus('pending')).length
  },
  clientCount: state.clientCount ?? 0,
  problems: problemsOf(state, devices, controller)
})

/** For each site: its `summary` as the API shows it, and its live `state`. */
export async function healthOf(call, sites) {
  const ids = sites.map(({ id }) => id)
  const states = await call.services.live.sites(call.db, ids)
  const support = await call.services.controllers.ofSites(call.db, sites)
  const devicesBySite = new Map(ids.map((id) => [id, []]))
  for (const device of await devicesForHealth(call, ids)) {
    devicesBySite.get(device.siteId).push(device)
  }
  return sites.map((site) => {
    const state = states.get(site.id) ?? {}
    const devices = devicesBySite.get(site.id)
    const summary = presentSite(site, state, devices, support.get(site.id))
    return { summary, state }
  })
}
