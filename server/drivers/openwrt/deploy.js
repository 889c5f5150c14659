// Compares what a device says it runs with what its site wants.
import { digest } from './names.js'
import { renderUci } from './render/index.js'

const tokenOf = (...lists) =>
  digest(lists.map((lines) => lines.join('\n')).join('\n@\n')).slice(0, 20)

/**
 * Tokens follow content, not the site's version, so a change that does not concern a device
 * is confirmed with nothing sent. Deploying an SSID again changes its version, which gives
 * a configuration that failed another try.
 */
export function wishFor(configuration, device) {
  const { version, ssids, blockedMacs } = configuration
  const { lines, parts, failure } = renderUci(configuration, device)
  const deployedAt = ssids.map(({ deployedVersion }) => deployedVersion)
  return {
    version,
    failure,
    config: lines && {
      token: tokenOf(lines, deployedAt, ...parts.map((part) => part.lines)),
      lines,
      parts
    },
    bans: { token: tokenOf(blockedMacs), lines: blockedMacs }
  }
}

/** The reply's sections: whatever the device has not been given yet. */
export function sectionsFor({ config, bans }, request) {
  const sections = []
  if (bans.token !== request.bans) {
    sections.push({ heading: `bans ${bans.token}`, lines: bans.lines })
  }
  const known = [request.applied, request.trying, request.failed]
  if (config && !known.includes(config.token)) {
    sections.push(
      { heading: `config ${config.token}` },
      { heading: 'uci', lines: config.lines },
      ...config.parts
    )
  }
  return sections
}

export const isInForce = ({ config, bans }, request) =>
  Boolean(config) &&
  config.token === request.applied &&
  bans.token === request.bans

/** How far the device has got, as the inventory stores it. */
export function progressOf(wish, request, device) {
  const { version, config } = wish
  if (isInForce(wish, request)) return { appliedVersion: version }
  // A device that was reset has lost whatever it once confirmed.
  const appliedVersion = request.applied ? device.appliedVersion : 0
  if (config && config.token !== request.failed) {
    return {
      appliedVersion,
      failedVersion: device.failedVersion,
      failure: device.failure
    }
  }
  return {
    appliedVersion: Math.min(appliedVersion, version - 1),
    failedVersion: version,
    failure: wish.failure ?? request.failure ?? 'The device gave no reason'
  }
}
