// Sends a site's deployed SSIDs to its controller, and reads each back.
import { isDeepStrictEqual } from 'node:util'
import { defaultSixGhzChannels } from '#rules/channels.js'
import { deployedSsids } from '#server/network/configuration.js'
import { reasonAgainst, refused } from '../failures.js'
import { dropMapping, loadMappings, saveMapping, storeWlans } from './ssids.js'
import { inSite } from './writes.js'

/** The fields that a controller applies, and what people call them. */
const LABELS = {
  name: 'name',
  password: 'password',
  security: 'security',
  bands: 'bands',
  hidden: 'hiding',
  vlanId: 'VLAN'
}

const differing = (ssid, wlan) =>
  Object.keys(LABELS).filter(
    (field) => !isDeepStrictEqual(ssid[field], wlan?.fields[field])
  )

function requireChangesOn({ controller }) {
  if (controller.allowChanges) return
  throw refused(
    'Changes were turned off for this controller before it was sent.'
  )
}

async function deleteWlan({ remote, brand }, id) {
  await remote.deleteWlan(id)
  if ((await remote.wlans()).some((wlan) => wlan.id === id)) {
    throw refused(
      `${brand} accepted the deletion, but still lists the network.`
    )
  }
}

/** A WLAN that the controller keeps comes back as an SSID, with the reason. */
async function removeDeleted(job, { wlans, switchedOff }) {
  const { db, site } = job
  const kept = await db('ssids').where({ siteId: site.id }).pluck('id')
  const deleted = (await loadMappings(job)).filter(
    ({ ssidId }) => !kept.includes(ssidId)
  )
  const failures = new Map()
  const remove = async (id) => {
    requireChangesOn(job)
    await deleteWlan(job, id)
  }
  for (const { remoteId } of deleted) {
    const reason = await reasonAgainst(remove(remoteId))
    if (reason) failures.set(remoteId, `It could not be deleted. ${reason}`)
    await dropMapping(job, db, remoteId)
  }
  const isGone = ({ id }) =>
    !failures.has(id) && deleted.some(({ remoteId }) => remoteId === id)
  const left = wlans.filter((wlan) => !isGone(wlan))
  if (failures.size === 0) return left

  await storeWlans(job, left, switchedOff)
  for (const { remoteId, ssidId } of await loadMappings(job)) {
    const failure = failures.get(remoteId)
    if (failure) await db('ssids').where({ id: ssidId }).update({ failure })
  }
  return left
}

function refuseChannels({ brand, site }, { bands, sixGhzAllowedChannels }) {
  const usual = defaultSixGhzChannels(site.country)
  if (!bands.includes('6') || isDeepStrictEqual(sixGhzAllowedChannels, usual))
    return
  throw refused(
    `${brand} sets 6 GHz channels for each access point, not for a network. Leave them at their default here, and choose them in ${brand}.`
  )
}

/**
 * Sends the fields in which `ssid` differs from `wlan`, which was just read, or
 * creates it. Resolves with the WLAN as the controller then has it.
 */
async function sendSsid({ remote, brand }, ssid, wlan, networks) {
  const names = differing(ssid, wlan)
  if (names.length === 0) return wlan
  const fields = Object.fromEntries(names.map((name) => [name, ssid[name]]))
  if (wlan) await remote.updateWlan(wlan.id, fields, networks)
  const id = wlan?.id ?? (await remote.createWlan(fields, networks))
  const stored = (await remote.wlans(networks)).find((one) => one.id === id)
  if (stored) return stored
  throw refused(`${brand} accepted the network, but does not list it.`)
}

async function deploySsid(job, ssid, wlan, networks) {
  requireChangesOn(job)
  refuseChannels(job, ssid)
  const stored = await sendSsid(job, ssid, wlan, networks)
  await inSite(job, (trx) => saveMapping(job, trx, ssid.id, stored))
  // A controller can answer "ok" and still drop a field.
  const dropped = differing(ssid, stored).map((field) => LABELS[field])
  if (dropped.length === 0) return
  throw refused(
    `${job.brand} accepted the change, but did not keep the ${dropped.join(' and ')}.`
  )
}

/** Sends the deletions and deploys that the controller has not had yet. `current` was just read and stored. */
export async function sendChanges(job, current) {
  const { db, vault, clock, site, progress } = job
  const wlans = await removeDeleted(job, current)
  const mappings = await loadMappings(job)
  const isDue = ({ deployedVersion: version }) =>
    version > progress.sentVersion && version <= site.configVersion
  const due = (await deployedSsids({ vault }, db, site.id)).filter(isDue)
  for (const ssid of due) {
    const mapping = mappings.find(({ ssidId }) => ssidId === ssid.id)
    const wlan = wlans.find(({ id }) => id === mapping?.remoteId)
    const failure = await reasonAgainst(
      deploySsid(job, ssid, wlan, current.networks)
    )
    const { id, deployedVersion } = ssid
    await db('ssids').where({ id, deployedVersion }).update({ failure })
  }
  await db('polled_sites')
    .where({ siteId: site.id })
    .update({ sentVersion: site.configVersion, sentAt: clock.now() })
}

/** A device has a change once it has reported since, running what the controller wants it to. */
export async function noteProvisioned({ equipment, progress }, devices, rows) {
  const { sentVersion, sentAt } = progress
  for (const { mac, isProvisioned, seenAt } of devices) {
    const row = rows.get(mac)
    if (!row || !isProvisioned || seenAt <= sentAt) continue
    await equipment.noteConfiguration(row, {
      appliedVersion: sentVersion
    })
  }
}
