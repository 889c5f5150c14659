// What has been done to a site here that its controller has not confirmed.
import { readConfiguration } from '#server/link/on-site/configuration.js'
import { digestOf } from '#server/link/on-site/protocol.js'
import { readShared } from '#server/link/on-site/shared-settings.js'
import { resources } from '#server/network/index.js'
import { waitingOrders } from './orders.js'

const LARGE_TABLE_CHARACTERS = 64_000

/** Null if the site has been removed, or has left this controller. */
export const lockSite = (db, { id, controllerId }) =>
  db('sites').where({ id, controllerId }).forNoKeyUpdate().first()

/** Changes with every edit of the site, since every edit is audited. */
async function editCountOf(db, site) {
  const latest = await db('audit_events')
    .where({ siteId: site.id })
    .max({ id: 'id' })
    .first()
  return `${site.configVersion}.${latest.id}`
}

/**
 * Drops the large tables, such as domain lists, that the controller has, so that an
 * edit does not send and write them again. Returns the digests of all large ones.
 */
function omitHeld(tables, heldDigests) {
  const digests = []
  for (const { table, references } of resources) {
    const isLarge =
      JSON.stringify(tables[table]).length > LARGE_TABLE_CHARACTERS
    if (references || !isLarge) continue
    digests.push(digestOf([table, tables[table]]))
    if (heldDigests.includes(digests.at(-1))) delete tables[table]
  }
  return digests
}

/** `{ orders, edits }` as of one moment. The controller hands back the `mark` of the edits that it took. */
export async function readPending({ services, controller }, given, mirror) {
  if (!mirror.term) return { orders: [] }
  return services.db.transaction(async (db) => {
    const site = await lockSite(db, given)
    if (!site) return { orders: [] }
    const orders = await waitingOrders(db, site.id)
    const count = await editCountOf(db, site)
    const [heldCount, ...heldDigests] = mirror.editMark?.split(' ') ?? []
    if (count === heldCount && orders.length === 0) return { orders }

    const configuration = await readConfiguration(services, db, site.id)
    const digests = omitHeld(configuration.resources, heldDigests)
    const edits = {
      after: mirror.editMark,
      mark: [count, ...digests].join(' '),
      configuration: mirror.ids.outward.all(configuration),
      shared: await readShared(services, db, controller)
    }
    return { orders, edits }
  })
}
