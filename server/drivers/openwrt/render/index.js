import { RenderError } from './batch.js'
import { filterEntries } from './filters.js'
import { firewallChanges } from './firewall.js'
import { networkChanges } from './network.js'
import { partsOf } from './parts.js'
import { scheduleEntries } from './schedules.js'
import { sshKeyEntries } from './ssh-keys.js'
import { vpnChanges } from './vpn.js'
import { wirelessChanges } from './wireless.js'

/**
 * Features apply and fail apart, so none may name what only another one makes. Each has
 * renderers, `(site configuration, { deviceId, facts, serverUrls, now }) => entries`. An entry is one of:
 * - `{ config, section, type, options }`, a change to UCI
 * - `{ file, text, service }`, a file at `filePath(file)` that the service reads, with its
 *   `sha256` if that is known. With `listOf`, a filter profile's id, it is that file's end.
 * - `{ downtime }`, lines of that part
 * - `{ authorizedKey }`, a line for root's authorized_keys
 *
 * What restricts comes before what opens, since this is also the order of trying them singly.
 */
const RENDERERS = {
  schedules: [scheduleEntries],
  keys: [sshKeyEntries],
  firewall: [firewallChanges],
  filters: [filterEntries],
  // After the firewall, so that its rules also govern tunnels.
  vpn: [vpnChanges],
  // Together, so that an SSID never comes up without its VLAN and that VLAN's zone.
  networks: [networkChanges, wirelessChanges]
}

export const FEATURES = Object.keys(RENDERERS)

/** All that Sitewave wants of one feature on one device: `{ parts, files }`, or `{ failure }`. */
export function renderFeature(name, configuration, device) {
  if (!device.facts.ownConfig) {
    return { failure: 'Its own configuration cannot be read' }
  }
  try {
    return partsOf(
      RENDERERS[name].flatMap((render) => render(configuration, device))
    )
  } catch (error) {
    if (error instanceof RenderError) return { failure: error.message }
    throw error
  }
}
