import { distinct } from '#server/platform/collections.js'
import {
  cleanText,
  cleanTexts,
  entriesOf,
  jsonObject,
  listOf
} from '#server/drivers/values.js'
import { LIMITS } from '../limits.js'
import { bandNamed } from './wireless.js'

const STANDARDS = ['ht', 'vht', 'he', 'eht']

/** `ubus call system board` */
export function parseBoard(text) {
  const board = jsonObject(text)
  if (!board) return null
  const release = cleanText(board.release?.version)
  const distribution = cleanText(board.release?.distribution) ?? 'OpenWrt'
  return {
    model: cleanText(board.model, 100) ?? cleanText(board.board_name),
    // Every stock device has this name, which tells nobody anything.
    hostname: board.hostname === 'OpenWrt' ? null : cleanText(board.hostname),
    release,
    firmware: release && `${distribution} ${release}`
  }
}

const portsOf = (network) =>
  cleanTexts(network?.ports ?? [network?.device], LIMITS.ports)

/** `/etc/board.json`: the hardware as it left the factory. */
export function parseHardware(text) {
  const hardware = jsonObject(text)
  if (!hardware) return null
  const bands = entriesOf(hardware.wlan).flatMap(([, phy]) =>
    entriesOf(phy?.info?.bands)
  )
  const switchPorts = entriesOf(hardware.switch).flatMap(([, chip]) =>
    listOf(chip?.ports)
  )
  return {
    lanPorts: portsOf(hardware.network?.lan),
    wanPorts: portsOf(hardware.network?.wan),
    // With swconfig, Linux sees only these links to the switch chip, not its sockets.
    switchLinks: cleanTexts(
      switchPorts.map((port) => port?.device),
      LIMITS.ports
    ),
    bands: distinct(bands.map(([name]) => bandNamed(name))),
    standards: STANDARDS.filter((standard) =>
      bands.some(([, band]) => band?.[standard] === true)
    ),
    poe: Boolean(hardware.poe)
  }
}
