const PROBLEM_TONES = {
  controllerOffline: 'error',
  controllerUnauthorized: 'error',
  noContact: 'error',
  wanDown: 'error',
  wanDegraded: 'warning',
  devicesOffline: 'warning',
  radiosDown: 'warning',
  deployFailed: 'warning',
  devicesPending: 'info'
}

export const WAN_TONES = { up: 'success', degraded: 'warning', down: 'error' }

const toneOfProblem = ({ code }) => PROBLEM_TONES[code]

/** The server lists a site's worst problem first. */
export function toneOfSite({ problems, deviceCounts }) {
  if (problems.length > 0) return toneOfProblem(problems[0])
  return deviceCounts.online > 0 ? 'success' : 'neutral'
}

export const needsAttention = (site) => site.problems.length > 0

export function totalsOf(sites) {
  const sum = (valueOf) =>
    sites.reduce((total, site) => total + valueOf(site), 0)

  return {
    sites: sites.length,
    troubled: sites.filter(needsAttention).length,
    down: sites.filter((site) => site.wanStatus === 'down').length,
    online: sum((site) => site.deviceCounts.online),
    adopted: sum((site) => site.deviceCounts.total),
    clients: sum((site) => site.clientCount)
  }
}
