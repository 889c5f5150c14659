import { CONTROLLER_WAIT_MS } from '#rules/waits.js'

/**
 * For a route's `prepare`. A controller that keeps its own settings is changed
 * first, so that its refusal answers the request and nothing is saved.
 */
export async function passOn({ services, db, site, now }, action, details) {
  if (!site.controllerId) return
  const { controllers } = services
  const controller = await db('controllers')
    .where({ id: site.controllerId })
    .first()
  if (!controllers.capabilitiesOf(controller)?.actsAtOnce) return
  // One request may pass on several things, and they share its time.
  const leftMs = Math.max(0, now + CONTROLLER_WAIT_MS - services.clock.now())
  await controllers.withSession(
    controller.id,
    (session) => session.act({ site, action, ...details }),
    leftMs
  )
}
