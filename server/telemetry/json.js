import fastJson from 'fast-json-stringify'
import { FIRST_GAUGE } from './kinds.js'

const NUMBER = { type: 'number', nullable: true }
const TIME = { type: 'string', format: 'unsafe' } // ours, so it needs no escaping

/** The figures of a point, in the order of JSON and CSV. */
export const figureNames = (kind) => [
  ...['coveredS', 'resolutionS', 'rxBytes', 'txBytes'],
  ...['rxPeakBps', 'txPeakBps'],
  ...kind.fields.slice(FIRST_GAUGE).map(({ name }) => name)
]

/** A serializer for one kind's series, twice as quick as JSON.stringify. */
export function seriesSerializer(kind) {
  const figures = Object.fromEntries(
    figureNames(kind).map((name) => [name, NUMBER])
  )
  const object = (properties) => ({ type: 'object', properties })
  return fastJson(
    object({
      from: TIME,
      to: TIME,
      stepS: NUMBER,
      resolutionS: NUMBER,
      timezone: { type: 'string' },
      points: { type: 'array', items: object({ at: TIME, ...figures }) },
      totals: object(figures)
    })
  )
}
