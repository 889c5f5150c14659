import { memo, useEffect, useRef } from 'react'
import { FlatList } from 'react-native'

import { useRowSlots } from './useRowSlots'

/** Draws only the rows near the screen, and asks for the next page before they run out. */
function Rows({ rows, rowKey, query, scope, ...props }) {
  const list = useRef(null)
  const slotOf = useRowSlots(scope)
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scope])
  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={(row) => slotOf(rowKey(row))}
      initialNumToRender={16}
      windowSize={2}
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  )
}

// The last search's rows stay as they are while the next one is on its way.
export const VirtualRows = memo(Rows, (_, next) => next.query.isPlaceholderData)
