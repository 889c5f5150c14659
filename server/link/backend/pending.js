// What has been done to a site here that its controller has not confirmed.
import { declarationOf } from '../declaration.js'
import { withoutUnchosen } from '../messages/features.js'
import { digestOf } from '../messages/protocol.js'
import { RESOURCES, readConfiguration } from '../stored-configuration.js'
import { sharedWith } from './mirror/configuration.js'
import { waitingOrders } from './order-queue.js'

const LARGE_SECTION_CHARACTERS = 64_000

/** Null if the site has been removed, or has left this controller. */
export const lockSite = (db, { id, controllerId }) =>
  db('sites').where({ id, controllerId }).forNoKeyUpdate().first()

/**
 * Changes with every edit of the site, since every edit is audited, and with an upgrade
 * of the controller, which may now take what it had ignored.
 */
async function editStateOf({ db, site, controller }) {
  const latest = await db('audit_events')
    .where({ siteId: site.id })
    .max({ id: 'id' })
    .first()
  return `${site.configVersion}.${latest.id}.${digestOf(declarationOf(controller).tag)}`
}

// An edit tag is that state, and then the digests of the large sections.
const splitTag = (tag) => tag?.split(' ') ?? []

export const hasWaitingEdits = async (copy, { editTag }) =>
  splitTag(editTag)[0] !== (await editStateOf(copy))

/**
 * Drops the large sections, such as domain lists, that the controller has, so that an
 * edit does not send them again. Returns the digests of all large ones.
 */
function omitHeld(configuration, controller, heldDigests) {
  const digests = []
  for (const [section, { references }] of Object.entries(RESOURCES)) {
    const text = JSON.stringify(configuration[section] ?? [])
    if (references || text.length <= LARGE_SECTION_CHARACTERS) continue
    digests.push(digestOf([section, declarationOf(controller).tag, text]))
    if (heldDigests.includes(digests.at(-1))) delete configuration[section]
  }
  return digests
}

async function readEdits(copy, mirror, hasOrders) {
  const { services, db, site, controller, ids } = copy
  const state = await editStateOf(copy)
  const [heldState, ...heldDigests] = splitTag(mirror.editTag)
  if (state === heldState && !hasOrders) return undefined
  const configuration = withoutUnchosen(
    await readConfiguration(services, db, site.id),
    mirror.imported
  )
  const digests = omitHeld(configuration, controller, heldDigests)
  return {
    tag: [state, ...digests].join(' '),
    previousTag: mirror.editTag,
    features: [...mirror.imported],
    configuration: ids.outward.all(configuration)
  }
}

/** `{ orders, edits, wantsConfiguration }` of an exchange's request, as of one moment. */
export async function readPending({ services, controller }, given, mirror) {
  if (!mirror.importId) return {}
  return services.db.transaction(async (db) => {
    const site = await lockSite(db, given)
    if (!site) return {}
    const now = services.clock.now()
    const copy = { services, db, now, site, controller, ids: mirror.ids }
    const orders = await waitingOrders(copy)
    return {
      orders,
      edits: await readEdits(copy, mirror, orders.length > 0),
      wantsConfiguration: sharedWith(declarationOf(controller).features).some(
        (feature) => !mirror.imported.has(feature)
      )
    }
  })
}
