// One exchange for one site: our edits go down, and a page of its changes comes up.
import { unreachable } from '#server/controllers/failures.js'
import { DAY } from '#server/timeline/time.js'
import { answerSchema } from './answer.js'
import { idTranslators, newIdKey } from './ids.js'
import { discardHistory } from './mirror/history.js'
import { storeAnswer } from './mirror/index.js'
import { presentOrder } from './orders.js'
import { lockSite, readPending } from './pending.js'

const EXCHANGE_LIMIT_MS = 30_000
// Far more than a large site's import, but it stops a flood from filling the disk at once.
const MOST_BYTES_A_DAY = 8 * 2 ** 30

export const sitePath = ({ remoteKey }) =>
  `/link/sites/${encodeURIComponent(remoteKey)}`

const mirrorOf = (db, site) => db('site_mirrors').where({ siteId: site.id })

async function loadMirror({ db, clock }, site) {
  const row = await mirrorOf(db, site).first()
  if (!row) {
    await db('site_mirrors').insert({ siteId: site.id, idKey: newIdKey() })
    return loadMirror({ db, clock }, site)
  }
  const day = Math.floor(clock.now() / DAY)
  const bytesToday = row.day === day ? row.bytesToday : 0
  if (bytesToday > MOST_BYTES_A_DAY) {
    throw unreachable(
      `It has sent a day's limit of data for ${site.name}. Syncing goes on tomorrow.`
    )
  }
  return { ...row, day, bytesToday, ids: idTranslators(row.idKey) }
}

function askForChanges({ services, ask, signal }, site, mirror, pending) {
  const now = services.clock.now()
  const orders = pending.orders.map((row) => {
    const { id, ...order } = presentOrder(row, now)
    return { ...mirror.ids.outward.all(order), id }
  })
  return ask(`${sitePath(site)}/exchange`, {
    method: 'POST',
    json: {
      term: mirror.term,
      cursor: JSON.parse(mirror.cursor),
      orders,
      edits: pending.edits
    },
    answer: answerSchema,
    // A site that its owner removed there keeps its history here.
    mayLack: true,
    timeoutMs: EXCHANGE_LIMIT_MS,
    signal
  })
}

async function commit({ services, controller }, given, mirror, page) {
  const { answer, size, receivedAt, ...rest } = page
  return services.db.transaction(async (db) => {
    const site = await lockSite(db, given)
    // Another process may have taken over and stored this page already.
    const stored = await mirrorOf(db, given).first('cursor')
    if (!site || stored.cursor !== mirror.cursor) return false

    const { ids, day, bytesToday } = mirror
    const skewMs = receivedAt - answer.now
    const copy = {
      services,
      db,
      now: receivedAt,
      site,
      controller,
      ids,
      skewMs
    }
    const { cursor, behind } = await storeAnswer(copy, answer, {
      ...rest,
      cursor: JSON.parse(mirror.cursor)
    })
    await mirrorOf(db, site).update({
      term: answer.term,
      editMark: answer.editMark,
      cursor: JSON.stringify(cursor),
      day,
      bytesToday: bytesToday + size
    })
    return answer.more || behind
  })
}

/** Resolves with whether another exchange is due at once. */
export async function syncSite(context, site) {
  const { db, clock, series } = context.services
  const mirror = await loadMirror(context.services, site)
  const pending = await readPending(context, site, mirror)
  const reply = await askForChanges(context, site, mirror, pending)
  if (!reply) return false

  const { body: answer, size } = reply
  const receivedAt = clock.now()
  if (answer.startAgain) {
    await mirrorOf(db, site).update({ cursor: null })
    return mirror.cursor !== null
  }
  if (!mirror.cursor) await discardHistory(db, site.id)
  return commit(context, site, mirror, {
    answer,
    size,
    receivedAt,
    pending,
    series: await series.prepareCopy(
      site.id,
      answer.changes.series,
      mirror.ids.inward.id
    )
  })
}
