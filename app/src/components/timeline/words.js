// What the timeline says in words, for its readouts and for screen readers.
import { sort } from 'd3-array'
import { clusterNear } from 'components/charts/clusters'
import { stretchAt } from 'components/charts/stretches'
import { lengthOf } from 'components/charts/timeWindow'
import { joined } from 'components/common'
import { formatTime } from 'components/ui'
import { i18n } from 'i18n'
import { RANGES } from '#rules/ranges.js'
import { lookOf } from './eventTypes'

export const t = i18n.getFixedT(null, 'timeline')

/** How close to a mark the cursor must come to read it. */
const REACH_PIXELS = 11

export const bandName = (band) => band && t('band', { band })

export const spanName = ({ state, apName, band }) =>
  (state === 'connected' && joined(apName, bandName(band))) ||
  t(`states.${state}`)

/** "5 Jan, 14:10 – 15:00", with seconds when it is short enough to need them. */
export function stretchText(stretch, timezone) {
  const clock = lengthOf(stretch) < 600_000 ? 'seconds' : 'time'
  const [from, to] = [stretch.from, stretch.to].map((at) => ({
    day: formatTime(at, timezone, 'date'),
    time: formatTime(at, timezone, clock)
  }))
  const isSameDay = from.day === to.day && lengthOf(stretch) < RANGES['7d']
  const end = isSameDay ? to.time : `${to.day}, ${to.time}`
  return `${from.day}, ${from.time} – ${end}`
}

export const momentText = (at, timezone, clock = 'seconds') =>
  `${formatTime(at, timezone, 'date')}, ${formatTime(at, timezone, clock)}`

export const typeName = (type) => t(`types.${type}`, { defaultValue: type })

export const clusterText = ({ types }) =>
  sort(Object.keys(types), (type) => -lookOf(type).weight)
    .map((type) =>
      types[type] === 1 ? typeName(type) : `${typeName(type)} ×${types[type]}`
    )
    .join(', ')

/** Everything that a chart's lanes hold at one time. */
export function momentOf({ history, clusters, scale }, at) {
  const reach = REACH_PIXELS * scale.msPerPixel
  return {
    at,
    span: stretchAt(history.spans, at),
    sample: stretchAt(history.samples, at),
    gap: stretchAt(history.gaps, at),
    cluster: clusterNear(clusters, at, reach),
    context: history.context.filter(
      ({ from, to }) => at >= from - reach / 2 && at <= to + reach / 2
    )
  }
}

export function spokenMoment(chart, at) {
  const { span, sample, gap, cluster, context } = momentOf(chart, at)
  const figures = chart.measures.flatMap(({ name, series, format }) =>
    series
      .filter(({ key }) => sample?.[key] != null)
      .map(
        (one) =>
          `${t(`measures.${one.name ?? name}`)} ${format(sample[one.key])}`
      )
  )
  const parts = [
    momentText(at, chart.timezone),
    span && spanName(span),
    cluster && clusterText(cluster),
    ...context.map(({ text }) => text),
    gap && t(`states.${gap.state}`),
    ...figures
  ]
  return [...new Set(parts.filter(Boolean))].join('. ')
}
