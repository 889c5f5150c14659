import { least } from 'd3-array'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { RANGES } from '#rules/ranges.js'
import { useEvents } from 'api'
import { stretchAt } from 'components/charts/stretches'
import { around, clamp, contains, lengthOf } from 'components/charts/timeWindow'
import { joined } from 'components/common'
import { formatDuration, IconButton, Text, Touchable } from 'components/ui'
import { makeStyles, radius } from 'theme'
import { pinParams, timeText } from './address'
import { EventStory } from './EventStory'
import { FILTERS, LEFT, typeOf } from './eventTypes'
import { restatesBand } from './history'
import { momentText, spanName, t } from './words'

const PROBLEMS = FILTERS.problems

const between = (from, to) => ({
  from: timeText(from),
  to: timeText(to + 1000)
})

/** The query that holds the event of `types` nearest to `at`, if the window has any. */
function nearestQuery(marks, window, at, types) {
  const troubled = marks.filter(
    (mark) =>
      contains(window, mark.from) && types.some((type) => mark.types[type])
  )
  const mark = least(troubled, ({ from, to }) =>
    Math.abs(clamp(at, from, to) - at)
  )
  return mark && { ...between(mark.from, mark.to), type: PROBLEMS.join(',') }
}

function stateAt(kind, { spans, context }, at) {
  const span = stretchAt(spans, at)
  const goingOn = context.filter(
    (item) => contains(item, at) && !restatesBand(kind, item)
  )
  return joined(span && spanName(span), ...goingOn.map(({ text }) => text))
}

function distanceText(ms) {
  const duration = formatDuration(Math.abs(ms))
  return t(ms < 0 ? 'spotlight.earlier' : 'spotlight.later', { duration })
}

/**
 * The answer to "what happened then?": the chosen event, or the problem
 * nearest to the pinned time, or with nothing pinned the latest one. It keeps
 * its height, so that the chart below does not move under the pointer.
 */
export function Spotlight({ view, history }) {
  const styles = useStyles()
  const { subject, timezone, window, pinnedAt } = view
  const isPinned = contains(window, pinnedAt)
  const at = isPinned ? pinnedAt : window.to
  const eventId = isPinned ? view.eventId : undefined
  // Someone who asks about a time also wants to hear that the client simply left.
  const types = isPinned ? [...PROBLEMS, LEFT] : PROBLEMS
  const query = eventId
    ? between(at, at)
    : nearestQuery(history.marks, window, at, types)
  const { items } = useEvents(subject, query ?? {}, { enabled: Boolean(query) })

  const offset = (event) => Date.parse(event.at) - at
  const isWanted = (one) =>
    eventId ? one.id === eventId : types.includes(typeOf(one))
  const event =
    query && least(items.filter(isWanted), (one) => Math.abs(offset(one)))

  function zoomToEvent() {
    const time = Date.parse(event.at)
    const length = Math.min(lengthOf(window) / 4, RANGES['1h'])
    view.showWindow(around(time, length), { pin: pinParams(time, event.id) })
  }

  function timeOfEvent() {
    if (!isPinned) return momentText(event.at, timezone)
    return Math.abs(offset(event)) < 1000 ? null : distanceText(offset(event))
  }

  return (
    <View style={styles.panel} testID="spotlight" aria-live="polite">
      <Text color="muted" style={styles.caption}>
        {isPinned ? (
          <>
            <Text variant="strong">{momentText(at, timezone)}</Text>
            {!eventId && `  ${stateAt(subject.kind, history, at)}`}
          </>
        ) : (
          t(query ? 'spotlight.latest' : 'spotlight.none')
        )}
      </Text>
      {query && (
        <View style={styles.reserved}>
          {event && (
            <Touchable
              onPress={zoomToEvent}
              accessibilityHint={t('zoomIn')}
              style={styles.event}
            >
              <EventStory brief {...{ event, subject }} time={timeOfEvent()} />
            </Touchable>
          )}
        </View>
      )}
      {isPinned && (
        <View style={styles.clear}>
          <IconButton
            label={t('spotlight.clear')}
            icon={X}
            onPress={() => view.pin()}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  panel: {
    backgroundColor: colors.inset,
    borderRadius: radius.control,
    overflow: 'hidden'
  },
  caption: { paddingLeft: 12, paddingRight: 44, paddingVertical: 8 },
  clear: { position: 'absolute', top: 0, right: 0 },
  reserved: { minHeight: 74 },
  event: { flexGrow: 1, paddingHorizontal: 12, paddingBottom: 10 }
}))
