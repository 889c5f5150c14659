import Svg, { Path } from 'react-native-svg'
import { useTheme } from 'theme'
import { lookOf } from './eventTypes'

/** An event type's mark, for use inside an Svg. */
export function GlyphShape({ type, x = 0, y = 0 }) {
  const { colors } = useTheme()
  const { shape, tone } = lookOf(type)
  return (
    <Path
      d={shape}
      transform={`translate(${x} ${y})`}
      fill={colors[`${tone}Mark`]}
      fillRule="evenodd"
    />
  )
}

export const Glyph = ({ type, size = 14 }) => (
  <Svg width={size} height={size} viewBox="-7 -7 14 14" aria-hidden>
    <GlyphShape type={type} />
  </Svg>
)
