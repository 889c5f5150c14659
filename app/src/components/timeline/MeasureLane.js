import { extent } from 'd3-array'
import { View } from 'react-native'
import { Path } from 'react-native-svg'
import { GUTTER } from 'components/charts/metrics'
import { ownLayer } from 'components/charts/ownLayer'
import { barsPath } from 'components/charts/paths'
import { PLOT_PADDING, SeriesPlot } from 'components/charts/SeriesPlot'
import { stretchesIn } from 'components/charts/stretches'
import { valueScale } from 'components/charts/valueScale'
import { makeStyles, useTheme } from 'theme'
import { ContextBars } from './ContextLane'
import { Figure } from './Figure'
import { Gaps } from './Gaps'
import { AtCursor, Lane } from './Lane'
import { t } from './words'

const DOT = 9

function WeakZone({ scale, top, height }) {
  const { colors } = useTheme()
  if (top >= height) return null
  const d = barsPath([scale.window], scale, PLOT_PADDING + top, height - top)
  return <Path d={d} fill={colors.warningMark} opacity={0.12} />
}

/** Where the cursor meets each line. */
function Dots({ moment, series, scale, values }) {
  const styles = useStyles()
  return series
    .filter(({ key }) => moment?.sample?.[key] != null)
    .map(({ key, color }) => {
      const transform = [
        { translateX: scale.x(moment.at) },
        { translateY: values.y(moment.sample[key]) }
      ]
      return (
        <View
          key={key}
          style={[styles.dot, { backgroundColor: color, transform }]}
        />
      )
    })
}

export function MeasureLane({ chart, measure }) {
  const { colors } = useTheme()
  const { scale, ticks } = chart
  const { height, format, formatTick, weakBelow } = measure
  const samples = stretchesIn(chart.history.samples, scale.window)
  const series = measure.series.map((one) => ({
    ...one,
    color: colors.series[one.color]
  }))
  const drawn = samples.flatMap((sample) =>
    series.flatMap(({ key, peakKey }) => [sample[key], sample[peakKey]])
  )
  const [low, high] = extent([...measure.least, ...drawn])
  const values = valueScale(low, high, height, measure.tickCount)
  // Equipment that was out of contact shows as a gap already.
  const context = chart.context.filter(({ type }) => type !== 'offline')
  const box = { top: PLOT_PADDING, height }

  const readout = (moment) =>
    series.map((one) => (
      <Figure key={one.key} {...{ chart, format, moment }} series={one} />
    ))

  return (
    <Lane chart={chart} title={t(`measures.${measure.name}`)} readout={readout}>
      <View>
        <SeriesPlot
          {...{ scale, ticks, values, height, samples, series, formatTick }}
        >
          {weakBelow && (
            <WeakZone scale={scale} top={values.y(weakBelow)} height={height} />
          )}
          <ContextBars
            items={context}
            scale={scale}
            {...box}
            minWidth={1}
            opacity={0.12}
          />
          <Gaps chart={chart} {...box} />
        </SeriesPlot>
        <AtCursor
          chart={chart}
          render={(moment) => <Dots {...{ moment, series, scale, values }} />}
        />
      </View>
    </Lane>
  )
}

const useStyles = makeStyles((colors) => ({
  dot: {
    position: 'absolute',
    left: GUTTER - DOT / 2,
    top: PLOT_PADDING - DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 1,
    ...ownLayer,
    borderColor: colors.card
  }
}))
