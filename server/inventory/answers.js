import { BANDS } from '#rules/channels.js'
import { roleAnswer } from '#server/accounts/answers.js'
import { capabilitiesSchema } from '#server/contracts/capabilities.js'
import * as observed from '#server/contracts/observation.js'
import {
  arrayOf,
  boolean,
  errorAnswer,
  integer,
  listOf,
  mac,
  mapOf,
  named,
  number,
  object,
  oneOf,
  refusedWith,
  revision,
  text,
  time,
  uuid
} from '#server/platform/http/answers.js'

export const bandAnswer = named('Band', 'A Wi-Fi band, in GHz', oneOf(BANDS))

export const wanStatusAnswer = named(
  'WanStatus',
  'Whether the internet answers. A site that has fallen silent is down.',
  oneOf(['up', 'degraded', 'down'])
)

export const capabilitiesAnswer = named(
  'Capabilities',
  'What a controller can do',
  capabilitiesSchema.prefs({ presence: 'required' })
)

export const controllerStatusAnswer = named(
  'ControllerStatus',
  'A controller is unauthorized when its certificate or credentials need the owner',
  oneOf(['online', 'offline', 'unauthorized'])
)

export const controllerErrorAnswer = named(
  'ControllerError',
  'A refusal that may come from a local controller',
  errorAnswer.keys({
    advice: text('What to try').allow(null).optional(),
    needs: oneOf(
      ['fingerprint', 'credentials', 'confirmation'],
      'What the owner must send to the controller'
    ).optional()
  })
)

/** The `refusals` of a route that asks a local controller while the caller waits. */
export const CONTROLLER_REFUSALS = refusedWith(
  [409, 422, 428, 502],
  controllerErrorAnswer
)

const problem = named('SiteProblem', 'Something that is wrong at a site now', {
  code: oneOf([
    ...['controllerUnauthorized', 'controllerOffline', 'noContact', 'wanDown'],
    ...['devicesOffline', 'radiosDown', 'wanDegraded', 'deployFailed'],
    'devicesPending'
  ]),
  count: integer('How many devices or radios have it').allow(null),
  since: time().allow(null)
})

export const siteAnswer = named('Site', 'A place with a network', {
  id: uuid(),
  accountId: uuid(),
  controllerId: text('`built-in`, or the id of its local controller'),
  controller: object({
    id: uuid(),
    name: text(),
    product: text().allow(null),
    status: controllerStatusAnswer
  }).allow(null),
  limits: mapOf(
    text(),
    'For each permission that cannot be used here, the reason'
  ),
  capabilities: capabilitiesAnswer,
  name: text(),
  timezone: text('An IANA name, such as Europe/Berlin'),
  country: text('An ISO 3166 code, which decides the legal channels'),
  probeHost: text('What is pinged to test the internet').allow(null),
  role: roleAnswer,
  revision,
  wanStatus: wanStatusAnswer.allow(null),
  publicIp: text().allow(null),
  latencyMs: integer('Milliseconds').allow(null),
  deviceCounts: object({
    total: integer('Adopted devices'),
    online: integer(),
    offline: integer(),
    pending: integer()
  }),
  clientCount: integer('Clients online'),
  problems: arrayOf(problem, 'Worst first'),
  sparkline: arrayOf(
    integer().allow(null),
    'Only in GET /sites: bit/s in both directions together, over the last 24 hours'
  ).optional()
})

export const siteListAnswer = listOf('Site', siteAnswer)

export const searchAnswer = listOf(
  'SearchHit',
  named('SearchHit', 'Something that matches a search', {
    kind: oneOf(['site', 'device', 'ssid', 'client']),
    id: text("Its id, or a client's MAC address"),
    siteId: uuid(),
    siteName: text(),
    label: text(),
    detail: text().allow(null)
  })
)

