import { DAY } from '#rules/time.js'
import { groupBy } from '#server/platform/collections.js'
import { selectMany } from '#server/platform/db/bulk.js'
import { during, quickReturnsOf } from '../store/rows.js'

// How often in a day a client must come straight back, after a drop or a roam.
const TIMES_A_DAY = { dropping: 5, bouncing: 6 }

/** The flag that a client's events, in order, earn in any 24 hours of them. */
export function flagOf(events) {
  const isHabit = ([flag, times]) =>
    events
      .filter(({ remark }) => remark === flag)
      .some(({ at }, index, all) => all[index + times - 1]?.at - at <= DAY)
  return Object.entries(TIMES_A_DAY).find(isHabit)?.[0] ?? null
}

/** Map of MAC to 'dropping' or 'bouncing', for the last 24 hours. */
export async function readFlags(db, siteId, now) {
  const lastDay = during(quickReturnsOf(db, siteId), {
    from: now - DAY,
    to: now
  })
  const returns = await selectMany(lastDay, ['at', 'mac', 'remark'])
  returns.sort((a, b) => a.at - b.at)
  const flags = new Map()
  for (const [mac, events] of groupBy(returns, (event) => event.mac)) {
    const flag = flagOf(events)
    if (flag) flags.set(mac, flag)
  }
  return flags
}
