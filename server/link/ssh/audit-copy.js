// The console's audit events are copied to the backend, whose owners hand out the keys.
import Joi from 'joi'
import { exactText } from '#rules/schemas/common.js'
import { recordAudit } from '#server/accounts/audit/record.js'

const PAGE = 50
const ACTIONS = ['sshConsole.signIn', 'sshConsole.run', 'sshConsole.refuse']

const eventId = Joi.number().integer().min(0)
const words = exactText.max(300)

const pageSchema = Joi.object({
  last: eventId,
  events: Joi.array()
    .max(PAGE)
    .items(
      Joi.object({
        at: Joi.number().integer().min(0),
        actorName: words,
        action: Joi.valid(...ACTIONS),
        target: words,
        detail: Joi.object({ fingerprint: words, address: words })
      }).optional()
    )
}).prefs({ presence: 'required' })

/** On site. An earlier backend's administrators are no business of this one. */
async function readPage({ db, link, query }) {
  const { newest } = await db('audit_events').max({ newest: 'id' }).first()
  const rows = await db('audit_events')
    .whereBetween('id', [query.after + 1, newest])
    .whereIn('action', ACTIONS)
    .where('at', '>=', link.createdAt)
    .orderBy('id')
    .limit(PAGE)
    .select('id', 'at', 'actorName', 'action', 'target', 'detail')
  return {
    last: rows.length === PAGE ? rows.at(-1).id : newest,
    events: rows.map(({ id: _, detail, ...event }) => ({
      ...event,
      detail: JSON.parse(detail)
    }))
  }
}

export const auditPageRoute = {
  method: 'GET',
  path: '/link/ssh-console/audit',
  summary: "Read the SSH console's audit events after a given one",
  access: 'link',
  query: Joi.object({ after: eventId.required() }),
  answer: pageSchema,
  handle: readPage
}

/** Called with a controller's first key. One that never had any is never asked. */
export const startCopyingAudit = (db, controllerId) =>
  db('ssh_audit_cursors').insert({ controllerId }).onConflict().ignore()

/** At the backend, once a sync. The events and their cursor share a commit. */
export async function copyConsoleAudit({ services, ask, controller, signal }) {
  const own = { controllerId: controller.id }
  const cursor = await services.db('ssh_audit_cursors').where(own).first()
  if (!cursor) return
  const path = `/link/ssh-console/audit?after=${cursor.last}`
  const { body } = await ask(path, { answer: pageSchema, signal })
  if (body.last === cursor.last) return

  await services.db.transaction(async (db) => {
    // Another process may have taken over and stored this page already.
    const moved = await db('ssh_audit_cursors')
      .where(cursor)
      .update({ last: body.last })
    if (!moved) return
    for (const { at, actorName, detail, ...event } of body.events) {
      const now = Math.min(at, services.clock.now())
      await recordAudit(
        { db, now, accountId: controller.accountId },
        {
          ...event,
          actor: { name: actorName },
          detail: { ...detail, controller: controller.name }
        }
      )
    }
  })
}
