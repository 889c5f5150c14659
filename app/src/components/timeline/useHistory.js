import { useMemo, useRef } from 'react'
import { RANGES } from '#rules/ranges.js'
import { useChartData } from 'api'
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

const pin = (at, eventId) => setParams(pinParams(at, eventId))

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
  const {
    data,
    dataUpdatedAt,
    error,
    refetch,
    isPaused,
    isPlaceholderData: isStale
  } = useChartData(subject, query, { live })

  let liveEnd = now()
  if (!fixed && data && !isStale) {
    liveEnd = Date.parse(data.timeline.to)
    clockError.current = dataUpdatedAt - liveEnd
  }

  const history = useMemo(
    () =>
      data &&
      readHistory(
        data.telemetry,
        data.timeline,
        Date.now() - clockError.current
      ),
    [data]
  )

  return {
    ...address,
    subject,
    timezone,
    query,
    live,
    isStale,
    now,
    window: fixed ?? { from: liveEnd - RANGES[range], to: liveEnd },

    /** The history as a query's result, for QueryState. */
    result: {
      // Offline, another range's figures must not pass for this one's.
      data: isStale && isPaused ? undefined : history,
      error,
      fetchStatus: isPaused ? 'paused' : 'idle',
      refetch
    },

    showRange: (name) =>
      setParams({ ...rangeParams(name), ...pinParams() }, { push: true }),
    showWindow(window, { pin: pinned, push = true } = {}) {
      setParams(
        { ...windowParams(fit(window, now()), now()), ...pinned },
        { push }
      )
    },
    pin
  }
}
