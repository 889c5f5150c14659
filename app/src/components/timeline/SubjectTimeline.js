import { memo, useCallback, useMemo, useRef } from 'react'
import { View } from 'react-native'
import { Stack, useReveal } from 'components/ui'
import { EventList } from './EventList'
import { TimelineCard } from './TimelineCard'
import { useHistory } from './useHistory'
import { t } from './words'

const stacked = ({ chart, events }) => (
  <Stack>
    {chart}
    {events}
  </Stack>
)

/**
 * The history of a client, a device or a site, as `kind` says. Its range
 * lives in the URL. `arrange({ chart, events, view, revealChart })` lays the cards out.
 */
export const SubjectTimeline = memo(function SubjectTimeline({
  kind,
  siteId,
  id,
  arrange = stacked
}) {
  const subject = useMemo(() => ({ kind, siteId, id }), [kind, siteId, id])
  const view = useHistory(subject)
  const card = useRef(null)
  const reveal = useReveal()
  const revealChart = () => reveal(card)

  const { pin } = view
  const findOnChart = useCallback(
    (at, eventId) => {
      pin(at, eventId)
      reveal(card)
    },
    [pin, reveal]
  )

  const isSite = kind === 'site'
  return arrange({
    view,
    revealChart,
    chart: (
      <View ref={card} collapsable={false}>
        <TimelineCard key={id ?? siteId} view={view} onJump={revealChart} />
      </View>
    ),
    events: (
      <EventList
        view={view}
        title={t(isSite ? 'recentEvents' : 'lanes.events')}
        pageSize={isSite ? 10 : 30}
        onChoose={findOnChart}
      />
    )
  })
})
