import { DAY, HOUR, MINUTE } from '#rules/time.js'
import { groupBy } from '#server/platform/collections.js'
import { addTraffic } from '#server/history/live/device/counters.js'
import { ceilTo, floorTo } from '#server/history/telemetry/tiers.js'
import { unlessRefused, unlessUnreachable } from '../failures.js'
import { inSite } from './writes.js'

// A controller's own usage figures fill the charts for the time before an import, and for
// any gap since. They are read a slice at a time, newest first. A slice has a row for each
// client and bucket, and requests wait while it is parsed, so it is kept small.

const FINE = { stepMs: 5 * MINUTE, sliceMs: HOUR }
const HOURLY = { stepMs: HOUR, sliceMs: 12 * HOUR }
const KEPT_MS = 30 * DAY
// A bucket is written some minutes after it ends.
const SETTLED_AFTER_MS = 5 * MINUTE
// Devices' first reports after a gap may be this old, and count from then on.
const OLDEST_REPORT_MS = 2 * MINUTE
const GRID_MS = 10_000

function slicesOf({ stepMs, sliceMs }, from, to) {
  const slices = []
  for (let end = to; end > from; end -= sliceMs) {
    slices.push({ stepMs, from: Math.max(from, end - sliceMs), to: end })
  }
  return slices
}

/** Whole buckets only, so that nothing that was polled is counted again. */
export function planBackfill({ polledAt, now, fineHours }) {
  const from = Math.max(polledAt ?? 0, now - KEPT_MS)
  const start = ceilTo(from, FINE.stepMs)
  const end = floorTo(now - OLDEST_REPORT_MS, FINE.stepMs)
  const settled = Math.max(start, end - FINE.stepMs)
  const fineFrom = Math.max(start, ceilTo(now - fineHours * HOUR, HOUR))
  return [
    ...slicesOf(FINE, settled, end),
    ...slicesOf(FINE, fineFrom, settled),
    ...slicesOf(HOURLY, ceilTo(from, HOUR), floorTo(fineFrom, HOUR))
  ]
}

/** Bucket start to its records, for the buckets of `slice`. */
function byBucket(records, { from, to }) {
  const within = records
    .map((record) => ({ ...record, at: floorTo(record.at, GRID_MS) }))
    .filter(({ at }) => at >= from && at < to)
  return groupBy(within, (record) => record.at)
}

const firstForEachMac = (records = []) =>
  [...groupBy(records, (record) => record.mac).values()].map(([first]) => first)

const measured = ({ rxBytes = null, txBytes = null, clients = null } = {}) => ({
  rxBytes,
  txBytes,
  clients
})

/** Without a gateway, a site's traffic is that of its access points. */
function bucketBatches(siteId, devices, { site, accessPoints, clients }) {
  const gateway = [...devices.values()].find(({ type }) => type === 'router')
  const traffic = gateway ? site : accessPoints.reduce(addTraffic, null)
  const ofDevice = (row, record) => ({
    sourceId: row.id,
    device: measured(record)
  })
  return [
    {
      sourceId: siteId,
      site: measured({ ...traffic, clients: site?.clients }),
      clients: clients.map(({ mac, rxBytes, txBytes, rssiDbm }) => {
        return { mac, rxBytes, txBytes, rssiDbm }
      })
    },
    ...(gateway && site ? [ofDevice(gateway, { ...site, clients: null })] : []),
    ...accessPoints
      .filter(({ mac }) => devices.get(mac)?.type === 'ap')
      .map((record) => ofDevice(devices.get(record.mac), record))
  ]
}

async function readSlice(job, slice, devices) {
  const siteId = job.site.id
  const usage = await unlessRefused(job.remote.usage(slice))
  if (!usage) return []
  const sites = byBucket(usage.site, slice)
  const accessPoints = byBucket(usage.accessPoints, slice)
  const users = byBucket(usage.clients, slice)
  const starts = new Set(
    [sites, accessPoints, users].flatMap((m) => [...m.keys()])
  )
  return [...starts].flatMap((from) =>
    bucketBatches(siteId, devices, {
      site: sites.get(from)?.[0],
      accessPoints: firstForEachMac(accessPoints.get(from)),
      clients: firstForEachMac(users.get(from))
    }).map((batch) => ({
      siteId,
      from,
      to: from + slice.stepMs,
      clients: [],
      device: measured(),
      site: measured(),
      ...batch
    }))
  )
}

/** A slice that is too slow or too large is tried in halves, down to one bucket. */
function halvesOf(slice) {
  const { from, to, stepMs } = slice
  const sliceMs = ceilTo((to - from) / 2, stepMs)
  return to - from > stepMs ? slicesOf({ ...slice, sliceMs }, from, to) : []
}

/** Reads slices of `backlog` until `deadline`. The rest wait for the next sync. */
export async function backfill(job, backlog, devices, deadline) {
  const { series, clock, site } = job
  let left = backlog
  const isDue = ({ to }) => to <= clock.now() - SETTLED_AFTER_MS
  for (const slice of backlog.filter(isDue)) {
    if (performance.now() > deadline) return
    const batches = await unlessUnreachable(readSlice(job, slice, devices))
    left = left.filter((other) => other !== slice)
    if (!batches) left.push(...halvesOf(slice))
    await inSite(job, async (trx) => {
      await series.append(trx, batches ?? [])
      await trx('polled_sites')
        .where({ siteId: site.id })
        .update({ backlog: JSON.stringify(left) })
    })
    if (!batches) return
  }
}
