// One device's state, counters and events at one time: what every driver hands to history.
//
// A list that is null or left out was not read, and what was known of it stands. An empty
// one was read and has nothing. For a client, rx is its download and tx its upload. For a
// port or the WAN, rx is what the device received there.
import Joi from 'joi'
import {
  address,
  band,
  bytes,
  contract,
  flag,
  id,
  listOf,
  mac,
  maybe,
  megabits,
  megahertz,
  milliseconds,
  oneOf,
  percent,
  record,
  seconds,
  signal,
  text,
  time,
  vlanId,
  watts,
  whole
} from './fields.js'

// prettier-ignore
export const counters = {
  rxCounter: maybe(bytes('Running total received; it may wrap or start again')),
  txCounter: maybe(bytes('Running total sent'))
}

// prettier-ignore
const traffic = maybe(record({
  rxBytes: maybe(bytes('Received since the previous observation')),
  txBytes: maybe(bytes('Sent since the previous observation'))
}, 'In place of counters, where they were followed already'))

// prettier-ignore
const network = {
  band: maybe(band('The band of the radio')),
  ssid: maybe(text('The name of the Wi-Fi network')),
  ssidId: maybe(id('Its id, if it is an SSID of the site'))
}

// prettier-ignore
export const identity = Joi.object({
  type: maybe(oneOf(['ap', 'switch', 'router'], 'A device that routes is a router, even with radios')),
  model: maybe(text('Maker and model')),
  firmware: maybe(text('Name and version of the firmware')),
  hostname: maybe(text('The name that it gives itself')),
  ip: maybe(address("Its address on the site's network")),
  knowsWiring: maybe(flag('Its hosts are known to be on its own ports, and have their own traffic')),
  abilities: record({
    bands: listOf(band('A band'), 'What its radios serve'),
    wifi: maybe(oneOf(['4', '5', '6', '6E', '7'], 'Its Wi-Fi generation')),
    poe: maybe(flag('It powers other devices')),
    routing: maybe(flag('It routes between the site and the internet')),
    ssh: maybe(flag('It can take SSH keys'))
  }, 'What its hardware and software can do')
})

// prettier-ignore
export const radio = Joi.object({
  name: maybe(text('Tells it from the other radios of the device')),
  band: maybe(band('The band that it is set to')),
  channel: maybe(whole('The channel in use, or else the one that is set')),
  widthMhz: maybe(megahertz('The width of the channel')),
  up: flag('It is on the air'),
  wanted: maybe(flag('It is set up to be on the air')),
  listening: maybe(flag('It is listening for radar before it may start')),
  ssids: listOf(Joi.object({ name: text('Its name'), ssidId: network.ssidId }), 'The networks that it carries now')
})

// prettier-ignore
const station = Joi.object({
  mac: mac('The client'),
  ...network,
  rssiDbm: maybe(signal("The client's signal at the access point")),
  ...counters,
  traffic
})

// prettier-ignore
const host = Joi.object({
  mac: mac('The client'),
  ip: maybe(address('Its address')),
  hostname: maybe(text('The name that it gives itself')),
  present: maybe(flag('It answers now; null leaves that as it was')),
  wired: maybe(flag('False if it is known to be on Wi-Fi')),
  joinedAt: maybe(time('When it connected, if before the first observation')),
  traffic
})

// prettier-ignore
export const port = Joi.object({
  name: text('Tells it from the other ports of the device'),
  index: whole('Its place on the case'),
  role: oneOf(['lan', 'wan'], 'Whether it leads to the site or to the internet'),
  up: flag('It has a link'),
  speedMbps: maybe(megabits('The speed of the link')),
  vlanIds: listOf(vlanId('A VLAN'), 'What it carries; a WAN port never lists a LAN VLAN'),
  poeW: maybe(watts('The power that it delivers')),
  clientMac: maybe(mac('The client on it, if there is only one')),
  ...counters
})

