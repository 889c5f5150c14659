import { groupBy } from '#server/platform/collections.js'
import { insertRows } from '#server/platform/db/bulk.js'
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

function plainRow(occurrence) {
  // It explains drops, but is no event of its own.
  if (occurrence.kind === 'reload') return rowOf(occurrence, 'note')
  if (occurrence.kind !== 'wan')
    return rowOf(occurrence, 'note', occurrence.kind)
  // A WAN that is first seen working starts the record, but is no news.
  const isNews = occurrence.state !== 'up' || occurrence.previous
  return rowOf(occurrence, 'wan', isNews ? WAN_TYPES[occurrence.state] : null)
}

/**
 * Stores occurrences, each `{ siteId, at, kind, ... }`: a client's `joined`, `left`,
 * `revised` or `refused`, the site's `wan`, or any other event type as it is.
 * The caller must hold the site's lock for a client's occurrences.
 */
export async function recordOccurrences(trx, occurrences) {
  const {
    moves = [],
    refusals = [],
    plain = []
  } = Object.fromEntries(
    groupBy(occurrences, (occurrence) => GROUPS[occurrence.kind] ?? 'plain')
  )
  await insertRows(trx, 'events', plain.map(plainRow).map(packed))
  await recordRefusals(trx, refusals)
  return { superseded: await recordAssociations(trx, moves) }
}
