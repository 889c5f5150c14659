// A resource's answer is derived from its schema. Its `shows` adds the fields that
// `decorate` adds, and restates those that a custom rule checks or cleans.
import { CATEGORIES } from '#rules/filters.js'
import { PASSWORD_FILE_VERSION } from '#rules/schemas/password-file.js'
import { SECURITY_MODES } from '#rules/wifi-security.js'
import { bandAnswer, scheduleStateAnswer } from '#server/inventory/answers.js'
import {
  arrayOf,
  boolean,
  integer,
  listOf,
  mac,
  named,
  object,
  oneOf,
  text,
  uuid
} from '#server/platform/http/answers.js'

export const DEVICE_STATES = ['pending', 'deploying', 'applied', 'failed']

export const deviceProgress = object({
  id: uuid(),
  name: text(),
  state: oneOf(DEVICE_STATES, 'An offline device is pending'),
  reason: text('Why it failed').allow(null)
})

export const deploymentAnswer = named(
  'Deployment',
  'How far devices have got with a change',
  {
    applied: integer('How many devices confirmed it'),
    total: integer('How many devices carry it'),
    devices: arrayOf(deviceProgress)
  }
)

export const SSID_FIELDS = {
  name: text('1 to 32 bytes of UTF-8, kept exactly as sent'),
  password: text('8 to 63 characters, in at most 63 bytes'),
  bands: arrayOf(bandAnswer, 'Some of 2.4, 5 and 6'),
  security: oneOf(
    [...SECURITY_MODES, 'open', 'wep', 'enterprise'],
    'The 6 GHz band needs wpa3. The default is otherwise wpa2wpa3. Only a read-only network is open, wep or enterprise.'
  ),
  sixGhzAllowedChannels: arrayOf(
    integer(),
    "The 6 GHz channels to choose from. By default, the PSC channels that the site's country allows."
  ),
  deployState: oneOf(['draft', 'deploying', 'deployed', 'failed']),
  failure: text('Why its controller refused it').allow(null),
  readOnly: text('Why only its controller can edit it').allow(null),
  deployment: deploymentAnswer,
  vlanSubnet: text('The subnet on which a router serves its VLAN').allow(null),
  schedule: scheduleStateAnswer.allow(null)
}

export const passwordFileAnswer = named(
  'PasswordFile',
  "A site's Wi-Fi passwords, in plain text",
  {
    version: oneOf([PASSWORD_FILE_VERSION]),
    ssids: arrayOf(object({ name: text(), password: text() }))
  }
)

const names = arrayOf(object({ name: text() }))

export const passwordImportAnswer = named(
  'PasswordImport',
  'What a password file changed, or would change',
  {
    changed: names,
    added: names,
    rejected: arrayOf(
      object({
        row: integer('Counted from 1'),
        name: text().allow(null),
        reason: text()
      })
    )
  }
)

export const SCHEDULE_FIELDS = {
  blocks: arrayOf(
    named('ScheduleBlock', "Weekly downtime, by the site's wall clock", {
      day: integer('0 is Sunday'),
      start: text('HH:mm'),
      end: text('HH:mm, up to 24:00, and not part of the block'),
      crossesMidnight: boolean('Whether it ends on the next day')
    }),
    'Times are HH:mm, and day 0 is Sunday. Blocks that overlap are merged.'
  ),
  ssidNames: arrayOf(text(), 'The networks that use it'),
  clientCount: integer('How many clients use it'),
  deployment: deploymentAnswer
}

export const FILTER_FIELDS = {
  blockedDomains: arrayOf(text(), 'Subdomains are included'),
  allowedDomains: arrayOf(text(), 'Allowed beats blocked'),
  clientMacs: arrayOf(mac(), 'The MAC addresses of its clients'),
  clients: arrayOf(object({ mac: mac(), label: text() })),
  siteName: text(),
  deployment: deploymentAnswer,
  listGaps: arrayOf(
    object({
      deviceId: uuid(),
      deviceName: text(),
      gap: oneOf(['missing', 'unsaved'])
    }),
    'The routers that lack its added lists, or would lose them at a restart'
  )
}

const categoryList = named(
  'CategoryList',
  'A file that was added to a category',
  {
    id: uuid(),
    name: text(),
    category: oneOf(CATEGORIES),
    size: integer('Domains')
  }
)

export const newCategoryListAnswer = named(
  'NewCategoryList',
  'An added file, with the entries that were not domains',
  categoryList.keys({
    unreadCount: integer(),
    unread: arrayOf(object({ line: integer(), text: text() }), 'The first few')
  })
)

export const categoriesAnswer = listOf(
  'FilterCategory',
  named('FilterCategory', 'A kind of content that a filter can block', {
    id: oneOf(CATEGORIES),
    size: integer('Domains, with those of the added lists'),
    builtInSize: integer('Domains that come with Sitewave'),
    lists: arrayOf(categoryList)
  })
)

export const FIREWALL_GROUP_FIELDS = {
  members: arrayOf(
    text(),
    'Addresses and CIDR subnets, or ports and ranges such as 8000-8010'
  )
}

export const FIREWALL_RULE_FIELDS = {
  dstPort: text('A port from 1 to 65535, or a range such as 8000-8010').allow(
    null
  ),
  order: integer(
    'The first rule that matches wins. By default a rule goes last.'
  ),
  label: text('The rule in words')
}

export const VPN_TUNNEL_FIELDS = {
  peer: text('The address or host name of the other end'),
  psk: text('The pre-shared key: at least 8 characters, in at most 256 bytes'),
  remoteSubnets: arrayOf(
    text(),
    'CIDR subnets, each with a prefix length above 0'
  ),
  state: oneOf([
    'up',
    'connecting',
    'down',
    'unavailable',
    'pending',
    'unknown'
  ]),
  problem: text('Why it is unavailable').allow(null)
}

export const PORT_LABEL_FIELDS = {
  color: text('Hex, such as #2563eb')
}

export const PORT_SETTING_FIELDS = {
  port: text("The `name` of one of the device's ports"),
  vlanId: integer('The one VLAN that the port carries, untagged').allow(null)
}
