import { MINUTE } from '#rules/time.js'
import { isoTime } from '#server/platform/http/range.js'

// Choosing a channel takes a radio less than this. Listening for radar is counted apart.
const LONGEST_START_MS = MINUTE

function trackChannel(
  { channels },
  { name, band, channel, up },
  { step, occurrences }
) {
  // A radio that is down has at most a setting, so remember its last channel.
  const from = channels[name]
  if (up === false || !channel || channel === from) return
  channels[name] = channel
  if (from)
    occurrences.push({ kind: 'channel', at: step.at, band, from, channel })
}

/** A radio is down once it has been `wanted` and silent for longer than a start takes. */
function trackFailure(radio, before = {}, { step, occurrences }) {
  const { band, up, wanted, listening } = radio
  if (up && before.downSince) {
    occurrences.push({
      kind: 'radioUp',
      at: step.at,
      band,
      downSince: before.downSince
    })
  }
  if (up || !wanted) return radio
  if (before.downSince) return { ...radio, downSince: before.downSince }
  if (listening) return radio
  const wasWatched = step.watched && !step.restarted
  const silentSince = (wasWatched && before.silentSince) || step.at
  if (step.at - silentSince < LONGEST_START_MS) return { ...radio, silentSince }
  occurrences.push({ kind: 'radioDown', at: silentSince, band })
  return { ...radio, downSince: silentSince }
}

export function trackRadios(state, { radios, reloads = [] }, context) {
  for (const reload of reloads)
    context.occurrences.push({ kind: 'reload', ...reload })
  if (!radios) return
  const earlier = state.radios ?? []
  state.radios = radios.map((radio) => {
    trackChannel(state, radio, context)
    const before = earlier.find(({ name }) => name === radio.name)
    return trackFailure(radio, before, context)
  })
}

function statusOf({ up, wanted, listening, downSince }) {
  if (up) return 'on'
  if (!wanted) return 'off'
  if (listening) return 'listening'
  return downSince ? 'down' : 'starting'
}

/** A radio as the API shows it. */
export function describeRadio(radio) {
  const { wanted, listening, silentSince, downSince, ...shown } = radio
  return { ...shown, status: statusOf(radio), downSince: isoTime(downSince) }
}
