// One sync of one site, on site: take the backend's edits, answer with our changes.
import { randomUUID } from 'node:crypto'
import { forgetEquipmentAsClients } from '#server/history/live/own-equipment.js'
import { ApiError, invalid } from '#server/platform/http/errors.js'
import { DECLARATION } from '../declaration.js'
import { configurationSchema } from '../messages/configuration.js'
import { mergeConfigurations } from '../messages/features.js'
import {
  changeConfiguration,
  readConfiguration
} from '../stored-configuration.js'
import { isOfOtherHistory, readChanges } from './changes.js'
import {
  auditLink,
  claimSite,
  lockOfferedSite,
  updateLinked
} from './linked-sites.js'
import { carryOutOrders } from './orders.js'

const UNSAVED = "They could not be saved. The controller's log has the cause."

async function takeEdits(call, site, { tag, features, configuration }) {
  const { value: given, error } = configurationSchema.validate(configuration)
  if (error) throw invalid({ configuration: error.message })
  // Devices would take an old version number for one that they have applied.
  if (given.version < site.configVersion) return
  await changeConfiguration(call, site.id, (own) =>
    mergeConfigurations(own, given, new Set(features))
  )
  // The backend may not have heard yet that a client was one of the site's devices.
  await forgetEquipmentAsClients(call.db, site.id)
  await updateLinked(call.db, site, { editMark: tag })
  if (given.version === site.configVersion) return
  await auditLink(call, { site, action: 'site.update', target: site.name })
}

/** Takes the orders and the edits, or neither. History goes up even if they fail. */
async function takeWrites(call, site, linked) {
  const { orders, edits } = call.body
  if (orders.length === 0 && !edits) return {}
  try {
    return await call.db.transaction(async (db) => {
      const inside = { ...call, db }
      const results = await carryOutOrders(inside, site, linked, orders)
      // Edits leave out what the backend takes us to have. If it is wrong, it sends them again.
      if (edits?.previousTag === linked.editTag) {
        await takeEdits(inside, site, edits)
      }
      return { orders: results }
    })
  } catch (err) {
    if (err instanceof ApiError) return { refusal: err.message }
    call.services.log.error({ err }, "A backend's edits could not be saved")
    return { refusal: UNSAVED }
  }
}

/** From now on only the backend that makes this import may write. */
async function startImport({ db }, site) {
  await updateLinked(db, site, { term: randomUUID(), editMark: null })
  return {}
}

export async function exchange(call) {
  const { services, db, body, now } = call
  const site = await lockOfferedSite(db, call.params.id)
  const linked = await claimSite(call, site)
  if (await isOfOtherHistory(db, linked, body)) return { startAgain: true }

  const isImport = !linked.importId || linked.importId !== body.importId
  const outcome = await (isImport ? startImport : takeWrites)(
    call,
    site,
    linked
  )
  const state = await db('linked_sites')
    .join('sites', 'sites.id', 'siteId')
    .where({ siteId: site.id })
    .first('term as importId', 'editMark as editTag')
    .select('historyId', 'configVersion')
  return {
    now,
    declarationTag: DECLARATION.tag,
    ...state,
    ...outcome,
    ...((isImport || body.wantsConfiguration) && {
      configuration: await readConfiguration(services, db, site.id),
      features: DECLARATION.features
    }),
    ...(await readChanges(db, site.id, body, {
      // An order changes the backend's copy at once, and may not come true here.
      allDevices: isImport || body.orders.length > 0
    }))
  }
}
