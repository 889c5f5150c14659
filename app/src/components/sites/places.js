import {
  getAllTimezones,
  getCountry,
  getTimezone
} from 'countries-and-timezones'

import { COUNTRY_CODES } from '#rules/countries.js'

export const countryName = (code) => getCountry(code)?.name ?? code

export const countryOptions = () =>
  COUNTRY_CODES.map((code) => ({ value: code, label: countryName(code) })).sort(
    (a, b) => a.label.localeCompare(b.label)
  )

// The zone database files Oslo under Berlin, but people look for their own city.
const OWN_NAMES_TOO = { deprecated: true }
const CITY_ZONE =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//

/** Every city's zone, UTC, and `current` whatever it is. */
export function timezoneOptions(current) {
  const cities = Object.keys(getAllTimezones(OWN_NAMES_TOO)).filter((name) =>
    CITY_ZONE.test(name)
  )
  return [...new Set([...cities, 'UTC', current])]
    .sort()
    .map((name) => ({ value: name, label: name.replaceAll('_', ' ') }))
}

/** Where this phone or browser is, as the first guess for a new site. */
export function here() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  const zone = getTimezone(timeZone)
  return {
    timezone: zone && CITY_ZONE.test(timeZone) ? timeZone : 'UTC',
    // The country decides which channels are legal, so it is never guessed blindly.
    country: zone?.countries[0] ?? ''
  }
}
