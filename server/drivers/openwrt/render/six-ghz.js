import { isPsc, sharedSixGhzChannels, sixGhzChannels } from '#rules/channels.js'
import { spread } from '../names.js'
import { RenderError } from './batch.js'

const WIDTHS_MHZ = [320, 160, 80, 40, 20]
const DEFAULT_WIDTH_MHZ = 80

// Before 25.12, hostapd does not start if a list lacks the lowest channel of a block,
// as a list of PSC channels does. A fixed channel starts on any release.
function canPickFromList(release) {
  const [, year, month] = /^(\d+)\.(\d+)/.exec(release) ?? []
  return year * 100 + Number(month) >= 2512
}

/** A wide channel takes a whole aligned block, all of which the country must allow. */
function fits(channel, widthMhz, lastLegal) {
  const span = widthMhz / 5
  const blockEnd = Math.ceil(channel / span) * span - 3
  return blockEnd <= lastLegal
}

/** The options of a 6 GHz radio that keep it on the channels which `ssids` allow. */
export function sixGhzOptions(radio, ssids, { country, release, deviceId }) {
  const allowed = sharedSixGhzChannels(ssids, country)
  if (allowed.length === 0) {
    throw new RenderError(
      `No 6 GHz channel is both legal in ${country} and allowed by every network`
    )
  }
  const lastLegal = sixGhzChannels(country).at(-1)
  const widthMhz = WIDTHS_MHZ.find(
    (width) =>
      width <= (radio.widthMhz ?? DEFAULT_WIDTH_MHZ) &&
      fits(allowed[0], width, lastLegal)
  )
  const prefix = radio.standard === 'eht' ? 'EHT' : 'HE'
  const htmode = `${prefix}${widthMhz}`
  if (canPickFromList(release)) {
    return { htmode, channel: 'auto', channels: allowed }
  }

  const usable = allowed.filter((channel) => fits(channel, widthMhz, lastLegal))
  const preferred = usable.some(isPsc) ? usable.filter(isPsc) : usable
  const channel = preferred[spread(deviceId + radio.name, preferred.length)]
  return { htmode, channel, channels: null }
}