// prettier-ignore
export const poe = Joi.object({
  budgetW: maybe(watts('The most that the device can deliver')),
  usedW: maybe(watts('What it delivers now'))
})

export const WAN_CONDITIONS = ['up', 'degraded', 'down', 'unknown']

// prettier-ignore
const wan = Joi.object({
  condition: maybe(oneOf(WAN_CONDITIONS, "The equipment's own verdict; otherwise link, loss and latency decide")),
  linkUp: maybe(flag('The uplink is connected')),
  address: maybe(address("The uplink's own address, which may be private")),
  publicIp: maybe(address('The address that the internet sees, never a private one')),
  probeHost: maybe(text('The host that was pinged')),
  latencyMs: maybe(milliseconds('The round trip to it')),
  lossPct: maybe(percent('The share of pings that got no answer')),
  ...counters,
  traffic
})

// prettier-ignore
const routedVlan = Joi.object({
  vlanId: vlanId('The VLAN'),
  subnet: text('Its subnet, as a CIDR')
})

// prettier-ignore
const vpn = Joi.object({
  dhGroups: listOf(whole('A DH group'), 'Those that the router can use'),
  advice: maybe(text('What to install for the others, as a sentence')),
  tunnels: listOf(Joi.object({
    tunnelId: id('A tunnel of the site configuration'),
    state: oneOf(['up', 'connecting'], 'Up means that it can carry traffic')
  }), 'A tunnel that is not listed is down')
})

const REASONS = [
  'leftNormally',
  'idle',
  'kicked',
  'outOfRange',
  'radioDown',
  'wrongPassword',
  'denied'
]

// prettier-ignore
export const event = Joi.object({
  kind: oneOf(['joined', 'left', 'refused', 'counted'], 'A roam is a left here and a joined elsewhere; counted gives the last counters of a client that left'),
  at: time('When it happened'),
  mac: mac('The client'),
  ...network,
  rssiDbm: maybe(signal("The client's signal at the time")),
  reason: maybe(oneOf(REASONS, 'Why it left or was refused')),
  reasonCode: maybe(whole('The IEEE 802.11 reason code')),
  evidence: maybe(text('The log line that shows it')),
  revised: maybe(flag('It repeats an earlier departure, now with its reason')),
  ...counters
})

// prettier-ignore
const reload = Joi.object({
  at: time('When it began'),
  occasion: oneOf(['deploy', 'rollback', 'schedule'], 'Why')
})

// prettier-ignore
export const observationSchema = contract({
  at: time('When the device read its state'),
  intervalS: maybe(seconds('How far apart its observations are; 10 unless given')),
  bootId: maybe(text('Differs after each restart; without it, a lower uptime shows one')),
  uptimeS: maybe(seconds('Time since it started')),
  replayed: maybe(flag('Made from a log for a time without polls, so it adds nothing to the series')),
  identity: maybe(identity.description('What the device is')),
  macs: maybe(listOf(mac('A MAC'), 'Its own addresses, so that it is not taken for a client')),
  lacksClock: maybe(flag('It does not know the time, and so cannot follow schedules')),
  radios: maybe(listOf(radio, 'Its radios')),
  stations: maybe(listOf(station, 'The clients on its Wi-Fi')),
  hosts: maybe(listOf(host, 'The clients that it knows by address, which may be on a cable')),
  ports: maybe(listOf(port, 'Its Ethernet ports')),
  poe: maybe(poe.description('Its power over Ethernet')),
  wan: maybe(wan.description('The internet, if it routes or probes')),
  vlans: maybe(listOf(routedVlan, 'The VLANs that it routes')),
  vpn: maybe(vpn.description("A router's site-to-site tunnels")),
  events: maybe(listOf(event, 'What its Wi-Fi clients did since the previous observation, oldest first')),
  reloads: maybe(listOf(reload, 'Restarts of its Wi-Fi that Sitewave caused')),
  lostEvents: maybe(flag('Its log overflowed, so events may be missing'))
})
