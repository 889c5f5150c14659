import { randomUUID } from 'node:crypto'
import { adoptionSchema, deviceSchema } from '#rules/schemas/equipment.js'
import { controllersInstallLine } from '#server/controllers/install-line.js'
import { passOn } from '#server/controllers/pass-on.js'
import { installLine } from '#server/drivers/openwrt/index.js'
import { withState } from '#server/history/live/devices.js'
import { noteOnTimeline } from '#server/history/timeline/notes.js'
import {
  CONTROLLER_REFUSALS,
  deviceDetailAnswer,
  deviceListAnswer,
  installLineAnswer
} from '#server/inventory/answers.js'
import { deviceName, updateDevice } from '#server/inventory/devices.js'
import {
  adoptionChanges,
  createEnrolmentCode,
  dismissClaim,
  forgetDevices
} from '#server/inventory/enrolment.js'
import { orderDevice } from '#server/inventory/orders.js'
import { withSettings } from '#server/network/ports/read.js'
import { orCsv } from '#server/platform/http/answers.js'
import { planEdit } from '#server/platform/http/edits.js'
import { conflict, invalid } from '#server/platform/http/errors.js'
import { isoTime } from '#server/platform/http/range.js'
import { deviceQuery, listDevices } from './list.js'
import { presentDevice } from './present.js'

async function readDevice({ db, services }, id) {
  const row = await db('devices').where({ id }).first()
  const state = await services.live.device(db, id)
  return {
    ...presentDevice(withState(row, state)),
    radios: state?.radios ?? [],
    ports: await withSettings(db, id, state?.ports ?? [])
  }
}

async function adopt(call, device) {
  const changes = adoptionChanges(device, call.now)
  if (!changes) {
    throw conflict(
      device.adoption === 'reserved'
        ? 'This serial is reserved. It is adopted as soon as the device calls.'
        : 'This device is already adopted'
    )
  }
  await updateDevice(call, device, changes)
  await orderDevice(call, 'adopt', device)
  await call.audit({
    action: device.claimKeyHash ? 'device.approve' : 'device.adopt',
    target: deviceName(device),
    detail: { serial: device.serial }
  })
  return readDevice(call, device.id)
}

async function dismiss(call) {
  const { item } = call
  if (!item.claimKeyHash) throw conflict('No new key is waiting for approval')
  await dismissClaim(call, item)
  await orderDevice(call, 'dismiss', item)
  await call.audit({
    action: 'device.dismiss',
    target: deviceName(item),
    detail: { serial: item.serial }
  })
  return readDevice(call, item.id)
}

async function adoptBySerial(call) {
  const { db, site, body, now } = call
  const { serial, name } = body
  const known = await db('devices').where({ siteId: site.id, serial }).first()
  if (known) {
    if (known.adoption !== 'pending' && !known.claimKeyHash) {
      throw invalid({ serial: `This site already has ${deviceName(known)}` })
    }
    if (name) await updateDevice(call, known, { name })
    return adopt(call, { ...known, name: name ?? known.name })
  }

  const id = randomUUID()
  await db('devices').insert({
    id,
    siteId: site.id,
    serial,
    name,
    adoption: 'reserved',
    createdAt: now
  })
  await orderDevice(call, 'adopt', { id, serial })
  await call.audit({ action: 'device.reserve', target: name ?? serial })
  return readDevice(call, id)
}

async function rename(call) {
  const { item } = call
  const current = await readDevice(call, item.id)
  const { value, changes, revision } = planEdit(call, deviceSchema, current)
  // Sending back the name it gave itself must not pin that name.
  const name = changes.name ? value.name : item.name
  await updateDevice(call, item, { name, revision })
  await call.audit({
    action: 'device.update',
    target: deviceName({ ...item, name }),
    detail: { changes }
  })
  return readDevice(call, item.id)
}

