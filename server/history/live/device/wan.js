import { MINUTE, SECOND } from '#rules/time.js'
import { hasCounters, interfaceTraffic } from './counters.js'

const DEGRADED_LOSS_PCT = 20
const DEGRADED_LATENCY_MS = 250
// How long a condition must last before the status follows it. A router pings a
// host that has gone away twice before it turns to another.
const HOLD_S = 30
// A device has its network back within this.
const BOOT_MS = 2 * MINUTE

/** "Up" means that the internet answers, so a link without a probe is unknown. */
function conditionOf({ condition, linkUp, lossPct, latencyMs }) {
  // A controller that probes by itself gives its verdict.
  if (condition) return condition
  if (linkUp === false || lossPct >= 100) return 'down'
  if (lossPct == null && latencyMs == null) return 'unknown'
  return lossPct >= DEGRADED_LOSS_PCT || latencyMs >= DEGRADED_LATENCY_MS
    ? 'degraded'
    : 'up'
}

const secondsOf = (samples) =>
  samples.reduce((sum, sample) => sum + sample.seconds, 0)

/** The status that samples which all differ from the present one add up to, if any yet. */
function settle(doubts) {
  const { condition } = doubts.at(-1)
  const run = doubts.slice(
    doubts.findLastIndex((sample) => sample.condition !== condition) + 1
  )
  if (secondsOf(run) >= HOLD_S) {
    return { state: condition, since: run[0].at }
  }
  const keepsChanging = secondsOf(doubts) > HOLD_S
  return keepsChanging ? { state: 'degraded', since: doubts[0].at } : null
}

function dampen({ wanHealth: health, wan: before }, wan, step) {
  const condition = conditionOf(wan)
  const startsAfresh = !step.watched || !health || health.state === 'unknown'
  // A report without a probe changes nothing, unless only the link had been down.
  const saysNothing = condition === 'unknown' && !wan.condition
  if (saysNothing && !startsAfresh && before?.linkUp !== false) return health
  const isCertain =
    startsAfresh || wan.linkUp === false || condition === 'unknown'
  if (condition === health?.state) return { ...health, doubts: [] }
  if (isCertain) return { state: condition, since: step.at, doubts: [] }
  const sample = { condition, at: step.at, seconds: step.intervalS }
  const doubts = [...health.doubts, sample]
  const settled = settle(doubts)
  if (!settled) return { ...health, doubts }
  return { ...(settled.state === health.state ? health : settled), doubts: [] }
}

function changeHealth(state, health, occurrences, details) {
  if (health.state !== state.wanHealth?.state) {
    const { state: now, since: at } = health
    occurrences.push({
      kind: 'wan',
      at,
      state: now,
      previous: state.lastWanVerdict,
      ...details
    })
  }
  if (health.state !== 'unknown') state.lastWanVerdict = health.state
  state.wanHealth = health
}

/** One outage, from when the router went down until the internet answers it again. */
function beginRestartOutage(state, { downAt, from: bootAt }, occurrences) {
  if (state.wanHealth?.state === 'down') return
  const since = bootAt - downAt <= BOOT_MS ? downAt : bootAt
  changeHealth(state, { state: 'down', since, doubts: [] }, occurrences, {
    restarted: true
  })
}

/** The agent starts ahead of the network, so a device's first word on the WAN is about itself. */
function allowForBoot(state, { wan, uptimeS }, { step, occurrences }) {
  if (step.isFirst || (uptimeS ?? Infinity) * SECOND > BOOT_MS)
    return { wan, step }
  const condition = conditionOf(wan)
  if (state.identity?.type !== 'router') {
    const isEarly = condition === 'down' && state.wanHealth?.state !== 'down'
    return { wan: isEarly ? { ...wan, lossPct: null } : wan, step }
  }
  if (!step.restarted) return { wan, step }
  beginRestartOutage(state, step, occurrences)
  return {
    wan: condition === 'unknown' ? { ...wan, linkUp: false } : wan,
    step: { ...step, watched: true }
  }
}

/** Updates the WAN's damped status, which dates from the first sample that showed it. */
export function trackWan(state, observation, context) {
  if (!observation.wan) return null
  const { wan, step } = allowForBoot(state, observation, context)
  const { linkUp, latencyMs = null, lossPct = null, probeHost } = wan
  const details = { linkUp, latencyMs, lossPct, probeHost }
  changeHealth(state, dampen(state, wan, step), context.occurrences, details)
  const traffic = interfaceTraffic(state.wan, wan, step)
  const { rxCounter, txCounter } = (!hasCounters(wan) && state.wan) || wan
  const publicIp = wan.publicIp ?? state.wan?.publicIp ?? null
  const { traffic: _, condition: __, ...lasting } = wan
  state.wan = { ...lasting, rxCounter, txCounter, publicIp }
  return { ...traffic, latencyMs, lossPct }
}
