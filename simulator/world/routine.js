import { DateTime } from 'luxon'
import { arrive, leave, vanish } from './clients.js'
import { HOUR, MINUTE } from './time.js'

const MEAN_TIME_IN_A_ROOM_MS = 2.5 * HOUR

function wander(world, client, until) {
  const at =
    world.now() + 5 * MINUTE + world.random.wait(MEAN_TIME_IN_A_ROOM_MS)
  if (!client.roams || at >= until) return
  world.at(at, () => {
    const ap = world.random.pick(world.accessPoints())
    if (client.station && ap.powered) arrive(world, client, { ap })
    wander(world, client, until)
  })
}

function planStay(world, client, { from, to, overnight }) {
  if (to <= Math.max(from, world.now())) return
  world.at(from, () => {
    if (!client.powered) arrive(world, client)
    wander(world, client, to)
  })
  if (overnight) return
  const depart = world.random.chance(0.7) ? leave : vanish
  world.at(to, () => depart(world, client))
}

function residentHours({ random }, stays) {
  const roughly = (hour) =>
    hour % 24 === 0 ? hour : hour + random.between(-0.75, 0.75)
  return stays.map((stay) => stay.map(roughly))
}

function visitorHours({ random }, stays) {
  if (stays.length === 0 || random.chance(0.45)) return []
  const [opens, closes] = random.pick(stays)
  const from = random.between(opens, closes - 0.5)
  return [[from, Math.min(closes, from + random.skewed(1, 0.6))]]
}

function planDay(world, client, day) {
  const { stays, weekendStays } = world.rhythm
  const today = day.weekend ? weekendStays : stays
  const hours =
    client.profile.presence === 'visitor' ? visitorHours : residentHours
  for (const [from, to] of hours(world, today)) {
    planStay(world, client, {
      from: day.start + from * HOUR,
      to: day.start + to * HOUR,
      overnight: to === 24
    })
  }
}

/** Lets a client come, go and roam by itself from now on. */
export function followRoutine(world, client) {
  if (client.profile.presence === 'fixed') {
    world.after(0, () => arrive(world, client))
    return
  }
  world.commuters.push(client)
  planDay(world, client, world.day)
}

/** Keeps `world.day` on the site's calendar, and plans each day at midnight. */
export function startDay(world) {
  const local = DateTime.fromMillis(world.now(), { zone: world.timezone })
  const midnight = local.startOf('day')
  world.day = { start: midnight.toMillis(), weekend: local.weekday > 5 }
  for (const client of world.commuters) planDay(world, client, world.day)
  world.at(midnight.plus({ days: 1 }).toMillis(), () => startDay(world))
}

/** How much is going on at the site now, from 0 to 1. */
export function busyness(world) {
  const { busy, weekendStays } = world.rhythm
  if (world.day.weekend && weekendStays.length === 0) return 0.02
  const hour = Math.floor((world.now() - world.day.start) / HOUR)
  return Math.max(0.02, Number(busy[hour % 24]) / 9)
}
