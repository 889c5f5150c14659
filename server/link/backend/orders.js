// What a write at the backend leaves for a linked site's controller to do.
import { PAGE } from '#server/link/on-site/protocol.js'

// No key's hash has a space, so a controller cannot make its device call us instead.
export const storedClaim = (deviceId, claim) => claim && `${deviceId} ${claim}`

export const waitingOrders = (db, siteId) =>
  db('link_orders').where({ siteId }).orderBy('position').limit(PAGE.orders)

export const presentOrder = ({ id, at, json }, now) => ({
  ...JSON.parse(json),
  id,
  ageMs: Math.max(0, now - at)
})
