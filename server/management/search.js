import Joi from 'joi'
import { visibleSites } from '#server/accounts/access.js'
import { searchAnswer } from '#server/inventory/answers.js'
import { clientLabel } from '#server/inventory/clients.js'
import { deviceName } from '#server/inventory/devices.js'
import { distinct } from '#server/platform/collections.js'
import { chunksOf, selectMany } from '#server/platform/db/bulk.js'
import {
  foldText,
  matcherFor,
  searchParameter,
  wholeList
} from '#server/platform/http/lists.js'
import { createPacer } from '#server/platform/pacer.js'

const MOST_PER_KIND = 8
const SITES_AT_ONCE = 20

const joined = (...parts) => parts.filter(Boolean).join(' · ') || null

const BY_NAME = {
  texts: ['name'],
  id: 'id',
  describe: ({ name }) => ({ label: name, detail: null })
}
const SITE = { name: 'site', ...BY_NAME }

/** For each kind: its table, the columns that a row is found and known by, and how it is shown. */
const KINDS = [
  {
    name: 'device',
    table: 'devices',
    texts: ['name', 'hostname', 'model', 'ip'],
    mac: 'serial',
    id: 'id',
    describe: (row) => ({
      label: deviceName(row),
      detail: joined(row.ip, row.serial)
    })
  },
  { name: 'ssid', table: 'ssids', ...BY_NAME },
  {
    name: 'client',
    table: 'clients',
    texts: ['name', 'hostname', 'ip'],
    mac: 'mac',
    id: 'mac',
    describe: (row) => ({
      label: clientLabel(row),
      detail: joined(row.ip, row.mac)
    })
  }
]

/** Whole texts first, then beginnings, so that 10.0.0.1 comes before 10.0.0.10. */
function rankOf(texts, q) {
  const folded = texts.filter(Boolean).map(foldText)
  if (folded.includes(q)) return 0
  return folded.some((text) => text.startsWith(q)) ? 1 : 2
}

const byRank = (a, b) => a.rank - b.rank
const bestOf = (hits) => hits.sort(byRank).slice(0, MOST_PER_KIND)

/** Returns `find(kind, rows)`, which gives the best hits for `q` among the rows. */
function finderFor(q) {
  const matches = matcherFor(q)
  const folded = foldText(q)
  return (kind, rows) => {
    const textsOf = (row) => kind.texts.map((column) => row[column])
    const hits = rows
      .filter((row) => matches(textsOf(row), row[kind.mac]))
      .map((row) => ({ kind, row, rank: rankOf(textsOf(row), folded) }))
    return bestOf(hits)
  }
}

/** Any part of a text may match, so every row is read: a few sites at a time. */
async function findStored(db, siteIds, kind, find) {
  const columns = distinct(['siteId', kind.id, kind.mac, ...kind.texts])
  const pause = createPacer()
  const hits = []
  for (const some of chunksOf(siteIds, SITES_AT_ONCE)) {
    const ofSites = db(kind.table).whereIn('siteId', some)
    hits.push(...find(kind, await selectMany(ofSites, columns)))
    await pause()
  }
  return bestOf(hits)
}

async function search({ db, user, query }) {
  if (!query.q) return wholeList([])
  const sites = await visibleSites(db, user.id)
  const siteNames = new Map(sites.map(({ id, name }) => [id, name]))
  const find = finderFor(query.q)

  const siteRows = sites.map(({ id, name }) => ({ id, siteId: id, name }))
  const hits = find(SITE, siteRows)
  for (const kind of KINDS) {
    hits.push(...(await findStored(db, [...siteNames.keys()], kind, find)))
  }
  return wholeList(
    hits.sort(byRank).map(({ kind, row }) => ({
      kind: kind.name,
      id: row[kind.id],
      siteId: row.siteId,
      siteName: siteNames.get(row.siteId),
      ...kind.describe(row)
    }))
  )
}

export const searchRoute = {
  method: 'GET',
  path: '/search',
  summary: 'Find sites, devices, Wi-Fi networks and clients by name, IP or MAC',
  access: 'signedIn',
  query: Joi.object({ q: searchParameter }),
  answer: searchAnswer,
  read: search
}
