// What a backend asks of a site's devices, and its notes for the timeline.
import Joi from 'joi'
import { id, mac } from '#rules/schemas/common.js'
import { updateDevice } from '#server/inventory/devices.js'
import {
  adoptionChanges,
  dismissClaim,
  forgetDevices
} from '#server/inventory/enrolment.js'
import { auditLink, updateLinked } from './linked-sites.js'
import { PAGE, digestOf } from './protocol.js'

const REMEMBERED_ORDERS = 2 * PAGE.orders

/** Names a waiting key without giving it away. */
export const claimOf = ({ claimKeyHash }) =>
  claimKeyHash && digestOf(claimKeyHash)

// An answer is for the key that the owner saw waiting, and no later one.
const isSameClaim = (device, order) => claimOf(device) === (order.claim ?? null)

async function adopt(call, site, device, order) {
  if (!device) {
    return call.db('devices').insert({
      id: order.deviceId,
      siteId: site.id,
      serial: order.serial,
      adoption: 'reserved',
      createdAt: call.now
    })
  }
  if (!isSameClaim(device, order)) return
  const changes = adoptionChanges(device, call.now)
  if (changes) await updateDevice(call, device, changes)
}

const DEVICE_ORDERS = {
  adopt,
  dismiss: (call, site, device, order) =>
    device && isSameClaim(device, order) && dismissClaim(call, device),
  forget: (call, site, device) =>
    device && forgetDevices(call, { id: device.id }),
  // Dated when it was asked for, so that one held up by an outage lapses.
  restart: (call, site, device, { ageMs }) =>
    device &&
    updateDevice(call, device, {
      command: 'restart',
      commandAt: call.now - ageMs
    })
}

const forNotes = (ifNotes, otherwise) =>
  Joi.when('kind', { is: 'notes', then: ifNotes, otherwise })

export const orderSchema = Joi.object({
  id: id.required(),
  kind: Joi.valid('notes', ...Object.keys(DEVICE_ORDERS)).required(),
  ageMs: Joi.number().integer().min(0).required(),
  actorName: Joi.string().max(256).required(),
  facts: forNotes(Joi.array().items(Joi.object()).required(), Joi.forbidden()),
  serial: forNotes(Joi.forbidden(), mac.required()),
  deviceId: forNotes(Joi.forbidden(), id.required()),
  claim: Joi.string().max(64).allow(null)
})

async function carryOut(call, site, order) {
  const { services, db, now, link } = call
  const { kind, actorName, serial } = order
  if (kind === 'notes') {
    // Dated now, since only now can the change cause anything.
    const about = { siteId: site.id, at: now, actorName }
    const facts = order.facts.map((fact) => ({ ...fact, ...about }))
    return services.timeline.record(db, facts)
  }
  const device = await db('devices').where({ siteId: site.id, serial }).first()
  await DEVICE_ORDERS[kind](call, site, device, order)
  await auditLink(call, {
    site,
    actor: { name: `${actorName} (${link.name})` },
    action: `device.${kind}`,
    target: device?.name ?? serial
  })
}

/** A backend repeats its orders until it hears back, so each is done only once. */
export async function carryOutOrders(call, site, linked, orders) {
  const done = JSON.parse(linked.doneOrderIds)
  const fresh = orders.filter((order) => !done.includes(order.id))
  if (fresh.length === 0) return
  for (const order of fresh) await carryOut(call, site, order)
  const ids = [...done, ...fresh.map((order) => order.id)]
  await updateLinked(call.db, site, {
    doneOrderIds: JSON.stringify(ids.slice(-REMEMBERED_ORDERS))
  })
}
