// Stores one answer of a controller. Its cursor is committed with it, so a page
// counts exactly once, whenever either end stops.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { recordAudit } from '#server/accounts/audit/record.js'
import { writeConfiguration } from '#server/link/on-site/configuration.js'
import { storeCopy } from '#server/history/telemetry/copy/receive.js'
import { storeClients, storeEvents, takeHistory } from './history.js'
import { storeState } from './state.js'

/** Checks and converts the bulk of an answer, with a turn for requests between the steps. */
export async function prepareChanges({ db, series }, { site, ids }, changes) {
  await nextTurn()
  const history = await takeHistory({ db, site, ids }, changes)
  await nextTurn()
  const copied = await series.prepareCopy(
    site.id,
    changes.series,
    ids.inward.id
  )
  await nextTurn()
  return { state: changes.state, history, series: copied }
}

async function importConfiguration(copy, configuration) {
  const { db, site, controller, ids, now } = copy
  await writeConfiguration(copy, site.id, ids.inward.all(configuration))
  await db('sites').where({ id: site.id }).update({ mirroredAt: now })
  if (!site.mirroredAt) return
  await recordAudit(copy, {
    actor: { name: controller.name },
    action: 'site.import',
    target: site.name,
    detail: { controller: controller.name }
  })
}

/** Removes the orders that are settled, and says whether any is left. */
async function settleOrders({ db, site }, answer, sentOrders) {
  const waiting = () => db('link_orders').where({ siteId: site.id })
  // After its owner took over, the site is no longer as those orders expected.
  if (answer.configuration) await waiting().delete()
  else if (sentOrders.length > 0) {
    await waiting().where('position', '<=', sentOrders.at(-1).position).delete()
  }
  return Boolean(await waiting().first('id'))
}

/**
 * `copy` is `{ services, db, now, site, controller, ids, skewMs }`, in a transaction
 * with the site's lock, and `changes` are from `prepareChanges`. Returns the `cursor`
 * to store, and whether it is `behind`.
 */
export async function storeAnswer(copy, answer, { changes, pending, cursor }) {
  const { db, site } = copy
  const { configuration, configVersion } = answer
  const hasOrders = await settleOrders(copy, answer, pending.orders)
  const isUntaken = pending.edits && pending.edits.mark !== answer.editMark
  // The controller's list would undo, for a moment, what an order is yet to do.
  if (!hasOrders) await storeState(copy, changes.state)
  await storeClients(copy, changes.history)
  await storeEvents(copy, changes.history)
  await storeCopy(db, changes.series)

  const wasRestored = !configuration && configVersion > site.configVersion
  if (configuration) await importConfiguration(copy, configuration)
  if (wasRestored) {
    // We are back from a backup, and devices must see our version as a new one.
    const next = { configVersion: configVersion + 1 }
    await db('sites').where({ id: site.id }).update(next)
  }
  return {
    cursor: {
      ...answer.cursor,
      ...(hasOrders && { digests: cursor?.digests ?? {} })
    },
    behind: Boolean(hasOrders || wasRestored || isUntaken)
  }
}
