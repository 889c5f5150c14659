import { useRef, useState } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { createCursor, useCursor } from './cursor'
import { CursorLine, Selection } from './CursorLine'
import { keyCommands } from './keyCommands'
import { GUTTER } from './metrics'
import { contains } from './timeWindow'
import { useChartGestures } from './useChartGestures'
import { useDesktopInput } from './useDesktopInput'

const fill = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 }

const SWIPES = {
  increment: 'ArrowRight',
  decrement: 'ArrowLeft',
  activate: 'Enter'
}
const swipeActions = Object.keys(SWIPES).map((name) => ({ name }))

/** To assistive technology the chart is a slider over time that reads out every lane. */
function TimeSlider(props) {
  const { scale, cursor, pinnedAt, label, describe, formatTime } = props
  const ref = useRef(null)
  const commands = keyCommands(props)
  useDesktopInput(ref, { ...props, commands })

  const hoverAt = useCursor(cursor)
  const isShown = (at) => at != null && contains(scale.window, at)
  const at = [hoverAt, pinnedAt].find(isShown) ?? scale.window.to - 1
  return (
    <View
      ref={ref}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((scale.x(at) / scale.width) * 100)}
      aria-valuetext={describe(at)}
      accessibilityActions={swipeActions}
      onAccessibilityAction={({ nativeEvent }) =>
        commands[SWIPES[nativeEvent.actionName]]()
      }
      style={fill}
    >
      {isShown(hoverAt) && (
        <Selection scale={scale} start={props.selection} end={hoverAt} />
      )}
      {isShown(pinnedAt) && (
        <CursorLine
          scale={scale}
          at={pinnedAt}
          text={formatTime(pinnedAt)}
          pinned
        />
      )}
      {isShown(hoverAt) && (
        <CursorLine scale={scale} at={hoverAt} text={formatTime(hoverAt)} />
      )}
    </View>
  )
}

/**
 * A sheet over a stack of plots, which takes all input and draws the one cursor.
 * `stops` are the times that Page Up and Page Down visit. `actions` are
 * adjust(window => window), show(window), choose(at, y), unpin() and reset().
 */
export function ChartSurface(props) {
  const [selection] = useState(createCursor)
  const gesture = useChartGestures({ ...props, selection })
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[fill, { left: GUTTER, width: props.scale.width }]}
      >
        <TimeSlider {...props} selection={selection} />
      </View>
    </GestureDetector>
  )
}
