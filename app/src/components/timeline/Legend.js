import { sort } from 'd3-array'
import Svg from 'react-native-svg'
import { timeScale } from 'components/charts/timeWindow'
import { Row, Text } from 'components/ui'
import { useTheme } from 'theme'
import { leadingType, lookOf } from './eventTypes'
import { Glyph } from './Glyph'
import { BAR_HEIGHT, SpanBars } from './SpanBars'
import { spanGroups } from './StateLane'
import { typeName } from './words'

const SWATCH = timeScale({ from: 0, to: 1 }, 14)

const Entry = ({ name, children }) => (
  <Row gap={5}>
    {children}
    <Text variant="small">{name}</Text>
  </Row>
)

/** Names the bars and marks that are on screen, and no others. */
export function Legend({ chart }) {
  const { colors } = useTheme()
  const types = sort(
    new Set(chart.clusters.map(leadingType)),
    (type) => -lookOf(type).weight
  )
  return (
    <Row wrap gap={4} style={{ columnGap: 14 }}>
      {sort(spanGroups(chart, colors), ({ name }) => name).map(
        ({ key, name, look }) => (
          <Entry key={key} name={name}>
            <Svg width={SWATCH.width} height={BAR_HEIGHT} aria-hidden>
              <SpanBars spans={[SWATCH.window]} look={look} scale={SWATCH} />
            </Svg>
          </Entry>
        )
      )}
      {types.map((type) => (
        <Entry key={type} name={typeName(type)}>
          <Glyph type={type} size={12} />
        </Entry>
      ))}
    </Row>
  )
}
