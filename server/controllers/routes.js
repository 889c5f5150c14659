import Joi from 'joi'
import { id as idSchema } from '#rules/schemas/common.js'
import { answerFields, controllerSchema } from '#rules/schemas/controller.js'
import { ownedAccountIds } from '#server/accounts/access.js'
import { pick, planEdit } from '#server/platform/http/edits.js'
import { forbidden } from '#server/platform/http/errors.js'
import {
  listQuery,
  matcherFor,
  pageOf,
  sortBy,
  wholeList
} from '#server/platform/http/lists.js'
import { isoTime } from '#server/platform/http/range.js'
import {
  controllerAnswer,
  controllerListAnswer,
  outagesAnswer,
  TEST_REFUSALS,
  testAnswer
} from './answers.js'
import { builtInRoute } from './built-in.js'
import {
  conclude,
  controllerAt,
  ensureRow,
  hasMoved,
  refuseTakenAddress,
  store,
  testFirst
} from './connect.js'
import { presentController, presentControllers } from './present.js'
import { importedSites } from './sync.js'

const RELEASE_LIMIT_MS = 4000
const MOST_OUTAGES = 200

const SETTINGS = ['accountId', 'name', 'host', 'port']
const SORTS = {
  name: (controller) => controller.name,
  status: (controller) => Number(controller.status === 'online')
}

const access = { can: 'account.manage', on: 'controllers' }
const editSchema = controllerSchema.keys({
  ...answerFields,
  allowChanges: Joi.boolean().allow(null)
})

async function listControllers(call) {
  const { db, user, query } = call
  const owned = await ownedAccountIds(db, user.id)
  const matches = query.q && matcherFor(query.q)
  const rows = await db('controllers').whereIn('accountId', owned)
  const found = rows.filter((row) => !matches || matches([row.name, row.host]))
  const byName = sortBy(found, SORTS, 'name')
  const page = pageOf(sortBy(byName, SORTS, query.sort ?? 'status'), query)
  return { ...page, items: await presentControllers(call, page.items) }
}

async function testNew(call) {
  const owned = await ownedAccountIds(call.db, call.user.id)
  const wanted = pick({ accountId: owned[0], ...call.body }, SETTINGS)
  if (!owned.includes(wanted.accountId)) {
    throw forbidden('Only owners can add controllers')
  }
  const known = await controllerAt(call.db, wanted)
  return testFirst(call, known, wanted, call.body)
}

async function addController(call) {
  const row = await ensureRow(call, call.prepared.wanted)
  return store(call, row, 'controller.test')
}

async function testEdit(call) {
  const { db, item } = call
  const { value } = planEdit(call, editSchema, await presentController(call))
  // The stored fingerprint is no answer: only one that was sent counts as an approval.
  if (!call.body.fingerprint) delete value.fingerprint
  const wanted = {
    ...pick({ ...item, ...value }, SETTINGS),
    allowChanges: Boolean(value.allowChanges)
  }
  await refuseTakenAddress(db, item, wanted)
  const needsTest =
    hasMoved(item, wanted) ||
    value.credentials ||
    value.confirmDifferent ||
    (value.fingerprint && value.fingerprint !== item.fingerprint)
  return needsTest ? testFirst(call, item, wanted, value) : { wanted }
}

async function editController(call) {
  await refuseTakenAddress(call.db, call.item, call.prepared.wanted)
  return store(call, call.item, 'controller.update')
}

/** Tells the controller if it can be reached. Its absence must not stop the removal. */
async function release({ services: { controllers }, db, item }) {
  const sites = await importedSites(db, item)
  await Promise.allSettled([
    controllers.withSession(
      item.id,
      (session, controller) => session.release?.({ controller, sites }),
      RELEASE_LIMIT_MS
    )
  ])
  await controllers.forget(item.id)
}

async function removeController({ db, item, audit }) {
  const keptSites = await importedSites(db, item).pluck('name')
  // Only their controller could have put these on the air.
  await db('ssids')
    .whereIn('siteId', importedSites(db, item).clearOrder().select('id'))
    .whereNotNull('readOnly')
    .delete()
  await db('sites')
    .where({ controllerId: item.id })
    .update({ controllerId: null, remoteKey: null })
  await db('controllers').where({ id: item.id }).delete()
  await audit({
    action: 'controller.delete',
    target: item.name,
    detail: { keptSites }
  })
}

async function listOutages({ db, item }) {
  const rows = await db('controller_outages')
    .where({ controllerId: item.id })
    .orderBy('id', 'desc')
    .limit(MOST_OUTAGES)
  return wholeList(
    rows.map(({ startedAt, endedAt, kind, message }) => ({
      from: isoTime(startedAt),
      to: isoTime(endedAt),
      kind,
      message
    }))
  )
}

export const controllerRoutes = [
  builtInRoute,
  {
    method: 'GET',
    path: '/controllers',
    summary: 'List the local controllers of the accounts you own',
    access: 'signedIn',
    query: listQuery(SORTS),
    answer: controllerListAnswer,
    read: listControllers
  },
  {
    method: 'POST',
    path: '/controllers',
    summary: 'Test and add a local controller, and list its sites',
    access: 'signedIn',
    body: controllerSchema.keys({ ...answerFields, accountId: idSchema }),
    status: 201,
    answer: testAnswer,
    refusals: TEST_REFUSALS,
    prepare: testNew,
    write: addController,
    respond: conclude
  },
  {
    method: 'GET',
    path: '/controllers/:id',
    summary: 'Read a controller',
    access,
    answer: controllerAnswer,
    read: (call) => presentController(call)
  },
  {
    method: 'PUT',
    path: '/controllers/:id',
    summary: 'Edit a controller; a new address or credential is tested first',
    access,
    edits: editSchema,
    answer: controllerAnswer,
    refusals: TEST_REFUSALS,
    prepare: testEdit,
    write: editController,
    respond: async (call, row) => (await conclude(call, row)).controller
  },
  {
    method: 'POST',
    path: '/controllers/:id/retry',
    summary: 'Test a controller again now, and list its sites',
    access,
    body: Joi.object(answerFields),
    answer: testAnswer,
    refusals: TEST_REFUSALS,
    prepare: (call) =>
      testFirst(call, call.item, pick(call.item, SETTINGS), call.body),
    write: (call) => store(call, call.item, 'controller.test'),
    respond: conclude
  },
  {
    method: 'DELETE',
    path: '/controllers/:id',
    summary: 'Remove a controller, keeping its sites and their history',
    access,
    answer: null,
    prepare: release,
    write: removeController
  },
  {
    method: 'GET',
    path: '/controllers/:id/outages',
    summary: "List a controller's latest outages, newest first",
    access,
    answer: outagesAnswer,
    read: listOutages
  }
]
