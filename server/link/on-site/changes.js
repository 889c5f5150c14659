// What has changed in a site's store since a backend's positions. The import, every
// sync and the backfill after an outage are all this one read.
import Joi from 'joi'
import {
  SERIES_START,
  isAheadOfSeries,
  readSeriesChanges
} from '#server/history/telemetry/copy/send.js'
import { invalid } from '#server/platform/http/errors.js'
import { bigCount, message, word } from '../messages/fields.js'
import { CODECS } from '../messages/series.js'
import { readDeviceChanges } from './device-changes.js'
import { TIMELINE_START, readTimelineChanges } from './timeline-changes.js'

const startingAt = (start, keys) =>
  message({
    ...Object.fromEntries(
      Object.entries(start).map(([key, n]) => [key, bigCount.default(n)])
    ),
    ...keys
  })

// Only we read these, but a backend may hand back one that an earlier release made.
const POSITIONS = {
  timeline: startingAt(TIMELINE_START, {
    lastMac: word.allow('', null).default('')
  }),
  devices: Joi.object(),
  series: startingAt(SERIES_START)
}

function positionIn({ positions }, name) {
  try {
    return Joi.attempt(JSON.parse(positions[name] ?? '{}'), POSITIONS[name])
  } catch {
    throw invalid({ positions: `The ${name} position is not one of ours` })
  }
}

/** True if this server's data was put back to a time before the backend's positions. */
export async function isOfOtherHistory(db, linked, request) {
  if (!request.historyId) return false
  if (request.historyId !== linked.historyId) return true
  return isAheadOfSeries(db, linked.siteId, positionIn(request, 'series'))
}

async function readSeries(db, siteId, { codecs }, position) {
  if (!Object.values(CODECS).every((codec) => codecs.includes(codec))) {
    return { position, more: false }
  }
  const { changes, ...rest } = await readSeriesChanges(db, siteId, position)
  const inCodec = (list, codec) => list.map((one) => ({ codec, ...one }))
  const chunks = inCodec(changes.chunks, CODECS.chunk)
  const batches = inCodec(changes.batches, CODECS.batch)
  return { ...rest, changes: { ...changes, chunks, batches } }
}

/** One page of changes, with the positions after it. Needs the site's lock. */
export async function readChanges(db, siteId, request, { allDevices }) {
  const from = (name) => positionIn(request, name)
  const timeline = await readTimelineChanges(db, siteId, from('timeline'))
  const known = allDevices ? {} : from('devices')
  const devices = await readDeviceChanges(db, siteId, known)
  const series = await readSeries(db, siteId, request, from('series'))
  return {
    ...timeline.changes,
    devices: devices.changes,
    series: series.changes,
    positions: {
      timeline: JSON.stringify(timeline.position),
      devices: JSON.stringify(devices.position),
      series: JSON.stringify(series.position)
    },
    more: { timeline: timeline.more, series: series.more }
  }
}
