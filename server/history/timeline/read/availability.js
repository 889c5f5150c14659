import { isoTime } from '#server/platform/http/range.js'
import {
  during,
  inOrder,
  lastBefore,
  unpacked,
  wanChangesOf
} from '../store/rows.js'
import { loadSilences } from './contact.js'
import { UNOBSERVED, clip, overlay, totalMs } from './intervals.js'

/** The WAN as its source device saw it, without regard to the site's silences. */
export async function loadWanSpans(db, siteId, range, silences) {
  const before = await lastBefore(wanChangesOf(db, siteId), range.from)
  const inside = await inOrder(during(wanChangesOf(db, siteId), range))
  const changes = (before ? [before, ...inside] : inside).map(unpacked)
  const spans = [
    { ...UNOBSERVED, from: -Infinity, to: changes[0]?.at ?? Infinity }
  ]
  changes.forEach(({ at, deviceId, data }, index) => {
    const to = changes[index + 1]?.at ?? Infinity
    // A forgotten router's last word does not hold for ever.
    const isKnown =
      data.state !== 'unknown' && (to < Infinity || silences.knows(deviceId))
    // A router is silent while it restarts, but what became of the WAN is known.
    const witness = data.restarted && to < Infinity ? null : deviceId
    const look = isKnown ? { state: data.state, deviceId: witness } : UNOBSERVED
    spans.push({ ...look, from: at, to })
  })
  return overlay(
    clip(spans, range).filter((span) => span.to > span.from),
    (span) => silences.of(span.deviceId),
    UNOBSERVED
  )
}

/** WAN states over a range. A site that is silent counts as down. */
export const withSilences = (wanSpans, silences) =>
  overlay(wanSpans, () => silences.ofSite, { state: 'down' })

function outagesOf(wanSpans, silences, range) {
  const silent = clip(silences.ofSite, range)
  const reported = wanSpans.filter((span) => span.state === 'down')
  const outages = []
  const spans = [
    ...reported.map(({ from, to }) => ({ from, to, reason: 'wanDown' })),
    ...silent.map(({ from, to }) => ({ from, to, reason: 'noContact' }))
  ]
  // A site that falls silent during an outage is having the same outage.
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    const last = outages.at(-1)
    if (last?.to >= span.from) last.to = Math.max(last.to, span.to)
    else outages.push(span)
  }
  return outages
}

/** The share of the observed time that the WAN worked, with its spans and outages. */
export async function readAvailability(db, siteId, { from, to }, now) {
  const range = { from, to: Math.min(to, now) }
  const silences = await loadSilences(db, siteId, from, now)
  const wanSpans = await loadWanSpans(db, siteId, range, silences)
  const spans = withSilences(wanSpans, silences)
  const timeIn = (...states) =>
    totalMs(spans.filter((span) => states.includes(span.state)))
  const working = timeIn('up', 'degraded')
  // With no word on the WAN at all, one silence must not read as 0%.
  const wasMeasured = wanSpans.some((span) => span.state !== 'unobserved')
  const downAllAlong = timeIn('down') === range.to - range.from
  const observed = working + timeIn('down')
  return {
    uptimePct:
      observed > 0 && (wasMeasured || downAllAlong)
        ? Math.floor((10_000 * working) / observed) / 100
        : null,
    spans: spans.map((span) => ({
      from: isoTime(span.from),
      to: isoTime(span.to),
      state: span.state
    })),
    outages: outagesOf(wanSpans, silences, range).map((outage) => ({
      from: isoTime(outage.from),
      to: outage.to >= now ? null : isoTime(outage.to),
      reason: outage.reason
    }))
  }
}
