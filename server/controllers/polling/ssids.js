import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { defaultSixGhzChannels } from '#rules/channels.js'
import { ssidSchema } from '#rules/schemas/ssid.js'
import { validate } from '#rules/validate.js'
import { ssidResource } from '#server/network/ssids.js'
import { indexBy } from '#server/platform/collections.js'
import { inSite } from './writes.js'

// Brings a controller's WLANs into the site's SSIDs. Each is compared with how it was
// last seen, so a change made there arrives without undoing an edit made here.

const UNEDITABLE = {
  open: 'It is an open network.',
  wep: 'It uses WEP.',
  enterprise: 'It signs people in with RADIUS.'
}

const unseal = (vault, sealed) => JSON.parse(vault.open(sealed))
const seal = (vault, fields) => vault.seal(JSON.stringify(fields))

/** Why Sitewave must leave a WLAN alone, or null. */
function readOnlyReason(wlan, { site, brand, isNamesake, isSwitchedOff }) {
  const { fields, enabled, hasManyPasswords } = wlan
  if (!enabled && !isSwitchedOff) return 'It is paused, and not on the air.'
  if (UNEDITABLE[fields.security]) return UNEDITABLE[fields.security]
  if (hasManyPasswords) return 'It has several passwords.'
  if (!fields.password)
    return `${brand} does not show this account its password.`
  if (isNamesake) return 'Another network has the same name.'
  const [problem] = Object.values(
    validate(ssidSchema, fields, site).fields ?? {}
  )
  return problem ? `Its settings break a rule here. ${problem}.` : null
}

/** `ours` with the controller's changes since `seen`, except to fields that were changed here too. */
function merge(ours, seen, theirs) {
  const merged = { ...ours }
  for (const [field, value] of Object.entries(theirs)) {
    if (isDeepStrictEqual(ours[field], seen[field])) merged[field] = value
  }
  return merged
}

async function freeName(trx, site, id, name) {
  const taken = await trx('ssids')
    .where({ siteId: site.id })
    .whereNot({ id })
    .pluck('name')
  let free = name
  for (let n = 2; taken.includes(free); n++) free = `${name} (${n})`
  return free
}

const asDeployed = (fields, site) => ({
  ...fields,
  sixGhzAllowedChannels: defaultSixGhzChannels(site.country)
})

async function addSsid({ vault, clock, site }, trx, fields, readOnly) {
  const id = randomUUID()
  const name = await freeName(trx, site, id, fields.name)
  const deployed = asDeployed({ ...fields, name }, site)
  await trx('ssids').insert({
    ...ssidResource.toColumns(deployed, vault),
    id,
    siteId: site.id,
    deployed: seal(vault, deployed),
    deployedVersion: 0,
    readOnly,
    createdAt: clock.now()
  })
  return id
}

async function updateSsid({ vault, site }, trx, row, change) {
  const { seen, theirs, readOnly } = change
  const draft = merge(ssidResource.fieldsOfRow(row, vault), seen, theirs)
  const deployed = row.deployed
    ? merge(unseal(vault, row.deployed), seen, theirs)
    : asDeployed(theirs, site)
  const name = await freeName(trx, site, row.id, draft.name)
  if (deployed.name === draft.name) deployed.name = name
  await trx('ssids')
    .where({ id: row.id })
    .update({
      ...ssidResource.toColumns({ ...draft, name }, vault),
      deployed: seal(vault, deployed),
      deployedVersion: row.deployedVersion ?? 0,
      readOnly
    })
    .increment('revision')
}

/** Which SSID each WLAN is, and how the WLAN was last `seen`. */
export async function loadMappings({ db, vault, site }, query = db) {
  const rows = await query('polled_wlans').where({ siteId: site.id })
  return rows.map((row) => ({ ...row, seen: unseal(vault, row.seen) }))
}

export const saveMapping = ({ vault, site }, db, ssidId, wlan) =>
  db('polled_wlans')
    .insert({
      siteId: site.id,
      remoteId: wlan.id,
      ssidId,
      seen: seal(vault, wlan.fields)
    })
    .onConflict(['siteId', 'remoteId'])
    .merge()

export const dropMapping = ({ site }, db, remoteId) =>
  db('polled_wlans').where({ siteId: site.id, remoteId }).delete()

async function takeWlan(job, trx, wlan, { mapping, row, readOnly }) {
  const theirs = wlan.fields
  if (!row) {
    return saveMapping(
      job,
      trx,
      await addSsid(job, trx, theirs, readOnly),
      wlan
    )
  }
  const isSame = isDeepStrictEqual(mapping?.seen, theirs)
  if (isSame && row.readOnly === readOnly) return null
  const seen = mapping?.seen ?? theirs
  await updateSsid(job, trx, row, { seen, theirs, readOnly })
  return saveMapping(job, trx, row.id, wlan)
}

/** `switchedOff` holds the ids of the WLANs that a schedule of ours has paused. */
export function storeWlans(job, wlans, switchedOff) {
  const { site, brand, progress } = job
  return inSite(job, async (trx) => {
    const mappings = indexBy(
      await loadMappings(job, trx),
      (mapping) => mapping.remoteId
    )
    const ssids = () => trx('ssids').where({ siteId: site.id })
    for (const { remoteId, ssidId } of mappings.values()) {
      if (wlans.some(({ id }) => id === remoteId)) continue
      await dropMapping(job, trx, remoteId)
      // One with a deploy on its way is made anew.
      await ssids()
        .where({ id: ssidId })
        .where('deployedVersion', '<=', progress.sentVersion)
        .delete()
    }
    const mapped = trx('polled_wlans')
      .where({ siteId: site.id })
      .select('ssidId')
    for (const wlan of wlans) {
      const { name } = wlan.fields
      const mapping = mappings.get(wlan.id)
      // A draft of the same name becomes an edit of this WLAN.
      const row = await (
        mapping
          ? ssids().where({ id: mapping.ssidId })
          : ssids().where({ name }).whereNotIn('id', mapped)
      ).first()
      const isBeingDeleted = mapping && !row
      if (isBeingDeleted) continue
      const readOnly = readOnlyReason(wlan, {
        site,
        brand,
        isNamesake: wlans.some((w) => w !== wlan && w.fields.name === name),
        isSwitchedOff: switchedOff.has(wlan.id)
      })
      await takeWlan(job, trx, wlan, { mapping, row, readOnly })
    }
  })
}
