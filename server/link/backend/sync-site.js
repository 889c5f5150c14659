// One exchange for one site: our edits go down, and a page of its changes comes up.
import { DAY } from '#rules/time.js'
import { unreachable } from '#server/controllers/failures.js'
import { answerSchema } from './answer.js'
import { unusable } from './client.js'
import { idTranslators, newIdKey } from './ids.js'
import { prepareChanges, storeAnswer } from './mirror/index.js'
import { setHistoryAside, startAgain } from './mirror/start-again.js'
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

/** Runs `work` under the site's lock, unless another process has moved the copy on. */
const commit = ({ services, controller }, given, mirror, work) =>
  services.db.transaction(async (db) => {
    const site = await lockSite(db, given)
    const stored = await mirrorOf(db, given).first('cursor')
    if (!site || stored.cursor !== mirror.cursor) return false
    return work({ services, db, now: services.clock.now(), site, controller })
  })

async function storePage(call, mirror, { answer, size, skewMs, ...page }) {
  const { ids, day, bytesToday } = mirror
  const { cursor, behind } = await storeAnswer(
    { ...call, ids, skewMs },
    answer,
    {
      ...page,
      cursor: JSON.parse(mirror.cursor)
    }
  )
  await mirrorOf(call.db, call.site).update({
    term: answer.term,
    editMark: answer.editMark,
    cursor: JSON.stringify(cursor),
    day,
    bytesToday: bytesToday + size
  })
  return answer.more || behind
}

/** Resolves with whether another exchange is due at once. */
export async function syncSite(context, site) {
  const { services } = context
  const { db, clock } = services
  const mirror = await loadMirror(services, site)
  const pending = await readPending(context, site, mirror)
  const reply = await askForChanges(context, site, mirror, pending)
  const isLost = !reply
  if (isLost !== Boolean(site.lostAt)) {
    await db('sites')
      .where({ id: site.id })
      .update({ lostAt: isLost ? clock.now() : null })
  }
  if (isLost) return false

  const { body: answer, size } = reply
  if (answer.startAgain) {
    if (!mirror.cursor) throw unusable('it will not start its history.')
    return commit(context, site, mirror, async (call) => {
      await mirrorOf(call.db, site).update(await startAgain(call, mirror))
      return true
    })
  }
  const skewMs = clock.now() - answer.now
  if (!mirror.cursor) await setHistoryAside(db, mirror)
  const { ids } = mirror
  const changes = await prepareChanges(services, { site, ids }, answer.changes)
  const page = { answer, size, skewMs, pending, changes }
  return commit(context, site, mirror, (call) => storePage(call, mirror, page))
}
