// Keeps a copy of another server's rows for a site. That server folds them; we never do.
import { insertRows } from '#server/platform/db/bulk.js'
import { createPacer } from '#server/platform/pacer.js'
import { enrolSite, writeFolded } from '../folded.js'
import { CLIENTS, EQUIPMENT, ROW_BYTES } from '../format/inbox.js'
import { KINDS } from '../kinds.js'
import { SITE_KEY } from '../tiers.js'
import { checkChunk, checkedInboxPart, insist } from './check.js'

const MOST_INBOX_BYTES = 32 * 2 ** 20

/** Checks a page, pausing for requests. `rename` turns a device's id there into ours. */
export async function prepareCopy({ catalog }, siteId, changes, rename) {
  const site = await catalog.load(siteId)
  const members = changes.members.map(({ key, kind, name }, index) => {
    insist(key === site.memberCount + 1 + index, 'a member is out of turn')
    return { key, kind, name: kind === 'device' ? rename(name) : name }
  })
  function kindOf(key) {
    if (key === SITE_KEY) return KINDS.site
    if (key > site.memberCount) {
      return KINDS[members[key - site.memberCount - 1]?.kind]
    }
    return site.members.macs[key] ? KINDS.client : KINDS.device
  }

  const pause = createPacer()
  for (const chunk of changes.chunks) {
    checkChunk(chunk, kindOf)
    await pause()
  }
  const inbox = []
  for (const { start, equipment, clients } of changes.batches) {
    inbox.push({
      siteId,
      start,
      equipment: checkedInboxPart(EQUIPMENT, start, equipment, rename),
      clients: checkedInboxPart(CLIENTS, start, clients, rename)
    })
    await pause()
  }
  const chunks = changes.chunks.map(({ codec, ...chunk }) => chunk)
  return { siteId, members, chunks, foldedTo: changes.foldedTo, inbox }
}

async function storeFolded(trx, { siteId, members, chunks, foldedTo }) {
  await enrolSite(trx, siteId)
  const [site] = await trx('series_sites')
    .where({ siteId })
    .update({
      version: trx.raw('"version" + 1'),
      memberCount: trx.raw('"memberCount" + ?', [members.length]),
      foldedTo: foldedTo ?? undefined
    })
    .returning(['key', 'version'])
  await writeFolded(trx, site, members, chunks)
}

/** Stores what `prepareCopy` returned. */
export async function storeCopy(trx, page) {
  const { siteId, members, chunks, foldedTo, inbox } = page
  const ofSite = () => trx('series_inbox').where({ siteId })
  if (foldedTo !== null) await ofSite().delete()
  if (foldedTo !== null || members.length > 0 || chunks.length > 0) {
    await storeFolded(trx, page)
  }
  if (inbox.length === 0) return
  await insertRows(trx, 'series_inbox', inbox)
  const { size } = await ofSite()
    .sum({ size: trx.raw(`64 + ${ROW_BYTES}`) })
    .first()
  insist(size <= MOST_INBOX_BYTES, 'too much of it is unfolded')
}

/** Gives all of a site's series to `otherId`, which has none yet. */
export async function moveCopy(trx, siteId, otherId) {
  const moved = (table) =>
    trx(table).where({ siteId }).update({ siteId: otherId })
  await moved('series_inbox')
  const [old] = await moved('series_sites').returning('version')
  if (!old) return
  // A higher version tells every process that its catalog entry is stale.
  await trx('series_sites').insert({ siteId, version: old.version + 1 })
}
