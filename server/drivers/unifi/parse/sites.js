import { nameOf, recordsOf, textOf, wholeOf } from './values.js'

const USUAL_FINE_HOURS = 24

/** UniFi's `name` is the key in paths, and `desc` what people call the site. */
export const parseSites = (rows) =>
  recordsOf(rows, ({ name, desc }) =>
    typeof name === 'string' ? { key: name, name: nameOf(desc) } : null
  )

export function parseSystem(rows) {
  const [info = {}] = recordsOf(rows, (row) => [row])
  return {
    identity: textOf(info.anonymous_controller_id),
    version: textOf(info.version),
    timezone: textOf(info.timezone),
    fineHours:
      wholeOf(info.data_retention_time_in_hours_for_5minutes_scale, 1, 168) ??
      USUAL_FINE_HOURS
  }
}

/** Intl turns an ISO 3166 number, such as 276, into its letters. */
function countryOf(code) {
  const number = wholeOf(code, 1, 999)
  if (!number) return null
  return new Intl.Locale(`und-${String(number).padStart(3, '0')}`).region
}

export function parseSettings(rows) {
  const settings = recordsOf(rows, (row) => [row])
  const named = (name) => settings.find(({ key }) => key === name)
  return {
    country: countryOf(named('country')?.code),
    timezone: textOf(named('locale')?.timezone)
  }
}
