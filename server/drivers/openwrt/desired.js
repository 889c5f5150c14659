// What a site wants of one device.
import { digest } from './names.js'
import { FEATURES, renderFeature } from './render/index.js'
import { hasScheduledClients } from './render/schedules.js'

/** The token of a feature that asks for nothing. */
export const NOTHING = '0'

const tokenOf = (...texts) => digest(...texts).slice(0, 16)

/**
 * Tokens follow content, not the site's version, so a change that does not concern a device
 * is confirmed with nothing sent. Deploying an SSID again changes its version, which gives
 * networks that failed another try.
 */
function desiredFeature(name, configuration, device) {
  const { parts, files, failure } = renderFeature(name, configuration, device)
  if (failure) return { name, failure }
  if (parts.length === 0) return { name, parts, token: NOTHING }
  const deployed = name === 'networks' ? configuration.ssids : []
  const token = tokenOf(
    deployed.map(({ deployedVersion }) => deployedVersion).join(),
    ...parts.map(({ text }) => text)
  )
  const lists = files.filter(({ listOf }) => listOf)
  return { name, parts, lists, token, hasDeploy: deployed.length > 0 }
}

/** Access points ban clients from Wi-Fi. A router blocks them too, which holds on a cable. */
function desiredBans(configuration, { facts }) {
  const lines = configuration.blockedMacs
  const blocksWired =
    Boolean(facts.layout?.wan) &&
    (lines.length > 0 || hasScheduledClients(configuration))
  const failure =
    blocksWired && !facts.installed.includes('fw4')
      ? 'Cutting off a client on a cable needs the package firewall4. Install it on the router.'
      : null
  return { token: tokenOf(lines.join()), lines, blocksWired, failure }
}

/** Only what our own changes cannot alter, or a failed try could bring on the next. */
const setupOf = ({ board, installed, ownConfig }) =>
  JSON.stringify([board, installed, ownConfig])

export const desiredFor = (configuration, device) => ({
  version: configuration.version,
  setup: setupOf(device.facts),
  features: FEATURES.map((name) => desiredFeature(name, configuration, device)),
  bans: desiredBans(configuration, device)
})
