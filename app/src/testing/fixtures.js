// Answers as the server gives them. realServer.test.js keeps their fields equal to the real ones.

export const SERVER = 'https://sitewave.test'
export const NOW = '2027-01-05T12:00:00.000Z'
const HOUR_AGO = '2027-01-05T11:00:00.000Z'

export const idOf = (number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

export const listOf = (items) => ({ items, next: null, total: items.length })

const ACCOUNT_ID = idOf(1)
const SITE_ID = idOf(2)
const DEVICE_ID = idOf(3)

export const NO_DEVICES = { applied: 0, total: 0, devices: [] }

export const aUser = (fields) => ({
  id: idOf(4),
  name: 'Account Owner',
  email: 'owner@example.com',
  authProvider: 'password',
  createdAt: HOUR_AGO,
  isOperator: false,
  accounts: [{ id: ACCOUNT_ID, name: 'Account Owner', isOwner: true }],
  ...fields
})

const UNIFI = {
  filters: false,
  firewall: false,
  vpn: false,
  ports: false,
  sixGhzChannels: false,
  createsVlans: false,
  blocksAtRouter: false,
  installLine: false,
  sshKeys: false,
  ownHistory: false,
  startsReadOnly: true,
  actsAtOnce: true,
  needsUpgrade: []
}

const OPENWRT = {
  ...UNIFI,
  ...{ filters: true, firewall: true, vpn: true, ports: true },
  ...{ sixGhzChannels: true, createsVlans: true, blocksAtRouter: true },
  ...{ installLine: true, startsReadOnly: false, actsAtOnce: false }
}

export const CAPABILITIES = {
  unifi: UNIFI,
  openwrt: OPENWRT,
  sitewave: { ...OPENWRT, sshKeys: true, ownHistory: true }
}

export const aSite = (fields) => ({
  id: SITE_ID,
  accountId: ACCOUNT_ID,
  controllerId: 'built-in',
  controller: null,
  limits: {},
  capabilities: fields?.controller?.capabilities ?? OPENWRT,
  name: 'Warehouse',
  timezone: 'Europe/Berlin',
  country: 'DE',
  probeHost: null,
  role: 'owner',
  revision: 1,
  wanStatus: null,
  publicIp: null,
  latencyMs: null,
  deviceCounts: { total: 0, online: 0, offline: 0, pending: 0 },
  clientCount: 0,
  problems: [],
  sparkline: [],
  ...fields
})

export const FINGERPRINT = Array(32).fill('AB').join(':')

export const aController = (fields) => ({
  id: idOf(30),
  accountId: ACCOUNT_ID,
  kind: 'local',
  name: 'Back office',
  host: 'unifi.test',
  port: 8443,
  product: 'unifi',
  version: '9.0.114',
  capabilities: CAPABILITIES[fields?.product ?? 'unifi'],
  needsUpgradeFor: [],
  fingerprint: FINGERPRINT,
  credentialKinds: ['apiKey', 'password'],
  allowChanges: false,
  status: 'online',
  since: HOUR_AGO,
  problem: null,
  lastSyncAt: NOW,
  lagS: 4,
  sites: [],
  revision: 1,
  ...fields
})

export const aDevice = (fields) => ({
  id: DEVICE_ID,
  siteId: SITE_ID,
  serial: '00:00:5e:00:53:01',
  name: 'Loading bay',
  model: 'Zyxel NWA50AX',
  type: 'ap',
  status: 'online',
  reserved: false,
  awaitingApproval: false,
  firmware: 'OpenWrt 24.10.2',
  ip: '192.168.1.2',
  abilities: { bands: ['2.4', '5'], wifi: '6', poe: false, routing: false },
  since: HOUR_AGO,
  lastContactAt: NOW,
  clientCount: 1,
  uptimeS: 3600,
  poeBudgetW: null,
  poeUsedW: null,
  configFailure: null,
  revision: 1,
  radios: [],
  ports: [],
  ...fields
})

export const aPort = (fields) => ({
  name: 'lan1',
  index: 1,
  role: 'lan',
  up: true,
  speedMbps: 1000,
  vlanIds: [],
  poeW: null,
  colorLabelId: null,
  colorLabel: null,
  setting: null,
  ...fields
})

export const aClient = (fields) => ({
  mac: '00:00:5e:00:53:10',
  siteId: SITE_ID,
  name: null,
  label: 'till',
  hostname: 'till',
  maker: 'Square',
  privateMac: false,
  ip: '192.168.1.20',
  online: true,
  wired: false,
  ssid: 'Staff',
  ssidId: null,
  band: '5',
  apId: DEVICE_ID,
  apName: 'Loading bay',
  rssiDbm: -55,
  rxBytes: 2_000_000,
  txBytes: 500_000,
  unobserved: false,
  blocked: false,
  filterProfileId: null,
  filter: null,
  scheduleProfileId: null,
  schedule: null,
  flag: null,
  since: HOUR_AGO,
  firstSeenAt: HOUR_AGO,
  lastSeenAt: NOW,
  revision: 1,
  ...fields
})

export const anSsid = (fields) => ({
  id: idOf(5),
  siteId: SITE_ID,
  name: 'Staff',
  password: 'staff password',
  bands: ['2.4', '5'],
  security: 'wpa2wpa3',
  hidden: false,
  vlanId: null,
  vlanSubnet: null,
  scheduleProfileId: null,
  schedule: null,
  sixGhzAllowedChannels: [5, 21],
  revision: 1,
  deployState: 'draft',
  failure: null,
  readOnly: null,
  deployment: NO_DEVICES,
  ...fields
})

const ofSite = (number) => ({ id: idOf(number), siteId: SITE_ID, revision: 1 })

export const aPortLabel = (fields) => ({
  ...ofSite(6),
  name: 'Cameras',
  color: '#dc2626',
  ...fields
})

export const aSchedule = (fields) => ({
  ...ofSite(7),
  name: 'Night',
  blocks: [],
  ssidNames: [],
  clientCount: 0,
  deployment: NO_DEVICES,
  ...fields
})

export const aFilter = (fields) => ({
  ...ofSite(8),
  siteName: 'Warehouse',
  name: 'Children',
  categories: [],
  blockedDomains: [],
  allowedDomains: [],
  clientMacs: [],
  clients: [],
  deployment: NO_DEVICES,
  ...fields
})

export const aFirewallGroup = (fields) => ({
  ...ofSite(13),
  name: 'Cameras',
  kind: 'address',
  members: ['192.168.1.20'],
  ...fields
})

export const aFirewallRule = (fields) => ({
  ...ofSite(14),
  label: 'Block any to any on port 554',
  order: 1,
  action: 'block',
  protocol: 'any',
  srcGroupId: null,
  dstGroupId: null,
  dstPort: '554',
  mode: 'simple',
  enabled: true,
  ...fields
})

export const aVpnTunnel = (fields) => ({
  ...ofSite(15),
  peer: '203.0.113.9',
  dhGroups: [19],
  remoteSubnets: ['10.20.0.0/24'],
  state: 'pending',
  problem: null,
  ...fields
})

export const anSshKey = (fields) => ({
  id: idOf(16),
  controllerId: aController().id,
  label: 'admin@laptop',
  publicKey: `ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAI${'A'.repeat(43)}`,
  fingerprint: `SHA256:${'k'.repeat(43)}`,
  type: 'ED25519',
  bits: 256,
  createdAt: NOW,
  deployment: NO_DEVICES,
  ...fields
})

const LAST_HOUR = { from: HOUR_AGO, to: NOW, timezone: 'Europe/Berlin' }

export const noTelemetry = {
  ...LAST_HOUR,
  stepS: 10,
  resolutionS: 10,
  points: [],
  totals: {
    rxBytes: 0,
    txBytes: 0,
    coveredS: 0,
    rxPeakBps: null,
    txPeakBps: null
  }
}

export const noTimeline = {
  ...LAST_HOUR,
  spans: [],
  marks: [],
  context: [],
  summary: {
    connectedMs: 0,
    drops: 0,
    roams: 0,
    failedJoins: 0,
    restarts: 0,
    flag: null,
    notes: []
  }
}

export const dashboardOf = (site, devices) => ({
  site,
  wan: {
    status: site.wanStatus,
    since: null,
    silent: false,
    lastContactAt: null,
    publicIp: site.publicIp,
    latencyMs: site.latencyMs,
    lossPct: null
  },
  availability: { uptimePct: null, spans: [], outages: [] },
  devices,
  clientCount: site.clientCount
})
