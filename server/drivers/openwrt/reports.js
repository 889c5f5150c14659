// Takes each report once and in order. Pure: all that is remembered is in the cursor,
// which is committed together with the observations. What seldom changes is under
// `cursor.stable`, which is written to disk only when it does.
import { MINUTE, SECOND } from '#rules/time.js'
import { publicAddress } from '#server/drivers/addresses.js'
import { hasEveryFact, NO_FACTS, updateFacts } from './facts.js'
import { observe } from './observation.js'
import { INTERVAL_MS } from './pacing.js'
import { NO_PROBES } from './probe.js'
import { estimateBoot, reportTime } from './time.js'

const REMEMBERED_BOOTS = 4
// A boot that still calls after its successor has been silent this long is the real one.
const SUCCESSOR_SILENCE_MS = 10 * MINUTE

const ifSameBoot = (cursor, { bootId }) =>
  cursor?.stable.bootId === bootId ? cursor : null

// Uptime decides, because an agent that is installed again counts from the start.
const isAfter = (report, cursor) =>
  report.uptimeMs > cursor.uptimeMs ||
  (report.uptimeMs === cursor.uptimeMs && report.sequence > cursor.sequence)

/** Whether a later request has been taken already, which makes this one's envelope old news. */
export const isOvertaken = (request, cursor) =>
  !ifSameBoot(cursor, request) || request.uptimeMs < cursor.sentUptimeMs

const isFromEarlierBoot = (request, cursor, receivedAt) =>
  cursor?.stable.earlierBoots.includes(request.bootId) &&
  receivedAt - (cursor.bootAt + cursor.sentUptimeMs) < SUCCESSOR_SILENCE_MS

function earlierBootsOf(stable, bootId) {
  if (!stable) return []
  return [stable.bootId, ...stable.earlierBoots]
    .filter((other) => other !== bootId)
    .slice(0, REMEMBERED_BOOTS)
}

function takeReport(report, cursor, context) {
  const { request, bootAt, receivedAt, seenAddress, siteHost } = context
  const { bootId } = request
  const previous = ifSameBoot(cursor, request)
  const at = reportTime(report, { bootAt, previousAt: cursor?.at, receivedAt })
  const facts = updateFacts(cursor?.stable.facts ?? NO_FACTS, report)
  const { observation, recentLog, memory } = observe(report, {
    at,
    bootAt,
    bootId,
    facts,
    previous,
    probes: cursor?.stable.probes ?? NO_PROBES,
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
    cursor: {
      sequence: report.sequence,
      uptimeMs: report.uptimeMs,
      sentUptimeMs: request.uptimeMs,
      clockMs: report.clockMs,
      bootAt,
      at,
      recentLog,
      stable: {
        bootId,
        earlierBoots: earlierBootsOf(cursor?.stable, bootId),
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
 * `{ observations, cursor }` for the reports of a request that the cursor has not seen.
 * `arrival` has `receivedAt`, the caller's `address`, and the site's probe host as `siteHost`.
 */
export function takeReports(request, cursor, arrival) {
  const { receivedAt, address, siteHost } = arrival
  const observations = []
  if (isFromEarlierBoot(request, cursor, receivedAt)) {
    return { observations, cursor }
  }
  const context = {
    request,
    receivedAt,
    siteHost,
    bootAt: estimateBoot(request, receivedAt, ifSameBoot(cursor, request)),
    seenAddress: publicAddress(address)
  }
  for (const report of request.reports) {
    if (ifSameBoot(cursor, request) && !isAfter(report, cursor)) continue
    const taken = takeReport(report, cursor, context)
    cursor = taken.cursor
    // Until the facts come, any device would be described as a nameless switch.
    if (cursor.stable.factsAreCurrent || cursor.stable.facts.board) {
      observations.push(taken.observation)
    }
  }
  return { observations, cursor }
}
