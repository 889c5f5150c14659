import { groups } from 'd3-array'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { DateTime } from 'luxon'
import { memo } from 'react'
import { View } from 'react-native'
import { useEvents } from 'api'
import {
  Button,
  Card,
  Empty,
  formatTime,
  Heading,
  IconButton,
  QueryState,
  Select,
  Touchable
} from 'components/ui'
import { i18n } from 'i18n'
import { setParams, useParams } from 'navigation'
import { makeStyles, useLayout } from 'theme'
import { momentParams } from './address'
import { EventStory, otherParty } from './EventStory'
import { FILTERS } from './eventTypes'
import { t } from './words'

const dayOf = (at, zone) =>
  DateTime.fromISO(at, { zone, locale: i18n.language }).toFormat('cccc d LLLL')

function EventRow(props) {
  const { event, subject, timezone, isChosen, onChoose } = props
  const styles = useStyles()
  const { controlSize } = useLayout()
  const party = otherParty(event, subject)
  const at = Date.parse(event.at)
  return (
    <View role="listitem" style={[styles.row, isChosen && styles.chosen]}>
      <Touchable
        aria-current={isChosen}
        accessibilityHint={t('findOnChart')}
        onPress={() => onChoose(at, event.id)}
        style={styles.story}
      >
        <EventStory
          {...{ event, subject }}
          time={formatTime(at, timezone, 'seconds')}
        />
      </Touchable>
      {subject.kind !== 'client' && (
        <View style={{ width: controlSize }}>
          {party && (
            <IconButton
              label={t('openTimeline', { name: party.name })}
              icon={ChevronRight}
              to={party.to}
              params={{ ...party.params, ...momentParams(at, event.id) }}
            />
          )}
        </View>
      )}
    </View>
  )
}

const Days = memo(function Days({
  events,
  subject,
  timezone,
  chosenId,
  onChoose
}) {
  const styles = useStyles()
  return groups(events, ({ at }) => dayOf(at, timezone)).map(([day, ofDay]) => (
    <View key={day}>
      <Heading level={3} variant="eyebrow" style={styles.day}>
        {day}
      </Heading>
      <View role="list" aria-label={day}>
        {ofDay.map((event) => (
          <EventRow
            key={event.id}
            {...{ event, subject, timezone, onChoose }}
            isChosen={event.id === chosenId}
          />
        ))}
      </View>
    </View>
  ))
})

/** The events of the range on screen, newest first, by the site's days. */
export function EventList({ view, title, pageSize, onChoose }) {
  const styles = useStyles()
  const { show } = useParams()
  // A site's own news would drown in its clients' comings and goings.
  const offered = Object.keys(FILTERS).filter(
    (name) => name !== 'network' || view.subject.kind === 'site'
  )
  const chosen = offered.includes(show) ? show : offered[0]
  const type = FILTERS[chosen]?.join(',')
  const events = useEvents(
    view.subject,
    { ...view.query, type, limit: pageSize },
    { live: view.live }
  )

  const filter = (
    <Select
      label={t('filter.label')}
      value={chosen}
      options={offered.map((value) => ({
        value,
        label: t(`filter.${value}`)
      }))}
      onChange={(value) =>
        setParams({ show: value === offered[0] ? undefined : value })
      }
    />
  )
  return (
    <Card title={title} actions={filter} flush testID="events">
      <QueryState query={events}>
        {() =>
          events.items.length > 0 ? (
            <Days
              events={events.items}
              subject={view.subject}
              timezone={view.timezone}
              chosenId={view.eventId}
              onChoose={onChoose}
            />
          ) : (
            <Empty message={t(type ? 'filter.nothing' : 'quiet')} />
          )
        }
      </QueryState>
      {events.hasNextPage && (
        <View style={styles.more}>
          <Button
            variant="ghost"
            label={t('older')}
            busy={events.isFetchingNextPage}
            onPress={events.loadMore}
          />
        </View>
      )}
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  day: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    backgroundColor: colors.inset
  },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  chosen: { backgroundColor: colors.infoTint },
  story: { flex: 1, minHeight: 44, paddingHorizontal: 16, paddingVertical: 11 },
  more: { padding: 6, borderTopWidth: 1, borderColor: colors.border }
}))
