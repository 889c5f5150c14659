import { WIRED } from '../store/rows.js'
import { duration, plural } from './wording.js'

const CHANGES = {
  'ssid.delete': (target) => `removed ${target}`,
  'site.update': () => "changed the site's country",
  'device.restart': (target) => `restarted ${target}`
}

/** What a person did, to follow their name. */
export function deedOf({ type, ssid, data }) {
  if (type === 'deploy') return `deployed ${ssid ?? 'the Wi-Fi settings'}`
  return CHANGES[data.action]?.(data.target) ?? `changed ${data.target}`
}

const personal = (event) => `${event.data.actorName} ${deedOf(event)}`

function deployDetail(event) {
  const { outcome, reason } = event.data
  if (!outcome) return personal(event)
  if (outcome === 'noClock')
    return 'Stayed on whatever its schedules say, because it did not know the time'
  if (outcome === 'applied') return 'Applied the new configuration'
  return `Could not apply the new configuration${reason ? `: ${reason}` : ''}`
}

function linkDetail({ data: { port, up, speedMbps } }) {
  if (!up) return `${port} went down`
  return `${port} is up${speedMbps ? ` at ${speedMbps} Mbit/s` : ''}`
}

function onlineDetail({ at, data: { silentSince } }) {
  return silentSince
    ? `Back after ${duration(at - silentSince)}`
    : 'First report'
}

function wanDownDetail({ data: { restarted, linkUp, probeHost } }) {
  if (restarted) return 'The router restarted'
  if (linkUp === false) return 'The WAN link is down'
  return `No answer from ${probeHost ?? 'the internet'}`
}

function wanQuality({ data: { latencyMs, lossPct } }) {
  const figures = [
    latencyMs != null && `${Math.round(latencyMs)} ms latency`,
    lossPct > 0 && `${Math.round(lossPct)}% loss`
  ]
  return figures.filter(Boolean).join(', ') || null
}

function attemptsDetail({ at, data: { attempts, lastAt } }) {
  if (attempts === 1) return null
  return `${plural(attempts, 'attempt')} in ${duration(lastAt - at)}`
}

const wiredDetail = ({ band }) => (band === WIRED ? 'Wired' : null)

const scheduleDetail = ({ data }) => `Schedule ${data.scheduleName}`

const DETAILS = {
  connect: (event) =>
    event.data.alreadyThere
      ? 'Already connected when first seen'
      : wiredDetail(event),
  disconnect: wiredDetail,
  roam: ({ deviceId, previousDeviceId }) =>
    deviceId === previousDeviceId ? 'Changed band' : null,
  failedJoin: attemptsDetail,
  scheduledOff: scheduleDetail,
  scheduledOn: scheduleDetail,
  online: onlineDetail,
  offline: ({ data }) =>
    data.ongoing ? 'No contact since then' : 'Lost contact',
  channel: ({ band, data }) =>
    `${band} GHz moved from channel ${data.from} to ${data.channel}`,
  radioDown: () => 'It should be on, but carries no network',
  radioUp: ({ at, data }) => `Back after ${duration(at - data.downSince)}`,
  link: linkDetail,
  deploy: deployDetail,
  change: personal,
  wanDown: wanDownDetail,
  wanDegraded: wanQuality,
  wanUp: wanQuality
}

/** A short phrase with what an event's other fields do not say, or null. */
export const detailOf = (event) => DETAILS[event.type]?.(event) ?? null
