// At the backend: a controller's administrators.
import { randomUUID } from 'node:crypto'
import {
  MOST_SSH_KEYS,
  sshKeyLabelSchema,
  sshKeySchema
} from '#rules/schemas/ssh-key.js'
import { parsePublicKey } from '#rules/ssh-key.js'
import { devicesOf } from '#server/history/live/devices.js'
import { CONTROLLER_REFUSALS } from '#server/inventory/answers.js'
import { planEdit } from '#server/platform/http/edits.js'
import { conflict, invalid } from '#server/platform/http/errors.js'
import { wholeList } from '#server/platform/http/lists.js'
import { isoTime } from '#server/platform/http/range.js'
import { deploymentOf } from '#server/network/deployment.js'
import { advanceConfiguration } from '#server/network/version.js'
import { sshConsoleAnswer, sshKeyAnswer, sshKeyListAnswer } from '../answers.js'
import { refuseUnsupported } from '../backend/edit-guard.js'
import { keyFeature } from '../messages/features.js'
import { startCopyingAudit } from './audit-copy.js'
import { cryptoKeyOf, fingerprintOf } from './key-crypto.js'

const LONGEST_LABEL = 64

const takesKeys = ({ services }, controller) =>
  Boolean(services.controllers.capabilitiesOf(controller)?.sshKeys)

const sitesOf = (db, controllerId) =>
  db('sites').where({ controllerId }).orderBy(['name', 'id'])

/** How far a key has got on each adopted device of the controller's sites. */
function installationOf(row, sites, adopted) {
  const versions = JSON.parse(row.siteVersions)
  const devices = sites.flatMap((site) => {
    const own = adopted.filter(({ siteId }) => siteId === site.id)
    // A site that was imported later has held the key from the start.
    const version = versions[site.id] ?? Math.max(site.configVersion, 1)
    const deployment = deploymentOf(own, { feature: 'keys', version })
    return deployment.devices.map((entry, index) => ({
      ...entry,
      ...(own[index].abilities?.ssh === false && { state: 'unsupported' }),
      siteId: site.id,
      siteName: site.name
    }))
  })
  const applied = devices.filter(({ state }) => state === 'applied').length
  return { applied, total: devices.length, devices }
}

async function presentKeys(call, controllerId, rows) {
  const sites = await sitesOf(call.db, controllerId)
  const siteIds = sites.map(({ id }) => id)
  const adopted = (await devicesOf(call, siteIds)).filter(
    ({ adoption }) => adoption === 'adopted'
  )
  return rows.map((row) => {
    const { id, label, publicKey, fingerprint } = row
    const { kind, bits } = parsePublicKey(publicKey)
    return {
      id,
      controllerId,
      label,
      publicKey,
      fingerprint,
      type: kind,
      bits,
      createdAt: isoTime(row.createdAt),
      deployment: installationOf(row, sites, adopted)
    }
  })
}

const presentKey = async (call, row) =>
  (await presentKeys(call, row.controllerId, [row]))[0]

async function listKeys(call) {
  const controllerId = call.item.id
  const rows = await call
    .db('ssh_keys')
    .where({ controllerId })
    .orderBy(['createdAt', 'label'])
  return wholeList(await presentKeys(call, controllerId, rows))
}

/** Returns the new version of each site's configuration, by its id. */
async function advanceSites(db, controllerId) {
  const versions = {}
  for (const site of await sitesOf(db, controllerId)) {
    versions[site.id] = await advanceConfiguration({ db, site })
  }
  return versions
}

async function refuseUnwanted(call, key, fingerprint) {
  const { db, item: controller } = call
  if (!takesKeys(call, controller)) {
    throw conflict('Only a connected Sitewave controller takes SSH keys')
  }
  refuseUnsupported(controller, keyFeature(key.type))
  if (!cryptoKeyOf(key)) {
    throw invalid({ publicKey: 'This key is damaged. Copy it again.' })
  }
  const others = await db('ssh_keys').where({ controllerId: controller.id })
  const twin = others.find((other) => other.fingerprint === fingerprint)
  if (twin) {
    throw invalid({ publicKey: `This key is already here, as ${twin.label}` })
  }
  if (others.length >= MOST_SSH_KEYS) {
    throw conflict(`A controller takes at most ${MOST_SSH_KEYS} keys`)
  }
}

