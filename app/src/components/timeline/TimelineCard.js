import { View } from 'react-native'
import { Card, QueryState, Stack, useWidth } from 'components/ui'
import { RangeBar } from './RangeBar'
import { Spotlight } from './Spotlight'
import { Summary } from './Summary'
import { TimelineChart } from './TimelineChart'
import { useMovingWindow } from './useMovingWindow'
import { WindowBar } from './WindowBar'

// About what the chart needs, so that the page does not jump when it arrives.
const reserved = { minHeight: 420 }

/** The parts that follow a pan or a pinch frame by frame. */
function MovingParts({ view, history }) {
  const [width, onLayout] = useWidth()
  const [window, adjust] = useMovingWindow(view)
  const shared = { view, history, window, adjust }
  return (
    <Stack gap={4} onLayout={onLayout} testID="timeline-chart">
      <WindowBar {...shared} />
      {width > 0 && <TimelineChart {...shared} width={width} />}
    </Stack>
  )
}

export function TimelineCard({ view, title, focusRef }) {
  return (
    <Card title={title}>
      <RangeBar view={view} />
      <View style={reserved} aria-busy={view.isStale}>
        <QueryState query={view.result}>
          {(history) => (
            <Stack>
              <Summary kind={view.subject.kind} history={history} />
              <Stack ref={focusRef} collapsable={false}>
                <Spotlight view={view} history={history} />
                <MovingParts view={view} history={history} />
              </Stack>
            </Stack>
          )}
        </QueryState>
      </View>
    </Card>
  )
}
