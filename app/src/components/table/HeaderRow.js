import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Checkbox, Icon, Text, Touchable } from 'components/ui'
import { cellLayout, directionOf, nextSort } from './columns'
import { useTableStyles } from './styles'

function ColumnHeader({ column, state }) {
  const styles = useTableStyles()
  const { sort } = state.params
  const direction = directionOf(column, sort)
  const title = (
    <Text
      variant="small"
      color={direction ? 'heading' : 'muted'}
      lines={1}
      style={styles.columnTitle}
    >
      {column.title}
    </Text>
  )
  return (
    <View
      role="columnheader"
      aria-sort={direction}
      style={[styles.cell, cellLayout(column)]}
    >
      {column.sort ? (
        <Touchable
          onPress={() => state.set({ sort: nextSort(column, sort) })}
          style={styles.sorter}
        >
          {title}
          {direction && (
            <Icon
              as={direction === 'ascending' ? ArrowUp : ArrowDown}
              size={13}
              color="heading"
            />
          )}
        </Touchable>
      ) : (
        title
      )}
    </View>
  )
}

export function HeaderRow({ columns, state, selection, hasMenu }) {
  const { t } = useTranslation()
  const styles = useTableStyles()
  return (
    <View role="row" aria-rowindex={1} style={styles.header}>
      {selection && (
        <View role="cell" style={styles.control}>
          <Checkbox
            hideLabel
            label={t('table.selectAll')}
            value={selection.coverage}
            onChange={selection.tickAll}
          />
        </View>
      )}
      {columns.map((column) => (
        <ColumnHeader key={column.key} column={column} state={state} />
      ))}
      {hasMenu && <View role="cell" style={styles.control} />}
    </View>
  )
}
