import {
  clientKey,
  distinct,
  groupBy,
  indexBy
} from '#server/platform/collections.js'
import {
  insertRows,
  selectInChunks,
  upsertRows
} from '#server/platform/db/bulk.js'
import { byTime, deriveMovements, supersededJoins } from './movements.js'
import { inOrder, packed, rowOf, unpacked, WIRED } from './rows.js'

const CHANGEABLE = ['type', 'previousDeviceId', 'connectedAt', 'remark', 'data']
const ARRIVALS = ['connect', 'roam']

async function loadPresence(trx, occurrences) {
  const rows = []
  for (const [siteId, ofSite] of groupBy(
    occurrences,
    (occurrence) => occurrence.siteId
  )) {
    const macs = distinct(ofSite.map((occurrence) => occurrence.mac))
    rows.push(
      await selectInChunks(macs, (some) =>
        trx('client_presence').where({ siteId }).whereIn('mac', some)
      )
    )
  }
  return indexBy(rows.flat(), clientKey)
}

/** The last connect or roam before `at`, which no occurrence from `at` on can change, and all after it. */
async function loadHistory(trx, { siteId, mac, joinedAt }, at) {
  const ofClient = () => trx('events').where({ siteId, mac })
  let start = joinedAt ?? 0
  if (start >= at) {
    const earlier = await ofClient()
      .whereIn('type', ARRIVALS)
      .where('at', '<', at)
      .orderBy('at', 'desc')
      .first('at')
    start = earlier?.at ?? 0
  }
  const rows = await inOrder(
    ofClient().where('at', '>=', start).whereIn('kind', ['joined', 'left'])
  )
  const history = rows.map(unpacked).sort(byTime)
  const anchorIndex = history.findLastIndex(
    (row) => row.at < at && ARRIVALS.includes(row.type)
  )
  return { anchor: history[anchorIndex], later: history.slice(anchorIndex + 1) }
}

function presenceOf({ arrival, departure }) {
  const { siteId, mac, deviceId, band, ssid, data } = arrival ?? departure
  return {
    siteId,
    mac,
    deviceId,
    band,
    ssid,
    ssidId: data.ssidId,
    connectedAt: arrival?.connectedAt,
    joinedAt: arrival?.at,
    leftAt: departure?.at
  }
}

/**
 * The router sees Wi-Fi clients too. Once any access point has seen a client,
 * the router's word on it is dropped, also in hindsight. Equipment that
 * `knowsWiring` does not guess, so its clients may move between cable and Wi-Fi.
 */
async function preferWifi(trx, occurrences, presence) {
  if (occurrences.some((occurrence) => occurrence.knowsWiring))
    return { occurrences, presence }
  const wifiOccurrences = occurrences.filter(
    (occurrence) => occurrence.band !== WIRED
  )
  const wasWired = presence?.band === WIRED
  if (wifiOccurrences.length === 0 && (wasWired || !presence)) {
    return { occurrences, presence }
  }
  if (!wasWired) return { occurrences: wifiOccurrences, presence }
  const { siteId, mac } = presence
  await trx('events').where({ siteId, mac, band: WIRED }).delete()
  return { occurrences: wifiOccurrences }
}

/** A departure's reason may be logged seconds after it, and so come with the next report. */
function reviseDeparture(rows, { at, deviceId, data }) {
  const { reason, reasonCode, evidence } = data
  const departure = rows.find(
    (row) => row.kind === 'left' && row.deviceId === deviceId && row.at === at
  )
  if (departure)
    departure.data = { ...departure.data, reason, reasonCode, evidence }
}

async function deriveClient(trx, { occurrences, presence }) {
  const given = occurrences.map((occurrence) => rowOf(occurrence)).sort(byTime)
  const { anchor, later = [] } = presence
    ? await loadHistory(trx, presence, given[0].at)
    : {}
  const before = later.map((row) => ({ ...row }))
  const fresh = given.filter((row) => row.kind !== 'revised')
  const merged = [...later, ...fresh].sort(byTime)
  for (const row of given) {
    if (row.kind === 'revised') reviseDeparture(merged, row)
  }
  const position = deriveMovements(anchor, merged)
  return {
    fresh,
    changed: later.filter((row, index) =>
      CHANGEABLE.some((column) => row[column] !== before[index][column])
    ),
    presence: presenceOf(position),
    superseded: supersededJoins(anchor ? [anchor, ...merged] : merged)
  }
}

/** Stores `joined`, `left` and `revised` occurrences, and returns the joins that are now superseded. */
export async function recordAssociations(trx, occurrences) {
  const known = await loadPresence(trx, occurrences)
  const results = []
  for (const [key, ofClient] of groupBy(occurrences, clientKey)) {
    const client = await preferWifi(trx, ofClient, known.get(key))
    const hasHistory =
      client.presence ||
      client.occurrences.some(({ kind }) => kind !== 'revised')
    if (client.occurrences.length > 0 && hasHistory)
      results.push(await deriveClient(trx, client))
  }
  const all = (name) => results.flatMap((result) => result[name])
  // In time order, so that a stretch of history lies together on disk.
  await insertRows(trx, 'events', all('fresh').sort(byTime).map(packed))
  await upsertRows(
    trx,
    'events',
    all('changed').map(packed),
    ['id'],
    CHANGEABLE
  )
  await upsertRows(trx, 'client_presence', all('presence'), ['siteId', 'mac'])
  return all('superseded')
}
