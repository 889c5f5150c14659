import { deployedSsids } from '#server/network/configuration.js'
import { reasonAgainst, refused } from '../errors.js'
import { inSite } from '../inventory.js'
import { dropLink, loadLinks, saveLink, storeWlans } from '../ssids.js'
import { confirmSsid, deleteWlan, sendSsid } from './wlans.js'

function requireLeave({ controller }) {
  if (controller.allowChanges) return
  throw refused(
    'Changes were turned off for this controller before it was sent.'
  )
}

/** A WLAN that UniFi keeps comes back as an SSID, with the reason. */
async function removeDeleted(job, { wlans, switchedOff }) {
  const { services, site, api } = job
  const { db } = services
  const kept = await db('ssids').where({ siteId: site.id }).pluck('id')
  const deleted = (await loadLinks(job)).filter((l) => !kept.includes(l.ssidId))
  const failures = new Map()
  const remove = async (id) => {
    requireLeave(job)
    await deleteWlan(api, id)
  }
  for (const { remoteId } of deleted) {
    const reason = await reasonAgainst(remove(remoteId))
    if (reason) failures.set(remoteId, `It could not be deleted. ${reason}`)
    await dropLink(job, db, remoteId)
  }
  const isGone = ({ id }) =>
    !failures.has(id) && deleted.some(({ remoteId }) => remoteId === id)
  const left = wlans.filter((wlan) => !isGone(wlan))
  if (failures.size === 0) return left

  await storeWlans(job, left, switchedOff)
  for (const { remoteId, ssidId } of await loadLinks(job)) {
    const failure = failures.get(remoteId)
    if (failure) await db('ssids').where({ id: ssidId }).update({ failure })
  }
  return left
}

async function deploySsid(job, ssid, wlan, networks) {
  requireLeave(job)
  const stored = await sendSsid(job, ssid, wlan, networks)
  await inSite(job, (trx) => saveLink(job, trx, ssid.id, stored))
  confirmSsid(ssid, stored)
}

/** Sends the deletions and deploys that UniFi has not had yet. `remote` was just read and stored. */
export async function sendChanges(job, remote) {
  const { services, site, progress } = job
  const { db } = services
  const wlans = await removeDeleted(job, remote)
  const links = await loadLinks(job)
  const isDue = ({ deployedVersion: version }) =>
    version > progress.sentVersion && version <= site.configVersion
  const due = (await deployedSsids(services, db, site.id)).filter(isDue)
  for (const ssid of due) {
    const link = links.find(({ ssidId }) => ssidId === ssid.id)
    const wlan = wlans.find(({ id }) => id === link?.remoteId)
    const failure = await reasonAgainst(
      deploySsid(job, ssid, wlan, remote.networks)
    )
    const { id, deployedVersion } = ssid
    await db('ssids').where({ id, deployedVersion }).update({ failure })
  }
  await db('unifi_sites')
    .where({ siteId: site.id })
    .update({ sentVersion: site.configVersion, sentAt: services.clock.now() })
}

/** A device has a change once it has reported since, running what UniFi wants it to. */
export async function noteProvisioned({ services, progress }, devices, rows) {
  const { sentVersion, sentAt } = progress
  for (const { mac, isProvisioned, seenAt } of devices) {
    const row = rows.get(mac)
    if (!row || !isProvisioned || seenAt <= sentAt) continue
    await services.equipment.noteConfiguration(row, {
      appliedVersion: sentVersion
    })
  }
}
