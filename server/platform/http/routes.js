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
 *   answer   the joi schema of a success (see answers.js), null for none, or schemas
 *            by media type. The API description and the tests read it; the server does not.
 *   refusals status -> schema, beyond those that the path, access and input imply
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
 * Its `services` are only those that the route was given by name, in server/routes.js.
 *
 * What `access` means is left to the `gate` (server/gate.js):
 *
 *   identify(call, access)             -> who calls, to add to `call`
 *   authorize(call, access, { lock })  -> what they may touch, to add to `call`
 *   audit(call, event)                 records an event in the call's transaction
 *   guardWrite(call, write)            runs `write` in the transaction, and may refuse its result
 *   afterWrite(call)                   hears of each committed write
 */

// `handle` skips the role check and the audit event, so no person may reach one.
const MACHINES = ['device', 'link']

function checkInput(route, { request, site }) {
  return {
    query: route.query ? checked(route.query, { ...request.query }) : {},
    body: route.body
      ? checked(route.body, request.body ?? {}, site)
      : (request.body ?? {})
  }
}

async function admit(gate, route, call, options) {
  Object.assign(call, await gate.authorize(call, route.access, options))
  Object.assign(call, checkInput(route, call))
}

async function runWrite(gate, route, call) {
  if (route.prepare) {
    await admit(gate, route, call)
    call.prepared = await route.prepare(call)
  }
  const result = await call.db.transaction(async (db) => {
    let audited = false
    const inside = {
      ...call,
      db,
      audit(event) {
        audited = true
        return gate.audit(inside, event)
      }
    }
    await admit(gate, route, inside, { lock: true })
    const written = await gate.guardWrite(inside, () => route.write(inside))
    if (!audited) throw new Error(`${route.path} wrote without an audit event`)
    Object.assign(call, { ...inside, db: call.db })
    return written
  })
  gate.afterWrite(call)
  return route.respond ? route.respond(call, result) : result
}

async function run(gate, route, call) {
  Object.assign(call, await gate.identify(call, route.access))
  if (route.access === 'device') {
    const { query, body = Buffer.alloc(0) } = call.request
    return route.handle({ ...call, query, body })
  }
  if (route.handle) return route.handle({ ...call, ...checkInput(route, call) })
  if (route.preview) {
    await admit(gate, route, call)
    if (call.query.preview) return route.preview(call)
  }
  if (route.write) return runWrite(gate, route, call)
  await admit(gate, route, call)
  return route.read(call)
}

function register(app, { db, clock, gate }, route) {
  const { access, bodyLimit, services } = route
  if (!access) throw new Error(`${route.path} names no access rule`)
  if (route.handle && !MACHINES.includes(access)) {
    throw new Error(`${route.path} is for people, so it needs read or write`)
  }
  const newCall = (request, reply) => ({
    services,
    db,
    now: clock.now(),
    request,
    reply,
    params: request.params
  })
  async function refuseStrangers(request, reply) {
    await gate.identify(newCall(request, reply), access)
  }
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit,
    config: { route, limits: access === 'link' ? LINK_LIMITS : LIMITS },
    // A body beyond the usual limit is read only from a caller whom we know.
    onRequest: bodyLimit > LIMITS.bodyBytes ? refuseStrangers : [],
    async handler(request, reply) {
      const result = await run(gate, route, newCall(request, reply))
      if (result === undefined) return reply.code(204).send()
      if (route.status) reply.code(route.status)
      return result
    }
  })
}

export function registerRoutes(app, { db, clock, gate }, routes) {
  for (const route of routes) register(app, { db, clock, gate }, route)
}
