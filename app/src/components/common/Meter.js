import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { useTheme } from 'theme'

const HEIGHT = 8
const RADIUS = HEIGHT / 2

/** A bar filled to `value` of `max`. `text` is the reading in words. */
export function Meter({ label, text, value, max, tone }) {
  const { colors } = useTheme()
  const filled = Math.min(value, max)
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((filled / max) * 100)}
      aria-valuetext={text}
    >
      <Svg width="100%" height={HEIGHT} aria-hidden>
        <Rect width="100%" height={HEIGHT} rx={RADIUS} fill={colors.selected} />
        <Rect
          width={`${(filled / max) * 100}%`}
          height={HEIGHT}
          rx={RADIUS}
          fill={colors[`${tone}Mark`]}
        />
      </Svg>
    </View>
  )
}
