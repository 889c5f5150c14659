import { Text } from 'react-native-svg'
import { bodyFont, useTheme } from 'theme'
import { LABEL_SIZE } from './metrics'

/** Text inside a chart, centred vertically on `y`. */
export function ChartLabel({ x, y, anchor, color = 'muted', bold, children }) {
  const { colors } = useTheme()
  return (
    <Text
      x={x}
      y={y + LABEL_SIZE * 0.35}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={bodyFont}
      fontSize={LABEL_SIZE}
      fontWeight={bold ? '600' : '400'}
    >
      {children}
    </Text>
  )
}
