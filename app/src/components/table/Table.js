import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, Empty, ErrorState, QueryState, useWidth } from 'components/ui'
import { useLayout } from 'theme'
import { BulkBar } from './BulkBar'
import { columnsThatFit, CONTROL_COLUMN, ROW_HEIGHT } from './columns'
import { HeaderRow } from './HeaderRow'
import { CardRow, TableRow } from './rows'
import { useTableStyles } from './styles'
import { Toolbar } from './Toolbar'
import { useOpening } from './useOpening'
import { useSelection } from './useSelection'
import { VirtualRows } from './VirtualRows'

const EDGES = 24
const NARROW_BELOW = 720
// Cards differ in height, so a flick stops at the last one that is drawn.
const SCREENS_OF_CARDS = 9
const rowLayout = (_, index) => ({
  index,
  length: ROW_HEIGHT,
  offset: ROW_HEIGHT * index
})

function NoMatches({ onClear }) {
  const { t } = useTranslation()
  return (
    <Empty
      icon={SearchX}
      title={t('table.noMatches')}
      action={
        <Button
          variant="outline"
          label={t('table.clearFilters')}
          onPress={onClear}
        />
      }
    />
  )
}

/**
 * A list that the server sorts, filters and pages: a table, or cards on a phone.
 *
 * state        from useTableState
 * query        a query's result with `items`, `total` and, if it has pages, `loadMore`
 * columns      `{ key, title, render, sort, descFirst, width, grow, align }`; the last go first when room runs out
 * card         draws a row on a phone
 * link         `(row) => ({ to, params })`; or `onOpen(row)` for a row with no address
 * menu         `(row) => items` for a Menu
 * filters      `{ key, label, options }`, where the option '' means all
 * bulkActions  `{ label, icon, onPress(rows) }`; resolving to false keeps the selection
 */
export function Table({
  label,
  state,
  query,
  rowKey,
  rowName,
  columns,
  card,
  link,
  onOpen,
  menu,
  filters = [],
  bulkActions,
  onExport,
  searchLabel,
  empty
}) {
  const styles = useTableStyles()
  const { isPhone } = useLayout()
  const [width, onLayout] = useWidth()
  const { items: rows, total } = query
  const scope = JSON.stringify(state.params)
  const openingOf = useOpening({ link, onOpen })

  const ticks = useSelection(rows, rowKey, scope)
  const [isSelecting, setSelecting] = useState(false)
  const maySelect = bulkActions?.length > 0
  const selection = maySelect && (isSelecting || !isPhone) ? ticks : null
  function stopSelecting() {
    ticks.clear()
    setSelecting(false)
  }

  const room =
    width - EDGES - [selection, menu].filter(Boolean).length * CONTROL_COLUMN
  const shown = columnsThatFit(columns, room)
  const Item = isPhone ? CardRow : TableRow
  const renderItem = ({ item: row, index }) => (
    <Item
      {...{ row, index, card, menu, selection }}
      id={rowKey(row)}
      name={rowName?.(row)}
      columns={shown}
      {...openingOf(row)}
    />
  )
  const listing = {
    rows,
    query,
    scope,
    rowKey,
    renderItem
  }

  function content() {
    // Rows kept from the last search would pass for this one's.
    if (query.isPlaceholderData && query.isPaused)
      return <ErrorState error={{ status: 0 }} />
    if (rows.length === 0)
      return state.isNarrowed ? <NoMatches onClear={state.clear} /> : empty
    if (isPhone)
      return (
        <VirtualRows
          role="list"
          style={styles.cards}
          windowSize={SCREENS_OF_CARDS}
          aria-label={label}
          {...listing}
        />
      )
    if (width === null) return null
    return (
      <View
        role="table"
        aria-label={label}
        aria-rowcount={total == null ? -1 : total + 1}
        style={styles.shrink}
      >
        <HeaderRow
          columns={shown}
          state={state}
          selection={selection}
          hasMenu={Boolean(menu)}
        />
        <VirtualRows
          role="rowgroup"
          style={styles.rows}
          getItemLayout={rowLayout}
          {...listing}
        />
      </View>
    )
  }

  const hasNothingAtAll =
    query.data &&
    rows.length === 0 &&
    !state.isNarrowed &&
    !query.isPlaceholderData
  return (
    <View style={styles.whole} onLayout={onLayout}>
      {selection && (isSelecting || selection.chosen.length > 0) ? (
        <BulkBar
          selection={selection}
          actions={bulkActions}
          onDone={stopSelecting}
        />
      ) : hasNothingAtAll ? null : (
        <Toolbar
          {...{ searchLabel, state, filters, columns, total, onExport }}
          isNarrow={isPhone || (width !== null && width < NARROW_BELOW)}
          onStartSelecting={isPhone && maySelect && (() => setSelecting(true))}
        />
      )}
      <View style={styles.frame}>
        {query.error?.status === 422 ? (
          <NoMatches onClear={state.reset} />
        ) : (
          <QueryState query={query}>{content}</QueryState>
        )}
      </View>
    </View>
  )
}
