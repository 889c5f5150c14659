import { View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import { useTheme } from 'theme'

export function Logo({ size = 28 }) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={8} fill={colors.brand} />
        <Path
          d="M6 16c2.5-8 5.5-8 8 0s5.5 8 8 0"
          fill="none"
          stroke={colors.brandWave}
          strokeWidth={2.75}
          strokeLinecap="round"
        />
        <Circle cx={25} cy={10.5} r={2.25} fill={colors.onBrand} />
      </Svg>
    </View>
  )
}
