import { manualClock, startTestServer } from '#server/testing/server.js'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR
export const NOON = Date.parse('2027-01-05T12:00:00Z')
export const PHONE = '02:00:00:00:00:01'
export const TV = '02:00:00:00:00:02'

/** Back-to-back batches from `from` to `to`, filled in by `fields(from)`. */
export function batchesBetween(from, to, fields, stepMs = 10_000) {
  return Array.from({ length: (to - from) / stepMs }, (_, index) => {
    const start = from + index * stepMs
    return { from: start, to: start + stepMs, ...fields(start) }
  })
}

/** Fields for a batch in which the phone alone downloads some bytes. */
export const phoneGets = (rxBytes, rssiDbm = -60) => ({
  clients: [{ mac: PHONE, rxBytes, txBytes: 0, rssiDbm }]
})

/** Shorthands for one site's series on a running server. */
export function storeOf({ db, series }, siteId) {
  // As the API sends it.
  const read = async (query) =>
    JSON.parse(JSON.stringify(await series.read({ siteId, ...query })))
  const readerOf = (kind, key) => (from, to, options) =>
    read({ subject: { kind, key }, from, to, ...options })
  return {
    append: (batches) =>
      db.transaction((trx) =>
        series.append(
          trx,
          batches.map((batch) => ({ siteId, sourceId: 'ap-1', ...batch }))
        )
      ),
    foldAll: series.foldAll,
    read,
    readPhone: readerOf('client', PHONE),
    readSite: readerOf('site', siteId),
    usage: (from, to) => series.usage({ siteId, from, to })
  }
}

/** A real server with one site and a clock that stands at `now`. */
export async function startSite(t, { now = NOON, timezone, ...flags } = {}) {
  const clock = manualClock(now)
  const server = await startTestServer({ clock, ...flags })
  t.after(() => server.close())
  const owner = await server.signUp()
  const site = await owner.addSite(timezone && { timezone })
  return { server, clock, owner, site, ...storeOf(server.services, site.id) }
}
