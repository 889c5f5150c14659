// A controller that is back from a backup has another history, which must be copied
// from the start. Ours may be all that is left of the time since, so it is set aside.
import { randomUUID } from 'node:crypto'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { DAY } from '#rules/time.js'
import { recordAudit } from '#server/accounts/audit/record.js'
import { pick } from '#server/platform/http/edits.js'
import { isoTime } from '#server/platform/http/range.js'
import { moveCopy } from '#server/history/telemetry/copy/receive.js'

const EVENTS_AT_ONCE = 500
const NAME_KEPT = 40
const CLIENT_COLUMNS = '"mac", "name", "hostname", "ip", "firstSeenAt"'

async function createArchive(call) {
  const { db, site, controller, now } = call
  const name = `${site.name.slice(0, NAME_KEPT)} (until ${isoTime(now).slice(0, 10)})`
  const archive = {
    ...pick(site, ['accountId', 'timezone', 'country']),
    id: randomUUID(),
    name,
    createdAt: now
  }
  await db('sites').insert(archive)
  await db.raw(
    `insert into clients ("siteId", ${CLIENT_COLUMNS})
     select ?, ${CLIENT_COLUMNS} from clients where "siteId" = ?`,
    [archive.id, site.id]
  )
  await recordAudit(call, {
    actor: { name: controller.name },
    site: archive,
    action: 'site.archive',
    target: name
  })
  return { archiveId: archive.id, archivedAt: now }
}

/** The new columns of the site's mirror. A broken controller gets one archive a day. */
export async function startAgain(call, { archivedAt }) {
  const mayArchive = archivedAt === null || call.now - archivedAt > DAY
  return { cursor: null, ...(mayArchive && (await createArchive(call))) }
}

/** Clears the way for a copy from the start, with a turn for requests between steps. */
export async function setHistoryAside(db, { siteId, archiveId }) {
  const some = db('events').where({ siteId }).limit(EVENTS_AT_ONCE).select('id')
  function step() {
    const events = db('events').whereIn('id', some)
    return archiveId ? events.update({ siteId: archiveId }) : events.delete()
  }
  while (await step()) await nextTurn()
  await db.transaction(async (trx) => {
    await trx('client_presence').where({ siteId }).delete()
    // Retention clears the series of a site that does not exist.
    await moveCopy(trx, siteId, archiveId ?? randomUUID())
    await trx('site_mirrors').where({ siteId }).update({ archiveId: null })
  })
}
