import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from 'theme'
import { seriesPaths } from './paths'

const STROKE = 1.5

/** The shape of evenly spaced values, broken where one is null. */
export function Sparkline({ values, label, width = 120, height = 28 }) {
  const { colors } = useTheme()
  const samples = (values ?? []).map((value, index) => ({
    from: index,
    to: index + 1,
    value
  }))
  const highest = Math.max(1, ...samples.map((sample) => sample.value))
  const floor = height - STROKE
  const { line, area } = seriesPaths(samples, (sample) => sample.value, {
    x: (index) => (index / samples.length) * width,
    y: (value) => floor - (value / highest) * (floor - STROKE),
    floor
  })
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={height} aria-hidden>
        <Path d={`M0 ${floor}H${width}`} stroke={colors.border} />
        <Path d={area} fill={colors.series[0]} fillOpacity={0.12} />
        <Path
          d={line}
          fill="none"
          stroke={colors.series[0]}
          strokeWidth={STROKE}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
