import { foldText } from '#server/platform/http/lists.js'

/**
 * Writes an audit event in the call's transaction. The actor, site and account
 * are the call's unless the event names them. Without an account the event is
 * personal, such as a sign-in, and only its actor sees it.
 */
export function recordAudit(call, event) {
  const { actor = call.user, site = call.site, action, target } = event
  return call.db('audit_events').insert({
    at: call.now,
    accountId: event.accountId ?? site?.accountId ?? call.accountId ?? null,
    siteId: site?.id ?? null,
    siteName: site?.name ?? null,
    actorId: actor.id ?? null,
    actorName: actor.name,
    action,
    target,
    detail: JSON.stringify(event.detail ?? {}),
    searchText: foldText([actor.name, site?.name, action, target].join('\n'))
  })
}
