import { Card as GluestackCard } from '@gluestack-ui/themed'
import { StyleSheet, View } from 'react-native'

import { useLayout } from 'theme'

import { Icon } from './Icon'
import { Text } from './Text'

export function StatTile({ icon, label, value, tone }) {
  const { isPhone } = useLayout()

  return (
    <GluestackCard style={[styles.tile, isPhone && styles.tightTile]}>
      <Icon
        as={icon}
        size={isPhone ? 18 : 22}
        color={tone ? `${tone}Mark` : 'muted'}
      />
      <View style={styles.words}>
        <Text variant="small">{label}</Text>
        <Text variant="figure" style={isPhone && styles.tightFigure}>
          {value}
        </Text>
      </View>
    </GluestackCard>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 14
  },
  tightTile: { gap: 10, paddingHorizontal: 12, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  tightFigure: { fontSize: 17, lineHeight: 24 }
})
