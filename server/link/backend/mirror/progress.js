// How far a site has been copied: `{ historyId, positions, skipped }`, or null before the start.
import { EVENT_TYPES } from '../../messages/history.js'
import { digestOf } from '../../messages/protocol.js'

const KNOWN_TYPES = digestOf(EVENT_TYPES)

/** A release that knows more types of event goes back for those that an earlier one skipped. */
export function readProgress(stored) {
  const progress = JSON.parse(stored)
  if (!progress?.skipped || progress.skipped.knowing === KNOWN_TYPES) {
    return progress
  }
  const { historyId, positions, skipped } = progress
  return { historyId, positions: { ...positions, timeline: skipped.from } }
}

/** The progress after `answer`. The positions named in `held` stay where they were. */
export function progressAfter(before, answer, { held, hasSkipped }) {
  const positions = { ...answer.positions }
  for (const name of held) positions[name] = before?.positions[name] ?? null
  const from = before?.positions.timeline ?? null
  const skipped =
    before?.skipped ?? (hasSkipped ? { from, knowing: KNOWN_TYPES } : undefined)
  return { historyId: answer.historyId, positions, skipped }
}
