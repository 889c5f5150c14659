import { Path } from 'react-native-svg'
import { ChartLabel } from 'components/charts/ChartLabel'
import { Hatch } from 'components/charts/Hatch'
import { labelWidth } from 'components/charts/metrics'
import { barsPath } from 'components/charts/paths'
import { cutTo } from 'components/charts/stretches'
import { lengthOf } from 'components/charts/timeWindow'
import { useTheme } from 'theme'
import { t } from './words'

/** A flat ground where the subject was known to be gone, and stripes where nobody knows. */
export function Gaps({ chart, top, height }) {
  const { colors } = useTheme()
  const { scale } = chart
  const gaps = cutTo(chart.history.gaps, scale.window)
  const bars = (...states) =>
    barsPath(
      gaps.filter(({ state }) => states.includes(state)),
      scale,
      top,
      height
    )
  return (
    <>
      <Path
        d={bars('away', 'offline')}
        fill={colors.neutralMark}
        opacity={0.12}
      />
      <Hatch d={bars('unobserved', 'unmeasured')} opacity={0.3} />
      {gaps.map((gap) => {
        const text = t(`states.${gap.state}`)
        if (lengthOf(gap) / scale.msPerPixel < labelWidth(text) + 8) return null
        const x = scale.x((gap.from + gap.to) / 2)
        return (
          <ChartLabel key={gap.from} x={x} y={top + 10} anchor="middle">
            {text}
          </ChartLabel>
        )
      })}
    </>
  )
}
