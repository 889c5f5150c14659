import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { NOTHING, RingIcon, Row, Text } from 'components/ui'

/** The parts that are known, on one line. */
export const joined = (...parts) => parts.filter(Boolean).join(' · ')

/** A value over a quieter second one. */
export const TwoLines = memo(({ top, bottom, variant, color, align }) => (
  <View style={[styles.shrink, align === 'right' && styles.right]}>
    <Text variant={variant} color={color} lines={1}>
      {top ?? NOTHING}
    </Text>
    {bottom ? (
      <Text variant="small" lines={1}>
        {bottom}
      </Text>
    ) : null}
  </View>
))

/** What a row is about: its icon in a ring of its status, its name and one more line. */
export const Identity = ({ icon, tone, name, detail, children }) => (
  <Row gap={12} style={styles.shrink}>
    <RingIcon icon={icon} tone={tone} />
    <View style={styles.fill}>
      <TwoLines variant="strong" top={name} bottom={detail} />
    </View>
    {children}
  </Row>
)

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, minWidth: 0 },
  fill: { flex: 1 },
  right: { alignItems: 'flex-end' }
})
