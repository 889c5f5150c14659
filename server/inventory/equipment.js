import { MINUTE } from '#rules/time.js'
import { fixedQuery } from '#server/platform/db/fixed.js'
import { hashToken } from '#server/platform/db/tokens.js'
import { enrol } from './enrolment.js'

const WAITING_REFRESH_MS = MINUTE

// A restart asked of an offline device must not strike days later.
const COMMAND_LIFETIME_MS = 5 * MINUTE

const deviceWithKey = fixedQuery((db, keyHash) =>
  db('devices')
    .join('sites', 'sites.id', 'devices.siteId')
    .where({ keyHash })
    .orWhere({ claimKeyHash: keyHash })
    .select('devices.*', 'configVersion', 'probeHost')
)

const textOf = (features) => (features ? JSON.stringify(features) : null)

/** What drivers need of the inventory. `recordEvents(trx, events)` writes to the timeline. */
export function createEquipment({ db, clock, recordEvents }) {
  const deviceRow = (id, query = db) => query('devices').where({ id })

  /**
   * The device that holds `key`, `{ forgotten }`, or null for a key never seen.
   * A new key of a known serial is not `approved`.
   */
  async function identify(key) {
    const keyHash = hashToken(key)
    const [row] = await deviceWithKey(db, keyHash)
    if (!row) {
      const forgotten = await db('forgotten_keys').where({ keyHash }).first()
      return forgotten ? { forgotten: true } : null
    }
    const { configVersion, probeHost, ...device } = row
    return {
      device: { ...device, features: JSON.parse(device.features) },
      site: { id: device.siteId, configVersion, probeHost },
      approved: device.keyHash === keyHash
    }
  }

  async function noteWaiting(device) {
    const now = clock.now()
    if (now - device.waitingSeenAt < WAITING_REFRESH_MS) return
    await deviceRow(device.id).update({ waitingSeenAt: now })
  }

  async function noteUpdating(device, updating) {
    if (Boolean(device.updating) === updating) return
    await deviceRow(device.id).update({ updating })
  }

  /**
   * Stores how a device says it fared with the site configuration. Resolves with whether that
   * is news. Only a `newFailure` goes on the timeline, not one that still stands.
   */
  async function noteConfiguration(device, outcome) {
    const appliedVersion = outcome.appliedVersion ?? 0
    const failedVersion = outcome.failedVersion ?? 0
    const features = textOf(outcome.features)
    const { newFailure } = outcome
    if (
      appliedVersion === device.appliedVersion &&
      failedVersion === device.failedVersion &&
      features === textOf(device.features)
    ) {
      return false
    }

    const at = clock.now()
    const failure = outcome.failure ?? null
    await db.transaction(async (trx) => {
      await trx('sites')
        .where({ id: device.siteId })
        .forNoKeyUpdate()
        .first('id')
      await deviceRow(device.id, trx).update({
        appliedVersion,
        failedVersion,
        failure,
        features,
        ...(newFailure && { failedAt: at })
      })
      if (!newFailure && appliedVersion <= device.appliedVersion) return
      await recordEvents(trx, [
        {
          siteId: device.siteId,
          deviceId: device.id,
          at,
          kind: 'deploy',
          outcome: newFailure ? 'failed' : 'applied',
          reason: newFailure ?? null
        }
      ])
    })
    return true
  }

  /** The command waiting for a device, handed out once. */
  async function takeCommand({ id, command, commandAt }) {
    if (!command) return null
    const taken = await deviceRow(id)
      .where({ command })
      .update({ command: null })
    const isFresh = clock.now() - commandAt < COMMAND_LIFETIME_MS
    return taken && isFresh ? command : null
  }

  return {
    enrol: (request) =>
      db.transaction((trx) => enrol({ db: trx, now: clock.now() }, request)),
    identify,
    noteWaiting,
    noteUpdating,
    noteConfiguration,
    takeCommand
  }
}
