import { normalizeMac } from '#rules/mac.js'
import { notFound } from '#server/platform/http/errors.js'

export const clientLabel = ({ name, hostname, mac }) => name ?? hostname ?? mac

/** By MAC, the labels of those of `macs` that the site has seen. */
export async function clientLabels(db, siteId, macs) {
  const rows = await db('clients')
    .where({ siteId })
    .whereIn('mac', macs)
    .select('mac', 'name', 'hostname')
  return new Map(rows.map((row) => [row.mac, clientLabel(row)]))
}

const unknownClient = () =>
  notFound('This site has not seen a client with this MAC address')

/** The path's :mac, which may come in any spelling. */
export function macInPath({ params }) {
  const mac = normalizeMac(params.mac)
  if (!mac) throw unknownClient()
  return mac
}

/** The row of the client that the path names. */
export async function findClient(call) {
  const row = await call
    .db('clients')
    .where({ siteId: call.site.id, mac: macInPath(call) })
    .first()
  if (!row) throw unknownClient()
  return row
}
