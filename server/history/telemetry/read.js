import { Buckets } from './buckets.js'
import { identityOf } from './catalog.js'
import { KINDS } from './kinds.js'
import { presentSeries } from './present.js'
import { scan } from './scan.js'
import { planBuckets } from './steps.js'
import { toSlotRange } from './tiers.js'

export const DEFAULT_POINTS = 400

/** One subject's series between two times, in at most `maxPoints` buckets. */
export async function read(store, query) {
  const {
    siteId,
    subject,
    maxPoints = DEFAULT_POINTS,
    timezone = 'UTC'
  } = query
  const kind = KINDS[subject.kind]
  const identity = identityOf(kind, subject.key)
  const range = toSlotRange(query.from, query.to, store.clock.now())
  const { step, edges, tier } = planBuckets(range, maxPoints, timezone)

  const found = await scan(store, siteId, range, tier, { kind, identity })
  const buckets = new Buckets(kind, edges)
  for (const segment of found.segments) buckets.addSegment(segment, found.key)
  buckets.addInbox(found.inbox, identity)

  return presentSeries({ subject, range, step, timezone, buckets })
}
