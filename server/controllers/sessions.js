import { HOUR } from '#rules/time.js'
import { openConnection } from './connection.js'
import { differentController } from './failures.js'

const DESCRIBE_EVERY_MS = HOUR
const LONGEST_VERSION = 64

// The sealed credentials differ after every successful test.
const keyOf = ({ host, port, fingerprint, credentials }) =>
  JSON.stringify([host, port, fingerprint, credentials])

export const versionOf = ({ version }) =>
  version == null ? null : String(version).slice(0, LONGEST_VERSION)

export const isDifferent = (controller, { identity }) =>
  Boolean(controller?.identity && identity && controller.identity !== identity)

/** This process's driver sessions: one for each controller, so that it signs in once. */
export function createSessions(services, driverOf) {
  const { db, vault, clock } = services
  const entries = new Map()

  function drop(id) {
    const closed = entries.get(id)?.connection.close()
    entries.delete(id)
    return closed
  }

  function keep(controller, entry) {
    drop(controller.id)
    entries.set(controller.id, { ...entry, key: keyOf(controller) })
  }

  function entryOf(controller) {
    if (entries.get(controller.id)?.key !== keyOf(controller)) {
      const driver = driverOf(controller)
      const connection = openConnection(services, {
        ...controller,
        pins: driver.pins
      })
      const session = driver.open({
        services,
        connection,
        traits: JSON.parse(controller.traits),
        credentials: JSON.parse(vault.open(controller.credentials))
      })
      keep(controller, { connection, session })
    }
    return entries.get(controller.id)
  }

  async function describe(controller, entry) {
    const description = await entry.session.describe()
    if (isDifferent(controller, description)) throw differentController()
    const version = versionOf(description)
    if (version !== controller.version) {
      await db('controllers').where({ id: controller.id }).update({ version })
    }
    entry.describedAt = clock.now()
  }

  /** After an outage it may have been upgraded or replaced, so it is asked again. */
  async function use(controller, work) {
    const entry = entryOf(controller)
    try {
      await entry.connection.checkReach()
      const isFresh = clock.now() - entry.describedAt < DESCRIBE_EVERY_MS
      if (!isFresh) await describe(controller, entry)
      return await work(entry.session)
    } catch (error) {
      entry.describedAt = undefined
      throw error
    }
  }

  return {
    use,
    drop,
    /** Takes over the session with which a test has just signed in. */
    adopt: (controller, { connection, session }) =>
      keep(controller, { connection, session, describedAt: clock.now() }),
    ids: () => [...entries.keys()]
  }
}
