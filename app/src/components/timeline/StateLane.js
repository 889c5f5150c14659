import { groups, sort } from 'd3-array'
import Svg from 'react-native-svg'
import { ChartLabel } from 'components/charts/ChartLabel'
import { labelWidth } from 'components/charts/metrics'
import { cutTo } from 'components/charts/stretches'
import { lengthOf } from 'components/charts/timeWindow'
import { formatDuration } from 'components/ui'
import { useTheme } from 'theme'
import { inPlot, Lane, ReadoutText } from './Lane'
import { BAR_HEIGHT, SpanBars } from './SpanBars'
import { spanName, t } from './words'

const LABEL_ROW = 16

/** The visible spans that look alike, with their name and look; urgent ones last, on top. */
export function spanGroups({ history, scale, spanLook }, colors) {
  const named = groups(
    cutTo(history.spans, scale.window),
    ({ state, apId, band }) => `${state} ${apId} ${band}`
  ).map(([key, spans]) => ({
    key,
    spans,
    name: spanName(spans[0]),
    look: spanLook(spans[0], colors)
  }))
  return sort(named, ({ look }) => Boolean(look.urgent))
}

const readout = (moment) =>
  moment?.span && (
    <ReadoutText color="heading">
      {spanName(moment.span)}
      <ReadoutText>{`  ${formatDuration(lengthOf(moment.span))}`}</ReadoutText>
    </ReadoutText>
  )

/** Which access point and radio a client was on, or whether a device or the internet was up. */
export function StateLane({ chart }) {
  const { colors } = useTheme()
  const { scale, kind } = chart
  const shown = spanGroups(chart, colors)
  // Only a client's bars need naming: the others are up or down.
  const top = kind === 'client' ? LABEL_ROW : 2
  const labels = (kind === 'client' ? shown : []).flatMap(({ name, spans }) =>
    spans
      .filter(
        (span) => lengthOf(span) / scale.msPerPixel > labelWidth(name) + 4
      )
      .map(({ from }) => ({ name, from }))
  )
  return (
    <Lane chart={chart} title={t(`lanes.${kind}`)} readout={readout}>
      <Svg
        testID="state-band"
        width={scale.width}
        height={top + BAR_HEIGHT}
        style={inPlot}
        aria-hidden
      >
        {shown.map(({ key, spans, look }) => (
          <SpanBars key={key} {...{ spans, look, scale }} top={top} />
        ))}
        {labels.map(({ name, from }) => (
          <ChartLabel key={from} x={scale.x(from) + 1} y={LABEL_ROW / 2 - 1}>
            {name}
          </ChartLabel>
        ))}
      </Svg>
    </Lane>
  )
}
