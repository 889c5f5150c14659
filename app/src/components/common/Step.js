import { View } from 'react-native'

import { Stack, Text } from 'components/ui'
import { makeStyles } from 'theme'

export function Step({ number, title, children }) {
  const styles = useStyles()
  return (
    <View style={styles.step}>
      <View style={styles.number}>
        <Text variant="small" color="heading" style={styles.digit}>
          {number}
        </Text>
      </View>
      <Stack gap={8} style={styles.body}>
        <Text variant="strong">{title}</Text>
        {children}
      </Stack>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected
  },
  digit: { fontWeight: '700' },
  body: { flex: 1, paddingTop: 2 }
}))
