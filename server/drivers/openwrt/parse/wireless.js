import {
  cleanText,
  entriesOf,
  integerIn,
  jsonObject,
  listOf
} from '#server/drivers/values.js'
import { LIMITS } from '../limits.js'
import { readSectionName } from '../names.js'

const MAX_NETWORKS_PER_RADIO = 32

const BAND_NAMES = new Map([
  ['2g', '2.4'],
  ['5g', '5'],
  ['6g', '6'],
  // `hwmode`, in configurations kept from before 21.02
  ['11b', '2.4'],
  ['11g', '2.4'],
  ['11a', '5']
])

export const bandNamed = (name) =>
  BAND_NAMES.get(cleanText(name)?.toLowerCase()) ?? null

export function bandAt(megahertz) {
  if (integerIn(megahertz, 2400, 2500)) return '2.4'
  if (integerIn(megahertz, 4900, 5925)) return '5'
  return integerIn(megahertz, 5926, 7125) ? '6' : null
}

/** `HE80` is `{ standard: 'he', widthMhz: 80 }`. */
export function parseHtmode(htmode) {
  const match = /^(HT|VHT|HE|EHT)(20|40|80|160|320)/.exec(cleanText(htmode))
  return {
    standard: match ? match[1].toLowerCase() : null,
    widthMhz: match ? Number(match[2]) : null
  }
}

const channelOf = (text) => integerIn(Number(text), 1, 233)

// The name under which the agent hides a network in its downtime.
const PARKED = 'sitewave-off'

/** `text` is undefined if hostapd has no such interface, whatever netifd believes. */
function parseStatus(text) {
  const status = jsonObject(text)
  return {
    ssid: cleanText(status?.ssid),
    band: bandAt(status?.freq),
    channel: integerIn(status?.channel, 1, 233),
    // A radio that has heard radar keeps its interface while it listens, but serves nobody.
    onAir: text !== undefined && (status?.status ?? 'ENABLED') === 'ENABLED'
  }
}

const accessPointsOf = (radio) =>
  listOf(radio?.interfaces).filter(
    (entry) => entry && (entry.config?.mode ?? 'ap') === 'ap'
  )

function networksOf(radio, statuses) {
  const entries = accessPointsOf(radio).slice(0, MAX_NETWORKS_PER_RADIO)
  return entries
    .filter((entry) => cleanText(entry.ifname))
    .map((entry) => {
      const status = parseStatus(statuses.get(entry.ifname))
      const isParked = status.ssid === PARKED
      // During a reload, netifd may give a section the interface of another.
      const { section } =
        [entry, ...entries].find(
          ({ config }) => cleanText(config?.ssid) === status.ssid
        ) ?? entry
      return {
        ...status,
        isCarried: status.onAir && !isParked,
        ifname: cleanText(entry.ifname),
        ssid: (!isParked && status.ssid) || cleanText(entry.config?.ssid),
        ssidId: readSectionName(cleanText(section, 128)).id
      }
    })
}

function parseRadio(name, radio, statuses) {
  const config = radio?.config
  const networks = networksOf(radio, statuses)
  const live = networks.find((network) => network.channel)
  const band = live?.band ?? bandNamed(config?.band ?? config?.hwmode)
  const channelSetting =
    integerIn(config?.channel, 1, 233)?.toString() ?? cleanText(config?.channel)
  const isWaiting = networks.length > 0 && !networks.some(({ onAir }) => onAir)
  return {
    name: cleanText(name),
    band,
    channel: live?.channel ?? channelOf(channelSetting),
    channelSetting,
    ...parseHtmode(config?.htmode),
    // 25.12 calls a radio up that has nothing to do.
    up: radio?.up === true && !isWaiting && radio.interfaces?.length !== 0,
    wanted:
      radio?.disabled !== true &&
      radio?.autostart !== false &&
      accessPointsOf(radio).length > 0,
    networks: networks.map(({ ifname, ssid, ssidId, isCarried }) => ({
      ifname,
      ssid,
      ssidId,
      ...(!isCarried && { silent: true })
    }))
  }
}

/**
 * `network.wireless status`, with a Map of each interface's `get_status` text.
 * Only named members are copied, so the passwords in it go no further.
 */
export function parseRadios(text, statuses) {
  const radios = jsonObject(text)
  if (!radios) return null
  return entriesOf(radios)
    .slice(0, LIMITS.radios)
    .map(([name, radio]) => parseRadio(name, radio, statuses))
}
