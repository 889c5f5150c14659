import { batchLines, RenderError } from './batch.js'
import { filterEntries } from './filters.js'
import { blockChanges, firewallChanges } from './firewall.js'
import { networkChanges } from './network.js'
import { downtimeLines, fileLine, filesOf, keyLines } from './parts.js'
import { scheduleEntries } from './schedules.js'
import { vpnChanges } from './vpn.js'
import { sshKeyEntries } from './ssh-keys.js'
import { wirelessChanges } from './wireless.js'

/**
 * Each is `(site configuration, { deviceId, facts }) => entries`. An entry is one of:
 * - `{ config, section, type, options }`, a change to UCI
 * - `{ file, text, service }`, a file at `filePath(file)` that the service reads, with its
 *   `sha256` if that is known
 * - `{ offAt, ssidId }` or `{ offAt, mac }`, downtime as `[from, to]` minutes of the site's week
 * - `{ authorizedKey }`, a line for root's authorized_keys
 */
const RENDERERS = [
  networkChanges,
  wirelessChanges,
  scheduleEntries,
  blockChanges,
  firewallChanges,
  // After the firewall, so that its rules also govern tunnels.
  vpnChanges,
  filterEntries,
  sshKeyEntries
]

/**
 * All that Sitewave wants on one device, or `{ failure }`: `lines` for `uci batch`, the other
 * `parts` of the reply, and the `files` that they name.
 * The agent takes back what came before, so whatever is not here goes away.
 */
export function renderUci(configuration, device) {
  if (!device.facts.ownConfig) {
    return { failure: 'Its own configuration cannot be read' }
  }
  try {
    const entries = RENDERERS.flatMap((render) => render(configuration, device))
    const files = filesOf(entries)
    const parts = Object.entries({
      files: files.map(fileLine),
      downtime: downtimeLines(entries, configuration.timezone, device.now ?? 0),
      keys: keyLines(entries)
    })
    return {
      lines: batchLines(entries.filter(({ config }) => config)),
      parts: parts
        .filter(([, lines]) => lines.length > 0)
        .map(([heading, lines]) => ({ heading, lines })),
      files
    }
  } catch (error) {
    if (error instanceof RenderError) return { failure: error.message }
    throw error
  }
}
