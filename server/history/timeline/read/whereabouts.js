import { MOVES, lastBefore, unpacked } from '../store/rows.js'

async function fromHistory(db, siteId, mac, at) {
  const moves = db('events').where({ siteId, mac }).whereIn('type', MOVES)
  const last = await lastBefore(moves, at)
  if (!last || last.type === 'disconnect') return []
  return [{ mac, deviceId: last.deviceId, ssidId: unpacked(last).data.ssidId }]
}

/** The clients that were connected at `at`, each `{ mac, deviceId, ssidId }`. */
export async function whereaboutsAt(db, siteId, at) {
  const rows = await db('client_presence')
    .where({ siteId })
    .where((either) => either.whereNull('leftAt').orWhere('leftAt', '>=', at))
    .orderBy('mac')
  const present = []
  for (const { mac, deviceId, ssidId, joinedAt } of rows) {
    const hasStayed = joinedAt !== null && joinedAt < at
    if (hasStayed) present.push({ mac, deviceId, ssidId })
    else present.push(...(await fromHistory(db, siteId, mac, at)))
  }
  return present
}
