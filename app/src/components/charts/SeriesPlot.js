import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from 'theme'
import { ChartLabel } from './ChartLabel'
import { GUTTER, LABEL_SIZE } from './metrics'
import { seriesPaths } from './paths'

// Keeps a line at the very top or bottom, and its label, from being cut in half.
export const PLOT_PADDING = LABEL_SIZE / 2 + 1

function Series({ samples, series, frame }) {
  const paths = (key) => seriesPaths(samples, (sample) => sample[key], frame)
  const { line, area } = paths(series.key)
  return (
    <>
      {series.peakKey && (
        <Path
          d={paths(series.peakKey).area}
          fill={series.color}
          opacity={0.2}
        />
      )}
      {series.filled && <Path d={area} fill={series.color} opacity={0.1} />}
      <Path
        testID={`line-${series.key}`}
        d={line}
        fill="none"
        stroke={series.color}
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  )
}

/**
 * Lines over a grid. `values` is a valueScale, and each of `series` is
 * { key, peakKey, color, filled }. Children are drawn behind the lines.
 */
export function SeriesPlot(props) {
  const { scale, ticks, values, height, samples, series } = props
  const { colors } = useTheme()
  const y = (value) => PLOT_PADDING + values.y(value)
  const frame = { x: scale.x, y, floor: PLOT_PADDING + height }
  const outerHeight = height + 2 * PLOT_PADDING
  const grid = [
    ...values.ticks.map((value) => `M0 ${y(value)}h${scale.width}`),
    ...ticks.map(({ at }) => `M${scale.x(at)} ${PLOT_PADDING}v${height}`)
  ]
  return (
    <View style={{ flexDirection: 'row' }} aria-hidden>
      <Svg width={GUTTER} height={outerHeight}>
        {values.ticks.map((value) => (
          <ChartLabel key={value} x={GUTTER - 6} y={y(value)} anchor="end">
            {props.formatTick(value)}
          </ChartLabel>
        ))}
      </Svg>
      <Svg width={scale.width} height={outerHeight}>
        <Path d={grid.join('')} stroke={colors.border} />
        {props.children}
        {[...series].reverse().map((one) => (
          <Series key={one.key} samples={samples} series={one} frame={frame} />
        ))}
      </Svg>
    </View>
  )
}
