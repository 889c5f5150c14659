// The store counts time in slots: whole 10 s steps since the epoch.
export const SLOT_MS = 10_000
export const SLOT_S = SLOT_MS / 1000
export const MINUTE_SLOTS = 6
export const HOUR_SLOTS = 60 * MINUTE_SLOTS
export const DAY_SLOTS = 24 * HOUR_SLOTS

/**
 * Finest first. A tier has one point per `step`, and one row per `window` for
 * each `shard` of that many subjects.
 * Each step is a whole number of the steps before it and fits in the window
 * before it, so one row is all it takes to compute a coarser point.
 */
export const TIERS = [
  {
    level: 0,
    step: 1,
    window: 5 * MINUTE_SLOTS,
    shard: 128,
    kept: 31 * DAY_SLOTS
  },
  {
    level: 1,
    step: 5 * MINUTE_SLOTS,
    window: HOUR_SLOTS,
    shard: 32,
    kept: 31 * DAY_SLOTS
  },
  {
    level: 2,
    step: 30 * MINUTE_SLOTS,
    window: 6 * HOUR_SLOTS,
    shard: 32,
    kept: 400 * DAY_SLOTS
  },
  {
    level: 3,
    step: 2 * HOUR_SLOTS,
    window: DAY_SLOTS,
    shard: 32,
    kept: 400 * DAY_SLOTS
  }
]
export const RAW = TIERS[0]
const FINEST_LONG_TERM = TIERS[2]

/** Which batches each source has delivered; stored like a tier, in one shard. */
export const RECEIPTS = { ...RAW, level: -1, shard: Infinity }

export const SITE_KEY = 0

/** Above the raw tier a site's own series has a row to itself, for sparklines. */
export const shardOf = (tier, key) =>
  tier === RAW ? Math.floor(key / tier.shard) : Math.ceil(key / tier.shard)

export const floorTo = (slot, size) => Math.floor(slot / size) * size
export const ceilTo = (slot, size) => Math.ceil(slot / size) * size

/** The first slot that starts at or after a time. */
export const slotFrom = (ms) => Math.ceil(ms / SLOT_MS)

/** The first slot that a tier still promises to hold. */
export const horizon = (tier, nowMs) =>
  floorTo(nowMs / SLOT_MS - tier.kept, HOUR_SLOTS)

/**
 * A range in ms as the slots that start inside it. An end that is too old for
 * 10 s samples moves to the long-term grid. Both ends move the same way, so
 * adjacent ranges always add up.
 */
export function toSlotRange(fromMs, toMs, nowMs) {
  const detailFrom = horizon(RAW, nowMs)
  const snap = (slot) =>
    slot < detailFrom ? ceilTo(slot, FINEST_LONG_TERM.step) : slot
  const from = slotFrom(fromMs)
  return {
    from: snap(from),
    to: snap(slotFrom(toMs)),
    finest: from < detailFrom ? FINEST_LONG_TERM : RAW
  }
}
