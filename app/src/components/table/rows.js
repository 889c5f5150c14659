import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Checkbox, Menu, NOTHING, Text, Touchable } from 'components/ui'
import { cellLayout } from './columns'
import { useTableStyles } from './styles'

function Tick({ row, name, selection }) {
  const { t } = useTranslation()
  return (
    <Checkbox
      hideLabel
      label={t('table.select', { name })}
      value={selection.has(row)}
      onChange={(isTicked) => selection.tickOne(row, isTicked)}
    />
  )
}

function RowMenu({ id, name, items }) {
  const { t } = useTranslation()
  return (
    <Menu label={t('table.actionsFor', { name })} items={items} subject={id} />
  )
}

function Value({ column, row }) {
  const value = column.render(row)
  return typeof value === 'object' && value !== null ? (
    value
  ) : (
    <Text lines={1}>{value ?? NOTHING}</Text>
  )
}

/** The mouse opens a row anywhere. For the keyboard and new tabs, its first cell is the real link. */
export function TableRow({
  row,
  id,
  index,
  name,
  columns,
  opener,
  isCurrent,
  selection,
  menu
}) {
  const styles = useTableStyles()
  const Line = opener ? Touchable : View
  const opening = opener && {
    onPress: opener.onPress,
    tabIndex: -1,
    accessible: false,
    active: isCurrent
  }
  return (
    <Line
      role="row"
      aria-rowindex={index + 2}
      style={[styles.row, index > 0 && styles.divided]}
      {...opening}
    >
      {selection && (
        <View role="cell" style={styles.control}>
          <Tick row={row} name={name} selection={selection} />
        </View>
      )}
      {columns.map((column, position) => (
        <View
          key={column.key}
          role="cell"
          style={[styles.cell, cellLayout(column)]}
        >
          {position === 0 && opener ? (
            <Pressable
              {...opener}
              aria-current={isCurrent || undefined}
              style={styles.opener}
            >
              <Value column={column} row={row} />
            </Pressable>
          ) : (
            <Value column={column} row={row} />
          )}
        </View>
      ))}
      {menu && (
        <View role="cell" style={styles.control}>
          <RowMenu id={id} name={name} items={menu(row)} />
        </View>
      )}
    </Line>
  )
}

export function CardRow({
  row,
  id,
  index,
  name,
  card,
  opener,
  selection,
  menu
}) {
  const styles = useTableStyles()
  const actions = menu?.(row)
  const Body = opener ? Touchable : View
  return (
    <View role="listitem" style={[styles.card, index > 0 && styles.divided]}>
      {selection && <Tick row={row} name={name} selection={selection} />}
      <Body
        {...opener}
        style={[styles.cardBody, actions?.some(Boolean) && styles.besideMenu]}
      >
        {card(row)}
      </Body>
      {actions && <RowMenu id={id} name={name} items={actions} />}
    </View>
  )
}
