import { fakeControllers } from './fakeControllers'
import { fakeLists } from './fakeLists'
import { fakeSshKeys } from './fakeSshKeys'
import { fakePorts } from './fakePorts'
import { fakeProfiles, withSchedule } from './fakeProfiles'
import { fakeFirewall } from './fakeFirewall'
import {
  aDevice,
  anAuditEvent,
  anSsid,
  aSite,
  dashboardOf,
  listOf,
  noTelemetry,
  noTimeline,
  NOW
} from './fixtures'

const csvOf = (items, field) =>
  [field, ...items.map((item) => item[field])].join('\r\n')

/** The methods of the real client, over the lists in `data`.  */
export function fakeResources(data) {
  const lists = fakeLists(data)
  const { find, add, update, remove } = lists

  function editSsid(id, { revision, ...values }) {
    const ssid = find('ssids', id)
    const changes = Object.entries(values)
      .filter(([field, to]) => String(ssid[field]) !== String(to))
      .map(([field, to]) => [
        field,
        field === 'password' ? { secret: true } : { from: ssid[field], to }
      ])
    const detail = { changes: Object.fromEntries(changes) }
    data.audit.unshift(
      anAuditEvent({
        id: String(data.audit.length + 1),
        action: 'ssid.update',
        target: values.name,
        detail
      })
    )
    return Object.assign(ssid, values, {
      revision: revision + 1,
      deployState: 'draft'
    })
  }

  const ssidNamed = (wanted) => data.ssids.find(({ name }) => name === wanted)
  const previewImport = (_, { ssids }) => ({
    changed: ssids.filter(
      ({ name, password }) =>
        ssidNamed(name) && ssidNamed(name).password !== password
    ),
    added: ssids.filter(({ name }) => !ssidNamed(name)),
    rejected: []
  })
  function importPasswords(siteId, file) {
    const plan = previewImport(siteId, file)
    for (const row of plan.changed) Object.assign(ssidNamed(row.name), row)
    for (const row of plan.added) add('ssids', anSsid(row))
    return plan
  }

  const enter = () => ({ token: 'fake-token', user: data.user })
  const address = 'https://sitewave.test'

  return {
    audit: {
      list: () => listOf(data.audit),
      csv: () => csvOf(data.audit, 'action'),
      facets: () => ({
        actors: [data.user],
        actions: [...new Set(data.audit.map(({ action }) => action))]
      })
    },
    auth: {
      signUp: enter,
      signIn: enter,
      google: enter,
      startGoogle: () => ({ url: data.google.issuer }),
      finishGoogle: enter,
      previewReset: () => ({ email: data.user.email }),
      resetPassword: enter,
      signOut: () => {}
    },
    clients: {
      list: () => listOf(data.clients),
      csv: () => csvOf(data.clients, 'mac'),
      get: (_, mac) => find('clients', mac),
      update: (_, mac, { name }) =>
        update('clients')(mac, { name, label: name ?? mac }),
      updateMany(_, { macs, ...values }) {
        macs.forEach((mac) => update('clients')(mac, values))
        return { changed: macs.length }
      }
    },
    controllers: fakeControllers(data, lists),
    devices: {
      list: () => listOf(data.devices),
      csv: () => csvOf(data.devices, 'serial'),
      addBySerial: (_, { serial, name }) =>
        add(
          'devices',
          aDevice({
            serial,
            name: name ?? serial,
            status: 'pending',
            reserved: true
          })
        ),
      enrolment: () => ({ installLine: `install ${address}`, expiresAt: NOW }),
      get: (id) => find('devices', id),
      update: update('devices'),
      adopt: (id) =>
        update('devices')(id, { status: 'adopting', awaitingApproval: false }),
      dismiss: (id) => update('devices')(id, { awaitingApproval: false }),
      restart: (id) => find('devices', id),
      forget: remove('devices')
    },
    ...fakeFirewall(data, lists),
    history: {
      telemetry: () => noTelemetry,
      timeline: () => noTimeline,
      events: () => listOf([]),
      telemetryCsv: () => csvOf([], 'at'),
      eventsCsv: () => csvOf([], 'at')
    },
    invites: {
      list: () => listOf(data.invites),
      create: (_, grant) =>
        add('invites', {
          ...grant,
          expiresAt: NOW,
          url: `${address}/app/invite#fake`
        }),
      revoke: remove('invites'),
      preview: () => ({
        accountName: 'Other Owner',
        invitedBy: 'Other Owner',
        role: 'viewer',
        siteNames: ['Shop'],
        expiresAt: NOW
      }),
      accept: () => data.user
    },
    me: {
      get: () => data.user,
      update: (values) => Object.assign(data.user, values),
      changePassword: () => {},
      sessions: () => listOf(data.sessions),
      createToken: ({ label }) =>
        add('sessions', {
          label,
          kind: 'apiToken',
          token: 'fake-api-token',
          lastUsedAt: NOW,
          expiresAt: NOW
        }),
      revokeSession: remove('sessions')
    },
    members: {
      list: () => listOf(data.members),
      update: (_, id, { role, siteIds }) =>
        update('members')(id, {
          isOwner: role === 'owner',
          sites: siteIds.map((siteId) => ({
            siteId,
            role,
            siteName: find('sites', siteId).name
          }))
        }),
      createResetLink: () => ({
        url: `${address}/app/reset-password#token`,
        expiresAt: NOW
      }),
      remove: (_, id) => remove('members')(id)
    },
    ...fakePorts(data, lists),
    ...fakeProfiles(data, lists),
    sshKeys: fakeSshKeys(data, lists),
    search: { find: () => listOf([]) },
    server: {
      describe: () => ({
        product: 'Sitewave',
        version: '0.1.0',
        build: null,
        signUp: 'open',
        hasAccounts: true,
        google: data.google ?? null,
        sentryDsn: data.sentryDsn ?? null,
        signedIn: false
      }),
      connection: () => ({
        url: address,
        needsAuthority: true,
        fingerprint: 'AB:CD',
        authorityUrl: `${address}/authority.crt`
      }),
      link: () => ({ backend: data.backend ?? null }),
      createPairingCode: () => ({
        code: 'ABCD-EFGH-JKLM',
        fingerprint: 'AB:CD',
        address: 'sitewave.test:7443',
        expiresAt: NOW
      }),
      unlink() {
        data.backend = null
      },
      settings: () => data.settings,
      updateSettings: (values) => Object.assign(data.settings, values)
    },
    sites: {
      list: () => listOf(data.sites),
      create: (values) => add('sites', aSite(values)),
      update: update('sites'),
      remove: remove('sites'),
      dashboard: (id) => dashboardOf(find('sites', id), data.devices),
      routerDeployment: () =>
        data.routerDeployment ?? { applied: 0, total: 0, devices: [] },
      topClients: () => listOf([])
    },
    ssids: {
      list: () => listOf(data.ssids.map((ssid) => withSchedule(data, ssid))),
      create: (siteId, values) => add('ssids', anSsid({ ...values, siteId })),
      update: editSsid,
      remove: remove('ssids'),
      exportPasswords: () => ({
        version: 1,
        ssids: data.ssids.map(({ name, password }) => ({ name, password }))
      }),
      previewImport,
      importPasswords,
      deploy: (id) => update('ssids')(id, { deployState: 'deploying' })
    }
  }
}
