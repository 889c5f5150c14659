import { StyleSheet, View } from 'react-native'

import { Text } from './Text'

/** Items for Facts from an object of values, each labelled by the text `<key>.<its name>`. */
export const factsOf = (t, key, values) =>
  Object.entries(values).map(([name, value]) => ({
    label: t(`${key}.${name}`),
    value
  }))

/** Labelled values in columns. Items with no value are left out. */
export function Facts({ items }) {
  const known = items.filter(
    (item) => item && item.value != null && item.value !== ''
  )
  return (
    <View style={styles.facts}>
      {known.map(({ label, value }) => (
        <View key={label} style={styles.fact}>
          <Text variant="small">{label}</Text>
          {typeof value === 'object' ? (
            value
          ) : (
            <Text color="heading" selectable>
              {value}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, columnGap: 24 },
  fact: { minWidth: 140, maxWidth: '100%', gap: 2 }
})
