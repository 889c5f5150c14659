import { memo } from 'react'
import { View } from 'react-native'

import { makeStyles, radius, useTheme } from 'theme'
import { Icon } from './Icon'
import { Text } from './Text'

// These fill the rows of long lists, where gluestack's own would cost five times as much.

export const Badge = memo(function Badge({ tone = 'neutral', label }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const tint = {
    backgroundColor: colors[`${tone}Tint`],
    borderColor: `${colors[`${tone}Mark`]}99`
  }
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, tint]}>
        <Text variant="eyebrow" color={tone} lines={1} style={styles.word}>
          {label}
        </Text>
      </View>
    </View>
  )
})

export function Chip({ label, icon }) {
  const styles = useStyles()
  return (
    <View style={styles.hug}>
      <View style={styles.chip}>
        {icon && <Icon as={icon} size={12} color="text" />}
        <Text variant="small" color="text" lines={1}>
          {label}
        </Text>
      </View>
    </View>
  )
}

export function Dot({ tone = 'neutral' }) {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View style={[styles.dot, { backgroundColor: colors[`${tone}Mark`] }]} />
  )
}

const useStyles = makeStyles((colors) => ({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius.badge,
    paddingHorizontal: 6,
    paddingVertical: 1
  },
  word: { letterSpacing: 0.3 },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: radius.card,
    paddingHorizontal: 8,
    paddingVertical: 3,
    backgroundColor: colors.selected
  },
  dot: { width: 8, height: 8, borderRadius: 4 }
}))
