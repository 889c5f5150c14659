// What a write at the backend leaves for a linked site's controller to do.
import { randomUUID } from 'node:crypto'
import { PAGE } from '#server/link/on-site/protocol.js'

/** True for a site whose devices, events and series are a copy of a controller's. */
export const isMirrored = (site) =>
  Boolean(site.controllerId && site.mirroredAt)

/** Queues an order in the call's transaction. server/link/on-site/orders.js carries it out. */
export const queueOrder = ({ db, site, user, now }, order) =>
  db('link_orders').insert({
    id: randomUUID(),
    siteId: site.id,
    at: now,
    json: JSON.stringify({ ...order, actorName: user.name })
  })

// No key's hash has a space, so a controller cannot make its device call us instead.
export const storedClaim = (deviceId, claim) => claim && `${deviceId} ${claim}`

/** Passes `kind` (adopt, dismiss, restart or forget) on, if the device is a linked controller's. */
export async function orderDevice(call, kind, { id, serial, claimKeyHash }) {
  if (!isMirrored(call.site)) return
  const claim = claimKeyHash?.split(' ')[1] ?? null
  await queueOrder(call, { kind, deviceId: id, serial, claim })
}

export const waitingOrders = (db, siteId) =>
  db('link_orders').where({ siteId }).orderBy('position').limit(PAGE.orders)

export const presentOrder = ({ id, at, json }, now) => ({
  ...JSON.parse(json),
  id,
  ageMs: Math.max(0, now - at)
})
