// The orders that wait for a site's controller, until it says what became of each.
import { recordAudit } from '#server/accounts/audit/record.js'
import { ORDER_WORDS, orderSchema } from '../messages/orders.js'
import { PAGE } from '../messages/protocol.js'
import { writerOf } from '../messages/shape.js'

const writeOrder = writerOf(orderSchema)

export const queuedOrders = (db, siteId) =>
  db('link_orders').where({ siteId }).orderBy('position')

export const typeOfOrder = ({ json }) => JSON.parse(json).kind

function orderOf({ id, at, json }, now, ids) {
  const { kind: type, facts: stored, ...order } = JSON.parse(json)
  const notes = stored?.map((note) => ({ ...note, type: note.kind }))
  const ageMs = Math.max(0, now - at)
  return {
    ...ids.outward.all(writeOrder({ ...order, type, ageMs, notes })),
    id
  }
}

/** The next page of orders, as they are sent. */
export async function waitingOrders({ db, now, site, ids }) {
  const rows = await queuedOrders(db, site.id).limit(PAGE.orders)
  return rows.map((row) => orderOf(row, now, ids))
}

function auditUndone(copy, row, outcome) {
  const { kind, serial, actorName } = JSON.parse(row.json)
  return recordAudit(copy, {
    actor: { name: copy.controller.name },
    action: 'order.refuse',
    target: serial ?? copy.site.name,
    detail: { order: ORDER_WORDS[kind], askedBy: actorName, outcome }
  })
}

/** Removes the orders that have a result. Those left `areDue` at once if the queue is moving. */
export async function settleOrders(copy, results, { isImport }) {
  const queue = () => copy.db('link_orders').where({ siteId: copy.site.id })
  // After its owner took over, the site is no longer as those orders expected.
  if (isImport) await queue().delete()
  for (const { id, outcome } of results) {
    const undone = outcome !== 'done' && (await queue().where({ id }).first())
    if (undone) await auditUndone(copy, undone, outcome)
    await queue().where({ id }).delete()
  }
  const areWaiting = Boolean(await queue().first('id'))
  return { areWaiting, areDue: areWaiting && results.length > 0 }
}
