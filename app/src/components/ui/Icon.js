import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from 'theme'

/** Always decoration: the words beside an icon, or its button's label, say what it means. */
export const Icon = memo(function Icon({
  as: Glyph,
  size = 18,
  color = 'muted'
}) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  )
})

/** A device's icon in a ring of its status. */
export const RingIcon = memo(function RingIcon({
  icon,
  tone = 'neutral',
  size = 36
}) {
  const { colors } = useTheme()
  const ring = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: tone === 'neutral' ? colors.control : colors[`${tone}Mark`]
  }
  return (
    <View style={[styles.ring, ring]}>
      <Icon as={icon} size={size / 2} color="text" />
    </View>
  )
})

const styles = StyleSheet.create({
  ring: { borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' }
})
