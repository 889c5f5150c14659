// An edit that an older controller could not apply is refused, never saved and dropped.
import { conflict } from '#server/platform/http/errors.js'
import { featuresOf } from '../declaration.js'
import {
  FEATURES,
  orderFeature,
  unsupportedUses,
  wordsFor
} from '../messages/features.js'
import { readConfiguration } from '../stored-configuration.js'
import { queuedOrders, typeOfOrder } from './order-queue.js'

export const needsUpgrade = (controller, feature) =>
  `This needs a newer controller (${wordsFor(feature)}). Upgrade Sitewave on ${controller.name} first.`

export function refuseUnsupported(controller, feature) {
  if (featuresOf(controller).has(feature)) return
  throw conflict(needsUpgrade(controller, feature))
}

/** A Map of each use that the site makes of a feature beyond `features`, to that feature. */
async function usesOf({ services, db, site }, features) {
  if (!(await db('sites').where({ id: site.id }).first('id'))) return new Map()
  const configuration = await readConfiguration(services, db, site.id)
  const orders = (await queuedOrders(db, site.id))
    .map((row) => ({ feature: orderFeature(typeOfOrder(row)), at: row.id }))
    .filter(({ feature }) => !features.has(feature))
  const uses = [...unsupportedUses(configuration, features), ...orders]
  return new Map(uses.map((use) => [JSON.stringify(use), use.feature]))
}

/**
 * Runs `write` in the call's transaction, and refuses it if it adds such a use. It compares
 * the site before and after, so no route has to know which features it touches.
 */
export async function guardEdit(call, controller, write) {
  const features = featuresOf(controller)
  if ([...FEATURES].every((feature) => features.has(feature))) return write()
  const before = await usesOf(call, features)
  const result = await write()
  for (const [use, feature] of await usesOf(call, features)) {
    if (!before.has(use)) refuseUnsupported(controller, feature)
  }
  return result
}
