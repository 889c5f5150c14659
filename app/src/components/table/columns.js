import { styleEach } from 'theme'

export const ROW_HEIGHT = 52
export const CONTROL_COLUMN = 44
const USUAL_WIDTH = 120

const widthOf = (column) => column.width ?? USUAL_WIDTH

/** The leading columns that fit in `room`, and always the first. */
export function columnsThatFit(columns, room) {
  let used = 0
  return columns.filter((column, index) => {
    used += widthOf(column)
    return index === 0 || used <= room
  })
}

const based = styleEach((flexBasis) => ({ flexBasis, flexShrink: 1 }))
const growing = styleEach((flexGrow) => ({ flexGrow }))
const aligned = styleEach((align) => ({
  alignItems: align === 'right' ? 'flex-end' : 'stretch'
}))

export const cellLayout = (column) => [
  based(widthOf(column)),
  growing(column.grow ?? 1),
  aligned(column.align)
]

/** 'ascending' or 'descending' when the list is sorted by this column. */
export function directionOf(column, sort) {
  if (!column.sort) return undefined
  return { [column.sort]: 'ascending', [`-${column.sort}`]: 'descending' }[sort]
}

/** The sort that pressing a column's heading asks for. */
export function nextSort(column, sort) {
  const direction = directionOf(column, sort)
  const descends = direction ? direction === 'ascending' : column.descFirst
  return descends ? `-${column.sort}` : column.sort
}
