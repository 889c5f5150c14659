import { Children, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { styleEach, useLayout } from 'theme'

const spaced = styleEach((gap) => ({ gap }))

export const Stack = ({ gap = 12, style, ...props }) => (
  <View style={[spaced(gap), style]} {...props} />
)

export const Row = ({ gap = 8, wrap, between, style, ...props }) => (
  <View
    style={[
      styles.row,
      wrap && styles.wrap,
      between && styles.between,
      spaced(gap),
      style
    ]}
    {...props}
  />
)

/** The width that a view was given, and the `onLayout` that measures it. Null until then. */
export function useWidth() {
  const [width, setWidth] = useState(null)
  return [width, (event) => setWidth(event.nativeEvent.layout.width)]
}

/** As many equal columns as fit, but never more than there are children. */
export function Grid({ minWidth = 160, gap = 12, style, children }) {
  const { isPhone } = useLayout()
  const [width, onLayout] = useWidth()
  const cells = Children.toArray(children)
  const room = width ?? (isPhone ? 360 : 1100)
  const fitting = Math.max(1, Math.floor((room + gap) / (minWidth + gap)))
  // Four tiles in room for three become two rows of two, not three and one.
  const rows = Math.ceil(cells.length / fitting)
  const cell = {
    width: `${100 / Math.ceil(cells.length / rows)}%`,
    padding: gap / 2
  }
  return (
    <View onLayout={onLayout} style={style}>
      <View style={[styles.grid, { margin: -gap / 2 }]}>
        {cells.map((child) => (
          <View key={child.key} style={cell}>
            {child}
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' }
})
