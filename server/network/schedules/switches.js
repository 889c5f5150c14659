// Works out which switches a site's timeline still lacks. Pure.
//
// A plan is `{ timezone, schedules: { id: { name, ranges } }, subjects }`. A subject is
// `{ ssidId, ssid }` or `{ mac, blocked }` with its `scheduleId` and `offBy`: the name of
// the schedule that the timeline says has it off, or null.
import { isOffAt, nextSwitch, switchesBetween } from '#rules/downtime.js'

const keyOf = (subject) => subject.ssidId ?? subject.mac

const forEachSchedule = ({ schedules }, compute) =>
  new Map(Object.entries(schedules).map(([id, one]) => [id, compute(one)]))

/** Brings `subject` to the state `off`, and returns the occurrence if that is news. */
function turn(subject, { at, off }, name) {
  // A block beats a schedule, so the schedule has nothing to switch.
  if (subject.blocked || off === (subject.offBy !== null)) return []
  const { ssidId, ssid, mac } = subject
  const kind = off ? 'scheduledOff' : 'scheduledOn'
  const scheduleName = off ? name : subject.offBy
  subject.offBy = off ? name : null
  return [{ at, kind, ssidId, ssid, mac, scheduleName }]
}

/** The switches that `plan` made after `from`, up to `to`. */
export function replay(plan, from, to) {
  const switches = forEachSchedule(plan, ({ ranges }) =>
    switchesBetween(ranges, plan.timezone, from, to)
  )
  return plan.subjects.flatMap((subject) =>
    (switches.get(subject.scheduleId) ?? []).flatMap((change) =>
      turn(subject, change, plan.schedules[subject.scheduleId].name)
    )
  )
}

/** The switches that come of `plan` taking over from `earlier` at `at`. */
export function takeOver(earlier, plan, at) {
  const offBy = new Map(earlier.subjects.map((s) => [keyOf(s), s.offBy]))
  const offNow = forEachSchedule(plan, ({ ranges }) =>
    isOffAt(ranges, plan.timezone, at)
  )
  return plan.subjects.flatMap((subject) => {
    const { scheduleId } = subject
    subject.offBy = offBy.get(keyOf(subject)) ?? null
    const off = offNow.get(scheduleId) ?? false
    return turn(subject, { at, off }, plan.schedules[scheduleId]?.name)
  })
}

/** When each schedule next switches, if it ever does. */
export const nextSwitches = ({ schedules, timezone }, at) =>
  Object.values(schedules).flatMap(
    ({ ranges }) => nextSwitch(ranges, timezone, at) ?? []
  )
