// One exchange for one site: our edits go down, and a page of its changes comes up.
import { DAY } from '#rules/time.js'
import { unreachable, versionMismatch } from '#server/controllers/failures.js'
import { exchangeOutline } from '../messages/exchange.js'
import { CODECS } from '../messages/series.js'
import { unusable } from './client.js'
import { idTranslators, newIdKey } from './ids.js'
import { prepareChanges, storeAnswer } from './mirror/index.js'
import { readProgress } from './mirror/progress.js'
import { setHistoryAside, startAgain } from './mirror/start-again.js'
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
  return {
    ...row,
    day,
    bytesToday,
    ids: idTranslators(row.idKey),
    // The columns have the names that they were released with.
    importId: row.term,
    editTag: row.editMark,
    progress: readProgress(row.cursor),
    imported: new Set(JSON.parse(row.importedFeatures))
  }
}

const askForChanges = ({ ask, signal }, site, mirror, pending) =>
  ask(`${sitePath(site)}/exchange`, {
    method: 'POST',
    json: {
      importId: mirror.importId,
      historyId: mirror.progress?.historyId,
      positions: mirror.progress?.positions,
      codecs: Object.values(CODECS),
      ...pending
    },
    answer: exchangeOutline,
    // A site that its owner removed there keeps its history here.
    mayLack: true,
    timeoutMs: EXCHANGE_LIMIT_MS,
    signal
  })

/** Runs `work` under the site's lock, unless another process has moved the copy on. */
const commit = ({ services, controller }, given, mirror, work) =>
  services.db.transaction(async (db) => {
    const site = await lockSite(db, given)
    const stored = await mirrorOf(db, given).first('cursor')
    if (!site || stored.cursor !== mirror.cursor) return false
    return work({ services, db, now: services.clock.now(), site, controller })
  })

async function storePage(context, site, mirror, { answer, size, pending }) {
  const { services } = context
  const { ids, day, bytesToday } = mirror
  if (answer.importId !== mirror.importId && !answer.configuration) {
    throw unusable('an import lacks the configuration.')
  }
  const skewMs = services.clock.now() - answer.now
  if (!mirror.progress) await setHistoryAside(services.db, mirror)
  const changes = await prepareChanges(services, { site, ids }, answer)
  return commit(context, site, mirror, async (call) => {
    const copy = { ...call, ids, skewMs }
    const stored = await storeAnswer(copy, mirror, answer, { changes, pending })
    await mirrorOf(call.db, site).update({
      ...stored.columns,
      day,
      bytesToday: bytesToday + size
    })
    return stored.more
  })
}

/** What the two ends disagree about, though the rest of the exchange went through. */
function disagreementIn({ refusal, series }, site) {
  if (refusal) {
    return versionMismatch(
      `The controller did not take the edits of ${site.name}`,
      `${refusal.replace(/\.$/, '')}. They are sent again until it does. Undo the last edit, or upgrade the controller.`
    )
  }
  if (series) return undefined
  return versionMismatch(
    'The controller sends its charts in a form that this server cannot read',
    'Upgrade Sitewave on this server. Everything else is kept up to date, and the charts then catch up.'
  )
}

/** Resolves with `{ more, disagreement, declarationTag }`: `more` if another exchange is due at once. */
export async function syncSite(context, site) {
  const { db, clock } = context.services
  const mirror = await loadMirror(context.services, site)
  const pending = await readPending(context, site, mirror)
  // Devices must have a new key by the time that they confirm its version.
  if (pending.edits) await context.sendKeys({ always: true })
  const reply = await askForChanges(context, site, mirror, pending)
  const isLost = !reply
  if (isLost !== Boolean(site.lostAt)) {
    await db('sites')
      .where({ id: site.id })
      .update({ lostAt: isLost ? clock.now() : null })
  }
  if (isLost) return {}

  const { body: answer, size } = reply
  if (answer.startAgain) {
    if (!mirror.progress) throw unusable('it will not start its history.')
    const more = await commit(context, site, mirror, async (call) => {
      await mirrorOf(call.db, site).update(await startAgain(call, mirror))
      return true
    })
    return { more }
  }
  return {
    more: await storePage(context, site, mirror, { answer, size, pending }),
    disagreement: disagreementIn(answer, site),
    declarationTag: answer.declarationTag
  }
}
