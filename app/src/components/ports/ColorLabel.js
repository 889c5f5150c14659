import chroma from 'chroma-js'
import { StyleSheet, View } from 'react-native'

import { Text } from 'components/ui'
import { radius } from 'theme'

/** Black or white, one of which has a contrast of 4.5 on any color. */
export const inkOn = (color) =>
  chroma.contrast(color, 'white') >= 4.5 ? 'white' : 'black'

export const ColorLabel = ({ label: { name, color } }) => (
  <View style={[styles.label, { backgroundColor: color }]}>
    <Text variant="small" style={{ color: inkOn(color) }}>
      {name}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.badge,
    paddingHorizontal: 6,
    paddingVertical: 1
  }
})