const labelOf = ({ comment, kind }) =>
  comment.slice(0, LONGEST_LABEL).toWellFormed().trim() || `${kind} key`

const auditKey = (call, action, { label, fingerprint }, controller) =>
  call.audit({
    action,
    target: label,
    detail: { controller: controller.name, fingerprint }
  })

async function addKey(call) {
  const { db, body, item: controller } = call
  const key = parsePublicKey(body.publicKey)
  const fingerprint = fingerprintOf(key.bytes)
  await refuseUnwanted(call, key, fingerprint)
  const row = {
    id: randomUUID(),
    accountId: controller.accountId,
    controllerId: controller.id,
    addedBy: call.user.id,
    label: body.label ?? labelOf(key),
    publicKey: key.line,
    fingerprint,
    siteVersions: JSON.stringify(await advanceSites(db, controller.id)),
    createdAt: call.now
  }
  await db('ssh_keys').insert(row)
  await startCopyingAudit(db, controller.id)
  await auditKey(call, 'sshKey.create', row, controller)
  return presentKey(call, row)
}

async function relabelKey(call) {
  const { db, item } = call
  const current = await presentKey(call, item)
  const { value, changes } = planEdit(call, sshKeyLabelSchema, current)
  await db('ssh_keys').where({ id: item.id }).update(value)
  await advanceSites(db, item.controllerId)
  await call.audit({
    action: 'sshKey.update',
    target: value.label,
    detail: { changes }
  })
  return { ...current, ...value }
}

async function removeKey(call, item = call.item) {
  const { db } = call
  await db('ssh_keys').where({ id: item.id }).delete()
  await advanceSites(db, item.controllerId)
  const controller = await db('controllers')
    .where({ id: item.controllerId })
    .first()
  await auditKey(call, 'sshKey.delete', item, controller)
}

/** Nothing shows who holds a key, so it may be a way back in for whoever added it. */
export async function removeKeysAddedBy(call, addedBy) {
  const { db, accountId } = call
  for (const key of await db('ssh_keys').where({ accountId, addedBy })) {
    await removeKey(call, key)
  }
}

function wakeController({ services, item }, result) {
  services.controllers.wake(item.controllerId ?? item.id)
  return result
}

/** Asks the controller itself, so it says what is true there now. */
async function readConsole(call) {
  const { services, item } = call
  if (!takesKeys(call, item)) return { available: false }
  const state = await services.controllers.withSession(item.id, (session) =>
    session.sshConsole()
  )
  return {
    ...state,
    available: true,
    keys: state.keys.map((key) => ({
      ...key,
      lastUsedAt: isoTime(key.lastUsedAt)
    }))
  }
}

const onController = { can: 'account.manage', on: 'controllers' }
const onKey = { can: 'account.manage', on: 'ssh_keys' }

export const keyRoutes = [
  {
    method: 'GET',
    path: '/controllers/:id/ssh-keys',
    summary: "List a controller's SSH keys, with the devices that have each",
    access: onController,
    answer: sshKeyListAnswer,
    read: listKeys
  },
  {
    method: 'POST',
    path: '/controllers/:id/ssh-keys',
    summary: 'Add an SSH public key',
    access: onController,
    body: sshKeySchema,
    status: 201,
    answer: sshKeyAnswer,
    write: addKey,
    respond: wakeController
  },
  {
    method: 'GET',
    path: '/controllers/:id/ssh-console',
    summary: "Read the port, host key and keys of a controller's SSH console",
    access: onController,
    answer: sshConsoleAnswer,
    refusals: CONTROLLER_REFUSALS,
    read: readConsole
  },
  {
    method: 'GET',
    path: '/ssh-keys/:id',
    summary: 'Read an SSH key',
    access: onKey,
    answer: sshKeyAnswer,
    read: (call) => presentKey(call, call.item)
  },
  {
    method: 'PUT',
    path: '/ssh-keys/:id',
    summary: "Change an SSH key's label",
    access: onKey,
    edits: sshKeyLabelSchema,
    answer: sshKeyAnswer,
    write: relabelKey,
    respond: wakeController
  },
  {
    method: 'DELETE',
    path: '/ssh-keys/:id',
    summary: 'Remove an SSH key, which ends its open console sessions',
    access: onKey,
    answer: null,
    write: removeKey,
    respond: wakeController
  }
]
