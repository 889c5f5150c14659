import { groups } from 'd3-array'
import Svg, { Path } from 'react-native-svg'
import { barsPath } from 'components/charts/paths'
import { joined } from 'components/common'
import { useTheme } from 'theme'
import { lookOf } from './eventTypes'
import { inPlot, Lane, ReadoutText } from './Lane'
import { t } from './words'

const HEIGHT = 8
const NARROWEST = 4

const textOf = (items) => joined(...new Set(items.map(({ text }) => text)))

/** The context's items by tone, as bars between `top` and `top + height`. */
export function ContextBars({ chart, top, height, minWidth, opacity }) {
  const { colors } = useTheme()
  return groups(chart.context, ({ type }) => lookOf(type).tone).map(
    ([tone, items]) => (
      <Path
        key={tone}
        d={barsPath(items, chart.scale, top, height, minWidth)}
        fill={colors[`${tone}Mark`]}
        opacity={opacity}
      />
    )
  )
}

/** What went on around the subject: outages, restarts, deploys and changes. */
export function ContextLane({ chart }) {
  const { colors } = useTheme()
  const { scale, context } = chart
  const readout = (moment) => (
    <ReadoutText color={moment ? 'heading' : 'muted'}>
      {textOf(moment?.context ?? context.slice(-5).reverse())}
    </ReadoutText>
  )
  return (
    <Lane chart={chart} title={t('lanes.context')} readout={readout}>
      <Svg width={scale.width} height={HEIGHT} style={inPlot} aria-hidden>
        <Path d={`M0 ${HEIGHT / 2}h${scale.width}`} stroke={colors.border} />
        <ContextBars
          chart={chart}
          top={0}
          height={HEIGHT}
          minWidth={NARROWEST}
        />
      </Svg>
    </Lane>
  )
}
