import { StyleSheet } from 'react-native'

import { Card, Grid } from 'components/ui'
import { ShowMore } from './ShowMore'

// Whole rows of two, three or four.
const FIRST_CARDS = 12
const CARD_WIDTH = { least: 340, most: 560 }

/** A `card(item)` for each of `items`, or one card of `empty`. */
export function CardGrid({ items, card, empty }) {
  if (items.length === 0) return <Card>{empty}</Card>
  return (
    <ShowMore items={items} first={FIRST_CARDS}>
      {(shown) => (
        <Grid
          minWidth={CARD_WIDTH.least}
          style={items.length === 1 && styles.alone}
        >
          {shown.map(card)}
        </Grid>
      )}
    </ShowMore>
  )
}

const styles = StyleSheet.create({ alone: { maxWidth: CARD_WIDTH.most } })
