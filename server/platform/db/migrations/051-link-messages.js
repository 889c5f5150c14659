import { isPostgres } from '../open.js'

// All that a link of 0.1.0 carried, in the names of server/link/messages/features.js.
const CATEGORIES = 'ads adult gambling games social video'
const ON_THE_AIR = {
  '': 'name security password bands vlanId hidden sixGhzAllowedChannels',
  security: 'wpa2 wpa2wpa3 wpa3',
  bands: '2.4 5 6'
}
const ITEM = 'id revision createdAt'
const SAVED = `${ITEM} savedVersion`

// For each path, its fields under '' and then the values of those that have fixed ones.
const CARRIED = {
  site: { '': 'name timezone country probeHost' },
  schedules: { '': `${SAVED} name blocks` },
  'schedules.blocks': { '': 'day start end crossesMidnight' },
  ssids: {
    ...ON_THE_AIR,
    '': `${ITEM} ${ON_THE_AIR['']} scheduleProfileId deployedVersion`
  },
  'ssids.deployed': ON_THE_AIR,
  portLabels: { '': `${ITEM} name color` },
  portSettings: { '': `${SAVED} deviceId port colorLabelId vlanId` },
  filters: {
    '': `${SAVED} name categories blockedDomains allowedDomains`,
    categories: CATEGORIES
  },
  categoryLists: {
    '': `${SAVED} name category size domains`,
    category: CATEGORIES
  },
  firewallGroups: { '': `${SAVED} name kind members`, kind: 'address port' },
  firewallRules: {
    '': `${SAVED} order action protocol direction srcGroupId dstGroupId dstPort dstPortGroupId mode enabled`,
    action: 'allow block',
    protocol: 'any tcp udp icmp',
    direction: 'any out in',
    mode: 'simple advanced'
  },
  vpnTunnels: {
    '': `${SAVED} peer psk dhGroups remoteSubnets ownAddress`,
    dhGroups: '5 14 19 20 21'
  },
  clients: {
    '': 'mac revision name blocked filterProfileId scheduleProfileId'
  },
  devices: { '': 'serial name' }
}
const ORDERS = 'adopt dismiss forget restart notes'
const KEY_TYPES =
  'ssh-ed25519 ssh-rsa ecdsa-sha2-nistp256 ecdsa-sha2-nistp384 ecdsa-sha2-nistp521 sk-ssh-ed25519@openssh.com sk-ecdsa-sha2-nistp256@openssh.com'
const CAPABILITIES =
  'filters firewall vpn ports sixGhzChannels createsVlans blocksAtRouter installLine sshKeys'

const each = (prefix, words) => words.split(' ').map((word) => prefix + word)

const features = new Set([
  'version',
  ...Object.entries(CARRIED).flatMap(([path, lists]) => [
    path,
    ...Object.entries(lists).flatMap(([field, words]) =>
      each(field ? `${path}.${field}=` : `${path}.`, words)
    )
  ]),
  ...each('order=', ORDERS),
  ...each('sshKey=', KEY_TYPES)
])

const DECLARATION = {
  tag: '0.1.0',
  capabilities: Object.fromEntries(
    each('', CAPABILITIES).map((c) => [c, true])
  ),
  features: [...features]
}

/** The one cursor becomes a position for each kind of data. Devices are simply sent again. */
function progressOf({ historyId, eventId, journalId, lastMac, series }) {
  const positions = {
    timeline: JSON.stringify({ eventId, journalId, lastMac }),
    devices: null,
    series: JSON.stringify(series)
  }
  return JSON.stringify({ historyId, positions })
}

function clientRemovedTrigger(db) {
  const isWanted = `exists (
    select 1 from linked_sites join sites on sites.id = linked_sites."siteId"
    where sites.id = old."siteId")`
  const note = `
    delete from link_journal where "siteId" = old."siteId" and subject = old.mac;
    insert into link_journal ("siteId", subject) values (old."siteId", old.mac);`
  const head =
    'create trigger client_removed after delete on clients for each row'
  if (!isPostgres(db)) return `${head} when ${isWanted} begin ${note} end`
  return `
    create function client_removed() returns trigger language plpgsql as $$
    begin if ${isWanted} then ${note} end if; return null; end $$;
    ${head} execute function client_removed()`
}

export async function up(db) {
  await db.schema
    // JSON: what an on-site controller last said that it can do.
    .alterTable('controllers', (table) => table.text('declaration'))
    // JSON: the features whose values this copy of the site's configuration holds.
    .alterTable('site_mirrors', (table) => table.text('importedFeatures'))
  await db('controllers')
    .where({ product: 'sitewave' })
    .update({ declaration: JSON.stringify(DECLARATION) })
  for (const { siteId, cursor } of await db('site_mirrors')) {
    await db('site_mirrors')
      .where({ siteId })
      .update({
        importedFeatures: JSON.stringify([...features]),
        cursor: cursor && progressOf(JSON.parse(cursor))
      })
  }
  await db.raw(clientRemovedTrigger(db))
}

export { irreversible as down } from '../columns.js'
