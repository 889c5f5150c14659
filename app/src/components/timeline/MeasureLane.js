import { extent } from 'd3-array'
import { View } from 'react-native'
import { Path } from 'react-native-svg'
import { ChartLabel } from 'components/charts/ChartLabel'
import { Hatch } from 'components/charts/Hatch'
import { labelWidth } from 'components/charts/metrics'
import { barsPath } from 'components/charts/paths'
import { PLOT_PADDING, SeriesPlot } from 'components/charts/SeriesPlot'
import { cutTo, stretchesIn } from 'components/charts/stretches'
import { lengthOf } from 'components/charts/timeWindow'
import { valueScale } from 'components/charts/valueScale'
import { makeStyles, useTheme } from 'theme'
import { ContextBars } from './ContextLane'
import { Lane, ReadoutText } from './Lane'
import { t } from './words'

// Narrower than this, a peak goes under its figure.
const ONE_LINE_WIDTH = 560

/** A flat ground where the subject was known to be gone, and stripes where nobody knows. */
function Gaps({ chart, height }) {
  const { colors } = useTheme()
  const { scale } = chart
  const gaps = cutTo(chart.history.gaps, scale.window)
  const bars = (...states) =>
    barsPath(
      gaps.filter(({ state }) => states.includes(state)),
      scale,
      PLOT_PADDING,
      height
    )
  return (
    <>
      <Path
        d={bars('away', 'offline')}
        fill={colors.neutralMark}
        opacity={0.13}
      />
      <Hatch d={bars('unobserved', 'unmeasured')} opacity={0.3} />
      {gaps.map((gap) => {
        const text = t(`states.${gap.state}`)
        if (lengthOf(gap) / scale.msPerPixel < labelWidth(text) + 8) return null
        const x = scale.x((gap.from + gap.to) / 2)
        return (
          <ChartLabel
            key={gap.from}
            x={x}
            y={PLOT_PADDING + 10}
            anchor="middle"
          >
            {text}
          </ChartLabel>
        )
      })}
    </>
  )
}

function WeakZone({ scale, top, height }) {
  const { colors } = useTheme()
  if (top >= height) return null
  const d = barsPath([scale.window], scale, PLOT_PADDING + top, height - top)
  return <Path d={d} fill={colors.warningMark} opacity={0.12} />
}

/** One series' value under the cursor, or its average over the range. */
function Figure({ chart, format, series, moment }) {
  const styles = useStyles()
  const figures = moment ? moment.sample : chart.history.totals
  const value = figures?.[series.key]
  const peak = figures?.[series.peakKey]
  const isStacked = chart.scale.width < ONE_LINE_WIDTH
  let text = moment?.gap ? t(`states.${moment.gap.state}`) : '–'
  if (value != null) text = format(value)
  return (
    <View style={[styles.figure, series.name && styles.column]}>
      {series.name && (
        <View style={[styles.swatch, { backgroundColor: series.color }]} />
      )}
      <View style={isStacked ? styles.stacked : styles.figure}>
        <ReadoutText testID={`figure-${series.key}`}>
          {series.name && `${t(`measures.${series.name}`)} `}
          <ReadoutText color="heading">{text}</ReadoutText>
          {!moment && value != null && !isStacked && ` ${t('average')}`}
        </ReadoutText>
        {series.peakKey && (
          <ReadoutText>
            {peak == null ? ' ' : t('peak', { value: format(peak) })}
          </ReadoutText>
        )}
      </View>
    </View>
  )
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

  const readout = (moment) =>
    series.map((one) => (
      <Figure key={one.key} {...{ chart, format, moment }} series={one} />
    ))

  return (
    <Lane chart={chart} title={t(`measures.${measure.name}`)} readout={readout}>
      <SeriesPlot
        {...{ scale, ticks, values, height, samples, series, formatTick }}
      >
        {weakBelow && (
          <WeakZone scale={scale} top={values.y(weakBelow)} height={height} />
        )}
        <ContextBars
          chart={chart}
          top={PLOT_PADDING}
          height={height}
          minWidth={1}
          opacity={0.1}
        />
        <Gaps chart={chart} height={height} />
      </SeriesPlot>
    </Lane>
  )
}

const useStyles = makeStyles(() => ({
  figure: { flexDirection: 'row', gap: 6, flexShrink: 1 },
  // Equal columns keep the second figure still while the first one changes.
  column: { flex: 1, maxWidth: 290 },
  stacked: { flexShrink: 1 },
  swatch: { width: 10, height: 3, borderRadius: 2, marginTop: 7 }
}))
