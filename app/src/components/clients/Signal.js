import { memo } from 'react'
import Svg, { Rect } from 'react-native-svg'
import { View } from 'react-native'

import { formatSignal } from 'components/timeline/measures'
import { Row, Text } from 'components/ui'
import { useTheme } from 'theme'

const WEAKEST_OF_BAR = [-Infinity, -80, -70, -60]
const TONE_BY_BARS = { 1: 'error', 2: 'warning', 3: 'success', 4: 'success' }

export const Signal = memo(function Signal({ rssiDbm }) {
  const { colors } = useTheme()
  const bars = WEAKEST_OF_BAR.filter((weakest) => rssiDbm >= weakest).length
  const lit = colors[`${TONE_BY_BARS[bars]}Mark`]
  return (
    <Row gap={6}>
      <View aria-hidden>
        <Svg width={18} height={14}>
          {WEAKEST_OF_BAR.map((_, bar) => (
            <Rect
              key={bar}
              x={bar * 5}
              y={9 - bar * 3}
              width={3}
              height={5 + bar * 3}
              rx={1}
              fill={bar < bars ? lit : colors.control}
            />
          ))}
        </Svg>
      </View>
      <Text lines={1}>{formatSignal(rssiDbm)}</Text>
    </Row>
  )
})
