import { Text, View } from 'react-native'
import { bodyFont, makeStyles, radius } from 'theme'
import { useCursor } from './cursor'
import { AXIS_HEIGHT, GUTTER, LABEL_SIZE, labelWidth } from './metrics'
import { ownLayer } from './ownLayer'
import { clamp } from './timeWindow'

const CHIP_HEIGHT = 22
const moved = (x) => ({ transform: [{ translateX: x }] })

/** A line down through every plot, with its time on the axis. */
export function CursorLine({ scale, at, text, pinned }) {
  const styles = useStyles()
  const x = scale.x(at)
  const width = labelWidth(text) + 16
  const left = clamp(x - width / 2, -GUTTER, scale.width - width)
  const ink = pinned ? styles.pinned : styles.moving
  return (
    <>
      <View style={[styles.line, ink, moved(x - 0.5)]} />
      <View
        testID={pinned ? 'pinned-time' : 'cursor-time'}
        style={[styles.chip, ink, { width }, moved(left)]}
      >
        <Text style={styles.time} numberOfLines={1} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </>
  )
}

/** The stretch being dragged out, from the cursor `start` to the time `end`. */
export function Selection({ scale, start, end }) {
  const styles = useStyles()
  const startAt = useCursor(start)
  if (startAt == null) return null
  const left = scale.x(Math.min(startAt, end))
  const width = scale.x(Math.max(startAt, end)) - left
  return <View style={[styles.line, styles.selection, { left, width }]} />
}

const useStyles = makeStyles((colors) => ({
  line: {
    position: 'absolute',
    top: AXIS_HEIGHT - 6,
    bottom: 0,
    width: 1,
    ...ownLayer,
    pointerEvents: 'none'
  },
  selection: {
    top: AXIS_HEIGHT,
    backgroundColor: colors.accent,
    opacity: 0.18
  },
  chip: {
    position: 'absolute',
    top: (AXIS_HEIGHT - CHIP_HEIGHT) / 2,
    height: CHIP_HEIGHT,
    ...ownLayer,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none'
  },
  moving: { backgroundColor: colors.primary },
  pinned: { backgroundColor: colors.link },
  time: {
    color: colors.onPrimary,
    fontFamily: bodyFont,
    fontSize: LABEL_SIZE,
    fontWeight: '600',
    fontVariant: ['tabular-nums']
  }
}))
