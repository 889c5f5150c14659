import { isMirrored, queueOrder } from '#server/inventory/orders.js'

/**
 * Puts what the caller just did on the site's timeline, where it can explain a drop.
 * A linked site's timeline is its controller's, so the note goes there and comes back.
 */
export function noteOnTimeline(call, ...occurrences) {
  const { services, db, site, user, now } = call
  if (isMirrored(site)) {
    // Orders that are already stored call them `facts`.
    return queueOrder(call, { kind: 'notes', facts: occurrences })
  }
  return services.timeline.record(
    db,
    occurrences.map((occurrence) => ({
      siteId: site.id,
      at: now,
      actorName: user.name,
      ...occurrence
    }))
  )
}
