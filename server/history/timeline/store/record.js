import { insertRows } from '#server/platform/db/bulk.js'
import { groupBy } from '#server/platform/collections.js'
import { recordAssociations } from './associations.js'
import { recordRefusals } from './refusals.js'
import { packed, rowOf } from './rows.js'

const WAN_TYPES = { up: 'wanUp', degraded: 'wanDegraded', down: 'wanDown' }

const GROUPS = {
  joined: 'moves',
  left: 'moves',
  revised: 'moves',
  refused: 'refusals'
}

function plainRow(fact) {
  // It explains drops, but is no event of its own.
  if (fact.kind === 'reload') return rowOf(fact, 'note')
  if (fact.kind !== 'wan') return rowOf(fact, 'note', fact.kind)
  // A WAN that is first seen working starts the record, but is no news.
  const isNews = fact.state !== 'up' || fact.previous
  return rowOf(fact, 'wan', isNews ? WAN_TYPES[fact.state] : null)
}

/**
 * Stores facts, each `{ siteId, at, kind, ... }`: a client's `joined`, `left`,
 * `revised` or `refused`, the site's `wan`, or any other event type as it is.
 * The caller must hold the site's lock for a client's facts.
 */
export async function recordFacts(trx, facts) {
  const {
    moves = [],
    refusals = [],
    plain = []
  } = Object.fromEntries(groupBy(facts, (fact) => GROUPS[fact.kind] ?? 'plain'))
  await insertRows(trx, 'events', plain.map(plainRow).map(packed))
  await recordRefusals(trx, refusals)
  return { superseded: await recordAssociations(trx, moves) }
}
