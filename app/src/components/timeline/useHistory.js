import { useMemo, useRef } from 'react'
import { RANGES } from '#rules/ranges.js'
import { useTelemetry, useTimeline } from 'api'
import { fit } from 'components/charts/timeWindow'
import { setParams, useParams, useSite } from 'navigation'
import {
  pinParams,
  rangeParams,
  readAddress,
  timeText,
  windowParams
} from './address'
import { readHistory } from './history'

// Late reports still fill in a window that ended this recently.
const STILL_CHANGING_MS = 5 * 60_000

/** One subject's history over the range in the URL: all that a timeline's parts share. */
export function useHistory(subject) {
  const { timezone } = useSite()
  const address = readAddress(useParams())
  const { fixed, range } = address

  // A named range ends at the server's now, which shows how wrong our own clock is.
  const clockError = useRef(0)
  const now = () => Date.now() - clockError.current

  const query = fixed
    ? { from: timeText(fixed.from), to: timeText(fixed.to) }
    : { range }
  const live = !fixed || fixed.to > now() - STILL_CHANGING_MS
  const telemetry = useTelemetry(subject, query, { live })
  const timeline = useTimeline(subject, query, { live })

  let liveEnd = now()
  if (!fixed && timeline.data && !timeline.isPlaceholderData) {
    liveEnd = Date.parse(timeline.data.to)
    clockError.current = timeline.dataUpdatedAt - liveEnd
  }

  const history = useMemo(
    () =>
      telemetry.data &&
      timeline.data &&
      readHistory(
        telemetry.data,
        timeline.data,
        Date.now() - clockError.current
      ),
    [telemetry.data, timeline.data]
  )

  const answers = [telemetry, timeline]
  const isStale = answers.some((answer) => answer.isPlaceholderData)
  const isPaused = answers.some((answer) => answer.isPaused)
  return {
    ...address,
    subject,
    timezone,
    query,
    live,
    isStale,
    now,
    window: fixed ?? { from: liveEnd - RANGES[range], to: liveEnd },

    /** Both answers as one query, for QueryState. */
    result: {
      // Offline, another range's figures must not pass for this one's.
      data: isStale && isPaused ? undefined : history,
      error: telemetry.error ?? timeline.error,
      fetchStatus: isPaused ? 'paused' : 'idle',
      refetch: () => answers.forEach((answer) => answer.refetch())
    },

    showRange: (name) =>
      setParams({ ...rangeParams(name), ...pinParams() }, { push: true }),
    showWindow(window, { pin, push = true } = {}) {
      setParams(
        { ...windowParams(fit(window, now()), now()), ...pin },
        { push }
      )
    },
    pin: (at, eventId) => setParams(pinParams(at, eventId))
  }
}
