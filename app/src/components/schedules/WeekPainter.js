import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

import {
  covers,
  DAY_MINUTES,
  mergeRanges,
  timeOf,
  withoutRange
} from '#rules/schedule.js'
import { clamp } from 'components/charts/timeWindow'
import { Stack, Text, useWidth } from 'components/ui'
import { useLayout } from 'theme'
import { AXIS_HEIGHT, HOURS, LABELS_WIDTH, WeekGrid } from './WeekGrid'
import { dayName, DAYS_FROM_MONDAY } from './words'

const MOVES = {
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  Home: [0, -HOURS],
  End: [0, HOURS]
}

const cellAt = (row, hour) => ({
  row: clamp(Math.floor(row), 0, 6),
  hour: clamp(Math.floor(hour), 0, HOURS - 1)
})

const minuteOf = (day, hour) => day * DAY_MINUTES + hour * 60

const isOff = (ranges, { row, hour }) =>
  covers(ranges, minuteOf(DAYS_FROM_MONDAY[row], hour))

/** `ranges` with the rectangle between two cells made `off` or not. */
function painted(ranges, { from, to, off }) {
  const span = (key) => [
    Math.min(from[key], to[key]),
    Math.max(from[key], to[key]) + 1
  ]
  const strips = DAYS_FROM_MONDAY.slice(...span('row')).map((day) =>
    span('hour').map((hour) => minuteOf(day, hour))
  )
  return off
    ? mergeRanges([...ranges, ...strips])
    : strips.reduce(withoutRange, ranges)
}

/** A stroke shows as it is drawn, and counts once it ends: a scroll may take the touch away. */
function useStroke(ranges, onChange, cellUnder) {
  const [stroke, setStroke] = useState(null)
  const corner = useRef(null)
  const cellOf = ({ pageX, pageY }) =>
    cellUnder(pageX - corner.current.x, pageY - corner.current.y)
  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: touch }) {
      const { pageX, pageY, locationX, locationY } = touch
      corner.current = { x: pageX - locationX, y: pageY - locationY }
      if (locationX < LABELS_WIDTH || locationY < AXIS_HEIGHT) return
      const cell = cellOf(touch)
      setStroke({ from: cell, to: cell, off: !isOff(ranges, cell) })
    },
    onResponderMove({ nativeEvent: touch }) {
      if (stroke) setStroke({ ...stroke, to: cellOf(touch) })
    },
    onResponderRelease({ nativeEvent: touch }) {
      // On a busy device, the last move may not have been drawn yet.
      if (stroke) onChange(painted(ranges, { ...stroke, to: cellOf(touch) }))
      setStroke(null)
    },
    onResponderTerminate: () => setStroke(null)
  }
  return [stroke, handlers]
}

function useCursor(ranges, onChange) {
  const [cursor, setCursor] = useState(null)
  const paint = (from, to, off) => onChange(painted(ranges, { from, to, off }))
  function onKeyDown(event) {
    const move = MOVES[event.key]
    if (!move && event.key !== ' ' && event.key !== 'Enter') return
    event.preventDefault()
    if (!cursor) return setCursor(cellAt(0, 0))
    if (!move) return paint(cursor, cursor, !isOff(ranges, cursor))
    const next = cellAt(cursor.row + move[0], cursor.hour + move[1])
    if (event.shiftKey) paint(cursor, next, isOff(ranges, cursor))
    setCursor(next)
  }
  const handlers = {
    onKeyDown,
    onKeyUp: ({ key }) => key === 'Tab' && setCursor(cellAt(0, 0)),
    onBlur: () => setCursor(null)
  }
  return [cursor, handlers]
}

/** The week grid as a control: hours are painted by finger, mouse or keyboard. */
export function WeekPainter({ ranges, onChange, ref }) {
  const { t } = useTranslation('schedules')
  const rowHeight = useLayout().isPhone ? 32 : 28
  const [width, onLayout] = useWidth()
  const [cursor, keyHandlers] = useCursor(ranges, onChange)
  const [stroke, touchHandlers] = useStroke(ranges, onChange, (x, y) =>
    cellAt(
      (y - AXIS_HEIGHT) / rowHeight,
      ((x - LABELS_WIDTH) / (width - LABELS_WIDTH)) * HOURS
    )
  )
  const hint = cursor
    ? t(isOff(ranges, cursor) ? 'grid.hourOff' : 'grid.hourOn', {
        day: dayName(DAYS_FROM_MONDAY[cursor.row], 'long'),
        time: timeOf(cursor.hour * 60)
      })
    : t('grid.hint')

  return (
    <Stack gap={4}>
      <View
        ref={ref}
        role="application"
        aria-label={t('grid.label')}
        tabIndex={0}
        onLayout={onLayout}
        style={styles.surface}
        {...touchHandlers}
        {...keyHandlers}
      >
        <WeekGrid
          ranges={stroke ? painted(ranges, stroke) : ranges}
          {...{ width, rowHeight, cursor }}
        />
      </View>
      <Text variant="small" aria-live="polite">
        {hint}
      </Text>
    </Stack>
  )
}

const styles = StyleSheet.create({
  surface: Platform.select({
    web: { cursor: 'pointer', touchAction: 'pan-y', userSelect: 'none' },
    default: {}
  })
})
