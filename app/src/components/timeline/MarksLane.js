import { groups } from 'd3-array'
import Svg, { G, Path } from 'react-native-svg'
import { ChartLabel } from 'components/charts/ChartLabel'
import { GUTTER, RIGHT_MARGIN } from 'components/charts/metrics'
import { barsPath } from 'components/charts/paths'
import { contains } from 'components/charts/timeWindow'
import { useTheme } from 'theme'
import { leadingType, lookOf } from './eventTypes'
import { GlyphShape } from './Glyph'
import { Lane, ReadoutText } from './Lane'
import { clusterText, t } from './words'

export const MARK_SPACING = 24

const RUG_HEIGHT = 4
const GLYPH_Y = 14
const COUNT_Y = 28
const HEIGHT = 35

const countText = (count) =>
  count < 1000 ? String(count) : `${Math.round(count / 1000)}k`

/** A rug shows when every event happened; the marks under it say what they were. */
export function MarksLane({ chart, onLayout }) {
  const { colors } = useTheme()
  const { scale, clusters, history } = chart
  const rug = groups(
    history.marks.filter((mark) => contains(scale.window, mark.from)),
    (mark) => lookOf(leadingType(mark)).tone
  )

  function readout(moment) {
    if (clusters.length === 0) return <ReadoutText>{t('noEvents')}</ReadoutText>
    return (
      moment?.cluster && (
        <ReadoutText color="heading">{clusterText(moment.cluster)}</ReadoutText>
      )
    )
  }

  return (
    <Lane {...{ chart, readout, onLayout }} title={t('lanes.events')}>
      <Svg
        width={GUTTER + scale.width + RIGHT_MARGIN}
        height={HEIGHT}
        aria-hidden
      >
        <G transform={`translate(${GUTTER} 0)`}>
          <Path d={`M0 0.5h${scale.width}`} stroke={colors.border} />
          {rug.map(([tone, marks]) => (
            <Path
              key={tone}
              d={barsPath(marks, scale, 0, RUG_HEIGHT, 1.5)}
              fill={colors[`${tone}Mark`]}
            />
          ))}
          {clusters.map((cluster) => {
            const x = scale.x(cluster.at)
            const type = leadingType(cluster)
            return (
              <G key={cluster.at} testID={`mark-${type}`}>
                <GlyphShape type={type} x={x} y={GLYPH_Y} />
                {cluster.count > 1 && (
                  <ChartLabel x={x} y={COUNT_Y} anchor="middle">
                    {countText(cluster.count)}
                  </ChartLabel>
                )}
              </G>
            )
          })}
        </G>
      </Svg>
    </Lane>
  )
}
