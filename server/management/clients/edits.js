import { noteOnTimeline } from '#server/history/timeline/notes.js'
import {
  noteFilterMembers,
  noteScheduled
} from '#server/network/assignments.js'
import {
  PROFILE_TABLES,
  updateClients
} from '#server/network/client-profiles.js'
import { refuseForeign } from '#server/network/references.js'
import { logSwitches } from '#server/network/schedules/log.js'
import { advanceConfiguration } from '#server/network/version.js'

/** Sets `fields` on the clients `rows`, with all that follows. Returns the MACs that changed. */
export async function editClients(call, rows, fields) {
  await refuseForeign(call, PROFILE_TABLES, fields)
  const clients = rows.map((row) => ({ ...row, blocked: Boolean(row.blocked) }))
  const differs = (client, field) =>
    field in fields && client[field] !== fields[field]
  const changedIn = (...names) =>
    clients.filter((client) => names.some((field) => differs(client, field)))

  const changed = changedIn(...Object.keys(fields))
  await updateClients(call, changed, fields)
  if (changedIn('blocked', ...Object.keys(PROFILE_TABLES)).length) {
    await advanceConfiguration(call)
  }

  const refiltered = changedIn('filterProfileId')
  if (refiltered.length) {
    const left = refiltered.map(({ filterProfileId }) => filterProfileId)
    await noteFilterMembers(call, [fields.filterProfileId, ...left])
  }
  const reblocked = changedIn('blocked')
  if (reblocked.length) {
    const kind = fields.blocked ? 'blocked' : 'unblocked'
    await noteOnTimeline(call, ...reblocked.map(({ mac }) => ({ kind, mac })))
  }
  if (changedIn('scheduleProfileId').length) {
    await noteScheduled(call, fields.scheduleProfileId)
  } else if (reblocked.some(({ scheduleProfileId }) => scheduleProfileId)) {
    await logSwitches(call)
  }
  return changed.map(({ mac }) => mac)
}
