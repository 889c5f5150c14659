// A site's devices as they are now. Each list comes whole, and only when it has changed.
import Joi from 'joi'
import {
  bigCount,
  count,
  flag,
  id,
  listOf,
  mac,
  number,
  orNull,
  reportedId,
  stateOf,
  text,
  time,
  wanState,
  word
} from './fields.js'

const MOST_DEVICES = 2000
const MOST_PORTS = 1024
// More than an agent's request has room to name.
const MOST_LIST_GAPS = 256

const deployResult = {
  appliedVersion: count.default(0),
  failedVersion: count.default(0),
  failure: orNull(text)
}

/** What a device is, and how far it has got with the site's configuration. */
export const deviceSchema = Joi.object({
  id: id.required(),
  serial: mac.required(),
  type: orNull(stateOf(['ap', 'switch', 'router'], null)),
  model: orNull(text),
  firmware: orNull(text),
  hostname: orNull(text),
  ip: orNull(text),
  abilities: orNull(
    Joi.object({
      bands: listOf(word, 16),
      wifi: orNull(word),
      poe: flag,
      routing: flag,
      ssh: flag
    })
  ),
  adoption: stateOf(['reserved', 'pending', 'adopted'], 'pending').required(),
  // Names a new key that waits for approval, without giving it away.
  claim: orNull(word.hex()),
  createdAt: time.required(),
  adoptedAt: orNull(time),
  waitingSeenAt: orNull(time),
  silentSince: orNull(time),
  updating: flag.default(false),
  ...deployResult,
  failedAt: orNull(time),
  // The same for each area of the configuration, such as "filters", while they differ.
  areas: listOf(
    Joi.object({
      name: word.required(),
      ...deployResult,
      listGaps: listOf(
        Joi.object({ profileId: reportedId, gap: word.required() }),
        MOST_LIST_GAPS
      )
    }),
    32
  )
})

const radio = Joi.object({
  name: orNull(text),
  band: orNull(word),
  channel: orNull(number),
  widthMhz: orNull(number),
  up: orNull(flag),
  // It should be on the air.
  wanted: flag,
  // It is waiting for radar.
  listening: flag,
  downSince: time,
  ssids: listOf(
    Joi.object({ name: text.required(), ssidId: orNull(reportedId) }),
    256
  )
})

const port = Joi.object({
  name: text.required(),
  index: count.required(),
  role: stateOf(['lan', 'wan'], 'lan').default('lan'),
  up: orNull(flag),
  speedMbps: orNull(number),
  vlanIds: listOf(count, 4096),
  clientMac: orNull(mac)
})

/** What changes only when something happens to the device. */
export const equipmentSchema = Joi.object({
  deviceId: id.required(),
  // Those with which it appears on its own networks.
  macs: listOf(mac, 8),
  radios: listOf(radio, 64),
  ports: listOf(port, MOST_PORTS),
  vlans: listOf(
    Joi.object({ vlanId: count.required(), subnet: text.required() }),
    4096
  ),
  wan: orNull(
    Joi.object({
      linkUp: orNull(flag),
      address: orNull(text),
      publicIp: orNull(text),
      probeHost: orNull(text)
    })
  ),
  wanHealth: orNull(
    Joi.object({
      state: wanState.required(),
      since: time.required()
    })
  ),
  vpn: orNull(
    Joi.object({
      dhGroups: listOf(count, 100),
      advice: orNull(text),
      tunnels: listOf(
        Joi.object({
          tunnelId: reportedId,
          state: stateOf(['up', 'connecting', 'down'], 'unknown').required()
        }),
        2000
      )
    })
  )
})

/** What changes with every report. */
export const statusSchema = Joi.object({
  deviceId: id.required(),
  firstAt: orNull(time),
  lastAt: orNull(time),
  // When silence starts to mean offline.
  overdueAt: orNull(time),
  onlineSince: orNull(time),
  uptimeS: orNull(bigCount),
  clientCount: count.default(0),
  poeBudgetW: orNull(number),
  poeUsedW: orNull(number),
  latencyMs: orNull(number),
  lossPct: orNull(number),
  poePorts: listOf(
    Joi.object({ name: text.required(), poeW: number.required() }),
    MOST_PORTS
  ),
  signals: listOf(
    Joi.object({
      mac: mac.required(),
      band: orNull(word),
      rssiDbm: orNull(number)
    }),
    8192
  )
})

const ofEachDevice = (item) => Joi.array().items(item).max(MOST_DEVICES)

export const devicesSchema = Joi.object({
  inventory: ofEachDevice(deviceSchema),
  equipment: ofEachDevice(equipmentSchema),
  statuses: ofEachDevice(statusSchema),
  // The device that speaks for the site's WAN.
  wanSource: Joi.object({ deviceId: orNull(id) })
})
