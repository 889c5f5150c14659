// Stores one answer of a controller. Its positions are committed with it, so a page
// counts exactly once, whenever either end stops.
import { setImmediate as nextTurn } from 'node:timers/promises'
import { storeCopy } from '#server/history/telemetry/copy/receive.js'
import { settleOrders } from '../order-queue.js'
import { hasWaitingEdits } from '../pending.js'
import { importConfiguration, importNewFeatures } from './configuration.js'
import { storeDevices } from './devices.js'
import { progressAfter } from './progress.js'
import { prepareTimeline, storeClients, storeEvents } from './timeline.js'

/** Checks and converts the bulk of an answer, with a turn for requests between the steps. */
export async function prepareChanges({ series }, { site, ids }, answer) {
  await nextTurn()
  const timeline = await prepareTimeline({ site, ids }, answer)
  await nextTurn()
  const copied =
    answer.series &&
    (await series.prepareCopy(site.id, answer.series, ids.inward.id))
  await nextTurn()
  return { devices: ids.inward.all(answer.devices), timeline, series: copied }
}

/** Returns the features whose values this end holds, if they have changed. */
function takeConfiguration(copy, mirror, answer, { isImport, pending }) {
  if (isImport) return importConfiguration(copy, answer)
  if (!pending.wantsConfiguration || !answer.configuration) return undefined
  return importNewFeatures(copy, answer, mirror.imported)
}

/**
 * `copy` is `{ services, db, now, site, controller, ids, skewMs }`, in a transaction with the
 * site's lock, and `changes` are from `prepareChanges`. Returns the mirror's new `columns`,
 * and whether there is `more` to exchange at once.
 */
export async function storeAnswer(copy, mirror, answer, { changes, pending }) {
  const { db, site } = copy
  const { devices, timeline, series } = changes
  const isImport = answer.importId !== mirror.importId
  const orders = await settleOrders(copy, answer.orders, { isImport })
  // The controller's list would undo, for a moment, what an order is yet to do.
  const inventory = orders.areWaiting ? undefined : devices.inventory
  await storeDevices(copy, { ...devices, inventory })
  await storeClients(copy, timeline, () => hasWaitingEdits(copy, answer))
  await storeEvents(copy, timeline)
  if (series) await storeCopy(db, series)
  const imported = await takeConfiguration(copy, mirror, answer, {
    isImport,
    pending
  })

  const wasRestored = !isImport && answer.configVersion > site.configVersion
  if (wasRestored) {
    // We are back from a backup, and devices must see our version as a new one.
    const next = { configVersion: answer.configVersion + 1 }
    await db('sites').where({ id: site.id }).update(next)
  }
  const progress = progressAfter(mirror.progress, answer, {
    held: [orders.areWaiting && 'devices', !series && 'series'].filter(Boolean),
    hasSkipped: timeline.hasSkipped
  })
  const isUntaken = pending.edits && pending.edits.tag !== answer.editTag
  const mustWriteAgain = !answer.refusal && (isUntaken || orders.areDue)
  const hasPages = answer.more.timeline || (series && answer.more.series)
  return {
    columns: {
      term: answer.importId,
      editMark: answer.editTag,
      cursor: JSON.stringify(progress),
      importedFeatures: imported && JSON.stringify(imported)
    },
    more: Boolean(hasPages || wasRestored || mustWriteAgain)
  }
}
