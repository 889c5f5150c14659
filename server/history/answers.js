import { bandAnswer, flagAnswer } from '#server/inventory/answers.js'
import {
  arrayOf,
  boolean,
  integer,
  mac,
  mapOf,
  named,
  next,
  number,
  object,
  oneOf,
  text,
  time,
  uuid
} from '#server/platform/http/answers.js'

export const EVENT_TYPES = [
  ...['connect', 'disconnect', 'roam', 'failedJoin'],
  ...['blocked', 'unblocked', 'scheduledOff', 'scheduledOn'],
  ...['online', 'offline', 'restart', 'channel', 'link', 'deploy', 'change'],
  ...['radioDown', 'radioUp', 'wanDown', 'wanDegraded', 'wanUp']
]

const TRAFFIC = {
  coveredS: integer(
    'Seconds with traffic data. Bit/s is bytes * 8 / coveredS.'
  ),
  rxBytes: integer('Bytes downloaded').allow(null),
  txBytes: integer('Bytes uploaded').allow(null),
  rxPeakBps: integer('Bit/s downloaded in the busiest 10 s').allow(null),
  txPeakBps: integer('Bit/s uploaded in the busiest 10 s').allow(null)
}

const mean = (description) => number(description).allow(null)
const clients = mean('The mean number of clients')

function seriesOf(subject, readings) {
  const figures = { ...TRAFFIC, ...readings }
  const point = named(
    `${subject}Point`,
    'One bucket. What is not known is null.',
    {
      at: time('Its start'),
      resolutionS: integer(
        'Seconds, if its data is coarser than the step'
      ).optional(),
      ...figures
    }
  )
  return named(`${subject}Telemetry`, 'Traffic and readings over time', {
    subjectId: text("Its id, or a client's MAC address"),
    from: time(),
    to: time(),
    stepS: integer('Seconds in a bucket'),
    resolutionS: integer('Seconds between the coarsest samples in the range'),
    timezone: text(),
    points: arrayOf(point, 'A bucket with no samples is left out'),
    totals: object(figures, 'The whole range as one bucket')
  })
}

export const SERIES_ANSWERS = {
  site: seriesOf('Site', {
    clients,
    latencyMs: mean('The mean latency of the internet, in milliseconds'),
    lossPct: mean('The mean loss of probes, in percent')
  }),
  device: seriesOf('Device', { clients, poeW: mean('Mean PoE watts') }),
  client: seriesOf('Client', { rssiDbm: mean('The mean signal, in dBm') })
}

export const topClientsAnswer = object({
  items: arrayOf(
    named('ClientUsage', 'What a client moved in a range', {
      mac: mac(),
      name: text(),
      rxBytes: integer('Bytes downloaded'),
      txBytes: integer('Bytes uploaded')
    }),
    'Most data first'
  )
})

const cause = named('Cause', 'Why an event happened', {
  code: oneOf([
    ...['apRestarted', 'apOffline', 'blocked', 'schedule', 'networkChanged'],
    ...['radioDown', 'weakSignal', 'idleTimeout', 'leftNormally'],
    ...['clientGaveUp', 'wrongPassword', 'linkDown', 'unknown']
  ]),
  likely: boolean('Whether it is inferred, and not confirmed by equipment'),
  text: text(),
  evidence: arrayOf(text())
})

const event = named('Event', 'What happened to a client, a device or a site', {
  id: text(),
  at: time(),
  type: named('EventType', 'The kind of an event', oneOf(EVENT_TYPES)),
  siteId: uuid(),
  mac: mac("The client's").allow(null),
  clientName: text().allow(null),
  apId: uuid('The device concerned').allow(null),
  apName: text().allow(null),
  previousApId: uuid('Where a roam came from').allow(null),
  previousApName: text().allow(null),
  ssid: text().allow(null),
  band: bandAnswer.allow(null),
  rssiDbm: number('The signal then, in dBm').allow(null),
  actorName: text('Who did it, if a person did').allow(null),
  detail: text('What the other fields do not say').allow(null),
  cause: cause.allow(null)
})

export const eventListAnswer = named('EventList', 'One page of events', {
  items: arrayOf(event, 'Newest first'),
  next
})

const WAN_STATES = ['up', 'degraded', 'down', 'unobserved']
const period = { from: time(), to: time() }
const clientCount = (what) => integer(`${what}. Null for a site.`).allow(null)

const span = named('TimelineSpan', 'A stretch of time in one state', {
  ...period,
  state: oneOf(
    ['connected', 'away', 'online', 'offline', ...WAN_STATES],
    "A client is connected or away, a device online or offline, and a site has its WAN's states. Any may be unobserved."
  ),
  apId: uuid().allow(null),
  apName: text().allow(null),
  band: bandAnswer.allow(null)
})

const mark = named('TimelineMark', 'The events in one bucket', {
  at: time('The first one'),
  to: time('The last one'),
  count: integer(),
  types: mapOf(integer(), 'How many there are of each type'),
  leftNormally: integer('How many disconnects were normal, if any').optional(),
  eventId: text('If there is only one').allow(null)
})

export const timelineAnswer = named('Timeline', 'All that a timeline draws', {
  ...period,
  timezone: text(),
  spans: arrayOf(span),
  marks: arrayOf(mark),
  context: arrayOf(
    object({
      ...period,
      type: oneOf(['wanDown', 'offline', 'restart', 'deploy', 'change']),
      text: text()
    }),
    'What else was going on'
  ),
  summary: object({
    connectedMs: number('Milliseconds connected, online or up'),
    drops: clientCount('Disconnects'),
    leftNormally: integer("How many of a client's drops were normal").allow(
      null
    ),
    roams: clientCount('Roams'),
    failedJoins: clientCount('Failed joins'),
    restarts: integer(),
    flag: flagAnswer.allow(null),
    notes: arrayOf(text())
  })
})

export const availabilityAnswer = named(
  'Availability',
  "A site's internet over 24 hours",
  {
    uptimePct: number('Percent of the observed time').allow(null),
    spans: arrayOf(object({ ...period, state: oneOf(WAN_STATES) })),
    outages: arrayOf(
      object({
        from: time(),
        to: time('Null while it lasts').allow(null),
        reason: oneOf(['wanDown', 'noContact'])
      })
    )
  }
)
