import { View } from 'react-native'
import { contains } from 'components/charts/timeWindow'
import { Card, QueryState, Stack, useWidth } from 'components/ui'
import { RangeBar } from './RangeBar'
import { Spotlight } from './Spotlight'
import { Notes, Summary } from './Summary'
import { TimelineChart } from './TimelineChart'
import { useMovingWindow } from './useMovingWindow'
import { WindowBar } from './WindowBar'
import { t } from './words'

// About what the chart needs, so that the page does not jump when it arrives.
const reserved = { minHeight: 360 }

/** The parts that follow a pan or a pinch frame by frame. */
function MovingParts({ view, history }) {
  const [width, onLayout] = useWidth()
  const [window, adjust] = useMovingWindow(view)
  const shared = { view, history, window, adjust }
  return (
    <Stack gap={4} onLayout={onLayout} testID="timeline-chart">
      <WindowBar {...shared} width={width} />
      {width > 0 && <TimelineChart {...shared} width={width} />}
    </Stack>
  )
}

/** A site's card leads with its chart, since the dashboard above has said how things stand. */
function Content({ view, history }) {
  const { kind } = view.subject
  const isSite = kind === 'site'
  const summary = <Summary kind={kind} history={history} />
  return (
    <Stack>
      {!isSite && summary}

      {(!isSite || contains(view.window, view.pinnedAt)) && (
        <Spotlight view={view} history={history} />
      )}
      <MovingParts view={view} history={history} />
      {isSite && summary}
      <Notes notes={history.summary.notes} />
    </Stack>
  )
}

export function TimelineCard({ view, onJump }) {
  return (
    <Card role="region" aria-label={t('title')}>
      <RangeBar view={view} onJump={onJump} />
      <View style={reserved} aria-busy={view.isStale}>
        <QueryState query={view.result}>
          {(history) => <Content view={view} history={history} />}
        </QueryState>
      </View>
    </Card>
  )
}
