// Takes each report once and in order. Pure: all that is remembered is in the driver state,
// which is committed together with the observations. What seldom changes is under
// its `stable`, which is written to disk only when it does.
import { MINUTE, SECOND } from '#rules/time.js'
import { publicAddress } from '#server/platform/ip.js'
import { hasEveryFact, NO_FACTS, updateFacts } from './facts.js'
import { observe } from './observation.js'
import { INTERVAL_MS } from './pacing.js'
import { NO_PROBES } from './probe.js'
import { estimateBoot, reportTime } from './time.js'

const REMEMBERED_BOOTS = 4
// A boot that still calls after its successor has been silent this long is the real one.
const SUCCESSOR_SILENCE_MS = 10 * MINUTE

const ifSameBoot = (state, { bootId }) =>
  state?.stable.bootId === bootId ? state : null

// Uptime decides, because an agent that is installed again counts from the start.
const isAfter = (report, state) =>
  report.uptimeMs > state.uptimeMs ||
  (report.uptimeMs === state.uptimeMs && report.sequence > state.sequence)

/** Whether a later request has been taken already, which makes this one's envelope old news. */
export const isOvertaken = (request, state) =>
  !ifSameBoot(state, request) || request.uptimeMs < state.sentUptimeMs

const isFromEarlierBoot = (request, state, receivedAt) =>
  state?.stable.earlierBoots.includes(request.bootId) &&
  receivedAt - (state.bootAt + state.sentUptimeMs) < SUCCESSOR_SILENCE_MS

function earlierBootsOf(stable, bootId) {
  if (!stable) return []
  return [stable.bootId, ...stable.earlierBoots]
    .filter((other) => other !== bootId)
    .slice(0, REMEMBERED_BOOTS)
}

function takeReport(report, state, context) {
  const { request, bootAt, receivedAt, seenAddress, siteHost } = context
  const { bootId } = request
  const previous = ifSameBoot(state, request)
  const at = reportTime(report, { bootAt, previousAt: state?.at, receivedAt })
  const facts = updateFacts(state?.stable.facts ?? NO_FACTS, report)
  const { observation, recentLog, memory } = observe(report, {
    at,
    bootAt,
    bootId,
    facts,
    previous,
    probes: state?.stable.probes ?? NO_PROBES,
    seenAddress,
    siteHost
  })

  const follows = report.sequence === previous?.sequence + 1
  if (previous && !follows && !observation.lostEvents) {
    // The agent thinned its buffer, but was watching all along.
    const intervalMs = Math.max(INTERVAL_MS, at - previous.at)
    observation.intervalS = Math.round(intervalMs / SECOND)
  }
  return {
    observation,
    state: {
      sequence: report.sequence,
      uptimeMs: report.uptimeMs,
      sentUptimeMs: request.uptimeMs,
      clockMs: report.clockMs,
      bootAt,
      at,
      recentLog,
      stable: {
        bootId,
        earlierBoots: earlierBootsOf(state?.stable, bootId),
        // A report that was missed may have held a changed fact.
        factsAreCurrent:
          hasEveryFact(report) || (follows && previous.stable.factsAreCurrent),
        facts,
        ...memory
      }
    }
  }
}

/**
 * `{ observations, driverState }` for the reports of a request that `state` has not seen.
 * `arrival` has `receivedAt`, the caller's `address`, and the site's probe host as `siteHost`.
 */
export function takeReports(request, state, arrival) {
  const { receivedAt, address, siteHost } = arrival
  const observations = []
  if (isFromEarlierBoot(request, state, receivedAt)) {
    return { observations, driverState: state }
  }
  const context = {
    request,
    receivedAt,
    siteHost,
    bootAt: estimateBoot(request, receivedAt, ifSameBoot(state, request)),
    seenAddress: publicAddress(address)
  }
  for (const report of request.reports) {
    if (ifSameBoot(state, request) && !isAfter(report, state)) continue
    const taken = takeReport(report, state, context)
    state = taken.state
    // Until the facts come, any device would be described as a nameless switch.
    if (state.stable.factsAreCurrent || state.stable.facts.board) {
      observations.push(taken.observation)
    }
  }
  return { observations, driverState: state }
}
