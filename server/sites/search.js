import Joi from 'joi'
import { visibleSites } from '#server/accounts/access.js'
import { clientLabel } from '#server/equipment/clients.js'
import { deviceName } from '#server/equipment/devices.js'
import {
  foldText,
  matcherFor,
  searchParameter,
  wholeList
} from '#server/http/lists.js'

const MOST_PER_KIND = 8

const joined = (...parts) => parts.filter(Boolean).join(' · ') || null

/** For each kind: its table, the columns to read, and what a row is found by. */
const KINDS = {
  device: {
    table: 'devices',
    columns: ['id', 'name', 'hostname', 'model', 'ip', 'serial'],
    describe: (row) => ({
      id: row.id,
      label: deviceName(row),
      detail: joined(row.ip, row.serial),
      texts: [row.name, row.hostname, row.model, row.ip],
      mac: row.serial
    })
  },
  ssid: {
    table: 'ssids',
    columns: ['id', 'name'],
    describe: ({ id, name }) => ({
      id,
      label: name,
      detail: null,
      texts: [name]
    })
  },
  client: {
    table: 'clients',
    columns: ['mac', 'name', 'hostname', 'ip'],
    describe: (row) => ({
      id: row.mac,
      label: clientLabel(row),
      detail: joined(row.ip, row.mac),
      texts: [row.name, row.hostname, row.ip],
      mac: row.mac
    })
  }
}

/** Whole texts first, then beginnings, so that 10.0.0.1 comes before 10.0.0.10. */
function rankOf(texts, q) {
  const folded = texts.filter(Boolean).map(foldText)
  if (folded.includes(q)) return 0
  return folded.some((text) => text.startsWith(q)) ? 1 : 2
}

async function search({ db, user, query }) {
  if (!query.q) return wholeList([])
  const sites = await visibleSites(db, user.id)
  const siteNames = new Map(sites.map(({ id, name }) => [id, name]))
  const matches = matcherFor(query.q)
  const q = foldText(query.q)

  const bestOf = (kind, candidates) =>
    candidates
      .filter(({ texts, mac }) => matches(texts, mac))
      .map((candidate) => ({
        ...candidate,
        kind,
        rank: rankOf(candidate.texts, q)
      }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, MOST_PER_KIND)

  const found = bestOf(
    'site',
    sites.map(({ id, name }) => ({
      id,
      siteId: id,
      label: name,
      detail: null,
      texts: [name]
    }))
  )
  for (const [kind, { table, columns, describe }] of Object.entries(KINDS)) {
    const rows = await db(table)
      .whereIn('siteId', [...siteNames.keys()])
      .select('siteId', ...columns)
    found.push(
      ...bestOf(
        kind,
        rows.map((row) => ({ siteId: row.siteId, ...describe(row) }))
      )
    )
  }
  return wholeList(
    found
      .sort((a, b) => a.rank - b.rank)
      .map(({ texts, mac, rank, ...hit }) => ({
        ...hit,
        siteName: siteNames.get(hit.siteId)
      }))
  )
}

export const searchRoute = {
  method: 'GET',
  path: '/search',
  summary: 'Find sites, devices, Wi-Fi networks and clients by name, IP or MAC',
  access: 'signedIn',
  query: Joi.object({ q: searchParameter }),
  read: search
}
