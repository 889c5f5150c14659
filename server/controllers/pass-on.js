// Long enough to block a page of clients one by one.
const ACTION_LIMIT_MS = 25_000

/**
 * For a route's `prepare`. A controller that keeps its own settings is changed
 * first, so that its refusal answers the request and nothing is saved.
 */
export async function passOn({ services, db, site }, action, details) {
  if (!site.controllerId) return
  const { controllers } = services
  const controller = await db('controllers')
    .where({ id: site.controllerId })
    .first()
  if (!controllers.driverOf(controller)?.actsAtOnce) return
  await controllers.withSession(
    controller.id,
    (session) => session.act({ site, action, ...details }),
    ACTION_LIMIT_MS
  )
}
