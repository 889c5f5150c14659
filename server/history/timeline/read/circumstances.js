import { MINUTE, SECOND } from '#rules/time.js'
import { distinct, groupBy } from '#server/platform/collections.js'
import {
  blocksOf,
  during,
  inOrder,
  notesOf,
  oldestFirst,
  unpacked
} from '../store/rows.js'
import {
  CHANGE_WAITS_MS,
  concernsNetwork,
  CONFIRMED_WITHIN_MS,
  wifiChangeAt
} from './wifi-changes.js'

// What else was going on at a site around a client's event. It is looked up when
// events are read, so that occurrences that arrived later are taken into account.

// Devices' clocks are aligned with the server's to about a second.
const SLACK_MS = 5 * SECOND
const SWITCH_TAKES_MS = 30 * SECOND
const RESTART_ASKED_WITHIN_MS = 5 * MINUTE
const ROUTER_NOTICES_WITHIN_MS = 15 * MINUTE
const FAILURE_FELT_WITHIN_MS = 2 * MINUTE

const BLOCKS = ['blocked', 'unblocked']
const SCHEDULES = ['scheduledOff', 'scheduledOn']
const HAPPENINGS = [
  'deploy',
  'change',
  'offline',
  'channel',
  'link',
  'radioDown'
]

const isNear = (at, moment, before, after = SLACK_MS) =>
  at >= moment - before && at <= moment + after

/** The `on` note that is in force at an event, if any. */
function switchedOn(notes, event, [on, off]) {
  const relevant = notes.filter((note) => note.type === on || note.type === off)
  const last = relevant.findLast((note) => note.at <= event.at)
  if (last?.type === on) return last
  const next = relevant.find((note) => note.at > event.at)
  return next?.type === on && next.at <= event.at + SLACK_MS ? next : undefined
}

function lookups(switches, happenings) {
  const switchesOf = groupBy(switches, (note) => note.mac)
  const ofDevices = groupBy(happenings, (note) => note.deviceId)
  const ofDevice = (deviceId, type) =>
    (ofDevices.get(deviceId) ?? []).filter((note) => note.type === type)

  return {
    wifiChange: (event) =>
      wifiChangeAt(event, {
        changes: ofDevices.get(null) ?? [],
        reloads: ofDevice(event.deviceId, null),
        outcomes: ofDevice(event.deviceId, 'deploy')
      }),
    networkSwitch: (reload) =>
      (switchesOf.get(null) ?? []).findLast((note) =>
        isNear(note.at, reload.at, SWITCH_TAKES_MS)
      ),
    radioFailure: (event) =>
      ofDevice(event.deviceId, 'radioDown').find(
        (note) =>
          note.band === event.band &&
          isNear(note.at, event.at, SLACK_MS, FAILURE_FELT_WITHIN_MS)
      ),
    block: (event) =>
      switchedOn(switchesOf.get(event.mac) ?? [], event, BLOCKS),
    schedule: (event) =>
      [
        // A client's note that names a network only repeats that network's own.
        (switchesOf.get(event.mac) ?? []).filter((n) => !n.data.ssidId),
        (switchesOf.get(null) ?? []).filter((n) => concernsNetwork(n, event))
      ]
        .map((notes) => switchedOn(notes, event, SCHEDULES))
        .find(Boolean),
    restartRequest: (event) =>
      ofDevice(event.deviceId, 'change').findLast(
        (note) =>
          note.data.action === 'device.restart' &&
          isNear(note.at, event.at, RESTART_ASKED_WITHIN_MS, MINUTE)
      ),
    channelChange: (event) =>
      ofDevice(event.deviceId, 'channel').find(
        (note) =>
          note.band === event.band &&
          isNear(note.at, event.at, SLACK_MS, FAILURE_FELT_WITHIN_MS)
      ),
    lostLink(event) {
      const last = happenings.findLast(
        (note) =>
          note.data.clientMac === event.mac &&
          isNear(note.at, event.at, ROUTER_NOTICES_WITHIN_MS, MINUTE)
      )
      return last?.data.up === false ? last : undefined
    },
    silence: (deviceId, at) =>
      ofDevice(deviceId, 'offline').find((note) =>
        isNear(note.at, at, FAILURE_FELT_WITHIN_MS, 0)
      )
  }
}

/** Lookups that hold for `events`. `silences` are the ongoing ones, as events. */
export async function loadCircumstances(db, siteId, events, silences) {
  const times = events.map((event) => event.at)
  const from = Math.min(...times) - CHANGE_WAITS_MS
  const to = Math.max(...times) + CONFIRMED_WITHIN_MS
  const happenings = await inOrder(
    during(notesOf(db, siteId), { from, to })
      // A reload is the only note without a type.
      .where((any) => any.whereIn('type', HAPPENINGS).orWhereNull('type'))
  )
  const macs = distinct(events.map((event) => event.mac))
  const blocks = await blocksOf(db, siteId).whereIn('mac', macs)
  // A schedule switches at least once a week.
  const schedules = await during(notesOf(db, siteId), { from, to })
    .whereIn('type', SCHEDULES)
    .where((either) => either.whereIn('mac', macs).orWhereNull('mac'))
  const switches = [...blocks, ...schedules].sort(oldestFirst).map(unpacked)
  return lookups(switches, [...happenings.map(unpacked), ...silences])
}
