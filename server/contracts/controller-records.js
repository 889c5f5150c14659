// What the client of a polled controller reads for one site. controllers/polling makes
// observations of these. Times are already by the server's clock.
import Joi from 'joi'
import {
  address,
  band,
  bytes,
  contract,
  flag,
  listOf,
  mac,
  maybe,
  milliseconds,
  oneOf,
  record,
  seconds,
  signal,
  text,
  time,
  vlanId,
  whole
} from './fields.js'
import {
  counters,
  event,
  identity,
  poe,
  port,
  radio,
  WAN_CONDITIONS
} from './observation.js'
import { ssidSettings } from './site-configuration.js'

/** Must be there, and is null if it is not known. */
const orNull = (schema) => schema.allow(null)

const remoteId = text("The controller's own id for it")

// prettier-ignore
const networkSchema = contract({
  id: remoteId,
  vlanId: orNull(vlanId('Null for the untagged LAN'))
})

// prettier-ignore
const uplink = Joi.object({
  name: text('Tells it from the other uplinks'),
  up: flag('It is connected'),
  isActive: flag('The traffic goes this way'),
  address: orNull(address('Its own address')),
  latencyMs: orNull(milliseconds('The round trip to the internet')),
  ...counters
})

// prettier-ignore
const deviceSchema = contract({
  mac: mac('Its serial in Sitewave'),
  remoteId: orNull(remoteId),
  name: orNull(text('Its name in the controller')),
  state: oneOf(['online', 'offline', 'pending', 'adopting'], 'Pending means discovered and not adopted'),
  isUpdating: flag('It is taking a configuration or firmware'),
  isProvisioned: flag('It runs the configuration that the controller has for it'),
  seenAt: orNull(time('Its last report to the controller, which is the time of its counters')),
  reportsEveryS: orNull(seconds('How far apart those reports are')),
  uptimeS: orNull(seconds('Time since it started')),
  identity: identity.description('What it is'),
  radios: listOf(radio, 'Its radios'),
  ports: listOf(port, 'Its Ethernet ports'),
  poe: orNull(poe.description('Its power over Ethernet')),
  uplinks: listOf(uplink, "A gateway's connections to the internet")
})

// prettier-ignore
const clientSchema = contract({
  mac: mac('The client'),
  remoteId: orNull(remoteId),
  name: orNull(text('The name that someone gave it')),
  hostname: orNull(text('The name that it gives itself')),
  ip: orNull(address('Its last address')),
  blocked: flag('The controller keeps it off the network'),
  firstSeenAt: orNull(time('When the controller first saw it')),
  seenAt: orNull(time('When it last did'))
})

// prettier-ignore
const connectedClientSchema = clientSchema.keys({
  isWired: flag('It is on a cable'),
  deviceMac: orNull(mac('Its access point, switch or gateway')),
  portIndex: orNull(whole('Its port there')),
  band: orNull(band('Its band')),
  ssid: orNull(text('Its Wi-Fi network')),
  rssiDbm: orNull(signal('Its signal at the access point')),
  joinedAt: orNull(time('When it connected')),
  uptimeS: orNull(seconds('Time since then')),
  rxCounter: orNull(bytes('Running total of its download')),
  txCounter: orNull(bytes('Running total of its upload'))
})

// prettier-ignore
const healthSchema = contract({
  condition: oneOf(WAN_CONDITIONS, 'Up means that the internet answers'),
  address: orNull(address("The site's address, as the controller has it")),
  latencyMs: orNull(milliseconds('The round trip to the internet'))
})

// prettier-ignore
const logSchema = contract({
  since: time('From when the list is complete'),
  events: listOf(event.keys({
    id: text('The same whenever this event is read'),
    deviceMac: mac('The access point')
  }), 'Wi-Fi joins and departures, oldest first')
})

// prettier-ignore
const wlanSchema = contract({
  id: remoteId,
  enabled: flag('False while it is paused'),
  hasManyPasswords: flag('It has passwords that an SSID cannot hold'),
  fields: record(ssidSettings, 'Its settings, as an SSID has them')
})

// prettier-ignore
const bucket = Joi.object({
  at: time("The bucket's start"),
  mac: maybe(mac('The access point or the client')),
  rxBytes: orNull(bytes('Downloaded in the bucket')),
  txBytes: orNull(bytes('Uploaded in the bucket')),
  rssiDbm: orNull(signal("A client's signal")),
  clients: orNull(whole('How many clients were connected'))
})

// prettier-ignore
const usageSchema = contract({
  site: listOf(bucket, "The site's internet traffic"),
  accessPoints: listOf(bucket, "The traffic of each access point's clients"),
  clients: listOf(bucket, 'The traffic of each client')
})

/** Each read of a client, and the schema of its records. */
export const READS = {
  networks: networkSchema,
  devices: deviceSchema,
  wlans: wlanSchema,
  clients: clientSchema,
  connectedClients: connectedClientSchema,
  health: healthSchema,
  log: logSchema,
  usage: usageSchema
}
