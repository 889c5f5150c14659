// Everything that a site's people asked for, as one versioned value: what a driver applies.
// The rules for each value are in rules/schemas, and were checked when it was saved.
import Joi from 'joi'
import { ACTIONS, DIRECTIONS, PROTOCOLS } from '#rules/firewall.js'
import {
  band,
  contract,
  flag,
  id,
  listOf,
  mac,
  maybe,
  oneOf,
  record,
  text,
  vlanId,
  whole
} from './fields.js'

// prettier-ignore
export const ssidSettings = {
  name: text('The name on the air'),
  security: oneOf(['wpa2', 'wpa2wpa3', 'wpa3', 'open', 'wep', 'enterprise'], 'The last three only ever come from a controller, read-only'),
  password: text('Empty if there is none, or the controller keeps it to itself').allow(''),
  bands: listOf(band('A band'), 'Where it is on the air'),
  hidden: flag('Its name is not announced'),
  vlanId: maybe(vlanId('The VLAN of its clients; null is the LAN'))
}

// prettier-ignore
const ssid = Joi.object({
  id: id('Its id'),
  deployedVersion: whole('The version of the site configuration in which it was last deployed'),
  ...ssidSettings,
  sixGhzAllowedChannels: listOf(whole('A channel'), 'Those from which a 6 GHz radio may choose'),
  scheduleProfileId: maybe(id('The schedule that takes it off the air'))
})

const minuteOfWeek = (meaning) =>
  whole(meaning).unit("minutes since Sunday 00:00, by the site's wall clock")

// prettier-ignore
const schedule = Joi.object({
  id: id('Its id'),
  name: text('Its name'),
  ranges: listOf(Joi.array().ordered(minuteOfWeek('Start'), minuteOfWeek('End, exclusive')), 'Its downtime, in order and merged')
})

const domainList = text('Domains, one a line').allow('')

// prettier-ignore
const filter = Joi.object({
  id: id('Its id'),
  blocked: listOf(domainList, 'Typed domains and built-in categories, subdomains included'),
  added: listOf(domainList, "The site's own category lists, which may be large"),
  allowed: listOf(text('A domain'), 'These beat blocked ones, subdomains included')
})

// prettier-ignore
const clientPolicy = Joi.object({
  mac: mac('The client'),
  filterProfileId: maybe(id('Its filter')),
  scheduleProfileId: maybe(id('Its schedule, which beats the filter'))
})

// prettier-ignore
const port = Joi.object({
  deviceId: id('The device'),
  port: text("The port's name, as observed"),
  vlanId: vlanId('The VLAN that it carries, untagged')
})

// prettier-ignore
const firewallRule = Joi.object({
  action: oneOf(ACTIONS, 'What happens to a match'),
  protocol: oneOf(PROTOCOLS, 'With ports, any means TCP and UDP'),
  direction: oneOf(DIRECTIONS, 'Which way the connection is opened'),
  sources: maybe(listOf(text('An address or a CIDR'), 'Null matches any')),
  destinations: maybe(listOf(text('An address or a CIDR'), 'Null matches any')),
  ports: maybe(listOf(text('A port, or a range as a-b'), 'Destination ports; null matches any'))
})

// prettier-ignore
const vpnTunnel = Joi.object({
  id: id('Its id'),
  peer: text('The address or host name of the other end'),
  ownAddress: maybe(text('The address or host name by which the other end knows this one')),
  psk: text('The pre-shared key'),
  dhGroups: listOf(whole('A DH group'), 'Those that the key exchange offers'),
  remoteSubnets: listOf(text('A CIDR'), 'What lies at the other end')
})

// prettier-ignore
export const siteConfigurationSchema = contract({
  version: whole('Rises with each change; 0 means that nothing was ever asked for'),
  country: text('ISO 3166 code, which decides the legal channels').length(2),
  timezone: text('IANA name, for the wall clock of schedules'),
  probeHost: maybe(text('The host that shows whether the internet answers, if the site names one')),
  ssids: listOf(ssid, 'Wi-Fi networks as last deployed, oldest first'),
  schedules: listOf(schedule, 'Those that an SSID or a client has'),
  filters: listOf(filter, 'Those that a client has, oldest first'),
  clientPolicies: listOf(clientPolicy, 'Clients that have a profile and are not blocked'),
  blockedMacs: listOf(mac('A client'), 'Those that may not use the network'),
  ports: listOf(port, 'Those that carry one VLAN alone'),
  firewall: listOf(firewallRule, 'The enabled rules; the first match wins'),
  vpnTunnels: listOf(vpnTunnel, 'Site-to-site tunnels, oldest first'),
  sshKeys: listOf(text('A line of authorized_keys'), 'Who may sign in to the devices'),
  equipment: listOf(record({
    deviceId: id('The device'),
    macs: listOf(mac('A MAC'), 'Its own addresses')
  }, 'A device'), 'What nothing here may cut off. It changes without a new version')
})
