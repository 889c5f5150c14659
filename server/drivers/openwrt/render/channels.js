// Channels on 2.4 and 5 GHz. Every radio leaves the factory on the same one.
import { spread } from '../names.js'

const FACTORY_CHANNEL = { 2.4: '1', 5: '36' }

// Each list holds the factory channel, so a radio that could start still can. 5 GHz leaves
// out weather radar, with its ten silent minutes, and the top, which is low power in Europe.
const CANDIDATES = {
  2.4: ['1', '6', '11'],
  5: [
    '36',
    '40',
    '44',
    '48',
    '52',
    '56',
    '60',
    '64',
    '100',
    '104',
    '108',
    '112'
  ]
}

// Some older drivers cannot survey the band, and hostapd then does not start.
const CAN_SURVEY = ['he', 'eht']

const carriesOwnNetwork = (radio, { enabledWifi }) =>
  !radio.disabled &&
  enabledWifi.some(
    ({ isStock, radios }) => !isStock && radios.includes(radio.name)
  )

function ourChoice({ name, band, standard }, deviceId) {
  const channels = CANDIDATES[band]
  if (CAN_SURVEY.includes(standard)) return { channel: 'auto', channels }
  // Which other 5 GHz channels are legal is known only to the radio.
  if (band === '5') return null
  return { channel: channels[spread(deviceId + name, channels.length)] }
}

/** The options that take a radio off its factory channel, or null if it is the owner's. */
export function channelOptions(radio, { deviceId, facts }) {
  const factory = FACTORY_CHANNEL[radio.band]
  if (radio.channel !== factory) return null
  const ours = ourChoice(radio, deviceId)
  if (!ours) return null

  // The agent puts the original back before each change, so a later edit is sent again.
  const running = facts.radios?.find(({ name }) => name === radio.name)
  const setting = running?.channelSetting ?? factory
  // Moving it would drop the owner's clients, and so would moving it back.
  if (setting === factory && carriesOwnNetwork(radio, facts.ownConfig))
    return null
  return [factory, ours.channel].includes(setting) ? ours : { channel: setting }
}
