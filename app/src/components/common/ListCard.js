import { useState } from 'react'

import { Card, QueryState } from 'components/ui'
import { AddButton } from './AddButton'

/** A card of a query's items, drawn by `children(items)`. Its button opens `addDialog(close)`. */
export function ListCard({ title, query, addLabel, addDialog, children }) {
  const [isAdding, setAdding] = useState(false)
  const addButton = (
    <AddButton
      small
      variant="outline"
      label={addLabel}
      onPress={() => setAdding(true)}
    />
  )

  return (
    <Card flush title={title} actions={addButton}>
      <QueryState query={query}>{({ items }) => children(items)}</QueryState>
      {isAdding && addDialog(() => setAdding(false))}
    </Card>
  )
}