export async function restartDevice(call) {
  const device = await readDevice(call, call.item.id)
  if (device.status !== 'online') {
    throw conflict(
      `${device.name} is ${device.status}, so it cannot be restarted`
    )
  }
  await updateDevice(call, device, { command: 'restart', commandAt: call.now })
  await orderDevice(call, 'restart', device)
  const event = { action: 'device.restart', target: device.name }
  await call.audit(event)
  await noteOnTimeline(call, { kind: 'change', deviceId: device.id, ...event })
  return device
}

async function forget(call) {
  const { item } = call
  await forgetDevices(call, { id: item.id })
  await orderDevice(call, 'forget', item)
  await call.audit({
    action: 'device.forget',
    target: deviceName(item),
    detail: { serial: item.serial }
  })
}

const passOnFor = (action) => (call) =>
  passOn(call, action, { mac: call.item.serial })

async function passOnName(call) {
  const { item } = call
  const current = await readDevice(call, item.id)
  const { value, changes } = planEdit(call, deviceSchema, current)
  if (!changes.name) return
  await passOn(call, 'renameDevice', { mac: item.serial, name: value.name })
}

async function createInstallLine(call) {
  await call.audit({ action: 'installLine.create', target: call.site.name })
  if (call.prepared) return call.prepared
  const { code, expiresAt } = await createEnrolmentCode(call)
  return {
    installLine: await installLine(call.services, code),
    expiresAt: isoTime(expiresAt)
  }
}

export const deviceRoutes = [
  {
    method: 'GET',
    path: '/sites/:id/devices',
    summary: "List a site's devices",
    access: { can: 'site.read', on: 'sites' },
    query: deviceQuery,
    answer: orCsv(deviceListAnswer),
    read: listDevices
  },
  {
    method: 'POST',
    path: '/sites/:id/devices',
    summary:
      'Adopt a pending device by serial, or reserve the serial until it calls',
    access: { can: 'devices.manage', on: 'sites' },
    body: adoptionSchema,
    status: 201,
    answer: deviceDetailAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: ({ body, ...call }) =>
      passOn(call, 'adoptDevice', { mac: body.serial, name: body.name }),
    write: adoptBySerial
  },
  {
    method: 'POST',
    path: '/sites/:id/enrolment',
    summary: 'Create the line that installs the agent, good for a day',
    access: { can: 'devices.manage', on: 'sites' },
    status: 201,
    answer: installLineAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: controllersInstallLine,
    write: createInstallLine
  },
  {
    method: 'GET',
    path: '/devices/:id',
    summary: 'Read a device with its radios and ports',
    access: { can: 'site.read', on: 'devices' },
    answer: deviceDetailAnswer,
    read: (call) => readDevice(call, call.item.id)
  },
  {
    method: 'PUT',
    path: '/devices/:id',
    summary: 'Rename a device',
    access: { can: 'devices.operate', on: 'devices' },
    edits: deviceSchema,
    answer: deviceDetailAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: passOnName,
    write: rename
  },
  {
    method: 'DELETE',
    path: '/devices/:id',
    summary: 'Forget a device',
    access: { can: 'devices.manage', on: 'devices' },
    answer: null,
    refusals: CONTROLLER_REFUSALS,
    prepare: passOnFor('forgetDevice'),
    write: forget
  },
  {
    method: 'POST',
    path: '/devices/:id/adopt',
    summary: 'Adopt a pending device, or approve one that was reset',
    access: { can: 'devices.manage', on: 'devices' },
    answer: deviceDetailAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: passOnFor('adoptDevice'),
    write: (call) => adopt(call, call.item)
  },
  {
    method: 'POST',
    path: '/devices/:id/dismiss',
    summary:
      'Turn away a new key under this serial, and keep the device as it is',
    access: { can: 'devices.manage', on: 'devices' },
    answer: deviceDetailAnswer,
    write: dismiss
  },
  {
    method: 'POST',
    path: '/devices/:id/restart',
    summary: 'Restart a device',
    access: { can: 'devices.operate', on: 'devices' },
    status: 202,
    answer: deviceDetailAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: passOnFor('restartDevice'),
    write: restartDevice
  }
]
