import { groups } from 'd3-array'
import Svg, { Path } from 'react-native-svg'
import { barsPath } from 'components/charts/paths'
import { joined } from 'components/common'
import { useTheme } from 'theme'
import { lookOf } from './eventTypes'
import { restatesBand } from './history'
import { inPlot, Lane, ReadoutText } from './Lane'
import { t } from './words'

const HEIGHT = 8
const NARROWEST = 4
const MOST_NAMED = 5

const textOf = (items) => joined(...new Set(items.map(({ text }) => text)))

// Red is kept for the internet itself, so that the two outages can be told apart.
const toneOf = ({ type }) =>
  type === 'offline' ? 'warning' : lookOf(type).tone

/** Context items as bars between `top` and `top + height`. */
export function ContextBars({ items, scale, top, height, minWidth, opacity }) {
  const { colors } = useTheme()
  return groups(items, toneOf).map(([tone, ofTone]) => (
    <Path
      key={tone}
      d={barsPath(ofTone, scale, top, height, minWidth)}
      fill={colors[`${tone}Mark`]}
      opacity={opacity}
    />
  ))
}

/** What went on around the subject: outages, restarts, deploys and changes. */
export function ContextLane({ chart }) {
  const { colors } = useTheme()
  const { scale, kind } = chart
  const context = chart.context.filter((item) => !restatesBand(kind, item))
  if (context.length === 0) return null

  const readout = (moment) => (
    <ReadoutText color={moment ? 'heading' : 'muted'}>
      {textOf(
        moment
          ? context.filter((item) => moment.context.includes(item))
          : context.slice(-MOST_NAMED).reverse()
      )}
    </ReadoutText>
  )
  return (
    <Lane chart={chart} title={t('lanes.context')} readout={readout}>
      <Svg width={scale.width} height={HEIGHT} style={inPlot} aria-hidden>
        <Path d={`M0 ${HEIGHT / 2}h${scale.width}`} stroke={colors.border} />
        <ContextBars
          items={context}
          scale={scale}
          top={0}
          height={HEIGHT}
          minWidth={NARROWEST}
        />
      </Svg>
    </Lane>
  )
}
