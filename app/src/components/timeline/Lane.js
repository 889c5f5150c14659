import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCursor } from 'components/charts/cursor'
import { GUTTER } from 'components/charts/metrics'
import { ownLayer } from 'components/charts/ownLayer'
import { contains } from 'components/charts/timeWindow'
import { Text } from 'components/ui'
import { momentOf } from './words'

/** Only what this renders follows the cursor; the paths around it stay as they are. */
export function AtCursor({ chart, render }) {
  const at = [useCursor(chart.cursor), chart.pinnedAt].find(
    (time) => time != null && contains(chart.scale.window, time)
  )
  return render(at === undefined ? null : momentOf(chart, at))
}

/**
 * A titled row of the chart. `readout(moment)` words what is under the cursor,
 * or the whole range when `moment` is null. It sits in the lane's heading,
 * where no finger covers it.
 */
export function Lane({ chart, title, readout, children, ...props }) {
  return (
    <View {...props}>
      <View style={styles.heading}>
        <Text variant="small" color="heading" style={styles.title}>
          {title}
        </Text>
        <AtCursor chart={chart} render={readout} />
      </View>
      {children}
    </View>
  )
}

export const ReadoutText = memo(({ style, ...props }) => (
  <Text variant="small" lines={1} style={[styles.words, style]} {...props} />
))

export const inPlot = { marginLeft: GUTTER }

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: 12,
    paddingTop: 10,
    paddingBottom: 2,
    ...ownLayer
  },
  title: { fontWeight: '600' },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] }
})
