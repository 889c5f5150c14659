import { DateTime } from 'luxon'
import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js'
import { deviceNames } from '#server/inventory/devices.js'

const UNITS = [
  ['days', DAY, 2],
  ['h', HOUR, 2],
  ['min', MINUTE, 2],
  ['s', SECOND, 0]
]

/** A length of time in the largest unit that it fills twice, such as "95 min". */
export function duration(ms) {
  const [unit, size] = UNITS.find(([, size, least]) => ms >= size * least)
  return `${Math.round(ms / size)} ${unit}`
}

export const plural = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`

/** Names devices and times as a site's people know them. */
export async function loadWording(db, site) {
  const names = await deviceNames(db, site.id)
  const format = (pattern) => (at) =>
    DateTime.fromMillis(at, { zone: site.timezone, locale: 'en' }).toFormat(
      pattern
    )
  return {
    nameOrNull: (deviceId) => names.get(deviceId) ?? null,
    name: (deviceId) => names.get(deviceId) ?? 'A removed device',
    time: format('HH:mm:ss'),
    dateTime: format('d LLL HH:mm')
  }
}
