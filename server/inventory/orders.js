// What a write at the backend leaves for a linked site's controller to do.
import { randomUUID } from 'node:crypto'

/** True for a site whose devices, events and series are a copy of a controller's. */
export const isMirrored = (site) =>
  Boolean(site.controllerId && site.mirroredAt)

/** Queues an order in the call's transaction. The link delivers it. */
export const queueOrder = ({ db, site, user, now }, order) =>
  db('link_orders').insert({
    id: randomUUID(),
    siteId: site.id,
    at: now,
    json: JSON.stringify({ ...order, actorName: user.name })
  })

/** Passes `kind` (adopt, dismiss, restart or forget) on, if the device is a linked controller's. */
export async function orderDevice(call, kind, { id, serial, claimKeyHash }) {
  if (!isMirrored(call.site)) return
  const claim = claimKeyHash?.split(' ')[1] ?? null
  await queueOrder(call, { kind, deviceId: id, serial, claim })
}
