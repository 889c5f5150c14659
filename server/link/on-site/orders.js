// What a backend asks of a site's devices, and its notes for the timeline.
import { updateDevice } from '#server/inventory/devices.js'
import {
  adoptionChanges,
  dismissClaim,
  forgetDevices
} from '#server/inventory/enrolment.js'
import { NOTE_TYPES } from '../messages/orders.js'
import { PAGE, digestOf } from '../messages/protocol.js'
import { auditLink, updateLinked } from './linked-sites.js'

const REMEMBERED_ORDERS = 2 * PAGE.orders

/** Names a waiting key without giving it away. */
export const claimOf = ({ claimKeyHash }) =>
  claimKeyHash && digestOf(claimKeyHash)

// An answer is for the key that the owner saw waiting, and no later one.
const isSameClaim = (device, order) => claimOf(device) === order.claim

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

const isSupported = ({ type, notes }) =>
  type === 'notes'
    ? notes.every((note) => NOTE_TYPES.includes(note.type))
    : Object.hasOwn(DEVICE_ORDERS, type)

async function carryOut(call, site, order) {
  const { services, db, now, link } = call
  const { type, actorName, serial } = order
  if (type === 'notes') {
    // Dated now, since only now can the change cause anything.
    const about = { siteId: site.id, at: now, actorName }
    return services.timeline.record(
      db,
      order.notes.map(({ type: kind, ...note }) => ({
        ...note,
        kind,
        ...about
      }))
    )
  }
  const device = await db('devices').where({ siteId: site.id, serial }).first()
  await DEVICE_ORDERS[type](call, site, device, order)
  await auditLink(call, {
    site,
    actor: { name: `${actorName} (${link.name})` },
    action: `device.${type}`,
    target: device?.name ?? serial
  })
}

/** Returns each order's result. A backend repeats its orders until it hears back, so each is done only once. */
export async function carryOutOrders(call, site, linked, orders) {
  const done = JSON.parse(linked.doneOrderIds)
  const fresh = orders.filter(
    (one) => isSupported(one) && !done.includes(one.id)
  )
  for (const order of fresh) {
    await carryOut(call, site, order)
    done.push(order.id)
  }
  if (fresh.length > 0) {
    await updateLinked(call.db, site, {
      doneOrderIds: JSON.stringify(done.slice(-REMEMBERED_ORDERS))
    })
  }
  return orders.map(({ id }) => ({
    id,
    outcome: done.includes(id) ? 'done' : 'unsupported'
  }))
}
