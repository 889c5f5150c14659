import { SLOT_MS, floorTo } from '#server/history/telemetry/tiers.js'
import { addTraffic } from './counters.js'

const slotBefore = (at) => floorTo(at, SLOT_MS)

/**
 * Counts slots by the time elapsed, so that jitter around a boundary does not
 * give one report no slot and the next one two.
 */
function endOf(slot, step) {
  if (!slot) return slotBefore(step.at)
  const elapsed = step.at - slot.filledAt
  const end = slot.end + Math.round(elapsed / SLOT_MS) * SLOT_MS
  const lag = step.at - end
  const inStep = lag >= -SLOT_MS / 2 && lag < SLOT_MS * 1.5
  return inStep ? end : slotBefore(step.at)
}

function startOf(slot, step, end) {
  if (step.counted && !step.restarted) return slot.end
  const start = step.counted ? slotBefore(step.from) : end - SLOT_MS
  return Math.max(slot?.end ?? 0, Math.min(start, end - SLOT_MS))
}

const bytesOnly = (clients) =>
  clients
    .filter(({ rxBytes, txBytes }) => rxBytes || txBytes)
    .map(({ mac, rxBytes, txBytes }) => ({ mac, rxBytes, txBytes }))

/** Only the bytes of a sample, which are all that must not be lost. */
const owedBy = (sample) => ({
  owedClients: bytesOnly([...(sample.stations ?? []), ...sample.owedClients]),
  portClients: bytesOnly(sample.portClients),
  device: addTraffic(sample.device),
  wan: addTraffic(sample.wan)
})

const withOwed = (sample, owed) => ({
  ...sample,
  owedClients: [...sample.owedClients, ...owed.owedClients],
  portClients: [...sample.portClients, ...owed.portClients],
  device: { ...sample.device, ...addTraffic(sample.device, owed.device) },
  wan: sample.wan && { ...sample.wan, ...addTraffic(sample.wan, owed.wan) }
})

/**
 * Gives a sample its `from` and `to` on the series' 10 s grid. One that comes
 * too soon for a slot of its own returns null, and its bytes join the next.
 */
export function placeSample(state, measured, step) {
  const { slot } = state
  const sample = slot?.owed ? withOwed(measured, slot.owed) : measured
  const to = endOf(slot, step)
  const isTaken = to <= slot?.end
  if (isTaken && slot.end - to < SLOT_MS * 2) {
    slot.owed = owedBy(sample)
    return null
  }
  // A slot further ahead than that was filled before the server's clock was set back.
  const from = isTaken ? to - SLOT_MS : startOf(slot, step, to)
  state.slot = { end: to, filledAt: step.at }
  return { ...sample, from, to }
}
