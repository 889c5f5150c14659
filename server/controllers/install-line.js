import { conflict } from '#server/platform/http/errors.js'

/** An imported site's devices call its controller, so that one words the line. Null for other sites. */
export async function controllersInstallLine({ services, db, site }) {
  if (!site.controllerId) return null
  const { capabilities } = await services.supportFor(db, site)
  if (!capabilities.installLine) {
    throw conflict("This site's devices are set up with its own controller")
  }
  return services.controllers.withSession(
    site.controllerId,
    (session, controller) => session.installLine({ controller, site })
  )
}
