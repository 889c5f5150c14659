import { DateTime } from 'luxon'

import { i18n } from 'i18n'
import { dayName } from './words'

/** The `schedule` of an SSID or a client in words, such as "Night: off until Tue 06:00". */
export function stateInWords({ name, off, until }, zone) {
  const state = off ? 'off' : 'on'
  if (!until) return i18n.t(`schedules:state.${state}Always`, { name })
  const time = DateTime.fromISO(until, { zone })
  return i18n.t(`schedules:state.${state}Until`, {
    name,
    day: dayName(time.weekday % 7),
    time: time.toFormat('HH:mm')
  })
}
