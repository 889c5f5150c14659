// A router or a switch can cut other devices off while it still reaches the server itself.
// So it may keep a change to its wiring or its firewall only once they have been heard again.
import { SECOND } from '#rules/time.js'
import { deviceNames } from '#server/inventory/devices.js'

// As in the agent: until then, the old settings may be what works.
const SETTLE_MS = 15 * SECOND

/** An access point with one cable has nothing behind it. */
async function carriesOthers({ db, live }, { id, type }) {
  if (type !== 'ap') return true
  const state = await live.device(db, id)
  return state?.ports.filter(({ up }) => up).length > 1
}

/** The name of a device that was in contact when the caller's trial began, and not since. */
export async function awaitedDevice(services, device, { rewiredS }) {
  if (rewiredS === null || !(await carriesOthers(services, device))) return null
  const { db, live, clock } = services
  const changedAt = clock.now() - rewiredS * SECOND
  const ids = await live.fallenSilent(db, device.siteId, {
    onlineAt: changedAt,
    unheardAfter: changedAt + SETTLE_MS
  })
  const id = ids.find((other) => other !== device.id)
  return id && (await deviceNames(db, device.siteId)).get(id)
}
