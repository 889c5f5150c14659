import { CATEGORIES } from '#rules/filters.js'
import {
  aClient,
  aController,
  aDevice,
  aFilter,
  aFirewallGroup,
  aFirewallRule,
  anSshKey,
  anSsid,
  aPortLabel,
  aSchedule,
  aSite,
  aUser,
  aVpnTunnel,
  dashboardOf,
  idOf,
  listOf,
  NO_DEVICES,
  noTelemetry,
  noTimeline,
  NOW,
  SERVER
} from './fixtures'

const EMPTY = listOf([])
const NO_CONTENT = undefined
const SETTINGS = { signUp: 'local', privateControllers: 'operator' }
const NO_CHANGES = { changed: [], added: [], rejected: [] }

const siteResource = (name, items, saved) => ({
  [`${name}.list`]: listOf(items),
  [`${name}.create`]: saved,
  [`${name}.update`]: saved,
  [`${name}.remove`]: NO_CONTENT
})

/** What each method of the API client returns. Lists hold the given fixtures, and are otherwise empty. */
export function answersOf({
  user = aUser(),
  sites = [],
  controllers = [],
  devices = [],
  clients = [],
  ssids = [],
  portLabels = [],
  firewallGroups = [],
  firewallRules = [],
  vpnTunnels = [],
  schedules = [],
  filters = [],
  google = null,
  backend = null
} = {}) {
  const [site = aSite()] = sites
  const [controller = aController()] = controllers
  const [device = aDevice()] = devices
  const [client = aClient()] = clients
  const session = { token: 'fake-token', user }

  return {
    'audit.list': EMPTY,
    'audit.csv': 'action',
    'audit.facets': { actors: [], actions: [] },

    'auth.signUp': session,
    'auth.signIn': session,
    'auth.google': session,
    'auth.startGoogle': { url: 'https://issuer.test' },
    'auth.finishGoogle': session,
    'auth.previewReset': { email: user.email },
    'auth.resetPassword': session,
    'auth.signOut': NO_CONTENT,

    'clients.list': listOf(clients),
    'clients.csv': 'mac',
    'clients.get': client,
    'clients.update': client,
    'clients.updateMany': { changed: 1 },

    'controllers.list': listOf(controllers),
    'controllers.get': controller,
    'controllers.add': { controller },
    'controllers.update': controller,
    'controllers.retry': { controller },
    'controllers.remove': NO_CONTENT,
    'controllers.outages': EMPTY,
    'controllers.sites': EMPTY,
    'controllers.importSites': EMPTY,

    'devices.list': listOf(devices),
    'devices.csv': 'serial',
    'devices.addBySerial': device,
    'devices.enrolment': { installLine: `install ${SERVER}`, expiresAt: NOW },
    'devices.get': device,
    'devices.update': device,
    'devices.adopt': device,
    'devices.dismiss': device,
    'devices.restart': device,
    'devices.forget': NO_CONTENT,

    ...siteResource('filters', filters, aFilter()),
    'filters.listAll': listOf(filters),
    'filters.categories': listOf(
      CATEGORIES.map((id) => ({ id, size: 130, builtInSize: 130, lists: [] }))
    ),
    'filters.addList': { id: idOf(20), size: 1, unreadCount: 0, unread: [] },
    'filters.removeList': NO_CONTENT,

    ...siteResource('firewallGroups', firewallGroups, aFirewallGroup()),
    ...siteResource('firewallRules', firewallRules, aFirewallRule()),

    'history.telemetry': noTelemetry,
    'history.timeline': noTimeline,
    'history.events': EMPTY,
    'history.telemetryCsv': 'at',
    'history.eventsCsv': 'at',

    'invites.list': EMPTY,
    'invites.create': {
      id: idOf(21),
      url: `${SERVER}/app/invite#fake`,
      expiresAt: NOW
    },
    'invites.revoke': NO_CONTENT,
    'invites.preview': {
      accountName: 'Other Owner',
      invitedBy: 'Other Owner',
      role: 'viewer',
      siteNames: ['Shop'],
      expiresAt: NOW
    },
    'invites.accept': user,

    'me.get': user,
    'me.update': user,
    'me.changePassword': NO_CONTENT,
    'me.sessions': EMPTY,
    'me.createToken': { id: idOf(22), token: 'fake-api-token', expiresAt: NOW },
    'me.revokeSession': NO_CONTENT,

    'members.list': EMPTY,
    'members.update': { id: user.id, isOwner: true, sites: [] },
    'members.createResetLink': {
      url: `${SERVER}/app/reset-password#token`,
      expiresAt: NOW
    },
    'members.remove': NO_CONTENT,

    ...siteResource('portLabels', portLabels, aPortLabel()),
    ...siteResource('portSettings', [], { id: idOf(23), revision: 1 }),
    ...siteResource('schedules', schedules, aSchedule()),

    'search.find': EMPTY,

    'server.describe': {
      product: 'Sitewave',
      version: '0.1.0',
      build: null,
      signUp: 'open',
      hasAccounts: true,
      google,
      sentryDsn: null,
      signedIn: false
    },
    'server.connection': {
      url: SERVER,
      needsAuthority: true,
      fingerprint: 'AB:CD',
      authorityUrl: `${SERVER}/authority.crt`
    },
    'server.link': { backend },
    'server.createPairingCode': {
      code: 'ABCD-EFGH-JKLM',
      fingerprint: 'AB:CD',
      address: 'sitewave.test:7443',
      expiresAt: NOW
    },
    'server.unlink': NO_CONTENT,
    'server.settings': SETTINGS,
    'server.updateSettings': SETTINGS,

    'sites.list': listOf(sites),
    'sites.create': site,
    'sites.update': site,
    'sites.remove': NO_CONTENT,
    'sites.dashboard': dashboardOf(site, devices),
    'sites.routerDeployment': NO_DEVICES,
    'sites.topClients': EMPTY,

    'sshKeys.list': EMPTY,
    'sshKeys.create': anSshKey(),
    'sshKeys.remove': NO_CONTENT,
    'sshKeys.console': {
      available: true,
      port: 7022,
      hostFingerprint: `SHA256:${'h'.repeat(43)}`,
      fault: null,
      keys: [{ fingerprint: anSshKey().fingerprint, lastUsedAt: null }]
    },

    ...siteResource('ssids', ssids, anSsid()),
    'ssids.deploy': anSsid({ deployState: 'deploying' }),
    'ssids.exportPasswords': { version: 1, ssids: [] },
    'ssids.previewImport': NO_CHANGES,
    'ssids.importPasswords': NO_CHANGES,

    ...siteResource('vpnTunnels', vpnTunnels, aVpnTunnel())
  }
}
