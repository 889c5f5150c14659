import { authorize } from './accounts/access.js'
import { recordAudit } from './accounts/audit/record.js'
import { authenticate } from './accounts/sessions.js'
import { authenticateLink } from './link/on-site/pairing.js'
import { refuseLimited } from './network/limits.js'
import { notFound } from './platform/http/errors.js'

const isRead = ({ request }) => ['GET', 'HEAD'].includes(request.method)

/** What happens around every route. server/platform/http/routes.js calls it. */
export function createGate({ authority, vault, controllers, supportFor }) {
  return {
    identify(call, access) {
      if (access === 'public') return {}
      if (access === 'link') return authenticateLink(call)
      if (access !== 'device') {
        return authenticate({ ...call, services: { authority } })
      }
      // A device's key is in its message, which its driver reads.
      if (!call.request.raw.onControllerPort) throw notFound()
      return {}
    },

    async authorize(call, access, options) {
      const scope = await authorize(call, access, options)
      if (scope.site && !isRead(call)) {
        const edit = { services: { supportFor }, db: call.db, site: scope.site }
        await refuseLimited(edit, access.can)
      }
      return scope
    },

    audit: recordAudit,

    async guardWrite({ db, site }, write) {
      if (!site?.controllerId) return write()
      const { controller } = await supportFor(db, site)
      const guard = controllers.driverOf(controller)?.guardEdit
      if (!guard) return write()
      return guard({ services: { vault }, db, site }, controller, write)
    },

    // Its controller should hear of a site's change now, not at the next sync.
    afterWrite({ site }) {
      if (site?.controllerId) controllers.wake(site.controllerId)
    }
  }
}