export const deviceAnswer = named(
  'Device',
  'An access point, a switch or a router',
  {
    id: uuid(),
    siteId: uuid(),
    serial: mac('The MAC address on its label'),
    name: text('What a person named it, or else what it calls itself'),
    model: text().allow(null),
    type: oneOf(['ap', 'switch', 'router']).allow(null),
    status: oneOf(['pending', 'adopting', 'online', 'offline', 'updating']),
    reserved: boolean('Its serial was typed, and it has not called yet'),
    awaitingApproval: boolean('It called with a new key, as after a reset'),
    firmware: text().allow(null),
    ip: text().allow(null),
    abilities: observed.identity.extract('abilities').allow(null),
    since: time('When it got its status'),
    lastContactAt: time().allow(null),
    clientCount: integer().allow(null),
    uptimeS: integer('Seconds').allow(null),
    poeBudgetW: number('Watts').allow(null),
    poeUsedW: number('Watts').allow(null),
    configFailure: text('Why its last configuration failed').allow(null),
    revision
  }
)

export const deviceListAnswer = listOf('Device', deviceAnswer)

/** The fields that are shown just as a driver observed them. */
const asObserved = (schema, names) =>
  Object.fromEntries(names.map((name) => [name, schema.extract(name)]))

const radio = named('Radio', "One of an access point's radios", {
  ...asObserved(observed.radio, [
    'name',
    'band',
    'channel',
    'widthMhz',
    'up',
    'ssids'
  ]),
  status: oneOf(
    ['on', 'off', 'starting', 'listening', 'down'],
    'It is `listening` while it checks for radar'
  ),
  downSince: time().allow(null)
})

const port = named('Port', "One of a device's sockets", {
  deviceId: uuid(),
  ...asObserved(observed.port, [
    'name',
    'index',
    'role',
    'up',
    'speedMbps',
    'vlanIds',
    'poeW',
    'clientMac'
  ]),
  colorLabelId: uuid().allow(null),
  colorLabel: object({ name: text(), color: text() }).allow(null),
  setting: object(
    { id: uuid(), revision, vlanId: integer().allow(null) },
    'Its entry under /port-settings'
  ).allow(null)
})

export const deviceDetailAnswer = named(
  'DeviceDetail',
  'A device with its radios and ports',
  deviceAnswer.keys({ radios: arrayOf(radio), ports: arrayOf(port) })
)

export const installLineAnswer = named(
  'InstallLine',
  'How a device gets the agent',
  {
    installLine: text('A shell command to run on the device'),
    expiresAt: time()
  }
)

export const scheduleStateAnswer = named(
  'ScheduleState',
  'What a schedule says now',
  {
    name: text(),
    off: boolean('Whether one of its blocks is in force'),
    until: time('When that changes').allow(null)
  }
)

export const flagAnswer = named(
  'ClientFlag',
  'A client that keeps dropping off, or keeps roaming straight back',
  oneOf(['dropping', 'bouncing'])
)

export const clientAnswer = named(
  'Client',
  'A phone, a computer or another host',
  {
    mac: mac(),
    siteId: uuid(),
    name: text('What a person named it').allow(null),
    label: text('Its name, or else its host name, or else its MAC address'),
    hostname: text().allow(null),
    maker: text().allow(null),
    privateMac: boolean('Whether its MAC address is a random one'),
    ip: text().allow(null),
    blocked: boolean(),
    filterProfileId: uuid().allow(null),
    scheduleProfileId: uuid().allow(null),
    filter: object({ name: text() }).allow(null),
    schedule: scheduleStateAnswer.allow(null),
    online: boolean(),
    unobserved: boolean('It never left, but the device that saw it is silent'),
    wired: boolean(),
    apId: uuid().allow(null),
    apName: text().allow(null),
    ssid: text().allow(null),
    ssidId: uuid().allow(null),
    band: bandAnswer.allow(null),
    rssiDbm: number('Its signal, in dBm').allow(null),
    rxBytes: integer('Bytes downloaded in the last 24 hours').allow(null),
    txBytes: integer('Bytes uploaded in the last 24 hours').allow(null),
    flag: flagAnswer.allow(null),
    since: time('When it connected, or was last seen').allow(null),
    firstSeenAt: time(),
    lastSeenAt: time().allow(null),
    revision
  }
)

export const clientListAnswer = listOf('Client', clientAnswer)

export const bulkEditAnswer = object({
  changed: integer('How many clients changed')
})
