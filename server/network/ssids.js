import { isDeepStrictEqual } from 'node:util'
import { sharedSixGhzChannels } from '#rules/channels.js'
import { ssidSchema } from '#rules/schemas/ssid.js'
import { devicesOf } from '#server/history/live/devices.js'
import { noteOnTimeline } from '#server/history/timeline/notes.js'
import { refusedWith } from '#server/platform/http/answers.js'
import { changesBetween } from '#server/platform/http/edits.js'
import { conflict, invalid } from '#server/platform/http/errors.js'
import { checked } from '#server/platform/http/input.js'
import { SSID_FIELDS } from './answers.js'
import { noteScheduled } from './assignments.js'
import { deployedSsids } from './configuration.js'
import { deployStateOf, deploymentOf } from './deployment.js'
import { STORED_AS, defineResource } from './resource.js'
import { scheduleStates } from './schedules/configuration.js'
import { advanceConfiguration } from './version.js'
import { vlanSubnets } from './vlans.js'

const deployedFields = ({ vault }, row) =>
  row.deployed && JSON.parse(vault.open(row.deployed))

// A schedule applies on save, so it is no part of what is deployed.
const deployable = ({ scheduleProfileId, ...fields }) => fields

/** A VLAN also passes through the switches and the router, once something broadcasts it. */
function carriersOf(devices, { bands, vlanId }) {
  const broadcasts = ({ abilities }) =>
    bands.some((band) => abilities?.bands.includes(band))
  const accessPoints = devices.filter(broadcasts)
  if (!vlanId || accessPoints.length === 0) return accessPoints
  return devices.filter(
    (device) => broadcasts(device) || ['switch', 'router'].includes(device.type)
  )
}

/** An SSID must not read "deployed, off" while a device could not take its schedule. */
async function scheduleVersions({ db, site }) {
  const rows = await db('schedule_profiles')
    .where({ siteId: site.id })
    .select('id', 'savedVersion')
  return new Map(rows.map(({ id, savedVersion }) => [id, savedVersion]))
}

async function decorate(call, entries) {
  const devices = (await devicesOf(call, [call.site.id])).filter(
    ({ adoption }) => adoption === 'adopted'
  )
  const hasVlans = entries.some(({ fields }) => fields.vlanId)
  const subnets = await vlanSubnets(call, hasVlans ? devices : [])
  const schedules = await scheduleStates(call)
  const versions = await scheduleVersions(call)
  const carriersByKind = new Map()
  function carriersFor(ssid) {
    const kind = `${ssid.bands} ${Boolean(ssid.vlanId)}`
    if (!carriersByKind.has(kind))
      carriersByKind.set(kind, carriersOf(devices, ssid))
    return carriersByKind.get(kind)
  }
  return entries.map(({ row, fields }) => {
    const deployed = deployedFields(call.services, row)
    const carriers = carriersFor(deployed ?? fields)
    const scheduleVersion = versions.get(fields.scheduleProfileId)
    const deployment = deployed
      ? deploymentOf(
          carriers,
          { feature: 'networks', version: row.deployedVersion },
          scheduleVersion && { feature: 'schedules', version: scheduleVersion }
        )
      : { applied: 0, total: carriers.length, devices: [] }
    const isDraft = !isDeepStrictEqual(deployed, deployable(fields))
    const sentState = row.failure ? 'failed' : deployStateOf(deployment)
    return {
      deployState: isDraft ? 'draft' : sentState,
      failure: row.failure,
      readOnly: row.readOnly,
      deployment,
      vlanSubnet: subnets.get(fields.vlanId) ?? null,
      schedule: schedules.get(fields.scheduleProfileId) ?? null
    }
  })
}

function refuseReadOnly({ item }) {
  if (!item?.readOnly) return
  throw conflict(`${item.name} is managed in its controller. ${item.readOnly}`)
}

async function applySchedule(call, { value, changes }) {
  if (!changes.scheduleProfileId) return
  await advanceConfiguration(call)
  await noteScheduled(call, value.scheduleProfileId)
}

async function takeOffTheAir(call) {
  refuseReadOnly(call)
  const deployed = deployedFields(call.services, call.item)
  if (!deployed) return
  await advanceConfiguration(call)
  await noteOnTimeline(call, {
    kind: 'change',
    action: 'ssid.delete',
    target: deployed.name,
    ssidId: call.item.id
  })
}

export const ssidResource = defineResource({
  name: 'ssid',
  noun: 'Wi-Fi network',
  table: 'ssids',
  path: 'ssids',
  schema: ssidSchema,
  shows: SSID_FIELDS,
  columns: {
    password: STORED_AS.secret,
    bands: STORED_AS.json,
    hidden: STORED_AS.boolean,
    sixGhzAllowedChannels: STORED_AS.json
  },
  sealedColumns: ['deployed'],
  editedWith: 'wifi.edit',
  secretsReadWith: 'wifi.readPasswords',
  references: { scheduleProfileId: 'schedule_profiles' },
  decorate,
  beforeSave: refuseReadOnly,
  afterSave: applySchedule,
  beforeDelete: takeOffTheAir
})

const sixGhzNames = (ssids) =>
  ssids
    .filter(({ bands }) => bands.includes('6'))
    .map(({ name }) => `"${name}"`)

/** Why these SSIDs could not share a 6 GHz radio in `country`, or null if they can. */
export function sixGhzClash(ssids, country) {
  const names = sixGhzNames(ssids)
  if (!names.length || sharedSixGhzChannels(ssids, country).length) return null
  return `No 6 GHz channel is both legal in ${country} and allowed by ${names.join(' and ')}`
}

async function deploy(call) {
  const { db, item, site, services } = call
  refuseReadOnly(call)
  const fields = deployable(ssidResource.fieldsOfRow(item, services.vault))
  // The site's country may have changed since the draft was saved.
  checked(ssidSchema, fields, site)

  const deployed = await deployedSsids(services, db, site.id)
  const others = deployed.filter(({ id }) => id !== item.id)
  if (others.some(({ name }) => name === fields.name)) {
    throw invalid({
      name: 'Another network is still on the air under this name. Deploy its new name first.'
    })
  }
  const clash = sixGhzClash([fields, ...others], site.country)
  if (clash) throw invalid({ sixGhzAllowedChannels: clash })

  await db('ssids')
    .where({ id: item.id })
    .update({
      deployed: services.vault.seal(JSON.stringify(fields)),
      failure: null,
      deployedVersion: await advanceConfiguration(call)
    })
  const before = deployedFields(services, item) ?? {}
  await call.audit({
    action: 'ssid.deploy',
    target: fields.name,
    detail: { changes: changesBetween(before, fields, ['password']) }
  })
  await noteOnTimeline(call, {
    kind: 'deploy',
    ssid: fields.name,
    ssidId: item.id
  })
  return ssidResource.present(call, item.id)
}

export const ssidRoutes = [
  ...ssidResource.routes,
  {
    method: 'POST',
    path: '/ssids/:id/deploy',
    summary: "Send a Wi-Fi network's draft to the site's access points",
    access: { can: 'wifi.edit', on: 'ssids' },
    answer: ssidResource.answer,
    refusals: refusedWith([422]),
    write: deploy
  }
]
