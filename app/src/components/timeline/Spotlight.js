import { least } from 'd3-array'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { RANGES } from '#rules/ranges.js'
import { useEvents } from 'api'
import { stretchAt } from 'components/charts/stretches'
import { around, clamp, contains, lengthOf } from 'components/charts/timeWindow'
import { joined } from 'components/common'
import { IconButton, Row, Text, Touchable } from 'components/ui'
import { makeStyles, radius } from 'theme'
import { pinParams, timeText } from './address'
import { EventStory } from './EventStory'
import { typesIn } from './eventTypes'
import { momentText, spanName, t } from './words'

const PROBLEMS = typesIn('problems')

/** The query that holds the chosen event, or else the problem nearest to `at`. */
function queryFor({ eventId, window }, marks, at) {
  const between = (from, to) => ({
    from: timeText(from),
    to: timeText(to + 1000)
  })
  if (eventId) return between(at, at)
  const troubled = marks.filter(
    (mark) =>
      contains(window, mark.from) && PROBLEMS.some((type) => mark.types[type])
  )
  const mark = least(troubled, ({ from, to }) =>
    Math.abs(clamp(at, from, to) - at)
  )
  return mark && { ...between(mark.from, mark.to), type: PROBLEMS.join(',') }
}

function stateAt({ spans, context }, at) {
  const span = stretchAt(spans, at)
  const goingOn = context.filter((item) => contains(item, at))
  return joined(span && spanName(span), ...goingOn.map(({ text }) => text))
}

/**
 * The answer to "what happened then?": the chosen event, or the problem
 * nearest to the pinned time, or with nothing pinned the latest one.
 */
export function Spotlight({ view, history }) {
  const styles = useStyles()
  const { subject, timezone, window, pinnedAt } = view
  const isPinned = contains(window, pinnedAt)
  const at = isPinned ? pinnedAt : window.to
  const eventId = isPinned ? view.eventId : undefined
  const query = queryFor({ eventId, window }, history.marks, at)
  // The dashboard lists a site's outages already.
  const isShown = isPinned || subject.kind !== 'site'
  const events = useEvents(subject, query ?? {}, {
    enabled: isShown && Boolean(query)
  })
  if (!isShown || (!isPinned && !query)) return null

  const event =
    query &&
    (events.items.find(({ id }) => String(id) === eventId) ??
      least(events.items, (one) => Math.abs(Date.parse(one.at) - at)))
  const caption = eventId ? 'chosen' : isPinned ? 'nearest' : 'latest'

  function zoomToEvent() {
    const time = Date.parse(event.at)
    const length = Math.min(lengthOf(window) / 4, RANGES['1h'])
    view.showWindow(around(time, length), { pin: pinParams(time, event.id) })
  }

  return (
    <View style={styles.panel} testID="spotlight" aria-live="polite">
      <Row between style={styles.header}>
        <View style={styles.captions}>
          {isPinned && !eventId && (
            <Text color="heading">
              <Text variant="strong">{momentText(at, timezone)}</Text>
              {`  ${stateAt(history, at)}`}
            </Text>
          )}
          <Text variant="eyebrow">
            {t(`spotlight.${query ? caption : 'none'}`)}
          </Text>
        </View>
        {isPinned && (
          <IconButton
            label={t('spotlight.clear')}
            icon={X}
            onPress={() => view.pin()}
          />
        )}
      </Row>
      {event && (
        <Touchable onPress={zoomToEvent} style={styles.event}>
          <EventStory
            event={event}
            subject={subject}
            time={momentText(event.at, timezone)}
          />
        </Touchable>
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
  header: { paddingLeft: 12 },
  captions: { flex: 1, gap: 6, paddingTop: 10, paddingBottom: 4 },
  event: { paddingHorizontal: 12, paddingTop: 2, paddingBottom: 10 }
}))
