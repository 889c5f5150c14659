import { View } from 'react-native'

import { Text } from 'components/ui'
import { makeStyles } from 'theme'

/** One row of a short list inside a flush Card. `after` keeps to its end. */
export function ListRow({ after, children, ...props }) {
  const styles = useStyles()
  return (
    <View style={styles.row} {...props}>
      <View style={styles.content}>{children}</View>
      {after}
    </View>
  )
}

/** A row that says why a list is empty, or what it lacks. */
export const ListNote = ({ children }) => (
  <ListRow>
    <Text color="muted">{children}</Text>
  </ListRow>
)

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.border
  },
  content: { flex: 1, gap: 4 }
}))
