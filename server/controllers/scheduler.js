import { HOUR } from '#rules/time.js'
import { createLeases } from './leases.js'
import { canSync, syncOnce } from './sync.js'

const TICK_MS = 500
const FIRST_RETRY_MS = 2000
const LONGEST_RETRY_MS = 30_000
const LONGEST_THROTTLE_MS = HOUR

/** Doubles with each failure. The jitter spreads controllers that failed together. */
export function retryDelayMs(failures, random = Math.random) {
  const delay = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS)
  return delay * (0.75 + random() / 4)
}

/**
 * Syncs each controller that this process holds, on its own schedule, so that
 * none waits for another. The schedule follows the injected clock.
 */
export function createScheduler(services, { sessions, driverOf }) {
  const { db, clock, log } = services
  const leases = createLeases(services)
  const slots = new Map()
  let timer, ticking
  let isStarted = false
  let tickedAt = clock.now()

  const logError = (err) => log.error({ err }, 'Controller sync failed')

  function slotOf(id) {
    if (!slots.has(id)) {
      const stopper = new AbortController()
      slots.set(id, { id, stopper, dueAt: 0, quietUntil: 0, failures: 0 })
    }
    return slots.get(id)
  }

  function planNext(slot, { more, failure }, regularAt) {
    const now = clock.now()
    slot.failures = failure ? slot.failures + 1 : 0
    slot.quietUntil =
      now + Math.min(failure?.retryAfterMs ?? 0, LONGEST_THROTTLE_MS)
    if (failure) slot.dueAt = now + retryDelayMs(slot.failures)
    else slot.dueAt = regularAt
    if (more) enqueue(slot)
  }

  async function run(slot) {
    const stop = slot.stopper.signal
    if (stop.aborted) return
    slot.dueAt = clock.now() + LONGEST_RETRY_MS
    const controller = await db('controllers').where({ id: slot.id }).first()
    if (!controller || !canSync(controller)) return
    const isEdited = controller.revision !== slot.revision
    if (isEdited) Object.assign(slot, { failures: 0, quietUntil: 0 })
    slot.revision = controller.revision
    if (clock.now() < slot.quietUntil) return

    const driver = driverOf(controller)
    const regularAt = clock.now() + driver.syncEveryMs
    const job = { sessions, driver, controller, stop }
    planNext(slot, await syncOnce(services, job), regularAt)
  }

  /** Resolves after a sync that began later than this call. Calls share one. */
  function enqueue(slot) {
    if (slot.waiting) return slot.waiting
    const turn = Promise.resolve(slot.last)
      .then(() => {
        slot.waiting = null
        return run(slot)
      })
      .catch(logError)
      .finally(() => {
        if (slot.last === turn) slot.last = null
      })
    slot.waiting = slot.last = turn
    return turn
  }

  /** Stops syncing a controller, and resolves once its driver has. */
  async function forget(id) {
    const slot = slots.get(id)
    slot?.stopper.abort()
    await Promise.all([sessions.drop(id), slot?.last])
    if (slots.get(id) === slot) slots.delete(id)
  }

  /** Plans that were made before the clock was set back would lie far ahead. */
  function followClock() {
    const now = clock.now()
    const backMs = Math.max(0, tickedAt - now)
    tickedAt = now
    for (const slot of slots.values()) {
      slot.dueAt -= backMs
      slot.quietUntil -= backMs
    }
  }

  async function tick() {
    followClock()
    const before = new Set(slots.keys())
    for (const { id, wakes } of await leases.held()) {
      before.delete(id)
      const slot = slotOf(id)
      const isWoken = wakes !== (slot.wakes ?? wakes)
      const isDue = !slot.last && clock.now() >= slot.dueAt
      slot.wakes = wakes
      if (isWoken || isDue) enqueue(slot)
    }
    for (const id of before) forget(id).catch(logError)
  }

  function keepTicking() {
    if (!isStarted) return
    timer = setTimeout(() => {
      ticking = tick().catch(logError).then(keepTicking)
    }, TICK_MS).unref()
  }

  /** Syncs now and resolves when done, or asks the process that holds it to. */
  async function sync(id) {
    if (isStarted && (await leases.take(id))) return enqueue(slotOf(id))
    await db('controllers').where({ id }).increment('wakes')
  }

  return {
    sync,
    forget,
    wake: (id) => void sync(id).catch(logError),
    /** Only a server syncs; a command that opens the same database does not. */
    start() {
      isStarted = true
      keepTicking()
    },
    async close() {
      const wasStarted = isStarted
      isStarted = false
      clearTimeout(timer)
      await ticking
      await Promise.all([...slots.keys(), ...sessions.ids()].map(forget))
      if (wasStarted) await leases.releaseAll()
    }
  }
}
