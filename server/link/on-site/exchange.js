// One sync of one site, on site: take the backend's edits, answer with our changes.
import { randomUUID } from 'node:crypto'
import Joi from 'joi'
import {
  cursorSchema,
  firstCursor,
  isOfOtherHistory,
  readChanges
} from './changes.js'
import { readConfiguration, writeConfiguration } from './configuration.js'
import {
  auditLink,
  claimSite,
  lockOfferedSite,
  updateLinked
} from './linked-sites.js'
import { carryOutOrders, orderSchema } from './orders.js'
import { PAGE, editMarkSchema } from './protocol.js'
import { writeShared } from './shared-settings.js'

export const exchangeSchema = Joi.object({
  term: Joi.string().max(36).allow(null).required(),
  cursor: cursorSchema.allow(null).required(),
  orders: Joi.array().items(orderSchema).max(PAGE.orders).default([]),
  edits: Joi.object({
    after: editMarkSchema.allow(null).required(),
    mark: editMarkSchema.required(),
    configuration: Joi.object().required(),
    shared: Joi.object().required()
  })
})

async function takeEdits(call, site, { mark, configuration, shared }) {
  // Devices would take an old version number for one that they have applied.
  if (configuration.version < site.configVersion) return
  await writeShared(call, shared)
  await writeConfiguration(call, site.id, configuration)
  await updateLinked(call.db, site, { editMark: mark })
  if (configuration.version === site.configVersion) return
  await auditLink(call, { site, action: 'site.update', target: site.name })
}

/** From now on only a backend that knows the new term may write. */
async function handOver({ services, db }, site) {
  await updateLinked(db, site, { term: randomUUID(), editMark: null })
  return readConfiguration(services, db, site.id)
}

export async function exchange(call) {
  const { db, body, now } = call
  const site = await lockOfferedSite(db, call.params.id)
  const linked = await claimSite(call, site)
  if (body.cursor && (await isOfOtherHistory(db, linked, body.cursor))) {
    return { startAgain: true }
  }

  let configuration
  if (linked.term && linked.term === body.term) {
    await carryOutOrders(call, site, linked, body.orders)
    // Edits leave out what the backend takes us to have. If it is wrong, it sends them again.
    if (body.edits?.after === linked.editMark)
      await takeEdits(call, site, body.edits)
  } else {
    configuration = await handOver(call, site)
  }
  const standing = await db('linked_sites')
    .join('sites', 'sites.id', 'siteId')
    .where({ siteId: site.id })
    .first('term', 'editMark', 'configVersion')
  const cursor = body.cursor ?? (await firstCursor(db, linked))
  // An order changes the backend's copy at once, and may not come true here.
  const isInDoubt = configuration || body.orders.length > 0
  const page = await readChanges(db, site.id, {
    ...cursor,
    ...(isInDoubt && { digests: {} })
  })
  return { ...standing, ...page, configuration, now }
}
