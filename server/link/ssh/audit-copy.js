// The console's audit events are copied to the backend, whose owners hand out the keys.
import Joi from 'joi'
import { recordAudit } from '#server/accounts/audit/record.js'
import { AUDIT_PAGE, consoleAuditAnswer } from '../messages/link.js'
import { writerOf } from '../messages/shape.js'

const ACTIONS = ['sshConsole.signIn', 'sshConsole.run', 'sshConsole.refuse']

const writePage = writerOf(consoleAuditAnswer)

/** On site. An earlier backend's administrators are no business of this one. */
async function readPage({ db, link, query }) {
  const { newest } = await db('audit_events').max({ newest: 'id' }).first()
  const rows = await db('audit_events')
    .whereBetween('id', [query.after + 1, newest])
    .whereIn('action', ACTIONS)
    .where('at', '>=', link.createdAt)
    .orderBy('id')
    .limit(AUDIT_PAGE)
  return writePage({
    last: rows.length === AUDIT_PAGE ? rows.at(-1).id : newest,
    events: rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) }))
  })
}

export const auditPageRoute = {
  method: 'GET',
  path: '/link/ssh-console/audit',
  summary: "Read the SSH console's audit events after a given one",
  access: 'link',
  query: Joi.object({ after: Joi.number().integer().min(0).required() }),
  answer: consoleAuditAnswer,
  handle: readPage
}

/** Called with a controller's first key. One that never had any is never asked. */
export const startCopyingAudit = (db, controllerId) =>
  db('ssh_audit_cursors').insert({ controllerId }).onConflict().ignore()

/** At the backend, once a sync. The events and their position share a commit. */
export async function copyConsoleAudit({ services, ask, controller, signal }) {
  const own = { controllerId: controller.id }
  const position = await services.db('ssh_audit_cursors').where(own).first()
  if (!position) return
  const path = `/link/ssh-console/audit?after=${position.last}`
  const { body } = await ask(path, { answer: consoleAuditAnswer, signal })
  if (body.last === position.last) return

  await services.db.transaction(async (db) => {
    // Another process may have taken over and stored this page already.
    const moved = await db('ssh_audit_cursors')
      .where(position)
      .update({ last: body.last })
    if (!moved) return
    const known = body.events.filter(({ action }) => ACTIONS.includes(action))
    for (const { at, actorName, detail, ...event } of known) {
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
