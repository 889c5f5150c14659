import { groups } from 'd3-array'
import Svg, { Circle, G, Path } from 'react-native-svg'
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
const HALO_RADIUS = 10
const GLYPH_Y = 16
const COUNT_Y = 33
const HEIGHT = 39

const countText = (count) =>
  count < 1000 ? String(count) : `${Math.round(count / 1000)}k`

/**
 * A rug shows when every event happened, and the marks under it what they were.
 * A cluster has a halo, and counts only the type that it shows: six drops and
 * six reconnections must not read as twelve drops.
 */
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
                {cluster.count > 1 && (
                  <Circle
                    cx={x}
                    cy={GLYPH_Y}
                    r={HALO_RADIUS}
                    fill={colors[`${lookOf(type).tone}Mark`]}
                    opacity={0.16}
                  />
                )}
                <GlyphShape type={type} x={x} y={GLYPH_Y} />
                {cluster.types[type] > 1 && (
                  <ChartLabel x={x} y={COUNT_Y} anchor="middle">
                    {countText(cluster.types[type])}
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
