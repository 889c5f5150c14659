export const BANDS = ['2.4', '5', '6']

const ALL_SIX_GHZ_CHANNELS = Array.from(
  { length: 59 },
  (_, index) => 1 + index * 4
)

// The highest 6 GHz channel of each country, after wireless-regdb 2026.09.03.
// Countries that are not listed have not opened the band.
const COUNTRIES_BY_LAST_CHANNEL = {
  93: `AD AE AL AT AZ BA BE BG BH CH CL CY CZ DE DK EE EG ES FI FO FR GB GE GI
       GR HK HN HR HU ID IE IL IM IN IS IT JO JP KE KW KY KZ LI LT LU LV MA MC
       MD ME MK MN MO MT MU MX MY NA NL NO NZ OM PH PK PL PT PY QA RO RS RU SE
       SG SI SK SM TG TH TN TR TW TZ UA VA VN ZA`,
  125: 'AU',
  233: 'AR BR CA CO CR DO GT KR PE SA SV US'
}

const lastChannelByCountry = new Map(
  Object.entries(COUNTRIES_BY_LAST_CHANNEL).flatMap(([last, countries]) =>
    countries.split(/\s+/).map((country) => [country, Number(last)])
  )
)

/** Preferred scanning channels: the only ones that many clients search. */
export const isPsc = (channel) => channel % 16 === 5

export function sixGhzChannels(country) {
  const last = lastChannelByCountry.get(country) ?? 0
  return ALL_SIX_GHZ_CHANNELS.filter((channel) => channel <= last)
}

export const defaultSixGhzChannels = (country) =>
  sixGhzChannels(country).filter(isPsc)

/** SSIDs share a radio, so it may use only the channels that all of them allow. */
export function sharedSixGhzChannels(ssids, country) {
  const onSixGhz = ssids.filter((ssid) => ssid.bands.includes('6'))
  return sixGhzChannels(country).filter((channel) =>
    onSixGhz.every((ssid) => ssid.sixGhzAllowedChannels.includes(channel))
  )
}
