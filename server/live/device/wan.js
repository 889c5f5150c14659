import { hasCounters, interfaceTraffic } from './counters.js'

const DEGRADED_LOSS_PCT = 20
const DEGRADED_LATENCY_MS = 250
// How long a condition must last before the status follows it. A router pings a
// host that has gone away twice before it turns to another.
const HOLD_S = 30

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
  if (saysNothing && !startsAfresh && before.linkUp !== false) return health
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

/** Updates the WAN's damped status, which dates from the first sample that showed it. */
export function trackWan(state, wan, { step, facts }) {
  if (!wan) return null
  const previous = state.wanHealth?.state
  const { linkUp, latencyMs = null, lossPct = null, probeHost } = wan
  state.wanHealth = dampen(state, wan, step)
  if (state.wanHealth.state !== previous) {
    facts.push({
      kind: 'wan',
      at: state.wanHealth.since,
      state: state.wanHealth.state,
      previous: state.lastWanVerdict,
      linkUp,
      latencyMs,
      lossPct,
      probeHost
    })
  }
  if (state.wanHealth.state !== 'unknown') {
    state.lastWanVerdict = state.wanHealth.state
  }
  const traffic = interfaceTraffic(state.wan, wan, step)
  const { rxCounter, txCounter } = (!hasCounters(wan) && state.wan) || wan
  const publicIp = wan.publicIp ?? state.wan?.publicIp ?? null
  const { traffic: _, condition: __, ...lasting } = wan
  state.wan = { ...lasting, rxCounter, txCounter, publicIp }
  return { ...traffic, latencyMs, lossPct }
}
