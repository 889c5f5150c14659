/** Puts what the caller just did on the site's timeline, where it can explain a drop. */
export const noteOnTimeline = ({ services, db, site, user, now }, ...facts) =>
  services.timeline.record(
    db,
    facts.map((fact) => ({
      siteId: site.id,
      at: now,
      actorName: user.name,
      ...fact
    }))
  )
