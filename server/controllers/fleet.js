// The built-in controller: what its driver needs to know to answer a device that calls.
// None of its caches has to agree between processes. A version of a configuration never
// changes, what has no version is soon read again, and the fleet's size is a hint.
import { hash } from 'node:crypto'
import { LRUCache } from 'lru-cache'
import { MINUTE, SECOND } from '#rules/time.js'
import { equipmentOf } from '#server/history/live/own-equipment.js'
import { deviceNames } from '#server/inventory/devices.js'
import { siteConfiguration } from '#server/network/configuration.js'
import { authorizedKeys } from '#server/network/ssh-keys.js'
import { countRows } from '#server/platform/db/schema.js'

const MOST_SITES = 2000
const SIZE_LIFETIME_MS = MINUTE
const UNVERSIONED_LIFETIME_MS = 20 * SECOND
// As in the agent: until then, the old settings may be what works.
const SETTLE_MS = 15 * SECOND

/** These two change without a new version of the site configuration. */
const digestOf = ({ equipment, sshKeys }) =>
  hash('sha256', JSON.stringify([equipment, sshKeys]))

export function createFleet({ db, clock, vault, live }) {
  const configurations = new LRUCache({ max: MOST_SITES })
  const digests = new LRUCache({ max: MOST_SITES })
  const sizes = new LRUCache({
    max: 1,
    ttl: SIZE_LIFETIME_MS,
    fetchMethod: () => countRows(db('devices').where({ adoption: 'adopted' }))
  })

  async function unversionedDigest({ id }) {
    const turn = Math.floor(clock.now() / UNVERSIONED_LIFETIME_MS)
    if (digests.get(id)?.turn === turn) return digests.get(id).digest
    const site = await db('sites').where({ id }).first()
    const digest = digestOf({
      equipment: await equipmentOf(db, id),
      sshKeys: site && (await authorizedKeys(db, site))
    })
    digests.set(id, { turn, digest })
    return digest
  }

  /** Differs when `configurationOf(site)` would, at most a few reports late. */
  const revisionOf = async (site) =>
    `${site.configVersion} ${await unversionedDigest(site)}`

  async function configurationOf(site) {
    const cached = configurations.get(site.id)
    const digest = await unversionedDigest(site)
    if (cached?.version >= site.configVersion && digestOf(cached) === digest)
      return cached
    const configuration = await siteConfiguration({ vault }, db, site.id)
    configurations.set(site.id, configuration)
    return configuration
  }

  /** An access point with one cable has nothing behind it. */
  async function carriesOthers({ id, type }) {
    if (type !== 'ap') return true
    const state = await live.device(db, id)
    return state?.ports.filter(({ up }) => up).length > 1
  }

  /**
   * A router or a switch can cut other devices off while it still reaches the server itself.
   * Names one that was in contact when `device` was rewired, `rewiredS` ago, and not since.
   */
  async function awaitedDevice(device, rewiredS) {
    if (rewiredS === null || !(await carriesOthers(device))) return null
    const changedAt = clock.now() - rewiredS * SECOND
    const ids = await live.fallenSilent(db, device.siteId, {
      onlineAt: changedAt,
      unheardAfter: changedAt + SETTLE_MS
    })
    const id = ids.find((other) => other !== device.id)
    return id && (await deviceNames(db, device.siteId)).get(id)
  }

  return {
    revisionOf,
    configurationOf,
    awaitedDevice,
    size: () => sizes.fetch('size'),
    stableStateOf: (device) => live.stableDriverState(db, device.id)
  }
}
