import { authorize } from '#server/accounts/access.js'
import { authenticate } from '#server/accounts/sessions.js'
import { recordAudit } from '#server/accounts/audit/record.js'
import { authenticateLink } from '#server/link/on-site/pairing.js'
import { notFound } from './errors.js'
import { checked } from './input.js'
import { LIMITS, LINK_LIMITS } from './limits.js'

/*
 * A route is data:
 *
 *   method, path, summary
 *   access   'public', 'signedIn', 'operator', 'device', 'link' (a backend's token), or
 *            { can, on }: a permission from rules/roles.js, and the table that the
 *            path's :id belongs to
 *   query    joi schema (optional)
 *   body     joi schema (optional)
 *   edits    joi schema, for the API description of a route that checks its own body
 *   status   of a success; 200 by default, 204 when nothing is returned
 *
 * and one of
 *
 *   read(call)    returns the reply
 *   write(call)   runs in a transaction, which `call.db` is, and must call
 *                 `call.audit({ action, target, detail })`. Writes to one site take
 *                 turns. Slow work goes first, in `prepare(call)`, whose result is
 *                 `call.prepared`. `respond(call, result)` runs after the commit.
 *                 With `?preview=true`, a route's `preview(call)` runs instead, as a read.
 *   handle(call)  for devices: `call.body` is the raw bytes, up to `bodyLimit`.
 *                 For a backend: `call.link`. It opens its own transaction, if any.
 *
 * `call` holds services, db, request, reply, params, query, body and now; for a
 * person also user and session; and for { can, on } also item, site, accountId and role.
 */

const WITHOUT_A_PERSON = ['public', 'device', 'link']

function checkInput(route, { request, site }) {
  return {
    query: route.query ? checked(route.query, { ...request.query }) : {},
    body: route.body
      ? checked(route.body, request.body ?? {}, site)
      : (request.body ?? {})
  }
}

async function admit(route, call, options) {
  Object.assign(call, await authorize(call, route.access, options))
  Object.assign(call, checkInput(route, call))
}

async function runWrite(route, call) {
  if (route.prepare) {
    await admit(route, call)
    call.prepared = await route.prepare(call)
  }
  const result = await call.db.transaction(async (db) => {
    let audited = false
    const inside = {
      ...call,
      db,
      audit(event) {
        audited = true
        return recordAudit(inside, event)
      }
    }
    await admit(route, inside, { lock: true })
    const written = await route.write(inside)
    if (!audited) throw new Error(`${route.path} wrote without an audit event`)
    Object.assign(call, { ...inside, db: call.db })
    return written
  })
  // Its controller should hear of a site's change now, not at the next sync.
  const controllerId = call.site?.controllerId
  if (controllerId) call.services.controllers.wake(controllerId)
  return route.respond ? route.respond(call, result) : result
}

async function run(route, call) {
  if (route.access === 'device') {
    if (!call.request.raw.onControllerPort) throw notFound()
    const { query, body = Buffer.alloc(0) } = call.request
    return route.handle({ ...call, query, body })
  }
  if (route.access === 'link') {
    Object.assign(call, await authenticateLink(call))
    return route.handle({ ...call, ...checkInput(route, call) })
  }
  if (route.preview) {
    await admit(route, call)
    if (call.query.preview) return route.preview(call)
  }
  if (route.write) return runWrite(route, call)
  await admit(route, call)
  return route.read(call)
}

const newCall = (services, request, reply) => ({
  services,
  db: services.db,
  now: services.clock.now(),
  request,
  reply,
  params: request.params
})

/** A body beyond the usual limit is read only from a caller whom we know. */
function knownCallersOnly(services, { access, bodyLimit }) {
  if (!(bodyLimit > LIMITS.bodyBytes)) return []
  const identify = access === 'link' ? authenticateLink : authenticate
  return async (request, reply) => {
    await identify(newCall(services, request, reply))
  }
}

function register(app, services, route) {
  if (!route.access) throw new Error(`${route.path} names no access rule`)
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.bodyLimit,
    config: { limits: route.access === 'link' ? LINK_LIMITS : LIMITS },
    onRequest: knownCallersOnly(services, route),
    async handler(request, reply) {
      const call = newCall(services, request, reply)
      if (!WITHOUT_A_PERSON.includes(route.access)) {
        Object.assign(call, await authenticate(call))
      }
      const result = await run(route, call)
      if (result === undefined) return reply.code(204).send()
      if (route.status) reply.code(route.status)
      return result
    }
  })
}

export function registerRoutes(app, services, routes) {
  for (const route of routes) register(app, services, route)
}
