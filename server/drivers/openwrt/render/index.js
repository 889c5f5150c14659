import { batchLines, RenderError } from './batch.js'
import { wirelessChanges } from './wireless.js'

// One per UCI package: (site configuration, { deviceId, facts }) => changes.
const RENDERERS = [wirelessChanges]

/**
 * All that Sitewave wants on one device, as `{ lines }` for `uci batch`, or `{ failure }`.
 * The agent takes back what came before, so whatever is not here goes away.
 */
export function renderUci(configuration, device) {
  if (!device.facts.ownConfig) {
    return { failure: 'Its own configuration cannot be read' }
  }
  try {
    const changes = RENDERERS.flatMap((render) => render(configuration, device))
    return { lines: batchLines(changes) }
  } catch (error) {
    if (error instanceof RenderError) return { failure: error.message }
    throw error
  }
}
