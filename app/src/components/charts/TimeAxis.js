import Svg, { Path } from 'react-native-svg'
import { useTheme } from 'theme'
import { ChartLabel } from './ChartLabel'
import { AXIS_HEIGHT, GUTTER, labelWidth, RIGHT_MARGIN } from './metrics'

// The pinned time's chip would cut a nearer label in half.
const PIN_CLEARANCE = 76

export function TimeAxis({ scale, ticks, pinnedAt }) {
  const { colors } = useTheme()
  const width = GUTTER + scale.width + RIGHT_MARGIN
  const placed = ticks.map((tick) => ({
    ...tick,
    x: GUTTER + scale.x(tick.at)
  }))
  const base = AXIS_HEIGHT - 0.5
  const notches = placed.map(({ x }) => `M${x} ${base}v-5`).join('')
  const isUnderPin = (at) =>
    pinnedAt != null &&
    Math.abs(at - pinnedAt) / scale.msPerPixel < PIN_CLEARANCE
  const isReadable = ({ at, x, label }) =>
    x + labelWidth(label) / 2 <= width && !isUnderPin(at)
  return (
    <Svg width={width} height={AXIS_HEIGHT} aria-hidden testID="time-axis">
      <Path
        d={`M${GUTTER} ${base}h${scale.width}${notches}`}
        stroke={colors.control}
      />
      {placed.filter(isReadable).map(({ at, x, label, major }) => (
        <ChartLabel
          key={at}
          x={x}
          y={AXIS_HEIGHT / 2}
          anchor="middle"
          color={major ? 'heading' : 'muted'}
          bold={major}
        >
          {label}
        </ChartLabel>
      ))}
    </Svg>
  )
}
