import { DAY, MINUTE, SECOND } from '#rules/time.js'

// Which change to the Wi-Fi reached an access point just before a client dropped off it.

// Devices' clocks are aligned with the server's to about a second.
const SLACK_MS = 2 * SECOND
// A change reaches a device with its next report, or with its return within a week.
const CHANGE_TAKES_MS = 90 * SECOND
export const CHANGE_WAITS_MS = 7 * DAY
// A device confirms a configuration after its radios are back, radar check included.
export const CONFIRMED_WITHIN_MS = 5 * MINUTE
const RELOAD_TAKES_MS = 30 * SECOND

/** A note that names no network, such as a change of country, concerns them all. */
export function concernsNetwork({ ssid, data: { ssidId } }, event) {
  if (ssidId && event.data.ssidId) return ssidId === event.data.ssidId
  return ssid ? ssid === event.ssid : !ssidId
}

/** The reload that a drop followed, of an access point that logs them. */
const reloadBefore = (event, reloads) =>
  reloads.findLast(
    ({ at }) => at <= event.at && event.at - at <= RELOAD_TAKES_MS
  )

/** A reload brings the changes that were made since the device last took one. */
function broughtBy(reload, event, { changes, reloads, outcomes }) {
  const lastOf = (notes) => notes.findLast(({ at }) => at < reload.at)?.at ?? 0
  const deploys = reloads.filter(({ data }) => data.occasion === 'deploy')
  const open = changes.filter(
    ({ at }) => at > lastOf(outcomes) && at <= reload.at + SLACK_MS
  )
  const since = open.filter(({ at }) => at > lastOf(deploys))
  return since.findLast((note) => concernsNetwork(note, event)) ?? open.at(-1)
}

/** Without a logged reload, there is only the time of the device's confirmation to go by. */
function takingEffect(change, event, { reloads, outcomes }) {
  if (!change || reloads.some(({ at }) => at >= change.at)) return false
  const outcome = outcomes.find(({ at }) => at >= change.at)
  return outcome?.at <= event.at + CONFIRMED_WITHIN_MS
    ? event.at - outcome.at <= RELOAD_TAKES_MS
    : event.at - change.at <= CHANGE_TAKES_MS
}

function guessed(event, notes) {
  const recent = notes.changes.filter(
    ({ at }) => at >= event.at - CHANGE_WAITS_MS && at <= event.at + SLACK_MS
  )
  const ofItsNetwork = recent.findLast((note) => concernsNetwork(note, event))
  // Changing one network may restart the radio under the others.
  const ofAnyNetwork = event.data.reason === 'radioDown' && recent.at(-1)
  return [ofItsNetwork, ofAnyNetwork].find((change) =>
    takingEffect(change, event, notes)
  )
}

/**
 * `{ change, reload, applied }`, of which any may be unknown, or undefined if nothing changed
 * then. `notes` has the site's `changes`, and the access point's `reloads` and `outcomes`.
 */
export function wifiChangeAt(event, notes) {
  const reload = reloadBefore(event, notes.reloads)
  if (reload && reload.data.occasion !== 'deploy') return { reload }
  const change = reload
    ? broughtBy(reload, event, notes)
    : guessed(event, notes)
  if (!change) return reload && { reload }
  const outcome = notes.outcomes.find(({ at }) => at >= change.at)
  return {
    change,
    reload,
    applied: outcome?.data.outcome === 'applied' && outcome
  }
}
