import { randomUUID } from 'node:crypto'
import { DAY } from '#rules/time.js'
import { recordAudit } from '#server/accounts/audit/record.js'
import { hashToken, newToken } from '#server/platform/db/tokens.js'
import { conflict, forbidden } from '#server/platform/http/errors.js'

const CODE_LIFETIME_MS = DAY
const FORGOTTEN_KEY_LIFETIME_MS = 400 * DAY
const MOST_PENDING = 200

/** A code that lets any number of devices ask to join one site, for a day. */
export async function createEnrolmentCode({ db, site, user, now }) {
  const code = newToken(16)
  const expiresAt = now + CODE_LIFETIME_MS
  await db('enrolment_codes').insert({
    codeHash: hashToken(code),
    siteId: site.id,
    createdBy: user.id,
    expiresAt
  })
  return { code, expiresAt }
}

async function siteOfCode({ db, now }, code) {
  const siteIds = db('enrolment_codes')
    .where({ codeHash: hashToken(code) })
    .where('expiresAt', '>', now)
    .select('siteId')
  const site = await db('sites').whereIn('id', siteIds).forNoKeyUpdate().first()
  if (site) return site
  throw forbidden('This install line has expired. Copy a new one from the app.')
}

async function refuseTooManyPending(db, siteId) {
  const [{ count }] = await db('devices')
    .where({ siteId, adoption: 'pending' })
    .count({ count: '*' })
  if (count >= MOST_PENDING) {
    throw conflict(
      `This site has ${MOST_PENDING} devices waiting. Adopt or forget some first.`
    )
  }
}

const identityColumns = ({
  model,
  hostname,
  firmware,
  type,
  ip,
  abilities
} = {}) => ({
  model: model ?? null,
  hostname: hostname ?? null,
  firmware: firmware ?? null,
  type: type ?? null,
  ip: ip ?? null,
  abilities: abilities ? JSON.stringify(abilities) : null
})

/** What a known serial's row becomes when it calls with a new key. */
function changesForNewKey(device, keyHash, identity, now) {
  // A MAC is no secret, so an adopted device is not replaced on its word.
  if (device.adoption === 'adopted') return { claimKeyHash: keyHash }
  const adoption = device.adoption === 'reserved' && {
    adoption: 'adopted',
    adoptedAt: now
  }
  return { keyHash, ...identityColumns(identity), ...adoption }
}

/** What adopting a device, or approving its new key, changes. Null if neither is due. */
export function adoptionChanges({ adoption, claimKeyHash }, now) {
  if (claimKeyHash) {
    // A reset device has lost its configuration, so it is sent again.
    const unconfigured = { appliedVersion: 0, failedVersion: 0, features: null }
    return { keyHash: claimKeyHash, claimKeyHash: null, ...unconfigured }
  }
  return adoption === 'pending' ? { adoption: 'adopted', adoptedAt: now } : null
}

/** Lets go of a key that another row holds, as when a device moves between sites. */
async function releaseKey(db, keyHash) {
  await db('devices').where({ keyHash }).update({ keyHash: null })
  await db('devices')
    .where({ claimKeyHash: keyHash })
    .update({ claimKeyHash: null })
}

export async function enrol(call, { code, serial, key, identity }) {
  const { db, now } = call
  const site = await siteOfCode(call, code)
  const keyHash = hashToken(key)
  const known = await db('devices').where({ siteId: site.id, serial }).first()
  if ([known?.keyHash, known?.claimKeyHash].includes(keyHash)) {
    return { deviceId: known.id }
  }

  await releaseKey(db, keyHash)
  const id = known?.id ?? randomUUID()
  if (known) {
    const changes = changesForNewKey(known, keyHash, identity, now)
    await db('devices')
      .where({ id })
      .update({ ...changes, waitingSeenAt: now })
  } else {
    await refuseTooManyPending(db, site.id)
    await db('devices').insert({
      ...identityColumns(identity),
      id,
      siteId: site.id,
      serial,
      keyHash,
      adoption: 'pending',
      waitingSeenAt: now,
      createdAt: now
    })
  }
  await recordAudit(call, {
    actor: { name: 'Device' },
    site,
    action: 'device.enrol',
    target: serial
  })
  return { deviceId: id }
}

/**
 * Whoever calls with a forgotten key is told to drop the site's networks and
 * passwords. A key that is merely unknown, as after restoring an old backup,
 * must never cause that.
 */
async function forgetKeys({ db, now }, keyHashes) {
  const expiresAt = now + FORGOTTEN_KEY_LIFETIME_MS
  for (const keyHash of keyHashes.filter(Boolean)) {
    await db('forgotten_keys')
      .insert({ keyHash, expiresAt })
      .onConflict('keyHash')
      .merge()
  }
}

export async function forgetDevices(call, where) {
  const devices = () => call.db('devices').where(where)
  const keys = await devices().select('keyHash', 'claimKeyHash')
  await forgetKeys(call, keys.flatMap(Object.values))
  await devices().delete()
}

/** Turns away the key that waits under a device's serial. The device keeps its own. */
export async function dismissClaim(call, { id, claimKeyHash }) {
  await forgetKeys(call, [claimKeyHash])
  await call.db('devices').where({ id }).update({ claimKeyHash: null })
}
