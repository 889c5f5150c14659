// What the report path would otherwise work out for every report. None of it has to
// agree between processes: a version of a configuration never changes, the size is a hint,
// a site's equipment is soon read again, and a device is known to need nothing only for the very same inputs.
import { LRUCache } from 'lru-cache'
import { MINUTE, SECOND } from '#rules/time.js'
import { equipmentOf } from '#server/history/live/own-equipment.js'
import { siteConfiguration } from '#server/network/configuration.js'
import { digest } from './names.js'

const MOST_SITES = 2000
const MOST_DEVICES = 20_000
const FLEET_SIZE_LIFETIME_MS = MINUTE
const EQUIPMENT_LIFETIME_MS = 20 * SECOND

const markOf = (equipment) => digest(JSON.stringify(equipment))

const cachesByServer = new WeakMap()

async function countAdopted({ db }) {
  const [{ count }] = await db('devices')
    .where({ adoption: 'adopted' })
    .count({ count: '*' })
  return Number(count)
}

function cachesOf(services) {
  if (!cachesByServer.has(services)) {
    cachesByServer.set(services, {
      configurations: new LRUCache({ max: MOST_SITES }),
      equipment: new LRUCache({ max: MOST_SITES }),
      settled: new LRUCache({ max: MOST_DEVICES }),
      fleet: new LRUCache({
        max: 1,
        ttl: FLEET_SIZE_LIFETIME_MS,
        fetchMethod: () => countAdopted(services)
      })
    })
  }
  return cachesByServer.get(services)
}

/** A digest of a site's equipment, at most a few reports old. */
export async function equipmentMarkOf(services, site) {
  const { equipment } = cachesOf(services)
  const turn = Math.floor(services.clock.now() / EQUIPMENT_LIFETIME_MS)
  if (equipment.get(site.id)?.turn !== turn) {
    const mark = markOf(await equipmentOf(services.db, site.id))
    equipment.set(site.id, { turn, mark })
  }
  return equipment.get(site.id).mark
}

export async function configurationOf(services, site) {
  const { configurations } = cachesOf(services)
  const cached = configurations.get(site.id)
  const mark = await equipmentMarkOf(services, site)
  if (
    cached?.version >= site.configVersion &&
    markOf(cached.equipment) === mark
  )
    return cached
  const configuration = await siteConfiguration(services, services.db, site.id)
  configurations.set(site.id, configuration)
  return configuration
}

/** Device id to a digest of the inputs with which it last needed nothing. */
export const settledDevices = (services) => cachesOf(services).settled

export const fleetSize = (services) => cachesOf(services).fleet.fetch('size')
