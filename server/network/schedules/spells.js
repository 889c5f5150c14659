// A spell is one stretch of an SSID's downtime. Each client that was on the SSID gets
// its events too, but who that was is known only once its access point has reported
// on that moment, which after an outage may be days later. Until then the spell waits.
import { DAY, MINUTE, SECOND } from '#rules/time.js'
import { whereaboutsAt } from '#server/history/timeline/read/whereabouts.js'

const LONGEST_WAIT_MS = 7 * DAY
const LONGEST_PAUSE_MS = 10 * MINUTE
// A device's clock may be a little ahead, so its clients may seem to leave early.
const JUST_BEFORE_MS = 2 * SECOND

function clientOccurrences(spell, kind, macs) {
  const { ssidId, ssid, scheduleName } = spell
  const at = kind === 'scheduledOff' ? spell.offAt : spell.onAt
  if (at === null) return []
  return macs.map((mac) => ({ at, kind, mac, ssidId, ssid, scheduleName }))
}

/** Starts or ends a spell for a switch of an SSID. */
function follow(spells, { at, kind, ssidId, ssid, scheduleName }, start) {
  if (kind === 'scheduledOff') {
    const times = { offAt: at, onAt: null }
    spells.push({ ssidId, ssid, scheduleName, ...times, macs: [], ...start })
    return []
  }
  const spell = spells.findLast((one) => one.ssidId === ssidId)
  spell.onAt = at
  return clientOccurrences(spell, 'scheduledOn', spell.macs)
}

async function hearFromDevices({ db, site, now }, spell, devices) {
  const heard = spell.awaited.filter(
    (id) => devices.get(id)?.lastContactAt >= spell.offAt
  )
  const givesUp = now - spell.startedAt > LONGEST_WAIT_MS
  spell.awaited = spell.awaited.filter(
    (id) => !givesUp && devices.has(id) && !heard.includes(id)
  )
  if (heard.length === 0) return []

  const present = await whereaboutsAt(db, site.id, spell.offAt - JUST_BEFORE_MS)
  const macs = present
    .filter(
      (one) => one.ssidId === spell.ssidId && heard.includes(one.deviceId)
    )
    .map(({ mac }) => mac)
    .filter((mac) => !spell.macs.includes(mac))
  spell.macs.push(...macs)
  return [
    ...clientOccurrences(spell, 'scheduledOff', macs),
    ...clientOccurrences(spell, 'scheduledOn', macs)
  ]
}

/** Takes in new `switches`. Returns the clients' `occurrences`, and the `spells` to keep. */
export async function advanceSpells(call, earlier, switches, subjects) {
  const { services, db, site, now } = call
  const devices = await services.live.devices(db, [site.id])
  const start = { startedAt: now, awaited: [...devices.keys()] }
  const spells = [...earlier]
  const occurrences = switches
    .filter(({ ssidId }) => ssidId)
    .flatMap((change) => follow(spells, change, start))
  for (const spell of spells) {
    occurrences.push(...(await hearFromDevices(call, spell, devices)))
  }
  const isOngoing = ({ onAt, ssidId }) =>
    onAt === null && subjects.some((subject) => subject.ssidId === ssidId)
  return {
    occurrences,
    spells: spells.filter((spell) => spell.awaited.length || isOngoing(spell))
  }
}

/** When to look again for the devices that spells wait for: less often as time passes. */
export const nextLooks = (spells, now) =>
  spells
    .filter(({ awaited }) => awaited.length > 0)
    .map(
      ({ startedAt }) => now + Math.min((now - startedAt) / 4, LONGEST_PAUSE_MS)
    )
