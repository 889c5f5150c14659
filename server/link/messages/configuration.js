// All that a site's people edit. It goes up at the import, and down after every edit.
//
// A field that is added here needs a default that means "as before". Only the types of
// settings are checked, since a draft may break the rules of today's forms.
import Joi from 'joi'
import { BANDS } from '#rules/channels.js'
import { CATEGORIES } from '#rules/filters.js'
import {
  ACTIONS,
  DIRECTIONS,
  GROUP_KINDS,
  MODES,
  PROTOCOLS
} from '#rules/firewall.js'
import { siteSchema } from '#rules/schemas/site.js'
import { DH_GROUPS } from '#rules/vpn.js'
import { SECURITY_MODES } from '#rules/wifi-security.js'
import {
  choiceOf,
  count,
  flag,
  id,
  listOf,
  mac,
  message,
  orNull,
  time
} from './fields.js'
import { MESSAGE_BYTES } from './protocol.js'

const MOST_ITEMS = 50_000

const setting = Joi.string().allow('').max(512)
const timeOfDay = Joi.string().pattern(/^\d\d:\d\d$/)

/** `words` name it to people who are told that it needs a newer controller. */
const named = (words, field) => field.meta({ words })

const section = (words, key, keys) =>
  named(words, listOf(Joi.object(keys), MOST_ITEMS)).meta({ key })

const resource = (words, keys) =>
  section(words, 'id', {
    id: id.required(),
    revision: count.default(1),
    createdAt: time.required(),
    ...keys
  })

// The site's version that first held an item, by which devices confirm it.
const savedVersion = count.required()

const onTheAir = {
  name: setting.required(),
  security: choiceOf(SECURITY_MODES).required(),
  password: setting.required(),
  bands: listOf(choiceOf(BANDS), 100),
  vlanId: named('VLAN', orNull(count)),
  hidden: flag.default(false),
  sixGhzAllowedChannels: named('6 GHz channels', listOf(Joi.number(), 100))
}

const domains = listOf(setting, MOST_ITEMS)

/** What is referred to comes before what refers to it. */
const sections = {
  schedules: resource('Schedules', {
    name: setting.required(),
    blocks: listOf(
      Joi.object({
        day: count.max(6).required(),
        start: timeOfDay.required(),
        end: timeOfDay.required(),
        crossesMidnight: flag.default(false)
      }),
      1000
    ),
    savedVersion
  }),
  ssids: resource('Wi-Fi networks', {
    ...onTheAir,
    scheduleProfileId: named('schedule', orNull(id)),
    // The fields above are the draft, and these what was last deployed.
    deployed: named('', orNull(Joi.object(onTheAir))),
    deployedVersion: orNull(count)
  }),
  portLabels: resource('Port labels', {
    name: setting.required(),
    color: setting.max(7).required()
  }),
  portSettings: resource('Port settings', {
    deviceId: id.required(),
    port: setting.required(),
    colorLabelId: named('label', orNull(id)),
    vlanId: named('VLAN', orNull(count)),
    savedVersion
  }),
  filters: resource('Filter profiles', {
    name: setting.required(),
    categories: listOf(choiceOf(CATEGORIES), 100),
    blockedDomains: domains,
    allowedDomains: domains,
    savedVersion
  }),
  categoryLists: resource('Added category lists', {
    name: setting.required(),
    category: choiceOf(CATEGORIES).required(),
    size: count.required(),
    // One a line.
    domains: setting.max(MESSAGE_BYTES).required(),
    savedVersion
  }),
  firewallGroups: resource('Firewall groups', {
    name: setting.required(),
    kind: choiceOf(GROUP_KINDS).required(),
    members: listOf(setting, MOST_ITEMS),
    savedVersion
  }),
  firewallRules: resource('Firewall rules', {
    order: count.required(),
    action: choiceOf(ACTIONS).required(),
    protocol: choiceOf(PROTOCOLS).default('any'),
    direction: choiceOf(DIRECTIONS).default('any'),
    srcGroupId: named('source', orNull(id)),
    dstGroupId: named('destination', orNull(id)),
    dstPort: named('port', orNull(setting)),
    dstPortGroupId: named('port group', orNull(id)),
    mode: choiceOf(MODES).default('simple'),
    enabled: flag.default(true),
    savedVersion
  }),
  vpnTunnels: resource('VPN tunnels', {
    peer: setting.required(),
    psk: setting.required(),
    dhGroups: named('DH group', listOf(choiceOf(DH_GROUPS, count), 100)),
    remoteSubnets: listOf(setting, MOST_ITEMS),
    ownAddress: orNull(setting),
    savedVersion
  }),
  // Only those that someone has edited.
  clients: section('Clients', 'mac', {
    mac: mac.required(),
    revision: count.default(1),
    name: orNull(setting),
    blocked: flag.default(false),
    filterProfileId: named('filter profile', orNull(id)),
    scheduleProfileId: named('schedule', orNull(id))
  }),
  // Only those that someone has named.
  devices: section('Devices', 'serial', {
    serial: mac.required(),
    name: orNull(setting)
  })
}

const site = Joi.object({
  name: siteSchema.extract('name'),
  timezone: siteSchema.extract('timezone'),
  country: siteSchema.extract('country'),
  probeHost: named('host to ping', siteSchema.extract('probeHost'))
})

/** Reading fills in no default: what is left out keeps the value that the reader has. */
export const configurationSchema = message({
  version: count.required(),
  site: named('Site settings', site).required(),
  ...sections
}).prefs({ noDefaults: true })
