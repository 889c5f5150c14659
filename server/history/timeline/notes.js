import { isMirrored, queueOrder } from '#server/inventory/orders.js'

/**
 * Puts what the caller just did on the site's timeline, where it can explain a drop.
 * A linked site's timeline is its controller's, so the note goes there and comes back.
 */
export function noteOnTimeline(call, ...facts) {
  const { services, db, site, user, now } = call
  if (isMirrored(site)) return queueOrder(call, { kind: 'notes', facts })
  return services.timeline.record(
    db,
    facts.map((fact) => ({
      siteId: site.id,
      at: now,
      actorName: user.name,
      ...fact
    }))
  )
}
