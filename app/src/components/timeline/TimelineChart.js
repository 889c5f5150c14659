import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { ChartSurface } from 'components/charts/ChartSurface'
import { clusterMarks, clusterNear } from 'components/charts/clusters'
import { createCursor } from 'components/charts/cursor'
import { GUTTER, RIGHT_MARGIN } from 'components/charts/metrics'
import { TimeAxis } from 'components/charts/TimeAxis'
import { timeTicks } from 'components/charts/timeTicks'
import {
  contains,
  framing,
  lengthOf,
  timeScale
} from 'components/charts/timeWindow'
import { Stack } from 'components/ui'
import { pinParams } from './address'
import { ContextLane } from './ContextLane'
import { weightOf } from './eventTypes'
import { Legend } from './Legend'
import { MARK_SPACING, MarksLane } from './MarksLane'
import { MeasureLane } from './MeasureLane'
import { measuresOf } from './measures'
import { createSpanLooks } from './spanLooks'
import { StateLane } from './StateLane'
import { momentText, spokenMoment, t } from './words'

const TICK_SPACING = 64
// A cluster opens to a window about this many times shorter.
const CLUSTER_ZOOM = 24

/** What the lanes draw from. */
function layOut(view, history, window, width) {
  const { subject, timezone, pinnedAt } = view
  const scale = timeScale(window, width - GUTTER - RIGHT_MARGIN)
  return {
    history,
    timezone,
    pinnedAt,
    scale,
    kind: subject.kind,
    ticks: timeTicks(window, timezone, scale.width / TICK_SPACING),
    measures: measuresOf(subject.kind, history.samples),
    clusters: clusterMarks(
      history.marks.filter((mark) => contains(window, mark.from)),
      MARK_SPACING * scale.msPerPixel,
      weightOf
    ),
    context: history.context.filter(
      ({ from, to }) => to >= window.from && from <= window.to
    )
  }
}

/** Every lane on one time axis, under one cursor. */
export function TimelineChart({ view, history, window, adjust, width }) {
  const [lasting] = useState(() => ({
    cursor: createCursor(),
    spanLook: createSpanLooks()
  }))
  const marksBox = useRef(null)
  const chart = { ...lasting, ...layOut(view, history, window, width) }
  const { scale, clusters, cursor } = chart

  // A finger leaves the cursor behind, which would then hide a new pin's readings.
  useEffect(() => cursor.set(null), [cursor, view.pinnedAt])

  function isOnMarks(y) {
    const box = marksBox.current
    return box && y >= box.y && y <= box.y + box.height
  }

  /** A press on a mark, or Enter (no `y`) exactly at one, chooses it; any other pins the time. */
  function choose(at, y) {
    const reach = isOnMarks(y) ? MARK_SPACING * scale.msPerPixel : 0
    const cluster = clusterNear(clusters, at, reach)
    if (!cluster) return view.pin(Math.round(at / 1000) * 1000)
    if (cluster.count === 1) return view.pin(cluster.at, cluster.eventId)
    const closer = framing(cluster, lengthOf(window) / CLUSTER_ZOOM / 2)
    view.showWindow(closer, { pin: pinParams(cluster.at) })
  }

  // People open a dashboard for its throughput, and a client for its events.
  const lead = chart.kind === 'site' && chart.measures[0]
  const lanes = chart.measures.filter((measure) => measure !== lead)
  const clock = scale.msPerPixel < 60_000 ? 'seconds' : 'time'
  return (
    <Stack>
      <View>
        <TimeAxis scale={scale} ticks={chart.ticks} pinnedAt={view.pinnedAt} />
        {lead && <MeasureLane chart={chart} measure={lead} />}
        <StateLane chart={chart} />
        <MarksLane
          chart={chart}
          onLayout={({ nativeEvent }) =>
            (marksBox.current = nativeEvent.layout)
          }
        />
        <ContextLane chart={chart} />
        {lanes.map((measure) => (
          <MeasureLane key={measure.name} chart={chart} measure={measure} />
        ))}
        <ChartSurface
          label={t('chart')}
          scale={scale}
          cursor={cursor}
          pinnedAt={view.pinnedAt}
          stops={clusters.map((cluster) => cluster.at)}
          describe={(at) => spokenMoment(chart, at)}
          formatTime={(at) => momentText(at, view.timezone, clock)}
          actions={{
            adjust,
            choose,
            show: view.showWindow,
            unpin: view.pin,
            reset: () => view.showRange(view.range)
          }}
        />
      </View>
      <Legend chart={chart} />
    </Stack>
  )
}
