import { equipmentOf, macsOf } from '#server/history/live/own-equipment.js'
import { clientPolicies } from './client-profiles.js'
import { filtersInUse } from './filters/configuration.js'
import { firewallOf } from './firewall/index.js'
import { dedicatedPorts } from './ports/read.js'
import { schedulesInUse } from './schedules/configuration.js'
import { authorizedKeys } from './ssh-keys.js'
import { vpnTunnelsOf } from './vpn/index.js'

/** The SSIDs of a site as last deployed, with the schedule they have now, oldest first. */
export async function deployedSsids({ vault }, db, siteId) {
  const rows = await db('ssids')
    .where({ siteId })
    .whereNotNull('deployed')
    .orderBy(['createdAt', 'id'])
    .select('id', 'deployed', 'deployedVersion', 'scheduleProfileId')
  return rows.map(({ deployed, ...row }) => ({
    ...row,
    ...JSON.parse(vault.open(deployed))
  }))
}

/**
 * Everything that a site's people asked for, as one versioned value, and the `equipment`
 * that none of it may cut off. That changes without a new version.
 */
export async function siteConfiguration(services, db, siteId) {
  // The version is read first: content that is newer only causes one more send.
  const site = await db('sites').where({ id: siteId }).first()
  const equipment = await equipmentOf(db, siteId)
  const own = new Set(macsOf(equipment))
  const blocked = await db('clients')
    .where({ siteId, blocked: true })
    .orderBy('mac')
    .pluck('mac')
  return {
    equipment,
    version: site.configVersion,
    country: site.country,
    timezone: site.timezone,
    probeHost: site.probeHost,
    ssids: await deployedSsids(services, db, siteId),
    schedules: await schedulesInUse(db, siteId),
    filters: await filtersInUse(db, siteId),
    clientPolicies: (await clientPolicies(db, siteId)).filter(
      ({ mac }) => !own.has(mac)
    ),
    ports: await dedicatedPorts(db, siteId),
    firewall: await firewallOf(db, siteId),
    vpnTunnels: await vpnTunnelsOf(services, db, siteId),
    sshKeys: await authorizedKeys(db, site),
    blockedMacs: blocked.filter((mac) => !own.has(mac))
  }
}
