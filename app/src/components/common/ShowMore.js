import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button, Row, Text } from 'components/ui'

const FIRST_ROWS = 20

const idOf = ({ id }) => id

/**
 * Draws the `first` items with `children(shown)`, and as many again at each
 * press, since a thousand at once would freeze the screen. An item that was
 * added or moved down meanwhile is drawn wherever it stands, so that a save shows.
 */
export function ShowMore({
  items,
  first = FIRST_ROWS,
  keyOf = idOf,
  children
}) {
  const { t } = useTranslation('parts')
  const [limit, setLimit] = useState(first)
  const [hidden, setHidden] = useState(
    () => new Set(items.slice(first).map(keyOf))
  )
  const strays = items.slice(limit).filter((item) => !hidden.has(keyOf(item)))
  const shown = [...items.slice(0, limit), ...strays.slice(-first)]
  const left = items.length - shown.length

  function showMore() {
    const rest = items.slice(limit * 2).map(keyOf)
    setHidden(new Set(rest.filter((key) => hidden.has(key))))
    setLimit(limit * 2)
  }

  return (
    <>
      {children(shown)}
      {left > 0 && (
        <Row wrap gap={12} style={styles.foot}>
          <Text variant="small">
            {t('shownOf', { shown: shown.length, total: items.length })}
          </Text>
          <Button
            small
            variant="outline"
            label={t('showMore')}
            onPress={showMore}
          />
        </Row>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  foot: { justifyContent: 'center', padding: 12 }
})
