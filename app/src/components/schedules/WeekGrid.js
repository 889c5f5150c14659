import { StyleSheet, View } from 'react-native'
import Svg, { G, Path, Rect } from 'react-native-svg'

import { DAY_MINUTES, timeOf } from '#rules/schedule.js'
import { ChartLabel } from 'components/charts/ChartLabel'
import { useTheme } from 'theme'
import { dayName, DAYS_FROM_MONDAY } from './words'

export const LABELS_WIDTH = 34
export const AXIS_HEIGHT = 18
export const HOURS = 24

const ROW_GAP = 2
const LABELLED_HOURS = [0, 6, 12, 18, 24]
const INNER_HOURS = Array.from({ length: HOURS - 1 }, (_, index) => index + 1)

function partsOnDay(ranges, day) {
  const midnight = day * DAY_MINUTES
  return ranges
    .map(([from, to]) => [
      Math.max(from - midnight, 0),
      Math.min(to - midnight, DAY_MINUTES)
    ])
    .filter(([from, to]) => from < to)
}

const anchorOf = (hour) => ({ 0: 'start', [HOURS]: 'end' })[hour] ?? 'middle'

/** Draws a week, a day to a row, with `ranges` filled in. `cursor` is a `{ row, hour }` to outline. */
export function WeekGrid({ ranges, width, rowHeight, cursor }) {
  const { colors } = useTheme()
  const height = AXIS_HEIGHT + 7 * rowHeight
  const xOf = (minute) =>
    LABELS_WIDTH + ((width - LABELS_WIDTH) * minute) / DAY_MINUTES
  const yOf = (row) => AXIS_HEIGHT + row * rowHeight
  const box = (row, from, to) => ({
    x: xOf(from),
    y: yOf(row),
    width: xOf(to) - xOf(from),
    height: rowHeight - ROW_GAP
  })
  const linesAt = (hours) =>
    hours.map((hour) => `M${xOf(hour * 60)} ${AXIS_HEIGHT}V${height}`).join('')

  if (!width) return <View style={{ height }} />
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={width} height={height}>
        {LABELLED_HOURS.map((hour) => (
          <ChartLabel
            key={hour}
            x={xOf(hour * 60)}
            y={7}
            anchor={anchorOf(hour)}
          >
            {timeOf(hour * 60)}
          </ChartLabel>
        ))}
        {DAYS_FROM_MONDAY.map((day, row) => (
          <G key={day}>
            <ChartLabel x={0} y={yOf(row + 0.5) - 1}>
              {dayName(day)}
            </ChartLabel>
            <Rect {...box(row, 0, DAY_MINUTES)} fill={colors.selected} />
            {partsOnDay(ranges, day).map(([from, to]) => (
              <Rect key={from} {...box(row, from, to)} fill={colors.primary} />
            ))}
          </G>
        ))}
        <Path d={linesAt(INNER_HOURS)} stroke={colors.card} />
        <Path
          d={linesAt(LABELLED_HOURS.slice(1, -1))}
          stroke={colors.card}
          strokeWidth={2}
        />
        {cursor && (
          <Rect
            {...box(cursor.row, cursor.hour * 60, (cursor.hour + 1) * 60)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } })
