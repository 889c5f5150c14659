import { MOVES, WIRED } from '../store/rows.js'
import { UNOBSERVED, clip, extend, overlay, sameLook } from './intervals.js'

/** `deviceId` is whose silence would hide the client: the one that it is, or was last, on. */
function spanAfter(move, from, to) {
  const { type, deviceId, band } = move ?? {}
  if (!type || type === 'disconnect') {
    return { from, to, state: 'away', apId: null, band: null, deviceId }
  }
  return band === WIRED
    ? { from, to, state: 'connected', apId: null, band: null, deviceId }
    : { from, to, state: 'connected', apId: deviceId, band, deviceId }
}

/** Where a client's events put it. `before` is its last move before the range. */
export function staysOf({ before, events, range, silences }) {
  const spans = []
  let move = before
  let from = range.from
  for (const event of events) {
    if (!MOVES.includes(event.type)) continue
    if (event.at > from) spans.push(spanAfter(move, from, event.at))
    move = event
    from = event.at
  }
  const last = spanAfter(move, from, range.to)
  // A forgotten access point will never say that the client left.
  const isLost = last.state === 'connected' && !silences.knows(last.deviceId)
  spans.push(isLost ? { ...UNOBSERVED, from, to: range.to } : last)
  return spans
}

/** A client's stays, less the times when nobody could have seen it. */
export function clientSpans(stays, silences) {
  const hidden = new Map()
  const hiddenWhileAway = (deviceId) => {
    if (!hidden.has(deviceId)) {
      // An access point that was restarting cannot have had the client.
      const own = silences.of(deviceId).filter(({ restarted }) => !restarted)
      const ofSite = [{ from: -Infinity, to: silences.firstAt }]
      hidden.set(deviceId, deviceId ? own : ofSite.concat(silences.ofSite))
    }
    return hidden.get(deviceId)
  }
  return overlay(
    stays,
    ({ state, deviceId }) =>
      state === 'away' ? hiddenWhileAway(deviceId) : silences.of(deviceId),
    UNOBSERVED
  )
}

export function deviceSpans({ deviceId, range, silences }) {
  if (!silences.knows(deviceId)) return [{ ...UNOBSERVED, ...range }]
  const [beforeFirstReport, ...offline] = silences.of(deviceId)
  const known = overlay(
    [{ ...range, state: 'online' }],
    () => clip(offline, range),
    { state: 'offline' }
  )
  return overlay(known, () => [beforeFirstReport], UNOBSERVED)
}

function longestLook(shares) {
  return shares.reduce((a, b) => (b.ms > a.ms ? b : a)).span
}

/** At most `buckets` spans: with too many, each bucket takes the look that fills most of it. */
export function boundSpans(spans, { from, to, buckets }) {
  if (spans.length <= buckets) return spans
  const bounded = []
  const end = spans.at(-1).to
  const edge = (index) =>
    Math.min(end, Math.round(from + ((to - from) * index) / buckets))
  let first = 0
  for (let index = 0; edge(index) < end; index++) {
    const bucket = { from: edge(index), to: edge(index + 1) }
    const shares = []
    while (spans[first].to <= bucket.from) first++
    for (let i = first; spans[i]?.from < bucket.to; i++) {
      const span = spans[i]
      const ms = Math.min(span.to, bucket.to) - Math.max(span.from, bucket.from)
      const share = shares.find((other) => sameLook(other.span, span))
      if (share) share.ms += ms
      else shares.push({ span, ms })
    }
    if (shares.length > 0)
      extend(bounded, { ...longestLook(shares), ...bucket })
  }
  return bounded
}
