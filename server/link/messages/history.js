// A site's clients, as its devices saw them, and its timeline.
import Joi from 'joi'
import {
  bigCount,
  flag,
  id,
  mac,
  number,
  orNull,
  reportedId,
  text,
  time,
  typedEntry,
  wanState,
  word
} from './fields.js'

export const clientSchema = Joi.object({
  mac: mac.required(),
  hostname: orNull(text),
  ip: orNull(text),
  firstSeenAt: time.required(),
  // Where it is, or was last.
  presence: orNull(
    Joi.object({
      deviceId: id.required(),
      band: orNull(word),
      ssid: orNull(text),
      ssidId: orNull(reportedId),
      connectedAt: orNull(time),
      joinedAt: orNull(time),
      leftAt: orNull(time)
    })
  )
})

export const EVENT_TYPES = [
  ...['connect', 'roam', 'disconnect', 'failedJoin'],
  ...['blocked', 'unblocked', 'scheduledOff', 'scheduledOn'],
  ...['online', 'offline', 'restart', 'channel', 'link', 'deploy', 'change'],
  ...['radioDown', 'radioUp', 'wanUp', 'wanDegraded', 'wanDown'],
  // These are listed nowhere, but explain the others.
  ...['repeatedJoin', 'supersededLeave', 'wanObserved', 'reload']
]

/** Each is there only for the types of event that the comment above it names. */
const details = Joi.object({
  // A client's coming and going
  ssidId: reportedId,
  rssiDbm: number,
  reason: text,
  reasonCode: number,
  evidence: text,
  inferred: flag,
  alreadyThere: flag,
  uncertainMs: number,
  unwatched: flag,
  lostEvents: flag,
  bootAt: time,
  // failedJoin
  attempts: number,
  lastAt: time,
  // The WAN's changes
  state: wanState,
  previous: wanState,
  linkUp: flag,
  latencyMs: number,
  lossPct: number,
  probeHost: text,
  // online, and wanDown
  silentSince: time,
  restarted: flag,
  // channel
  from: number,
  channel: number,
  // link
  port: text,
  up: flag,
  speedMbps: number,
  clientMac: mac,
  // radioUp
  downSince: time,
  // reload
  occasion: word,
  // What people did, and how a device fared with a deploy
  actorName: text,
  action: word,
  target: text,
  outcome: word,
  // scheduledOff and scheduledOn
  scheduleName: text
})

/** One that a late report changes comes again under the same id. */
export const eventSchema = typedEntry(
  EVENT_TYPES,
  { id: bigCount.required() },
  {
    at: time.required(),
    mac,
    deviceId: id,
    band: word,
    ssid: text,
    // Where a roam came from.
    previousDeviceId: id,
    // When the connection that a roam continues began.
    connectedAt: time,
    // dropping, bouncing or leftNormally
    remark: word,
    details
  }
)
