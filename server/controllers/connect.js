// Adding, editing and retrying are one thing: test an address, then store what was learned.
import { randomUUID } from 'node:crypto'
import { formatAddress } from '#rules/controller-address.js'
import { changesBetween, pick } from '#server/platform/http/edits.js'
import { conflict } from '#server/platform/http/errors.js'
import { presentController, presentOffer } from './present.js'
import { question, refusalFor } from './replies.js'
import { noteStatus, problemOf } from './status.js'

const AUDITED = ['name', 'host', 'port', 'fingerprint', 'allowChanges']

export const controllerAt = (db, { accountId, host, port }) =>
  db('controllers').where({ accountId, host, port }).first()

export const hasMoved = (known, { host, port }) =>
  known.host !== host || known.port !== port

/** Whether a failure is only an answer to this request, and leaves all as it was. */
function changesNothing({ failure, columns }, known, wanted, answers) {
  if (columns) return false
  if (['question', 'duplicate'].includes(failure.kind)) return true
  if (!known?.product) return false
  const isOfStoredSettings =
    !hasMoved(known, wanted) && !answers.credentials && !answers.fingerprint
  if (isOfStoredSettings) return false
  // One that is away may be given the address at which it will come back. Without
  // a pin, though, nothing would tell it from a stranger at another host.
  const isProvable = known.fingerprint || known.host === wanted.host
  const isAway = known.status === 'offline' && failure.kind === 'unreachable'
  return !(isAway && isProvable)
}

function errorOf({ failure, report }, wanted, controller) {
  const extra = { ...report, controller }
  return failure.needs
    ? question(failure.needs, failure.message, extra)
    : refusalFor(problemOf(failure, wanted), extra)
}

/** The slow part, before the transaction. `wanted` has accountId, name, host and port. */
export async function testFirst({ services }, known, wanted, answers) {
  const outcome = await services.controllers.examine(wanted, known, answers)
  if (outcome.failure && changesNothing(outcome, known, wanted, answers)) {
    throw errorOf(outcome, wanted)
  }
  return { ...outcome, wanted, hasNewCredentials: Boolean(answers.credentials) }
}

export async function refuseTakenAddress(db, known, wanted) {
  const other = await controllerAt(db, wanted)
  if (!other || other.id === known.id) return
  const message = `${other.name} is already at ${formatAddress(wanted)}`
  throw conflict(message, { fields: { host: message } })
}

/** The row at this address, made if there is none. Of two racing requests, one makes it. */
export async function ensureRow({ db, now }, wanted) {
  const made = await db('controllers')
    .insert({
      ...wanted,
      id: randomUUID(),
      status: 'offline',
      statusSince: now,
      revision: 0,
      createdAt: now
    })
    .onConflict(['accountId', 'host', 'port'])
    .ignore()
    .returning('*')
  return made[0] ?? controllerAt(db, wanted)
}

const auditedOf = (row) => ({
  ...pick(row, AUDITED),
  allowChanges: row.allowChanges ? true : null
})

/** Stores `call.prepared` on the row. `action` is audited if no setting changed. */
export async function store(call, row, action) {
  const { db, now, prepared } = call
  const { wanted, columns, failure, report } = prepared
  const [saved] = await db('controllers')
    .where({ id: row.id })
    .update({ ...wanted, ...columns, revision: row.revision + 1 })
    .returning('*')
  if (report) {
    await noteStatus(db, row, failure ? problemOf(failure, wanted) : null, now)
  }

  const isNew = row.revision === 0
  const changes = changesBetween(isNew ? {} : auditedOf(row), auditedOf(saved))
  if (columns && prepared.hasNewCredentials) {
    changes.credentials = { secret: true }
  }
  const isChanged = Object.keys(changes).length > 0
  await call.audit({
    accountId: row.accountId,
    action:
      (isNew && 'controller.create') ||
      (isChanged ? 'controller.update' : action),
    target: saved.name,
    detail: { changes }
  })
  return saved
}

/** After the commit: the failure, or the controller with its test's steps and sites. */
export async function conclude(call, row) {
  const { controllers } = call.services
  const { failure, report, opened, sites, wanted } = call.prepared
  if (report && !failure) controllers.adoptSession(row, opened)
  if (!failure) controllers.wake(row.id)

  const controller = await presentController(call, row.id)
  if (failure) throw errorOf(call.prepared, wanted, controller)
  return {
    controller,
    steps: report?.steps,
    sites: sites && (await presentOffer(call, row, sites))
  }
}
