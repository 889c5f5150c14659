import { group, least, max, min, rollup, sort, sum } from 'd3-array'

function merge(anchor, marks) {
  const counts = rollup(
    marks.flatMap((mark) => Object.entries(mark.types)),
    (entries) => sum(entries, ([, count]) => count),
    ([type]) => type
  )
  return {
    at: anchor.from,
    from: min(marks, (mark) => mark.from),
    to: max(marks, (mark) => mark.to),
    count: sum(counts.values()),
    types: Object.fromEntries(counts),
    eventId: marks.length === 1 ? anchor.eventId : undefined
  }
}

/**
 * Merges marks ({ from, to, types, eventId }) into clusters that stand at
 * least `spacingMs` apart, oldest first. The weightiest marks keep their
 * places and take in their neighbours, so a drop is drawn where it happened.
 */
export function clusterMarks(marks, spacingMs, weightOf) {
  const anchors = []
  const distanceTo = (mark) => (anchor) => Math.abs(anchor.from - mark.from)
  for (const mark of sort(marks, (one) => -weightOf(one))) {
    const isClear = anchors.map(distanceTo(mark)).every((ms) => ms >= spacingMs)
    if (isClear) anchors.push(mark)
  }
  const members = group(marks, (mark) => least(anchors, distanceTo(mark)))
  return sort(
    Array.from(members, ([anchor, near]) => merge(anchor, near)),
    (cluster) => cluster.at
  )
}

/** The cluster nearest to `at`, if it is within `reachMs`. */
export function clusterNear(clusters, at, reachMs) {
  const distance = (cluster) => Math.abs(cluster.at - at)
  const nearest = least(clusters, distance)
  return nearest && distance(nearest) <= reachMs ? nearest : undefined
}
